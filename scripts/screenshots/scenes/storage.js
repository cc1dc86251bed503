import fs from 'node:fs'
import path from 'node:path'

const BACKUP_TEXT = fs.readFileSync(
  path.join(__dirname, '../../../test/fixtures/backup-v1.jsonl'),
  'utf8',
)

/** `applyFault` receives the environment in the page, and the phone app then restarts. */
function createFaultScene(name, applyFault, run) {
  return {
    name: `storage-${name}`,
    device: 'phone',
    setup: { sampleMatchCount: 4 },
    async run(preview) {
      await preview.evaluateEnvironment(applyFault)
      await preview.restartPhone()
      await run?.(preview)
    },
  }
}

function createBackupScene(name, run) {
  return {
    name: `storage-backup-${name}`,
    device: 'phone',
    setup: { sampleMatchCount: 4 },
    async run(preview) {
      await preview.phone.getByTestId('tab-settings').click()
      await preview.phone.getByTestId('backup-import').scrollIntoViewIfNeeded()
      await run?.(preview)
    },
  }
}

async function importText(preview, text) {
  await preview.evaluateEnvironment(
    ({ phone }, fileText) => phone.documentPicker.setNextFile('backup.jsonl', fileText),
    text,
  )
  await preview.phone.getByTestId('backup-import').click()
}

function corruptSlices({ phone }) {
  phone.keyValueStorage.entries.set('slice:presets', '{')
  phone.keyValueStorage.entries.set('slice:replays', '{')
}

function corruptMatch({ phone }) {
  phone.files.entries.set('matches/records/match-0.0.json', '{')
}

export const scenes = [
  createFaultScene('unreadable', ({ phone }) => {
    phone.keyValueStorage.faults.isReadFailing = true
  }),
  createFaultScene('damaged-slices', corruptSlices),
  createFaultScene('damaged-slices-confirm', corruptSlices, ({ tapPhone, t }) =>
    tapPhone(t('storage.error.continue')),
  ),
  createFaultScene('newer', ({ phone }) => {
    phone.keyValueStorage.entries.set('slice:presets', '{"version":99,"data":{}}')
  }),
  createFaultScene('disk-full', ({ phone }) => {
    phone.keyValueStorage.entries.delete('summaries:2027')
    phone.keyValueStorage.entries.delete('summaries:2026')
    phone.keyValueStorage.faults.isDiskFull = true
  }),
  createFaultScene('damaged-match', corruptMatch),
  createFaultScene('damaged-match-confirm', corruptMatch, ({ tapPhone, t }) =>
    tapPhone(t('storage.notice.remove')),
  ),
  createBackupScene('rows'),
  createBackupScene('progress', async (preview) => {
    await preview.evaluateEnvironment(({ phone }) => {
      phone.files.faults.readDelayMs = 800
    })
    await preview.phone.getByTestId('backup-export').click()
    await preview.phone.getByText(/25/).last().waitFor()
    await preview.evaluateEnvironment(({ phone }) => {
      phone.files.faults.readDelayMs = 600_000
    })
  }),
  createBackupScene('imported', (preview) => importText(preview, BACKUP_TEXT)),
  createBackupScene('truncated', (preview) => importText(preview, BACKUP_TEXT.slice(0, 900))),
]
