import { EmptyState, useSubscriptionGate } from '../../components'
import { useI18n } from '../../i18n'

export function LockedFeatures() {
  const { t } = useI18n()
  const { requireSubscription } = useSubscriptionGate()
  return (
    <EmptyState
      icon="lock-outline"
      title={t('matchDetail.locked.title')}
      message={t('matchDetail.locked.message')}
      action={{ label: t('matchDetail.locked.action'), onPress: requireSubscription }}
    />
  )
}
