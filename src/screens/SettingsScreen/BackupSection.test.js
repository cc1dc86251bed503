import { screen } from '@testing-library/react-native'

import { buildMatch } from '../../../test/matchBuilders'
import { tapButton, tapTestId } from '../../../test/phoneActions'
import { advanceTime, renderApps } from '../../../test/renderApps'

const HEADER = '{"format":"refdial-backup","version":1}\n'

async function openSettings(matches = [buildMatch()]) {
  const { environment } = await renderApps({ devices: ['phone'], subscription: 'free', matches })
  await tapTestId('tab-settings')
  return environment.phone
}

const tapExport = () => tapTestId('backup-export')
const tapImport = () => tapTestId('backup-import')

test('shares a dated backup file for a free user', async () => {
  const { share } = await openSettings()
  await tapExport()
  expect(share.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^refdial-backup-2027-01-\d\d\.jsonl$/) },
  ])
})

test('imports a shared backup on a new install', async () => {
  const { share } = await openSettings()
  await tapExport()
  screen.unmount()
  const { documentPicker } = await openSettings([])
  documentPicker.setNextFile('backup.jsonl', share.sharedFiles[0].text)
  await tapImport()
  expect(screen.getByTestId('backup-addedCount')).toHaveTextContent('Matches added1')
})

test.each([
  ['foreign', 'Name,Number\n', undefined, /not a Refdial backup/],
  ['truncated', HEADER, undefined, /end of the file is missing/],
  ['damaged', `${HEADER}x\nx\n`, undefined, /damaged at line 2/],
  ['newer', HEADER.replace('1', '2'), undefined, /newer version of Refdial/],
  ['too large', HEADER, 3e9, /larger than the 2 GB limit/],
])('names the cause when the file is %s', async (_description, text, size, expectedMessage) => {
  const { documentPicker } = await openSettings()
  documentPicker.setNextFile('backup.jsonl', text, size)
  await tapImport()
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

test('shares nothing after Cancel in the progress dialog', async () => {
  const { files, share } = await openSettings([buildMatch(), buildMatch({ id: 'match-2' })])
  files.faults.readDelayMs = 2000
  await tapExport()
  expect(screen.getByText('Creating your backup')).toBeOnTheScreen()
  await tapButton('Cancel')
  await advanceTime(10_000)
  expect(share.sharedFiles).toEqual([])
})

test('asks for space when the backup does not fit', async () => {
  const { temporaryFiles } = await openSettings()
  temporaryFiles.faults.isDiskFull = true
  await tapExport()
  expect(screen.getByText(/does not have room/)).toBeOnTheScreen()
})

test('counts the damaged matches that an export left out', async () => {
  const { files } = await openSettings()
  files.entries.set('matches/records/match-1.0.json', '{"ver')
  await tapExport()
  expect(screen.getByTestId('backup-skippedMatchCount')).toHaveTextContent(/left out1$/)
})
