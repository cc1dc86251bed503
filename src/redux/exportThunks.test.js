import { createExternalFile } from '../../dev/files.fake'
import { buildMatch, buildPresetSnapshot } from '../../test/matchBuilders'
import { startPhoneStore } from '../../test/stores/startPhoneStore'
import { createLocalization } from '../i18n/createLocalization'
import { translations } from '../i18n/translations'
import { shareMatchFile } from './exportThunks'

const { t } = createLocalization({ translations, language: 'en' })

let phone

beforeEach(async () => {
  phone = await startPhoneStore()
})

function sharePdf(teamNames) {
  const match = buildMatch({
    startedAt: new Date(2027, 0, 9, 23, 30).toISOString(),
    presetSnapshot: buildPresetSnapshot(teamNames),
  })
  const uri = createExternalFile('print.pdf', 'content')
  return phone.dispatch(
    shareMatchFile({ match, uri, extension: 'pdf', mimeType: 'application/pdf', t }),
  )
}

function getSharedFile() {
  return phone.environment.phone.share.sharedFiles.at(-1)
}

test('shares the file under the local date and the teams', async () => {
  await sharePdf()
  expect(getSharedFile()).toEqual({
    name: '2027-01-09_Riverside_Oakfield.pdf',
    mimeType: 'application/pdf',
    text: 'content',
  })
})

test.each([
  ['../A/B: "U12" #1?', 'A-B-U12-1'],
  ['Mönchengladbach II', 'Mönchengladbach-II'],
  ['横浜 FC', '横浜-FC'],
  ['', 'Home'],
  ['⚽', 'Home'],
])('writes the team name %j as %s', async (homeName, expectedSlug) => {
  await sharePdf({ homeName })
  expect(getSharedFile().name).toBe(`2027-01-09_${expectedSlug}_Oakfield.pdf`)
})

test('keeps the name within the 255 bytes that file systems allow', async () => {
  await sharePdf({ homeName: '𠮷'.repeat(30), awayName: '𠮷'.repeat(30) })
  expect(new TextEncoder().encode(getSharedFile().name).length).toBeLessThanOrEqual(255)
})

test('keeps only the latest file for the receiving app', async () => {
  await sharePdf()
  await sharePdf({ homeName: 'Hornets' })
  expect([...phone.temporaryFiles.entries.keys()]).toEqual([
    'exports/2027-01-09_Hornets_Oakfield.pdf',
  ])
})

test('removes the file at the next launch', async () => {
  await sharePdf()
  await phone.restart()
  expect(phone.temporaryFiles.entries.size).toBe(0)
})

test('removes the file when sharing fails', async () => {
  phone.environment.phone.share.isFailing = true
  await expect(sharePdf()).rejects.toThrow('share.isFailing')
  expect(phone.temporaryFiles.entries.size).toBe(0)
})
