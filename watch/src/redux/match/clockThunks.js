import * as rules from '../../../../src/match'
import { applyTransition } from './applyTransition'
import { vibrate } from './deviceCalls'
import { matchSlice, selectIsTouchLocked } from './MatchSlice'

const { touchLockChanged } = matchSlice.actions

/** An overdue alert replaces the confirmation. */
function getClockFeedback(previousMatch, match, nowMs) {
  const overdueKinds = rules.getOverdueAlertKinds(previousMatch, match, nowMs)
  if (overdueKinds.length > 0) return { vibrationKinds: overdueKinds }
  if (match.state === previousMatch.state || previousMatch.state === 'break') return {}
  return { vibrationKinds: [match.state === 'paused' ? 'pause' : 'resume'] }
}

export const togglePause = () =>
  applyTransition(
    (match, nowMs) =>
      match.state === 'paused' ? rules.resumePlay(match, nowMs) : rules.pausePlay(match, nowMs),
    getClockFeedback,
  )

/** `deltaMin` is a signed number of minutes. Refused if the added time would be negative. */
export const adjustAddedTime = (deltaMin) =>
  applyTransition((match, nowMs) => rules.adjustAddedTime(match, deltaMin, nowMs))

/** `pauseSec` is the true length of the last pause, from 0 to getLastPauseSec. It also resumes. */
export const shortenLastPause = (pauseSec) =>
  applyTransition(
    (match, nowMs) => rules.shortenLastPause(match, pauseSec, nowMs),
    getClockFeedback,
  )

/** Adds `shiftSec`, within getKickoffShiftRange, to the elapsed time. */
export const shiftKickoff = (shiftSec) =>
  applyTransition((match, nowMs) => rules.shiftKickoff(match, shiftSec, nowMs), getClockFeedback)

export const endPeriod = () => applyTransition(rules.endPeriod)

export const reopenPeriod = () => applyTransition(rules.reopenPeriod, getClockFeedback)

/** Performs the step 'period' or 'extraTime' of getNextSteps. */
export const startNextPeriod = () => applyTransition(rules.startNextPeriod)

export function setTouchLock(isTouchLocked) {
  return (dispatch, getState) => {
    if (selectIsTouchLocked(getState()) === isTouchLocked) return
    dispatch(touchLockChanged(isTouchLocked))
    dispatch(vibrate('confirmation'))
  }
}
