import { createSlice } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import { idSchema } from '../../../src/schemas'

export const queueStateSchema = z.object({ matchIds: z.array(idSchema) })

/** The finished matches that the phone has not acknowledged, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { matchIds: [] },
  reducers: {
    matchQueued(state, { payload: matchId }) {
      if (!state.matchIds.includes(matchId)) state.matchIds.push(matchId)
    },
    matchDequeued(state, { payload: matchId }) {
      state.matchIds = state.matchIds.filter((id) => id !== matchId)
    },
  },
})

const { matchQueued, matchDequeued } = queueSlice.actions

export const selectQueuedMatchIds = (state) => state.queue.matchIds

/** Makes the ids agree with the files, which a restart between two writes can leave different. */
export function restoreQueue() {
  return async (dispatch, getState, { queueFiles }) => {
    const storedIds = await queueFiles.scanIds()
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
