import { Text } from 'react-native-paper'

import { useI18n } from '../i18n'
import { AppDialog } from './AppDialog'
import { Button } from './Button'

export function ConfirmationDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useI18n()
  const actions = (
    <>
      <Button mode="text" label={cancelLabel ?? t('common.actions.cancel')} onPress={onCancel} />
      <Button
        mode={isDestructive ? 'destructive' : 'text'}
        label={confirmLabel}
        onPress={onConfirm}
        testID="dialog-confirm"
      />
    </>
  )
  return (
    <AppDialog visible={visible} title={title} actions={actions} onDismiss={onCancel}>
      <Text variant="bodyLarge">{message}</Text>
    </AppDialog>
  )
}
