import { buildEvent } from '../../test/matchBuilders'
import { startPhoneStore } from '../../test/stores/startPhoneStore'
import { buildEncodedWorkout } from '../../test/stores/startStores'
import {
  deleteMatch,
  editMatch,
  loadMatch,
  loadWorkout,
  quarantineDamagedMatches,
  retryStorage,
  selectDamagedMatchIds,
  selectMatchSummaries,
  selectMatchSummaryById,
  selectWriteFailure,
} from '.'

const RECORD_PATH = 'matches/records/match-1.0.json'

const selectMatchIds = (state) => selectMatchSummaries(state).map(({ id }) => id)
const addGoal = ({ events }) => ({ events: [...events, buildEvent()] })

async function startWithMatch() {
  const phone = await startPhoneStore()
  await phone.receiveMatch({}, buildEncodedWorkout())
  return phone
}

describe('receiveMatch', () => {
  test('stores a match that survives a restart', async () => {
    const phone = await startWithMatch()
    await phone.restart()
    expect(await phone.dispatch(loadMatch('match-1'))).toMatchObject({ competition: 'County Cup' })
    expect(await phone.dispatch(loadWorkout('match-1'))).toMatchObject({ matchId: 'match-1' })
  })

  test('lists matches newest first across years', async () => {
    const phone = await startWithMatch()
    await phone.receiveMatch({ id: 'match-2', startedAt: '2025-05-01T10:00:00.000Z' })
    await phone.receiveMatch({ id: 'match-3', startedAt: '2027-01-09T16:00:00.000Z' })
    expect(phone.select(selectMatchIds)).toEqual(['match-3', 'match-1', 'match-2'])
  })

  test('stores one of two concurrent deliveries', async () => {
    const phone = await startPhoneStore()
    expect(await Promise.all([phone.receiveMatch(), phone.receiveMatch()])).toEqual([
      { isNew: true },
      { isNew: false },
    ])
  })

  test('does not overwrite an edit', async () => {
    const phone = await startWithMatch()
    await phone.dispatch(editMatch('match-1', { venue: 'Mill Lane' }))
    await phone.receiveMatch()
    expect(phone.select(selectMatchSummaryById, 'match-1').venue).toBe('Mill Lane')
  })

  test('does not restore a match deleted before a restart', async () => {
    const phone = await startWithMatch()
    await phone.dispatch(deleteMatch('match-1'))
    await phone.restart()
    await phone.receiveMatch()
    expect(phone.select(selectMatchIds)).toEqual([])
  })

  test('stores a match whose workout is damaged', async () => {
    const phone = await startPhoneStore()
    expect(await phone.receiveMatch({}, { track: 'x' })).toEqual({ isNew: true })
    expect(await phone.dispatch(loadWorkout('match-1'))).toBeNull()
  })
})

describe('editMatch', () => {
  test('applies concurrent edits one after another', async () => {
    const phone = await startWithMatch()
    await Promise.all([1, 2, 3].map(() => phone.dispatch(editMatch('match-1', addGoal))))
    await phone.restart()
    expect(await phone.dispatch(loadMatch('match-1'))).toMatchObject({ homeScore: 3, revision: 3 })
  })

  test('keeps only the latest revision', async () => {
    const phone = await startWithMatch()
    await phone.dispatch(editMatch('match-1', addGoal))
    expect(await phone.files.listFiles('matches/records')).toEqual(['match-1.1.json'])
  })

  test('moves the summary when the year changes', async () => {
    const phone = await startWithMatch()
    await phone.dispatch(editMatch('match-1', { startedAt: '2026-12-31T10:00:00.000Z' }))
    await phone.restart()
    expect(phone.select(selectMatchSummaries)).toMatchObject([
      { startedAt: '2026-12-31T10:00:00.000Z' },
    ])
  })

  test('rejects an edit that could not be read again', async () => {
    const phone = await startWithMatch()
    const storedData = phone.getStoredData()
    await expect(phone.dispatch(editMatch('match-1', { venue: 7 }))).rejects.toBeDefined()
    expect(phone.getStoredData()).toEqual(storedData)
  })

  test('rejects an edit queued behind the deletion of its match', async () => {
    const phone = await startWithMatch()
    await phone.dispatch(loadMatch('match-1'))
    phone.dispatch(deleteMatch('match-1'))
    await expect(phone.dispatch(editMatch('match-1', addGoal))).rejects.toThrow('No match')
  })
})

