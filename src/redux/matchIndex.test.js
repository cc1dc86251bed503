import { buildMatch } from '../../test/matchBuilders'
import { startPhoneStore } from '../../test/stores/startPhoneStore'
import {
  editMatch,
  loadMatch,
  retryStorage,
  selectAreAllYearsLoaded,
  selectDamagedMatchIds,
  selectHasMatchIndexFailed,
  selectMatchSummaries,
  selectStorageStatus,
  selectWriteFailure,
} from '.'

const selectMatchCount = (state) => selectMatchSummaries(state).length

function createRecordFile(overrides) {
  const match = buildMatch(overrides)
  const path = `matches/records/${match.id}.${match.revision}.json`
  return [path, JSON.stringify({ version: 1, data: match })]
}

/** `countsByYear` maps a year to its match count. Ids are `match-<year>-<index>`. */
async function startWithHistory(countsByYear) {
  const recordFiles = Object.entries(countsByYear).flatMap(([year, length]) =>
    Array.from({ length }, (_, index) =>
      createRecordFile({ id: `match-${year}-${index}`, startedAt: `${year}-01-02T10:00:00.000Z` }),
    ),
  )
  const phone = await startPhoneStore({ fileTexts: Object.fromEntries(recordFiles) })
  await phone.flush()
  phone.files.counts.read = 0
  await phone.restart()
  return phone
}

const startWithThreeYears = () => startWithHistory({ 2027: 2, 2026: 40, 2025: 5 })

describe('launch', () => {
  test('loads only the newest years that fill the list', async () => {
    const phone = await startWithThreeYears()
    expect(phone.select(selectMatchCount)).toBe(42)
    expect(phone.select(selectAreAllYearsLoaded)).toBe(false)
  })

  test('loads the older years afterwards', async () => {
    const phone = await startWithThreeYears()
    await jest.advanceTimersByTimeAsync(300)
    expect(phone.select(selectMatchCount)).toBe(47)
    expect(phone.select(selectAreAllYearsLoaded)).toBe(true)
  })

  test('reads no match file', async () => {
    const phone = await startWithThreeYears()
    await jest.advanceTimersByTimeAsync(300)
    expect(phone.files.counts.read).toBe(0)
  })

  test('opens a match of a year that is not loaded yet', async () => {
    const phone = await startWithThreeYears()
    expect(await phone.dispatch(loadMatch('match-2025-0'))).toMatchObject({ id: 'match-2025-0' })
  })

  test('fails, and succeeds on a retry, when the directory cannot be listed', async () => {
    const phone = await startWithHistory({ 2027: 1 })
    jest.spyOn(phone.files, 'listFiles').mockRejectedValueOnce(new Error('EIO'))
    await phone.restart()
    expect(phone.select(selectStorageStatus)).toBe('failed')
    await phone.retryStart()
    expect(phone.select(selectStorageStatus)).toBe('ready')
  })

  test('fails after 10 s when the directory listing hangs', async () => {
    const phone = await startWithHistory({ 2027: 1 })
    jest.spyOn(phone.files, 'listFiles').mockReturnValueOnce(new Promise(() => {}))
    phone.restart()
    await jest.advanceTimersByTimeAsync(10_000)
    expect(phone.select(selectStorageStatus)).toBe('failed')
  })

  test('reports a failed read of the older years until a retry succeeds', async () => {
    const phone = await startWithThreeYears()
    phone.faults.isReadFailing = true
    await jest.advanceTimersByTimeAsync(300)
    expect(phone.select(selectHasMatchIndexFailed)).toBe(true)
    phone.faults.isReadFailing = false
    await phone.dispatch(retryStorage())
    expect(phone.select(selectMatchCount)).toBe(47)
  })
})

describe('reconciliation', () => {
  test('rebuilds every summary after Android deleted the database', async () => {
    const phone = await startWithThreeYears()
    phone.keyValueStorage.entries.clear()
    await phone.restart()
    expect(phone.select(selectMatchCount)).toBe(47)
  })

  test('rebuilds a corrupt year from the files of that year only', async () => {
    const phone = await startWithThreeYears()
    phone.keyValueStorage.entries.set('summaries:2025', '{"version":1,"data":[7]}')
    await jest.advanceTimersByTimeAsync(300)
    expect(phone.select(selectMatchCount)).toBe(47)
    expect(phone.files.counts.read).toBe(5)
  })

  test('drops a summary whose file is missing', async () => {
    const phone = await startWithHistory({ 2027: 2 })
    phone.files.entries.delete('matches/records/match-2027-0.0.json')
    await phone.restart()
    expect(phone.select(selectMatchCount)).toBe(1)
  })

  test('uses the previous revision when a power failure emptied the latest', async () => {
    const phone = await startWithHistory({ 2027: 1 })
    phone.files.entries.set('matches/records/match-2027-0.1.json', '')
    await phone.restart()
    expect(await phone.dispatch(loadMatch('match-2027-0'))).toMatchObject({ revision: 0 })
  })

  test('reports a corrupt file that has no summary', async () => {
    const phone = await startPhoneStore({ fileTexts: { 'matches/records/match-1.0.json': '{' } })
    expect(phone.select(selectDamagedMatchIds)).toEqual(['match-1'])
  })

  test('continues after an I/O error in one file', async () => {
    const phone = await startWithHistory({ 2027: 2 })
    phone.keyValueStorage.entries.clear()
    jest.spyOn(phone.files, 'readText').mockRejectedValueOnce(new Error('EIO'))
    await phone.restart()
    expect(phone.select(selectMatchCount)).toBe(1)
    expect(phone.select(selectDamagedMatchIds)).toEqual(['match-2027-0'])
  })

  test('deletes the temporary file of an interrupted write', async () => {
    const fileTexts = { 'matches/records/match-1.0.json.tmp': '{' }
    const phone = await startPhoneStore({ fileTexts })
    expect(phone.files.entries.size).toBe(0)
  })
})

test('an edit writes the summaries of one year', async () => {
  const phone = await startWithThreeYears()
  await jest.advanceTimersByTimeAsync(300)
  const setItem = jest.spyOn(phone.keyValueStorage, 'setItem')
  await phone.dispatch(editMatch('match-2026-0', { venue: 'Mill Lane' }))
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['summaries:2026'])
})

test("3,000 matches fit Android's row and database limits", async () => {
  const years = Array.from({ length: 20 }, (_, index) => [2008 + index, 150])
  const phone = await startWithHistory(Object.fromEntries(years))
  await jest.advanceTimersByTimeAsync(300)
  expect(phone.select(selectMatchCount)).toBe(3000)
  expect(phone.select(selectWriteFailure)).toBeNull()
  expect(phone.files.counts.read).toBe(0)
})
