import {
  loadWorkout,
  selectIsPresetOnWatch,
  selectMatchSummaries,
  upsertPreset,
} from '../../../src/redux'
import { buildMatch, buildPreset } from '../../../test/matchBuilders'
import {
  advanceTime,
  ALL_RETRIES_MS,
  buildEncodedWorkout,
  startStores,
} from '../../../test/stores/startStores'
import {
  prepareMatch,
  quarantineDamagedSlices,
  queueFinishedMatch,
  selectDamagedMatchIds,
  selectHasWriteFailed,
  selectLoadFailure,
  selectPresets,
  selectQueuedMatchIds,
  selectStorageStatus,
} from '.'

const MATCH_PATH = 'queue/matches/match-1.0.json'
const WORKOUT_PATH = 'queue/workouts/match-1.0.json'

const finishMatch = (id = 'match-1') =>
  queueFinishedMatch({ match: buildMatch({ id }), encodedWorkout: buildEncodedWorkout() })
const savePreset = () => upsertPreset({ ...buildPreset(), squad: [] })
const selectMatchIds = (state) => selectMatchSummaries(state).map(({ id }) => id)

async function startWithQueuedMatch() {
  const stores = await startStores()
  stores.connection.setConnected(false)
  await stores.watch.dispatch(finishMatch())
  return stores
}

async function reconnect(connection, durationMs = 0) {
  connection.setConnected(true)
  await advanceTime(durationMs)
}

describe('queue', () => {
  test('keeps its order across a restart', async () => {
    const { watch } = await startWithQueuedMatch()
    await watch.dispatch(finishMatch('match-0'))
    await watch.restart()
    expect(watch.select(selectQueuedMatchIds)).toEqual(['match-1', 'match-0'])
  })

  test('does not rewrite a match that is queued again', async () => {
    const { watch } = await startWithQueuedMatch()
    await watch.restart()
    watch.files.counts.write = 0
    await watch.dispatch(finishMatch())
    expect(watch.files.counts.write).toBe(0)
    expect(watch.select(selectQueuedMatchIds)).toEqual(['match-1'])
  })

  test('leaves no file after the acknowledgement', async () => {
    const { watch, connection } = await startWithQueuedMatch()
    await reconnect(connection)
    expect([...watch.files.entries.keys()]).toEqual([])
  })

  test('applies an acknowledgement that arrived while the app was closed', async () => {
    const { phone, watch, connection } = await startStores()
    await phone.killProcess()
    await watch.dispatch(finishMatch())
    await watch.killProcess()
    await phone.launch()
    connection.setConnected(false)
    await watch.launch()
    expect(watch.select(selectQueuedMatchIds)).toEqual([])
  })

  test.each([0, 1, 2, 3])(
    'rejects, and leaves no file, when killed after %i writes',
    async (count) => {
      const { watch } = await startStores()
      watch.faults.remainingWriteCount = count
      await expect(watch.dispatch(finishMatch())).rejects.toThrow('EIO')
      await watch.restart()
      expect([...watch.files.entries.keys()]).toEqual([])
    },
  )

  // Four writes store the files, one the id; three more delete the files and the id.
  test.each([4, 5, 6, 7, 8])('delivers the match when killed after %i writes', async (count) => {
    const { phone, watch, connection } = await startStores()
    connection.setConnected(false)
    watch.faults.remainingWriteCount = count
    await watch.dispatch(finishMatch())
    await reconnect(connection)
    await watch.restart()
    expect(phone.select(selectMatchIds)).toEqual(['match-1'])
    expect(watch.select(selectQueuedMatchIds)).toEqual([])
    expect([...watch.files.entries.keys()]).toEqual([])
  })

  test('finds a match whose id was not stored', async () => {
    const { watch } = await startWithQueuedMatch()
    watch.keyValueStorage.entries.delete('slice:queue')
    await watch.restart()
    expect(watch.select(selectQueuedMatchIds)).toEqual(['match-1'])
  })
})

describe('damaged files', () => {
  test('sends a match without its damaged workout', async () => {
    const { phone, watch, connection } = await startWithQueuedMatch()
    watch.files.entries.set(WORKOUT_PATH, '{"version":1,"da')
    await reconnect(connection)
    expect(phone.select(selectMatchIds)).toEqual(['match-1'])
  })

  test('sends a match whose workout is missing on the third attempt', async () => {
    const { phone, watch, connection } = await startWithQueuedMatch()
    watch.files.entries.delete(WORKOUT_PATH)
    await reconnect(connection, 15_000)
    expect(phone.select(selectMatchIds)).toEqual(['match-1'])
  })

  test('keeps a workout that fails to read once', async () => {
    const { phone, watch, connection } = await startWithQueuedMatch()
    const workoutText = watch.files.entries.get(WORKOUT_PATH)
    watch.files.entries.delete(WORKOUT_PATH)
    await reconnect(connection)
    watch.files.entries.set(WORKOUT_PATH, workoutText)
    await advanceTime(5000)
    expect(await phone.dispatch(loadWorkout('match-1'))).toMatchObject({ matchId: 'match-1' })
  })

  test('keeps a damaged match file and sends the other matches', async () => {
    const { phone, watch, connection } = await startWithQueuedMatch()
    await watch.dispatch(finishMatch('match-2'))
    watch.files.entries.set(MATCH_PATH, 'damaged')
    await reconnect(connection, ALL_RETRIES_MS)
    expect(phone.select(selectMatchIds)).toEqual(['match-2'])
    expect(watch.files.entries.get(MATCH_PATH)).toBe('damaged')
  })
})

