import { createExternalFile } from '../../dev/files.fake'
import { buildEvent, buildPreset } from '../../test/matchBuilders'
import { startPhoneStore } from '../../test/stores/startPhoneStore'
import { buildEncodedWorkout } from '../../test/stores/startStores'
import {
  deleteMatch,
  editMatch,
  exportBackup,
  importBackup,
  loadMatch,
  loadWorkout,
  selectAllPresets,
  selectIsSubscribed,
  selectMatchSummaries,
  selectMatchSummaryById,
  selectSettings,
  updateSettings,
  upsertPreset,
} from '.'

const RECORD_PATH = 'matches/records/match-1.1.json'
const WORKOUT_PATH = 'matches/workouts/match-1.0.json'

const savePreset = (overrides) => upsertPreset({ ...buildPreset(overrides), squad: [] })
const selectVenue = (state) => selectMatchSummaryById(state, 'match-1').venue
const selectMatchCount = (state) => selectMatchSummaries(state).length

/** The phone has settings, a preset, match-1 at revision 1, match-2, and a deleted match-3. */
async function startWithBackup() {
  const phone = await startPhoneStore()
  phone.dispatch(updateSettings({ refereeName: 'Zoë Müller', distanceUnit: 'mi' }))
  phone.dispatch(savePreset())
  await phone.receiveMatch({ events: [buildEvent()] }, buildEncodedWorkout())
  await phone.dispatch(editMatch('match-1', { venue: 'Backup', notes: 'Two\nlines' }))
  await phone.receiveMatch({ id: 'match-2', startedAt: '2025-05-01T10:00:00.000Z' })
  await phone.receiveMatch({ id: 'match-3' })
  await phone.dispatch(deleteMatch('match-3'))
  return { phone, text: await phone.exportBackupText() }
}

async function startNewPhoneWithBackup() {
  const { text } = await startWithBackup()
  return { phone: await startPhoneStore(), text }
}

