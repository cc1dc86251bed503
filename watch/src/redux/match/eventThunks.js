import * as rules from '../../../../src/match'
import { applyTransition } from './applyTransition'
import { selectIsTouchLocked, selectMatch, selectSecondCautionNotice } from './MatchSlice'
import { readNowMs } from './matchTime'

function getSecondCautionFeedback(previousMatch, match, changedEventId) {
  const secondCaution = rules.findNewSecondCaution(previousMatch, match)
  if (!secondCaution) return {}
  const { side, playerNumber, playerName } = secondCaution
  const previousEvent = rules.findEvent(previousMatch, changedEventId)
  return {
    vibrationKinds: ['secondCaution'],
    secondCautionNotice: { side, playerNumber, playerName, changedEventId, previousEvent },
  }
}

/** Applies a transition that changes the event eventId. Returns that event, or null if refused. */
function changeEvent(eventId, transition) {
  return (dispatch, getState) => {
    const isAccepted = dispatch(
      applyTransition(transition, (previousMatch, match) =>
        getSecondCautionFeedback(previousMatch, match, eventId),
      ),
    )
    return isAccepted ? rules.findEvent(selectMatch(getState()), eventId) : null
  }
}

/** Returns `{ periodIndex, clockSec, matchPhase }` for this instant. */
export function readMatchTime() {
  return (_dispatch, getState, { clock }) =>
    rules.getMatchTime(selectMatch(getState()), readNowMs(getState(), clock))
}

/**
 * Records an event and returns it, or null if refused. A second caution also sets
 * selectSecondCautionNotice.
 *
 * @param {object} fields type and side (the named player's team), and optionally playerNumber,
 *   playerInNumber, recipientType, offence, isOwnGoal and isPenalty.
 * @param {object} [fields.matchTime] The result of readMatchTime when the entry began; default now.
 */
export function recordEvent({ matchTime, ...fields }) {
  return (dispatch, _getState, { random }) => {
    const id = random.createId()
    return dispatch(
      changeEvent(id, (match, nowMs) => {
        if (!rules.isMatchInProgress(match)) return match
        const time = matchTime ?? rules.getMatchTime(match, nowMs)
        return rules.recordEvent(match, { ...fields, ...time, id }, nowMs)
      }),
    )
  }
}

/** Sets playerNumber, playerInNumber, recipientType or offence. Returns the event, or null. */
export const updateEvent = (eventId, changes) =>
  changeEvent(eventId, (match) => rules.updateEvent(match, eventId, changes))

/** Returns the deleted event, or null. redoEvent restores it. */
export const deleteEvent = (eventId) =>
  changeEvent(eventId, (match) => rules.deleteEvent(match, eventId))

/** Deletes the last event entered and returns it, or null if there is none. */
export function undoEvent() {
  return (dispatch, getState) => {
    const match = selectMatch(getState())
    return dispatch(deleteEvent(match && rules.getUndoableEvent(match)?.id))
  }
}

/** Restores the event deleted last and returns it, or null if there is none. */
export function redoEvent() {
  return (dispatch, getState) => {
    const match = selectMatch(getState())
    return dispatch(changeEvent(match && rules.getRedoableEvent(match)?.id, rules.redoEvent))
  }
}

/** Returns the event that a crown undo may delete now, or null. */
export function readCrownUndoableEvent() {
  return (_dispatch, getState, { clock }) => {
    if (selectIsTouchLocked(getState())) return null
    return rules.getCrownUndoableEvent(selectMatch(getState()), readNowMs(getState(), clock))
  }
}

/** Reverts the entry or the edit that caused the second-caution notice, and closes the notice. */
export function undoSecondCaution() {
  return (dispatch, getState) => {
    const notice = selectSecondCautionNotice(getState())
    if (!notice) return null
    const { changedEventId, previousEvent } = notice
    const isEdit = previousEvent !== null && !previousEvent.deleted
    return dispatch(
      isEdit ? updateEvent(changedEventId, previousEvent) : deleteEvent(changedEventId),
    )
  }
}