test('deleteMatch leaves only a tombstone', async () => {
  const phone = await startWithMatch()
  await phone.dispatch(deleteMatch('match-1'))
  expect([...phone.files.entries]).toEqual([['matches/tombstones/match-1', '']])
})

describe('with a full disk', () => {
  async function startWithFullDisk() {
    const phone = await startWithMatch()
    await phone.flush()
    phone.faults.isDiskFull = true
    return phone
  }

  test('an edit rejects and changes nothing stored', async () => {
    const phone = await startWithFullDisk()
    const storedData = phone.getStoredData()
    await expect(phone.dispatch(editMatch('match-1', addGoal))).rejects.toThrow('ENOSPC')
    expect(phone.getStoredData()).toEqual(storedData)
  })

  test('a received match rejects and is reported', async () => {
    const phone = await startWithFullDisk()
    await expect(phone.receiveMatch({ id: 'match-2' })).rejects.toThrow('ENOSPC')
    expect(phone.select(selectWriteFailure)).toBe('diskFull')
  })

  test('stored matches open after a restart', async () => {
    const phone = await startWithFullDisk()
    await phone.restart()
    expect(await phone.dispatch(loadMatch('match-1'))).toMatchObject({ id: 'match-1' })
  })

  test('retryStorage succeeds only once there is space', async () => {
    const phone = await startWithFullDisk()
    await phone.receiveMatch({ id: 'match-2' }).catch(() => {})
    expect(await phone.dispatch(retryStorage())).toBe(false)
    phone.faults.isDiskFull = false
    expect(await phone.dispatch(retryStorage())).toBe(true)
  })
})

describe('with one corrupt match file', () => {
  async function startWithCorruptFile() {
    const phone = await startWithMatch()
    await phone.receiveMatch({ id: 'match-2' })
    phone.files.entries.set(RECORD_PATH, '{"vers')
    await phone.restart()
    await phone.dispatch(loadMatch('match-1')).catch(() => {})
    return phone
  }

  test('the match is reported and its file is kept', async () => {
    const phone = await startWithCorruptFile()
    expect(phone.select(selectDamagedMatchIds)).toEqual(['match-1'])
    expect(phone.files.entries.get(RECORD_PATH)).toBe('{"vers')
  })

  test('the other match opens', async () => {
    const phone = await startWithCorruptFile()
    expect(await phone.dispatch(loadMatch('match-2'))).toMatchObject({ id: 'match-2' })
  })

  test('a resend from the watch restores the match', async () => {
    const phone = await startWithCorruptFile()
    await phone.receiveMatch()
    expect(phone.select(selectDamagedMatchIds)).toEqual([])
    expect(await phone.dispatch(loadMatch('match-1'))).toMatchObject({ id: 'match-1' })
  })

  test('quarantine removes the match from the list and keeps the bytes', async () => {
    const phone = await startWithCorruptFile()
    await phone.dispatch(quarantineDamagedMatches())
    await phone.restart()
    expect(phone.select(selectMatchIds)).toEqual(['match-2'])
    expect([...phone.files.entries.values()]).toContain('{"vers')
  })
})

test('a failed read does not mark a match as damaged', async () => {
  const phone = await startWithMatch()
  phone.faults.isReadFailing = true
  await expect(phone.dispatch(loadMatch('match-1'))).rejects.toThrow('EIO')
  expect(phone.select(selectDamagedMatchIds)).toEqual([])
})
