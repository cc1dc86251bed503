import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import { dateTimeSchema, idSchema } from '../schemas'
import { deleteLeftover } from '../storage'

const REPLAY_DIRECTORY = 'replays'

export const replaySchema = z.object({
  matchId: idSchema,
  fileUri: z.string(),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
})

const replaysAdapter = createEntityAdapter({ selectId: (replay) => replay.matchId })

export const replaysSlice = createSlice({
  name: 'replays',
  initialState: replaysAdapter.getInitialState(),
  reducers: {
    upsertReplay: replaysAdapter.setOne,
    removeReplay: replaysAdapter.removeOne,
  },
})

export const { upsertReplay } = replaysSlice.actions

export const { selectById: selectReplayByMatchId, selectAll: selectAllReplays } =
  replaysAdapter.getSelectors((state) => state.replays)

// The path is derived from the id because iOS changes the absolute `fileUri` on an app update.
export function getReplayPath(matchId) {
  return `${REPLAY_DIRECTORY}/${matchId}.json`
}

/** Deletes the record and the file of a match's replay. Never rejects. */
export function deleteReplay(matchId) {
  return async (dispatch, getState, { files }) => {
    if (!selectReplayByMatchId(getState(), matchId)) return
    dispatch(replaysSlice.actions.removeReplay(matchId))
    await deleteLeftover(files, getReplayPath(matchId))
  }
}

/** Deletes every replay file without an unexpired record. The records stay. Never rejects. */
export function deleteExpiredReplays() {
  return async (_dispatch, getState, { clock, files }) => {
    // The next launch tries again.
    const names = await files.listFiles(REPLAY_DIRECTORY).catch(() => [])
    const currentPaths = selectAllReplays(getState())
      .filter(({ expiresAt }) => clock.getWallMs() < Date.parse(expiresAt))
      .map(({ matchId }) => getReplayPath(matchId))
    for (const path of names.map((name) => `${REPLAY_DIRECTORY}/${name}`)) {
      if (!currentPaths.includes(path)) await deleteLeftover(files, path)
    }
  }
}
