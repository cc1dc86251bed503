import { createFakeEnvironment } from '../dev/createFakeEnvironment'
import { createFakeFiles } from '../dev/files.fake'
import { createFakeKeyValueStorage } from '../dev/keyValueStorage.fake'
import { createStorageFaults } from '../dev/storageFaults'
import { FREE_ENTITLEMENT } from '../src/schemas'
import { createStore, phoneSlice, readNowMs, selectMatch } from '../watch/src/redux'
import { createQueueFiles } from '../watch/src/redux/createQueueFiles'

const START_TIME = '2027-01-09T14:00:00.000Z'

export const ACTIVE_ENTITLEMENT = {
  active: true,
  plan: 'yearly',
  trial: false,
  expiresAt: '2028-01-09T14:00:00.000Z',
}

/**
 * Starts the watch's store, without its screens or a phone, on fakes and on Jest's fake timers.
 * `faults` applies to the key-value storage and the files together.
 */
export async function launchWatchStore({ isSubscribed = true } = {}) {
  jest.useFakeTimers({ now: Date.parse(START_TIME) })
  jest.clearAllTimers()
  const faults = createStorageFaults()
  const { clock, connection, watch, createWatchServices } = createFakeEnvironment()
  watch.keyValueStorage = createFakeKeyValueStorage(new Map(), faults)
  watch.files = createFakeFiles(new Map(), faults)
  connection.setConnected(false)
  let app = null

  const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)

  /** Resolves to the action's result once its writes have settled. */
  async function dispatch(action) {
    const result = app.store.dispatch(action)
    await advanceTime(0)
    return result
  }

  async function restart() {
    app?.stop()
    app = createStore(createWatchServices())
    await app.start()
    await advanceTime(0)
  }

  /** Resolves to `[{ match, encodedWorkout }]`, as the files hold them. */
  async function readQueue() {
    const queueFiles = createQueueFiles(watch.files)
    return Promise.all((await queueFiles.scan()).storedIds.map(queueFiles.readMatch))
  }

  const setEntitlement = (entitlement) =>
    dispatch(phoneSlice.actions.entitlementReceived(entitlement))

  await restart()
  await setEntitlement(isSubscribed ? ACTIVE_ENTITLEMENT : FREE_ENTITLEMENT)

  return {
    ...watch,
    faults,
    advanceTime,
    dispatch,
    restart,
    readQueue,
    setEntitlement,
    getState: () => app.store.getState(),
    getMatch: () => selectMatch(app.store.getState()),
    getNowMs: () => readNowMs(app.store.getState(), clock),
    getVibrationKinds: () => watch.alerts.vibrations.map(({ kind }) => kind),
  }
}
