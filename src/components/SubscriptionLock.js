import { useI18n } from '../i18n'
import { EmptyState } from './EmptyState'
import { ScrollContent } from './ScrollContent'
import { useSubscriptionGate } from './useSubscriptionGate'

/** Renders `children` for a subscriber. A subscription can lapse while a screen is open. */
export function SubscriptionLock({ title, message, children }) {
  const { t } = useI18n()
  const { isSubscribed, requireSubscription } = useSubscriptionGate()
  if (isSubscribed) return children
  return (
    <ScrollContent>
      <EmptyState
        icon="lock-outline"
        title={title}
        message={message}
        action={{ label: t('matchDetail.locked.action'), onPress: requireSubscription }}
      />
    </ScrollContent>
  )
}
