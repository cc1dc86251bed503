import { createSlice } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import { idSchema } from '../../../src/schemas'
import { matchSlice } from './match/MatchSlice'

export const queueStateSchema = z.object({
  matchIds: z.array(idSchema),
  damagedMatchIds: z.array(idSchema),
})

/** The finished matches that the phone has not acknowledged, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { matchIds: [], damagedMatchIds: [] },
  reducers: {
    matchQueued(state, { payload: matchId }) {
      if (state.matchIds.includes(matchId)) return
      state.matchIds.push(matchId)
      state.damagedMatchIds = state.damagedMatchIds.filter((id) => id !== matchId)
    },
    matchDequeued(state, { payload: matchId }) {
      state.matchIds = state.matchIds.filter((id) => id !== matchId)
    },
    damageDetected(state, { payload: matchId }) {
      state.damagedMatchIds.push(matchId)
    },
  },
  extraReducers(builder) {
    // The start screen has shown the damage by the time that the user chooses the next match.
    builder.addCase(matchSlice.actions.matchPrepared, (state) => {
      if (state.damagedMatchIds.length > 0) state.damagedMatchIds = []
    })
  },
})

const { matchQueued, matchDequeued, damageDetected } = queueSlice.actions

export const selectQueuedMatchIds = (state) => state.queue.matchIds

/** Returns the finished matches that cannot be sent, because their files are damaged. */
export const selectDamagedMatchIds = (state) => state.queue.damagedMatchIds

/** Makes the ids agree with the files, which a restart between two writes can leave different. */
export function restoreQueue() {
  return async (dispatch, getState, { queueFiles }) => {
    const { storedIds, damagedIds } = await queueFiles.scan()
    for (const id of damagedIds) dispatch(damageDetected(id))
    for (const id of selectQueuedMatchIds(getState())) {
      if (!storedIds.includes(id)) dispatch(matchDequeued(id))
    }
    for (const id of storedIds) dispatch(matchQueued(id))
  }
}

/** Resolves once the match survives a restart, and rejects if it could not be stored. */
export function queueFinishedMatch({ match, encodedWorkout }) {
  return async (dispatch, _getState, { queueFiles }) => {
    await queueFiles.writeMatch({ match, encodedWorkout })
    dispatch(matchQueued(match.id))
  }
}

export function deleteQueuedMatch(matchId) {
  return async (dispatch, getState, { queueFiles }) => {
    if (!selectQueuedMatchIds(getState()).includes(matchId)) return
    await queueFiles.deleteMatch(matchId)
    dispatch(matchDequeued(matchId))
  }
}
