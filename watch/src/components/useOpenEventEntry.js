import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { readMatchTime, requestPaywallPrompt, selectCanRecordEvents, vibrate } from '../redux'
import { useFeedback } from './FeedbackProvider'
import { useRouter } from './RouteStack'

/**
 * Returns the handler for a tap on a team. It takes the match time at once and opens the event
 * entry or, for a free user, has the phone offer the subscription.
 */
export function useOpenEventEntry() {
  const { t } = useI18n()
  const { showNotice } = useFeedback()
  const dispatch = useDispatch()
  const router = useRouter()
  const canRecordEvents = useSelector(selectCanRecordEvents)

  return function openEventEntry(side) {
    if (canRecordEvents) {
      router.open('eventEntry', { side, matchTime: dispatch(readMatchTime()) })
      return
    }
    dispatch(vibrate('refusal'))
    dispatch(requestPaywallPrompt())
    showNotice({ text: t('running.subscribe') })
  }
}
