import { useDispatch } from 'react-redux'

import { useI18n } from '../i18n'
import { deleteMatch } from '../redux'
import { ConfirmationDialog } from './ConfirmationDialog'
import { getFixtureName } from './matchText'
import { showErrorToast, showToast } from './ToastHost'

/** Asks for confirmation, then deletes the match of `summary`. */
export function DeleteMatchDialog({ summary, onDismiss }) {
  const { t, format } = useI18n()
  const dispatch = useDispatch()

  async function confirmDeletion() {
    onDismiss()
    try {
      await dispatch(deleteMatch(summary.id))
      showToast(t('matches.deletion.done'))
    } catch {
      showErrorToast(t('matches.deletion.failed'))
    }
  }

  return (
    <ConfirmationDialog
      visible
      title={t('matches.deletion.title')}
      message={t('matches.deletion.message', {
        fixture: getFixtureName(summary, t),
        date: format.date(summary.startedAt),
      })}
      confirmLabel={t('common.actions.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onDismiss}
    />
  )
}
