import { EmptyState, ScrollContent, useSubscriptionGate } from '../../components'
import { useI18n } from '../../i18n'

/** Renders `children` for a subscriber. A subscription can lapse while the report is open. */
export function ReportLock({ children }) {
  const { t } = useI18n()
  const { isSubscribed, requireSubscription } = useSubscriptionGate()
  if (isSubscribed) return children
  return (
    <ScrollContent>
      <EmptyState
        icon="lock-outline"
        title={t('report.locked.title')}
        message={t('report.locked.message')}
        action={{ label: t('matchDetail.locked.action'), onPress: () => requireSubscription() }}
      />
    </ScrollContent>
  )
}
