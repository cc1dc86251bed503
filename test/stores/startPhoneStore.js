import { createFakeEnvironment } from '../../dev/createFakeEnvironment'
import { createExternalFile, createFakeFiles, readFileAtUri } from '../../dev/files.fake'
import { createFakeKeyValueStorage } from '../../dev/keyValueStorage.fake'
import { createStorageFaults } from '../../dev/storageFaults'
import { createStore, exportBackup, importBackup, receiveMatch } from '../../src/redux'
import { buildMatch } from '../matchBuilders'

/**
 * Starts the phone's store alone, on Jest's fake timers. `faults` applies to both the files and the
 * key-value storage. `rows` and `fileTexts` are objects with the data stored before the launch.
 */
export async function startPhoneStore({ rows = {}, fileTexts = {} } = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T17:00:00.000Z') })
  const faults = createStorageFaults()
  const keyValueStorage = createFakeKeyValueStorage(new Map(Object.entries(rows)), faults)
  const files = createFakeFiles(new Map(Object.entries(fileTexts)), faults)
  const environment = createFakeEnvironment({ phoneOverrides: { keyValueStorage, files } })
  environment.connection.setConnected(false)
  environment.phone.billing.setSubscription('free')
  let app = null

  const phone = {
    environment,
    faults,
    files,
    keyValueStorage,
    temporaryFiles: environment.phone.temporaryFiles,
    dispatch: (action) => app.store.dispatch(action),
    select: (selector, ...parameters) => selector(app.store.getState(), ...parameters),
    flush: () => app.flush(),
    retryStart: () => app.start(),

    /** Launches a new store without flushing the old one. */
    restart() {
      app?.stop()
      app = createStore(environment.createPhoneServices())
      return app.start()
    },

    receiveMatch(overrides, encodedWorkout = null) {
      return phone.dispatch(receiveMatch({ match: buildMatch(overrides), encodedWorkout }))
    },

    async exportBackupText() {
      return readFileAtUri((await phone.dispatch(exportBackup())).uri)
    },

    importBackupText(text, options) {
      const file = { uri: createExternalFile('backup.jsonl', text), size: text.length }
      return phone.dispatch(importBackup(file, options))
    },

    getStoredData: () => ({
      rows: Object.fromEntries(keyValueStorage.entries),
      fileTexts: Object.fromEntries(files.entries),
    }),
  }
  await phone.restart()
  return phone
}
