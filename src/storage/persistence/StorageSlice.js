import { createSlice } from '@reduxjs/toolkit'

import { getSliceKey } from './sliceStorage'

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { status: 'loading', loadFailure: null, writeFailure: null },
  reducers: {
    loadStarted(state) {
      state.status = 'loading'
    },
    loadSucceeded(state) {
      state.status = 'ready'
      state.loadFailure = null
    },
    loadFailed(state, { payload: loadFailure }) {
      state.status = 'failed'
      state.loadFailure = loadFailure
    },
    writeSettled(state, { payload: writeFailure }) {
      state.writeFailure = writeFailure
    },
  },
})

/** Returns 'loading', 'ready' or 'failed'. */
export const selectStorageStatus = (state) => state.storage.status

/** Returns null or { cause: 'unreadable' | 'damaged' | 'newer', sliceNames }. */
export const selectLoadFailure = (state) => state.storage.loadFailure

/** Returns null, 'diskFull' or 'failed'. It stays set until every slice is stored. */
export const selectSliceWriteFailure = (state) => state.storage.writeFailure

/**
 * Moves the bytes of each slice named by the load failure to a file in damaged/, so that the next
 * load starts those slices from their initial state. Rejects, and keeps the row, if a copy fails.
 */
export function quarantineDamagedSlices() {
  return async (_dispatch, getState, { clock, files, keyValueStorage }) => {
    for (const sliceName of selectLoadFailure(getState()).sliceNames) {
      const key = getSliceKey(sliceName)
      const text = await keyValueStorage.getItem(key)
      if (text === null) continue
      await files.writeText(`damaged/${sliceName}.${clock.getWallMs()}.json`, text)
      await keyValueStorage.removeItem(key)
    }
  }
}
