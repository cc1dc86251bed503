import { useDispatch } from 'react-redux'

import { useI18n } from '../i18n'
import { editMatch } from '../redux'
import { showErrorToast } from './ToastHost'

/** Returns updateEvent(eventId, changes), which resolves to false after showing a failed write. */
export function useUpdateEvent(matchId) {
  const { t } = useI18n()
  const dispatch = useDispatch()

  return async function updateEvent(eventId, changes) {
    const getMatchChanges = ({ events }) => ({
      events: events.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
    })
    try {
      await dispatch(editMatch(matchId, getMatchChanges))
      return true
    } catch {
      showErrorToast(t('common.form.saveFailed'))
      return false
    }
  }
}
