import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { useI18n } from '../i18n'
import { ConfirmationDialog } from './ConfirmationDialog'

/** While `hasChanges`, asks before the back arrow, Android back or the iOS swipe leaves the screen. */
export function DiscardGuard({ hasChanges }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function discardChanges() {
    setBlockedAction(null)
    navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmationDialog
      visible={blockedAction !== null}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
