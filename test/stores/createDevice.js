import { createFakeFiles } from '../../dev/files.fake'
import { createFakeKeyValueStorage } from '../../dev/keyValueStorage.fake'
import { createStorageFaults } from '../../dev/storageFaults'

export function installFakeTimers() {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T17:00:00.000Z') })
  jest.clearAllTimers()
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs)
}

/** Returns the controls of one app's store. `fakes` is `phone` or `watch` of the fake environment. */
export function createDevice(fakes, createServices, createStore) {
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
  async function killProcess() {
    faults.remainingWriteCount = 0
    app.stop()
    await advanceTime()
    faults.remainingWriteCount = Infinity
  }

  async function uninstall() {
    await killProcess()
    fakes.files.entries.clear()
    fakes.keyValueStorage.entries.clear()
  }

  return {
    faults,
    files: fakes.files,
    keyValueStorage: fakes.keyValueStorage,
    launch,
    killProcess,
    uninstall,
    restart: () => killProcess().then(launch),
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
