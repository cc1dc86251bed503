// The fixtures are what version 1 stored. When a format changes, add a migration and a new fixture;
// never edit an existing one.
import fs from 'node:fs'

import {
  loadMatch,
  loadWorkout,
  selectAllPresets,
  selectMatchSummaries,
  selectSettings,
  selectStorageStatus,
} from '../src/redux'
import { selectMatch, selectPresets } from '../watch/src/redux'
import phoneFixture from './fixtures/phone-v1.json'
import watchFixture from './fixtures/watch-v1.json'
import { startPhoneStore } from './stores/startPhoneStore'
import { advanceTime, ALL_RETRIES_MS, startStores } from './stores/startStores'

async function importBackupFixture() {
  const phone = await startPhoneStore()
  await phone.importBackupText(fs.readFileSync(`${__dirname}/fixtures/backup-v1.jsonl`, 'utf8'))
  return phone
}

describe.each([
  ["the phone's stored state", () => startPhoneStore(phoneFixture)],
  ['the backup', importBackupFixture],
])('version 1 of %s', (_description, startPhone) => {
  test('has the settings and presets', async () => {
    const phone = await startPhone()
    expect(phone.select(selectStorageStatus)).toBe('ready')
    expect(phone.select(selectSettings).refereeName).toBe('Zoë Müller')
    expect(phone.select(selectAllPresets)).toMatchObject([{ squad: [{ name: 'Sam Okafor' }] }])
  })

  test('lists the matches', async () => {
    const phone = await startPhone()
    expect(phone.select(selectMatchSummaries)).toMatchObject([
      { id: 'match-1', venue: 'Mill Lane', shootout: { homeScore: 3, awayScore: 0 } },
      { id: 'match-2' },
    ])
  })

  test('opens a match and its workout', async () => {
    const phone = await startPhone()
    expect((await phone.dispatch(loadMatch('match-1'))).events).toHaveLength(3)
    expect((await phone.dispatch(loadWorkout('match-1'))).track[0].lat).toBeCloseTo(52.2, 1)
  })

  test('blocks the transfer of the deleted match', async () => {
    const phone = await startPhone()
    expect(await phone.receiveMatch({ id: 'match-3' })).toEqual({ isNew: false })
  })
})

describe("version 1 of the watch's stored state", () => {
  async function startWatch() {
    const stores = await startStores()
    const { watch, connection } = stores
    connection.setConnected(false)
    await watch.uninstall()
    for (const row of Object.entries(watchFixture.rows)) watch.keyValueStorage.entries.set(...row)
    for (const file of Object.entries(watchFixture.fileTexts)) watch.files.entries.set(...file)
    await watch.launch()
    return stores
  }

  test('has the presets', async () => {
    const { watch } = await startWatch()
    expect(watch.select(selectPresets)).toMatchObject([{ name: 'County Cup' }])
  })

  test('resumes the current match', async () => {
    const { watch } = await startWatch()
    expect(watch.select(selectMatch)).toMatchObject({
      state: 'paused',
      events: [{ type: 'goal', playerNumber: 7, clockSec: 60 }],
    })
  })

  test('sends the queued match', async () => {
    const { phone, connection } = await startWatch()
    connection.setConnected(true)
    await advanceTime(ALL_RETRIES_MS)
    expect(phone.select(selectMatchSummaries)).toMatchObject([{ id: 'match-4' }])
  })
})
