import * as rules from '../../../../src/match'
import { queueFinishedMatch, selectDamagedMatchIds } from '../QueueSlice'
import { applyTransition } from './applyTransition'
import { collectWorkout } from './collectWorkout'
import { tryDeviceCall, vibrate } from './deviceCalls'
import { matchSlice, selectMatch, selectMatchState, selectSaveStatus } from './MatchSlice'

const { matchCleared, saveFailed, saveStarted, saveSucceeded } = matchSlice.actions

/**
 * Moves the finished match and its workout into the queue. Every step can be repeated, and the
 * recording is discarded last, so a restart at any point continues without loss. Never rejects.
 */
export function saveFinishedMatch() {
  return async (dispatch, getState, { workoutRecorder, flushStorage }) => {
    const record = rules.createMatchRecord(selectMatch(getState()))
    // A power failure just after the save can empty the file while this state still has the match.
    const isFileDamaged = selectDamagedMatchIds(getState()).includes(record.id)
    if (selectSaveStatus(getState()) !== 'saved' || isFileDamaged) {
      dispatch(saveStarted())
      // Otherwise a restart could reopen a match that the phone has already received.
      await tryDeviceCall(flushStorage)
      const { encodedWorkout, workoutTotals } = await collectWorkout(workoutRecorder, record)
      try {
        await dispatch(queueFinishedMatch({ match: { ...record, workoutTotals }, encodedWorkout }))
      } catch {
        dispatch(saveFailed())
        return
      }
      dispatch(saveSucceeded(workoutTotals))
    }
    await tryDeviceCall(async () => {
      await flushStorage()
      await workoutRecorder.discard(record.id)
    })
  }
}

function endMatch(transition) {
  return async (dispatch) => {
    const isAccepted = dispatch(applyTransition(transition))
    if (isAccepted) await dispatch(saveFinishedMatch())
    return isAccepted
  }
}

/** Finishes from the last break or the shoot-out at once, then saves; see selectSaveStatus. */
export const finishMatch = () => endMatch(rules.finishMatch)

export const abandonMatch = () => endMatch(rules.abandonMatch)

/** Repeats the save while selectSaveStatus is 'failed'. */
export function retrySave() {
  return async (dispatch, getState) => {
    if (selectSaveStatus(getState()) === 'failed') await dispatch(saveFinishedMatch())
  }
}

/** Leaves the summary. Returns false, and keeps the match, until selectSaveStatus is 'saved'. */
export function closeSummary() {
  return (dispatch, getState) => {
    if (selectSaveStatus(getState()) !== 'saved') return false
    dispatch(matchCleared())
    return true
  }
}

/** Deletes a match that is not finished, with its recording. It also leaves the pre-match state. */
export function discardMatch() {
  return (dispatch, getState, { workoutRecorder }) => {
    const matchState = selectMatchState(getState())
    if (matchState === null || matchState === 'finished') return false
    const { id } = selectMatch(getState())
    dispatch(matchCleared())
    dispatch(vibrate('confirmation'))
    if (matchState !== 'pre') {
      tryDeviceCall(() => workoutRecorder.stop(id)).then(() =>
        tryDeviceCall(() => workoutRecorder.discard(id)),
      )
    }
    return true
  }
}
