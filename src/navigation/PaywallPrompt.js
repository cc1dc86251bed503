import { useDispatch, useSelector } from 'react-redux'

import { ConfirmationDialog, useSubscriptionGate } from '../components'
import { useI18n } from '../i18n'
import { dismissPaywallPrompt, selectIsPaywallPromptPending } from '../redux'

/** Offers the paywall after a free user tapped a locked feature on the watch. */
export function PaywallPrompt() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const isPending = useSelector(selectIsPaywallPromptPending)
  const { requireSubscription } = useSubscriptionGate()

  function openPaywall() {
    dispatch(dismissPaywallPrompt())
    requireSubscription()
  }

  return (
    <ConfirmationDialog
      visible={isPending}
      title={t('paywall.prompt.title')}
      message={t('paywall.prompt.message')}
      confirmLabel={t('paywall.prompt.confirm')}
      cancelLabel={t('paywall.prompt.cancel')}
      onConfirm={openPaywall}
      onCancel={() => dispatch(dismissPaywallPrompt())}
    />
  )
}
