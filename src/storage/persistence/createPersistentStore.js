import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'

import { getWriteFailure, isDataError } from './errors'
import { createSliceStorage } from './sliceStorage'
import { selectSliceWriteFailure, selectStorageStatus, storageSlice } from './StorageSlice'

const { loadStarted, loadSucceeded, loadFailed, writeSettled } = storageSlice.actions

function describeLoadFailure(error) {
  return isDataError(error) && error.sliceNames
    ? { cause: error.code, sliceNames: error.sliceNames }
    : { cause: 'unreadable', sliceNames: [] }
}

/**
 * Creates a store with the `storage` slice. Each change to a persisted slice is written at once,
 * without a timer, because timers stop when the activity pauses.
 *
 * @param {object} options
 * @param {object} options.services The thunk extra argument, to which `flushStorage` is added.
 * @param {object[]} options.persistedSlices `{ slice, ...Format }` entries (see versioning.js).
 * @param {object[]} [options.otherSlices] Slices that start from their initial state.
 * @param {Function} [options.prepare] A thunk that must resolve after rehydration and before the
 *   status is 'ready'.
 * @returns {{ store: object, load: () => Promise<boolean>, flush: () => Promise<void> }} `load`
 *   resolves to whether the status is 'ready', and can be called again after a failure. `flush`
 *   resolves once the current state is stored, and rejects if it is not.
 */
export function createPersistentStore({ services, persistedSlices, otherSlices = [], prepare }) {
  const slices = persistedSlices.map(({ slice }) => slice)
  const sliceStorage = createSliceStorage(services.keyValueStorage, persistedSlices)
  let loadedState = null
  let persistor = null
  let pendingLoad = null

  // redux-persist replaces stored data with the initial state after a failed or slow read, so it
  // starts only after a successful one, and its storage engine cannot fail.
  const persistConfig = {
    key: 'root',
    whitelist: slices.map(({ name }) => name),
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => loadedState,
      setItem: async (_key, rootState) => sliceStorage.stageState(rootState),
    },
  }

  const flushChanges = () => (next) => (action) => {
    const previousState = store.getState()
    const result = next(action)
    if (slices.some(({ name }) => store.getState()[name] !== previousState[name])) {
      // flush reports its failure through the `storage` slice.
      flush().catch(() => {})
    }
    return result
  }

  const store = configureStore({
    reducer: persistReducer(persistConfig, combineSlices(storageSlice, ...slices, ...otherSlices)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, flushStorage: flush } },
        // Both checks take time proportional to the match history. Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(flushChanges),
  })

  function setWriteFailure(writeFailure) {
    if (selectSliceWriteFailure(store.getState()) === writeFailure) return
    store.dispatch(writeSettled(writeFailure))
  }

  async function flush() {
    if (!persistor) return
    try {
      await persistor.flush()
      await sliceStorage.write()
      setWriteFailure(null)
    } catch (error) {
      setWriteFailure(getWriteFailure(error))
      throw error
    }
  }

  async function rehydrate() {
    loadedState = await sliceStorage.read()
    persistor = await new Promise((resolve) => {
      const startedPersistor = persistStore(store, null, () => resolve(startedPersistor))
    })
  }

  async function runLoad() {
    store.dispatch(loadStarted())
    try {
      if (!persistor) await rehydrate()
      if (prepare) await store.dispatch(prepare)
    } catch (error) {
      store.dispatch(loadFailed(describeLoadFailure(error)))
      return false
    }
    store.dispatch(loadSucceeded())
    return true
  }

  async function load() {
    if (selectStorageStatus(store.getState()) === 'ready') return true
    pendingLoad ??= runLoad().finally(() => {
      pendingLoad = null
    })
    return pendingLoad
  }

  return { store, load, flush }
}