describe('a launch with a damaged match file', () => {
  async function restartWithDamagedMatch() {
    const { watch } = await startWithQueuedMatch()
    watch.files.entries.set(MATCH_PATH, 'damaged')
    await watch.restart()
    return watch
  }

  test('no longer lists the match as waiting', async () => {
    const watch = await restartWithDamagedMatch()
    expect(watch.select(selectQueuedMatchIds)).toEqual([])
  })

  test('keeps its bytes', async () => {
    const watch = await restartWithDamagedMatch()
    expect(watch.files.entries.get('damaged/match.match-1.json')).toBe('damaged')
  })

  test('reports the damage after another restart', async () => {
    const watch = await restartWithDamagedMatch()
    await watch.restart()
    expect(watch.select(selectDamagedMatchIds)).toEqual(['match-1'])
  })

  test('stops reporting the damage when the next match is chosen', async () => {
    const watch = await restartWithDamagedMatch()
    await watch.dispatch(prepareMatch(buildPreset()))
    expect(watch.select(selectDamagedMatchIds)).toEqual([])
  })
})

describe('failed loads', () => {
  test.each([
    ['a failed read', { isReadFailing: true }],
    ['a read of 60 s', { readDelayMs: 60_000 }],
  ])('writes nothing after %s', async (_description, faults) => {
    const { watch } = await startWithQueuedMatch()
    const storedRows = new Map(watch.keyValueStorage.entries)
    Object.assign(watch.faults, faults)
    await watch.restart()
    await advanceTime(ALL_RETRIES_MS)
    expect(watch.select(selectStorageStatus)).toBe('failed')
    expect(watch.keyValueStorage.entries).toEqual(storedRows)
  })

  test('sends the queue after a successful retry', async () => {
    const { phone, watch, connection } = await startWithQueuedMatch()
    watch.faults.isReadFailing = true
    await watch.restart()
    watch.faults.isReadFailing = false
    await watch.retryLoad()
    await reconnect(connection)
    expect(phone.select(selectMatchIds)).toEqual(['match-1'])
  })

  test('names a damaged slice and keeps its row', async () => {
    const { watch } = await startStores()
    watch.keyValueStorage.entries.set('slice:phone', '{')
    await watch.restart()
    expect(watch.select(selectLoadFailure)).toEqual({ cause: 'damaged', sliceNames: ['phone'] })
    expect(watch.keyValueStorage.entries.get('slice:phone')).toBe('{')
  })

  test('gets the presets from the phone after a damaged slice is quarantined', async () => {
    const { phone, watch } = await startStores()
    await phone.dispatch(savePreset())
    watch.keyValueStorage.entries.set('slice:phone', '{')
    await watch.restart()
    await watch.dispatch(quarantineDamagedSlices())
    await watch.retryLoad()
    await advanceTime()
    expect(watch.select(selectPresets)).toHaveLength(1)
  })
})

describe('full disk', () => {
  test('rejects a finished match and does not list it as queued', async () => {
    const { watch } = await startStores()
    watch.faults.isDiskFull = true
    await expect(watch.dispatch(finishMatch())).rejects.toThrow('ENOSPC')
    expect(watch.select(selectQueuedMatchIds)).toEqual([])
  })

  test('reports a preset that could not be stored', async () => {
    const { phone, watch } = await startStores()
    watch.faults.isDiskFull = true
    await phone.dispatch(savePreset())
    expect(watch.select(selectHasWriteFailed)).toBe(true)
  })

  test('does not confirm a preset that could not be stored', async () => {
    const { phone, watch } = await startStores()
    watch.faults.isDiskFull = true
    await phone.dispatch(savePreset())
    await advanceTime(ALL_RETRIES_MS)
    expect(phone.select(selectIsPresetOnWatch, 'preset-1')).toBe(false)
  })

  test('stores the preset once there is space', async () => {
    const { phone, watch, connection } = await startStores()
    watch.faults.isDiskFull = true
    await phone.dispatch(savePreset())
    watch.faults.isDiskFull = false
    await advanceTime(5000)
    connection.setConnected(false)
    await watch.restart()
    expect(watch.select(selectPresets)).toHaveLength(1)
  })
})