describe('on a new install', () => {
  test('restores an identical state', async () => {
    const { phone, text } = await startWithBackup()
    const newPhone = await startPhoneStore()
    await newPhone.importBackupText(text)
    await newPhone.restart()
    for (const selector of [selectSettings, selectAllPresets, selectMatchSummaries]) {
      expect(newPhone.select(selector)).toEqual(phone.select(selector))
    }
    expect(newPhone.getStoredData().fileTexts).toEqual(phone.getStoredData().fileTexts)
  })

  test('grants no entitlement', async () => {
    const { phone } = await startWithBackup()
    phone.environment.phone.billing.setSubscription('subscribed')
    await jest.advanceTimersByTimeAsync(0)
    expect(phone.select(selectIsSubscribed)).toBe(true)
    const newPhone = await startPhoneStore()
    await newPhone.importBackupText(await phone.exportBackupText())
    expect(newPhone.select(selectIsSubscribed)).toBe(false)
  })

  test('changes nothing when the last line is missing', async () => {
    const { phone, text } = await startNewPhoneWithBackup()
    const storedData = phone.getStoredData()
    const truncatedText = text.slice(0, text.indexOf('{"type":"end"'))
    await expect(phone.importBackupText(truncatedText)).rejects.toMatchObject({ code: 'truncated' })
    expect(phone.getStoredData()).toEqual(storedData)
  })

  test('rejects a file over 2 GB without reading it', async () => {
    const phone = await startPhoneStore()
    const file = { uri: createExternalFile('film.mp4', ''), size: 2_000_000_001 }
    await expect(phone.dispatch(importBackup(file))).rejects.toMatchObject({ code: 'tooLarge' })
    expect(phone.temporaryFiles.counts.read).toBe(0)
  })

  test('imports a match whose workout is damaged', async () => {
    const { phone, text } = await startNewPhoneWithBackup()
    const result = await phone.importBackupText(text.replace('"track":', '"trxck":'))
    expect(result).toMatchObject({ addedCount: 2, skippedWorkoutCount: 1 })
  })

  test('reports the progress of each step', async () => {
    const { phone, text } = await startNewPhoneWithBackup()
    const onProgress = jest.fn()
    await phone.importBackupText(text, { onProgress })
    expect(onProgress).toHaveBeenNthCalledWith(1, {
      step: 'checking',
      fraction: expect.any(Number),
    })
    expect(onProgress).toHaveBeenLastCalledWith({ step: 'importing', fraction: 0.8 })
  })

  test('completes a cancelled import when the file is imported again', async () => {
    const { phone, text } = await startNewPhoneWithBackup()
    const controller = new AbortController()
    const onProgress = ({ step, fraction }) =>
      step === 'importing' && fraction >= 0.4 && controller.abort()
    await expect(
      phone.importBackupText(text, { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' })
    expect(await phone.importBackupText(text)).toMatchObject({ addedCount: 1, keptCount: 1 })
    expect(phone.select(selectMatchCount)).toBe(2)
  })
})

describe('merging', () => {
  test.each([
    [0, 'Backup'],
    [1, 'Local'],
    [2, 'Local'],
  ])('revision 1 into local revision %i gives venue %s', async (revision, expectedVenue) => {
    const { phone, text } = await startNewPhoneWithBackup()
    await phone.receiveMatch({ revision, venue: 'Local' })
    await phone.dispatch(loadMatch('match-1'))
    await phone.importBackupText(text)
    expect(phone.select(selectVenue)).toBe(expectedVenue)
    expect((await phone.dispatch(loadMatch('match-1'))).venue).toBe(expectedVenue)
  })

  test('restores a deleted match', async () => {
    const { phone, text } = await startWithBackup()
    await phone.dispatch(deleteMatch('match-1'))
    await phone.importBackupText(text)
    await phone.restart()
    expect(phone.select(selectVenue)).toBe('Backup')
  })

  test('keeps a local match that the backup has deleted', async () => {
    const { phone, text } = await startNewPhoneWithBackup()
    await phone.receiveMatch({ id: 'match-3' })
    await phone.importBackupText(text)
    await phone.restart()
    expect(phone.select(selectMatchCount)).toBe(3)
  })

  test('replaces a corrupt match of the same revision', async () => {
    const { phone, text } = await startWithBackup()
    phone.files.entries.set(RECORD_PATH, '{')
    await phone.importBackupText(text)
    expect((await phone.dispatch(loadMatch('match-1'))).venue).toBe('Backup')
  })

  test('replaces a corrupt workout', async () => {
    const { phone, text } = await startWithBackup()
    phone.files.entries.set(WORKOUT_PATH, '{')
    await phone.importBackupText(text)
    expect(await phone.dispatch(loadWorkout('match-1'))).toMatchObject({ matchId: 'match-1' })
  })

  test.each([
    ['2026-12-01T10:00:00.000Z', 'County Cup'],
    ['2027-01-01T10:00:00.000Z', 'Local'],
  ])('a preset of 1 January into one of %s gives name %s', async (updatedAt, expectedName) => {
    const { phone, text } = await startNewPhoneWithBackup()
    phone.dispatch(savePreset({ name: 'Local', updatedAt }))
    await phone.importBackupText(text)
    expect(phone.select(selectAllPresets)[0].name).toBe(expectedName)
  })

  test('takes only the settings that are at their default', async () => {
    const { phone, text } = await startNewPhoneWithBackup()
    phone.dispatch(updateSettings({ refereeName: 'Local' }))
    await phone.importBackupText(text)
    expect(phone.select(selectSettings)).toMatchObject({ refereeName: 'Local', distanceUnit: 'mi' })
  })
})

describe('export', () => {
  test.each([
    [RECORD_PATH, { skippedMatchCount: 1, skippedWorkoutCount: 0 }],
    [WORKOUT_PATH, { skippedMatchCount: 0, skippedWorkoutCount: 1 }],
  ])('leaves out and counts the corrupt file %s', async (path, expectedCounts) => {
    const { phone } = await startWithBackup()
    phone.files.entries.set(path, '{')
    expect(await phone.dispatch(exportBackup())).toMatchObject(expectedCounts)
  })

  test('fails when a match cannot be read', async () => {
    const { phone } = await startWithBackup()
    phone.faults.isReadFailing = true
    await expect(phone.dispatch(exportBackup())).rejects.toThrow('EIO')
  })

  test('writes one line at a time', async () => {
    const { phone } = await startWithBackup()
    const appendText = jest.spyOn(phone.temporaryFiles, 'appendText')
    await phone.dispatch(exportBackup())
    expect(appendText).toHaveBeenCalledTimes(7)
  })
})

describe('temporary files are removed', () => {
  test('after an export to a full disk', async () => {
    const { phone } = await startWithBackup()
    phone.temporaryFiles.faults.isDiskFull = true
    await expect(phone.dispatch(exportBackup())).rejects.toThrow('ENOSPC')
    expect(phone.temporaryFiles.entries.size).toBe(0)
  })

  test('after an import', async () => {
    const { phone, text } = await startWithBackup()
    await phone.importBackupText(text)
    expect(phone.temporaryFiles.entries.size).toBe(0)
  })

  test('at the launch after an export', async () => {
    const { phone } = await startWithBackup()
    await phone.restart()
    expect(phone.temporaryFiles.entries.size).toBe(0)
  })
})
