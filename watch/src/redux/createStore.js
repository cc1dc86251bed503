import { createPersistentStore } from '../../../src/storage/persistence'
import { connectionSlice } from './ConnectionSlice'
import { createQueueFiles } from './createQueueFiles'
import { matchSlice, matchStateSchema, startMatchEffects } from './match'
import { phoneSlice, phoneStateSchema } from './PhoneSlice'
import { startPhoneSync } from './phoneSync'
import { queueSlice, queueStateSchema, restoreQueue } from './QueueSlice'

/**
 * Returns { store, start, stop, flush }. start() loads the stored state and then starts the
 * transfer and the match effects; call it again to retry after a failed load.
 */
export function createStore(services) {
  const { store, load, flush } = createPersistentStore({
    services: { ...services, queueFiles: createQueueFiles(services.files) },
    persistedSlices: [
      { slice: phoneSlice, schema: phoneStateSchema },
      { slice: queueSlice, schema: queueStateSchema },
      { slice: matchSlice, schema: matchStateSchema },
    ],
    otherSlices: [connectionSlice],
    prepare: restoreQueue(),
  })
  let isStarted = false
  let stopFunctions = null

  async function start() {
    isStarted = true
    const isReady = await load()
    if (!isReady || !isStarted) return
    stopFunctions ??= [
      store.dispatch(startPhoneSync(store.subscribe)),
      store.dispatch(startMatchEffects(store.subscribe)),
    ]
  }

  function stop() {
    isStarted = false
    stopFunctions?.forEach((stopEffect) => stopEffect())
    stopFunctions = null
  }

  return { store, start, stop, flush }
}
