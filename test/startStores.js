import { createFakeEnvironment } from '../dev/createFakeEnvironment'
import { createFakeFiles } from '../dev/files.fake'
import { createFakeKeyValueStorage } from '../dev/keyValueStorage.fake'
import { simulateWorkout } from '../dev/simulateWorkout'
import { createStorageFaults } from '../dev/storageFaults'
import { createStore as createPhoneStore } from '../src/redux'
import { createWorkoutSummary, encodeWorkout } from '../src/workout'
import { createStore as createWatchStore } from '../watch/src/redux'
import { buildPeriod } from './matchBuilders'

/** Longer than the longest interval between two attempts to send a message. */
export const ALL_RETRIES_MS = 30 * 60 * 1000

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs)
}

export function buildEncodedWorkout(durationSec = 10) {
  const recording = {
    matchId: 'match-1',
    permissions: { heartRate: 'granted', location: 'granted' },
    ...simulateWorkout({ durationSec, seed: 1 }),
  }
  return encodeWorkout(createWorkoutSummary(recording, [buildPeriod(0)]))
}

function createDevice(fakes, createServices, createStore) {
  // One object for files and keys, so that remainingWriteCount counts the writes to both.
  const faults = createStorageFaults()
  const listeners = []
  let app = null

  fakes.files = createFakeFiles(new Map(), faults)
  fakes.keyValueStorage = createFakeKeyValueStorage(new Map(), faults)

  async function launch() {
    app = createStore(createServices())
    for (const listener of listeners) app.store.subscribe(listener)
    app.start()
    await advanceTime()
  }

  /** Ends the process: whatever it has not yet written is lost. */
  async function kill() {
    faults.remainingWriteCount = 0
    app.stop()
    await advanceTime()
    faults.remainingWriteCount = Infinity
  }

  async function uninstall() {
    await kill()
    fakes.files.entries.clear()
    fakes.keyValueStorage.entries.clear()
  }

  return {
    faults,
    files: fakes.files,
    keyValueStorage: fakes.keyValueStorage,
    launch,
    kill,
    uninstall,
    restart: () => kill().then(launch),
    reinstall: () => uninstall().then(launch),
    retryLoad: () => app.start(),
    select: (selector, ...parameters) => selector(app.store.getState(), ...parameters),
    /** Subscribes to the current store and to those of later launches. */
    subscribe(listener) {
      listeners.push(listener)
      app.store.subscribe(listener)
    },
    /** Resolves to the action's result after the messages that it caused have been delivered. */
    async dispatch(action) {
      const result = await app.store.dispatch(action)
      await advanceTime()
      return result
    },
  }
}

/** Starts the stores of both apps, without screens, on fakes and on Jest's fake timers. */
export async function startStores({ subscription = 'subscribed' } = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T17:00:00.000Z') })
  jest.clearAllTimers()
  const environment = createFakeEnvironment()
  environment.phone.billing.setSubscription(subscription)
  const phone = createDevice(environment.phone, environment.createPhoneServices, createPhoneStore)
  const watch = createDevice(environment.watch, environment.createWatchServices, createWatchStore)
  await phone.launch()
  await watch.launch()
  await advanceTime(1000)
  return { phone, watch, connection: environment.connection, environment }
}
