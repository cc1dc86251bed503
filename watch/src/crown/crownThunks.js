import {
  deleteEvent,
  readCrownUndoableEvent,
  recordEvent,
  selectMatchState,
  togglePause,
  vibrate,
} from '../redux'
import { getCommitDelayMs, GOAL_SELECTIONS } from './gestures'

const GOAL_VIBRATION_KINDS = { home: 'crownHome', away: 'crownAway', cancel: 'crownCancel' }

function describeGesture(gesture) {
  return (dispatch, getState) => {
    if (gesture === 'togglePause') {
      const type = selectMatchState(getState()) === 'paused' ? 'resume' : 'pause'
      return { action: { type }, vibrationKind: 'crownToggle' }
    }
    if (gesture === 'undo') {
      const event = dispatch(readCrownUndoableEvent())
      return event
        ? { action: { type: 'undo', event }, vibrationKind: 'crownUndo' }
        : { action: { type: 'undoRefused' }, vibrationKind: 'refusal' }
    }
    if (gesture === 'cancelUndo') return { action: null, vibrationKind: 'crownCancel' }
    const selection = GOAL_SELECTIONS[gesture]
    return { action: { type: 'goal', selection }, vibrationKind: GOAL_VIBRATION_KINDS[selection] }
  }
}

/** Vibrates for a pending gesture and returns the action that it will perform, or null. */
export function announceGesture(gesture) {
  return (dispatch) => {
    const { action, vibrationKind } = dispatch(describeGesture(gesture))
    dispatch(vibrate(vibrationKind))
    return action && { ...action, commitDelayMs: getCommitDelayMs(gesture) }
  }
}

/** Performs the action that was announced. Returns the event recorded or deleted, or null. */
export function performAction({ type, selection, event }) {
  return (dispatch) => {
    if (type === 'pause' || type === 'resume') dispatch(togglePause())
    if (type === 'undo') return dispatch(deleteEvent(event.id))
    if (type === 'goal' && selection !== 'cancel') {
      return dispatch(recordEvent({ type: 'goal', side: selection }))
    }
    return null
  }
}
