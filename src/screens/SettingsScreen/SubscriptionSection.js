import { useSelector } from 'react-redux'

import {
  ListRow,
  Section,
  showErrorToast,
  useServices,
  useSubscriptionGate,
} from '../../components'
import { useI18n } from '../../i18n'
import { selectEntitlement } from '../../redux'

// No date is shown: expiresAt includes an offline margin, so it is not a billing date.
export function SubscriptionSection() {
  const { t } = useI18n()
  const { billing } = useServices()
  const { isSubscribed, requireSubscription } = useSubscriptionGate()
  const { plan, trial } = useSelector(selectEntitlement)

  function openManagement() {
    billing.openManagement().catch(() => showErrorToast(t('paywall.notices.offline')))
  }

  if (!isSubscribed) {
    const hasExpired = plan !== null
    return (
      <Section title={t('settings.subscription.title')}>
        <ListRow
          icon="lock-open-outline"
          label={hasExpired ? t('settings.subscription.expired') : t('settings.subscription.free')}
          description={
            hasExpired
              ? t('settings.subscription.expiredDescription')
              : t('settings.subscription.freeDescription')
          }
          hasChevron
          testID="settings-subscribe"
          onPress={requireSubscription}
        />
      </Section>
    )
  }

  return (
    <Section title={t('settings.subscription.title')}>
      <ListRow
        icon="check-decagram"
        label={trial ? t('settings.subscription.trial') : t('settings.subscription.active')}
        description={t(`paywall.plans.${plan}`)}
      />
      <ListRow
        icon="open-in-new"
        role="link"
        label={t('settings.subscription.manage')}
        description={t('settings.subscription.manageDescription')}
        onPress={openManagement}
      />
    </Section>
  )
}
