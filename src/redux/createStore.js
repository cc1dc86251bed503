import * as z from 'zod/mini'

import { entitlementSchema, idSchema, presetSchema, settingsSchema, squadSchema } from '../schemas'
import { createMatchStorage, createPersistentStore } from '../storage'
import { deleteTemporaryBackups } from './backupThunks'
import { billingSlice, entitlementSlice, startBillingSync } from './EntitlementSlice'
import { deleteTemporaryExports } from './exportThunks'
import { matchesSlice, selectAreAllYearsLoaded } from './MatchesSlice'
import { completeMatchIndex, loadRecentMatches } from './matchIndex'
import { presetsSlice } from './PresetsSlice'
import { deleteExpiredReplays, replaySchema, replaysSlice } from './ReplaysSlice'
import { settingsSlice } from './SettingsSlice'
import { watchConnectionSlice, watchSlice, watchStateSchema } from './WatchSlice'
import { startWatchSync } from './watchSync'

// Lets the list render before the older years are parsed.
const INDEX_COMPLETION_DELAY_MS = 300

function createEntityStateSchema(entitySchema, otherFields) {
  return z
    .object({
      ids: z.array(z.string()),
      entities: z.record(z.string(), entitySchema),
      ...otherFields,
    })
    .check(z.refine(({ ids, entities }) => ids.every((id) => id in entities)))
}

const PERSISTED_SLICES = [
  { slice: settingsSlice, schema: settingsSchema },
  { slice: entitlementSlice, schema: entitlementSchema },
  {
    slice: presetsSlice,
    schema: createEntityStateSchema(z.extend(presetSchema, { squad: squadSchema }), {
      deletedIds: z.array(idSchema),
    }),
  },
  { slice: replaysSlice, schema: createEntityStateSchema(replaySchema) },
  { slice: watchSlice, schema: watchStateSchema },
]

function scheduleIndexCompletion() {
  return (dispatch, getState) => {
    if (selectAreAllYearsLoaded(getState())) return () => {}
    // The matches slice records a failure, and the list shows it.
    const completeIndex = () => dispatch(completeMatchIndex()).catch(() => {})
    const timer = setTimeout(completeIndex, INDEX_COMPLETION_DELAY_MS)
    return () => clearTimeout(timer)
  }
}

/**
 * Returns `{ store, start, stop, flush }`. `start` loads storage and then starts the background
 * work; after a failed load it can be called again. `flush` resolves once every dispatched change
 * is stored, and rejects if a slice is not.
 */
export function createStore(services) {
  const matchStorage = createMatchStorage(services)
  const { store, load, flush } = createPersistentStore({
    services: { ...services, matchStorage },
    persistedSlices: PERSISTED_SLICES,
    otherSlices: [billingSlice, matchesSlice, watchConnectionSlice],
    prepare: loadRecentMatches(),
  })
  let isStarted = false
  let stopFunctions = null

  return {
    store,

    async start() {
      isStarted = true
      const isReady = await load()
      if (!isReady || !isStarted || stopFunctions) return
      stopFunctions = [
        store.dispatch(startBillingSync()),
        store.dispatch(startWatchSync(store.subscribe)),
        store.dispatch(scheduleIndexCompletion()),
      ]
      await store.dispatch(deleteExpiredReplays())
      await store.dispatch(deleteTemporaryBackups())
      await store.dispatch(deleteTemporaryExports())
    },

    stop() {
      isStarted = false
      stopFunctions?.forEach((stopFunction) => stopFunction())
      stopFunctions = null
    },

    flush: () => matchStorage.enqueue(flush),
  }
}
