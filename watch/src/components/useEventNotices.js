import { useDispatch, useStore } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { redoEvent, selectMatch, selectSecondCautionNotice } from '../redux'
import { formatEventSummary } from './eventText'
import { useFeedback } from './FeedbackProvider'
import { describeTeams } from './teamNames'

/** Returns functions that tell the referee what a change of events did. */
export function useEventNotices() {
  const { t } = useI18n()
  const { showNotice, hideNotice } = useFeedback()
  const dispatch = useDispatch()
  const store = useStore()

  function summarizeEvent(event) {
    const teams = describeTeams(selectMatch(store.getState()).presetSnapshot, t)
    return formatEventSummary(event, teams, t)
  }

  /** A second caution has its own screen, which a notice would cover. */
  function showUnlessSendingOff(text) {
    if (selectSecondCautionNotice(store.getState())) hideNotice()
    else showNotice({ text })
  }

  /** `event` is the result of recordEvent: null if the rules refused it. */
  function showRecorded(event) {
    if (event) showUnlessSendingOff(summarizeEvent(event))
    else showNotice({ text: t('events.refused'), tone: 'warning' })
  }

  function redoAndShow() {
    const event = dispatch(redoEvent())
    if (event) showUnlessSendingOff(t('events.restored', { event: summarizeEvent(event) }))
    else hideNotice()
  }

  function showRemoved(event) {
    showNotice({
      text: t('events.removed', { event: summarizeEvent(event) }),
      isLong: true,
      action: { label: t('actions.redo'), onPress: redoAndShow },
    })
  }

  return { showRecorded, showRemoved, redoAndShow }
}
