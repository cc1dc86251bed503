import { startWatchStore } from '../../../../test/stores/startWatchStore'
import { buildPreset } from '../../../../test/matchBuilders'
import {
  abandonMatch,
  closeSummary,
  discardMatch,
  endPeriod,
  finishMatch,
  kickOff,
  prepareMatch,
  retrySave,
  selectSaveStatus,
  startNextPeriod,
} from '.'

async function launchAtFullTime() {
  const watch = await startWatchStore()
  await watch.dispatch(prepareMatch(buildPreset({ periodMin: 1 })))
  for (const startPeriod of [kickOff, startNextPeriod]) {
    await watch.dispatch(startPeriod())
    await watch.advanceTime(60_000)
    await watch.dispatch(endPeriod())
  }
  return watch
}

async function launchWithFailedSave() {
  const watch = await launchAtFullTime()
  watch.faults.isDiskFull = true
  await watch.dispatch(finishMatch())
  return watch
}

test('queues the finished match with its workout', async () => {
  const watch = await launchAtFullTime()
  await watch.dispatch(finishMatch())
  expect(await watch.readQueue()).toMatchObject([
    {
      match: { state: 'finished', workoutTotals: { distanceM: expect.any(Number) } },
      encodedWorkout: expect.any(Object),
    },
  ])
})

test('queues an abandoned match', async () => {
  const watch = await launchAtFullTime()
  await watch.dispatch(abandonMatch())
  expect(await watch.readQueue()).toMatchObject([{ match: { abandonment: { periodIndex: 1 } } }])
})

test('discards the recording once the match is queued', async () => {
  const watch = await launchAtFullTime()
  await watch.dispatch(finishMatch())
  expect(watch.workoutRecorder.isRecording(watch.getMatch().id)).toBe(false)
})

test('has no workout totals when location is denied', async () => {
  const watch = await launchAtFullTime()
  watch.workoutRecorder.setPermissions({ location: 'denied' })
  await watch.dispatch(finishMatch())
  expect(await watch.readQueue()).toMatchObject([{ match: { workoutTotals: null } }])
})

test.each([
  ['rejects', () => Promise.reject(new Error('The exercise has ended'))],
  ['never answers', () => new Promise(() => {})],
  ['returns no samples', async () => ({})],
])('queues the match without a workout when the recorder %s', async (_description, stop) => {
  const watch = await launchAtFullTime()
  watch.workoutRecorder.stop = stop
  await Promise.all([watch.dispatch(finishMatch()), watch.advanceTime(15_000)])
  expect(await watch.readQueue()).toMatchObject([{ encodedWorkout: null }])
})

test('queues the match again when a power failure emptied its file', async () => {
  const watch = await launchAtFullTime()
  await watch.dispatch(finishMatch())
  const { id } = watch.getMatch()
  watch.files.entries.set(`queue/matches/${id}.0.json`, '')
  await watch.restart()
  expect(await watch.readQueue()).toMatchObject([{ match: { id } }])
})

describe('on a full disk', () => {
  test('reports the failure', async () => {
    const watch = await launchWithFailedSave()
    expect(selectSaveStatus(watch.getState())).toBe('failed')
  })

  test.each([
    ['closeSummary', closeSummary],
    ['discardMatch', discardMatch],
  ])('%s keeps the match', async (_name, createThunk) => {
    const watch = await launchWithFailedSave()
    await watch.dispatch(createThunk())
    expect(watch.getMatch().state).toBe('finished')
  })

  test('a retry queues the match with its workout', async () => {
    const watch = await launchWithFailedSave()
    watch.faults.isDiskFull = false
    await watch.dispatch(retrySave())
    expect(await watch.readQueue()).toMatchObject([{ encodedWorkout: expect.any(Object) }])
  })
})
