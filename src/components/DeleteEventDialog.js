import { useI18n } from '../i18n'
import { ConfirmationDialog } from './ConfirmationDialog'
import { useUpdateEvent } from './useUpdateEvent'

/** Asks for confirmation, then soft-deletes the event and calls the optional onDeleted. */
export function DeleteEventDialog({ matchId, eventId, onDeleted, onDismiss }) {
  const { t } = useI18n()
  const updateEvent = useUpdateEvent(matchId)

  async function confirmDeletion() {
    onDismiss()
    const isDeleted = await updateEvent(eventId, { deleted: true })
    if (isDeleted) onDeleted?.()
  }

  return (
    <ConfirmationDialog
      visible
      title={t('eventForm.deletion.title')}
      message={t('eventForm.deletion.message')}
      confirmLabel={t('common.actions.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onDismiss}
    />
  )
}
