import { createSlice } from '@reduxjs/toolkit'

import { isMatchInProgress } from '../../../../src/match'

const NO_MATCH_STATE = {
  current: null,
  timeAnchor: null,
  isTouchLocked: false,
  secondCautionNotice: null,
  saveStatus: 'pending',
  workoutTotals: null,
}

export const matchSlice = createSlice({
  name: 'match',
  initialState: { ...NO_MATCH_STATE, seenHints: [] },
  reducers: {
    matchPrepared: (state, { payload: match }) => ({ ...state, ...NO_MATCH_STATE, current: match }),
    // The notice is part of this action, so that one write stores it together with its event.
    matchChanged: (state, { payload: { match, timeAnchor, secondCautionNotice = null } }) => ({
      ...state,
      current: match,
      timeAnchor,
      secondCautionNotice,
    }),
    matchCleared: (state) => ({ ...state, ...NO_MATCH_STATE }),
    subscriptionApplied: (state, { payload: match }) => ({ ...state, current: match }),
    timeAnchorAdvanced(state, { payload: timeAnchor }) {
      state.timeAnchor = timeAnchor
    },
    touchLockChanged(state, { payload: isTouchLocked }) {
      state.isTouchLocked = isTouchLocked
    },
    secondCautionDismissed(state) {
      state.secondCautionNotice = null
    },
    saveStarted(state) {
      state.saveStatus = 'pending'
    },
    saveFailed(state) {
      state.saveStatus = 'failed'
    },
    saveSucceeded(state, { payload: workoutTotals }) {
      state.saveStatus = 'saved'
      state.workoutTotals = workoutTotals
    },
    hintSeen(state, { payload: hintId }) {
      if (!state.seenHints.includes(hintId)) state.seenHints.push(hintId)
    },
  },
})

/** Records that a one-time hint, such as 'crown', was shown. It outlasts the match. */
export const markHintSeen = matchSlice.actions.hintSeen
export const dismissSecondCaution = matchSlice.actions.secondCautionDismissed

/** Returns the LiveMatch of src/match, or null. It changes on an action, never on a clock tick. */
export const selectMatch = (state) => state.match.current

/** Returns 'pre', 'running', 'paused', 'break', 'shootout', 'finished', or null without a match. */
export const selectMatchState = (state) => state.match.current?.state ?? null

export const selectIsMatchInProgress = (state) =>
  state.match.current !== null && isMatchInProgress(state.match.current)

/** Returns whether the subscriber features apply to this match. A lapse does not revoke them. */
export const selectCanRecordEvents = (state) => state.match.current?.isScoreRecorded ?? false

export const selectTimeAnchor = (state) => state.match.timeAnchor
export const selectIsTouchLocked = (state) => state.match.isTouchLocked
export const selectIsHintSeen = (state, hintId) => state.match.seenHints.includes(hintId)

/** Returns `{ side, playerNumber, playerName, ... }` of a sending-off to announce, or null. */
export const selectSecondCautionNotice = (state) => state.match.secondCautionNotice

/** Returns whether the finished match is in the queue: 'pending', 'failed' or 'saved'. */
export const selectSaveStatus = (state) => state.match.saveStatus

/** Returns `{ distanceM, sprints }` once the finished match is saved; null without a route. */
export const selectWorkoutTotals = (state) => state.match.workoutTotals
