import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import { createReplayScript, replayScriptSchema } from '../replay'
import { dateTimeSchema, idSchema } from '../schemas'
import { tryDeleteFile, parseVersioned, serializeVersioned, applyReadTimeout } from '../storage'

const REPLAY_DIRECTORY = 'replays'
const REPLAY_LIFETIME_MS = 24 * 60 * 60 * 1000
const FILE_FORMAT = { schema: replayScriptSchema }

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

const { upsertReplay, removeReplay } = replaysSlice.actions

const { selectById: selectReplayByMatchId, selectAll: selectAllReplays } =
  replaysAdapter.getSelectors((state) => state.replays)

// The path is derived from the id because iOS changes the absolute `fileUri` on an app update.
function getReplayPath(matchId) {
  return `${REPLAY_DIRECTORY}/${matchId}.json`
}

function isExpired({ expiresAt }, clock) {
  return clock.getWallMs() >= Date.parse(expiresAt)
}

/**
 * Writes the replay of `match`, valid for 24 hours. Resolves to `{ status: 'ready', script,
 * expiresAt }` or `{ status: 'failed' }`.
 */
export function createReplay(match) {
  return async (dispatch, _getState, { clock, files }) => {
    const path = getReplayPath(match.id)
    const script = createReplayScript(match)
    try {
      await files.writeText(path, serializeVersioned(script, FILE_FORMAT))
    } catch {
      await tryDeleteFile(files, path)
      return { status: 'failed' }
    }
    const nowMs = clock.getWallMs()
    const createdAt = new Date(nowMs).toISOString()
    const expiresAt = new Date(nowMs + REPLAY_LIFETIME_MS).toISOString()
    dispatch(upsertReplay({ matchId: match.id, fileUri: files.getUri(path), createdAt, expiresAt }))
    return { status: 'ready', script, expiresAt }
  }
}

/**
 * Reads the stored replay of `match`, or creates one when there is none or the match has been edited
 * since. Resolves as createReplay does, or to `{ status: 'expired' | 'unreadable' }`.
 */
export function openReplay(match) {
  return async (dispatch, getState, { clock, files }) => {
    const replay = selectReplayByMatchId(getState(), match.id)
    if (!replay) return dispatch(createReplay(match))
    if (isExpired(replay, clock)) return { status: 'expired' }

    const script = await applyReadTimeout(files.readText(getReplayPath(match.id)))
      .then((text) => parseVersioned(text, FILE_FORMAT))
      .catch(() => null)
    if (!script) return { status: 'unreadable' }
    if (script.matchRevision !== match.revision) return dispatch(createReplay(match))
    return { status: 'ready', script, expiresAt: replay.expiresAt }
  }
}

/** Deletes the record and the file of a match's replay. Never rejects. */
export function deleteReplay(matchId) {
  return async (dispatch, getState, { files }) => {
    if (!selectReplayByMatchId(getState(), matchId)) return
    dispatch(removeReplay(matchId))
    await tryDeleteFile(files, getReplayPath(matchId))
  }
}

/** Deletes every replay file without an unexpired record. The records stay. Never rejects. */
export function deleteExpiredReplays() {
  return async (_dispatch, getState, { clock, files }) => {
    // The next launch tries again.
    const names = await files.listFiles(REPLAY_DIRECTORY).catch(() => [])
    const currentPaths = selectAllReplays(getState())
      .filter((replay) => !isExpired(replay, clock))
      .map(({ matchId }) => getReplayPath(matchId))
    for (const path of names.map((name) => `${REPLAY_DIRECTORY}/${name}`)) {
      if (!currentPaths.includes(path)) await tryDeleteFile(files, path)
    }
  }
}
