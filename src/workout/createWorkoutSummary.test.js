import { buildPeriod } from '../../test/matchBuilders'
import { buildRun, buildTrack } from '../../test/trackBuilders'
import { createWorkoutSummary } from './createWorkoutSummary'

const PERIODS = [
  buildPeriod(0, { workoutOffsetSec: 0, durationSec: 100 }),
  buildPeriod(1, { workoutOffsetSec: 130, durationSec: 100 }),
]

function summarizeSamples(samples) {
  const permissions = { heartRate: 'granted', location: 'granted' }
  const recording = { matchId: 'match-1', hrSamples: [], track: [], permissions, ...samples }
  return createWorkoutSummary(recording, PERIODS)
}

test('adds up the periods and excludes the break', () => {
  expect(
    summarizeSamples({ track: buildTrack(buildRun([3, 100], [7, 30], [5, 100])) }),
  ).toMatchObject({
    distanceM: 800,
    sprints: 0,
    topSpeedKmh: 18,
    zoneDistanceM: { walk: 0, jog: 300, run: 500, sprint: 0 },
  })
})

test('drops invalid positions', () => {
  const track = [null, { t: 0, lat: NaN, lon: 10 }, { t: 1, lat: 91, lon: 10 }, { lat: 1, lon: 1 }]
  expect(summarizeSamples({ track }).track).toEqual([])
})

test('keeps a position without its invalid speed and accuracy', () => {
  const track = [{ t: 0, lat: 60, lon: 10, speed: -1, accuracy: null }]
  expect(summarizeSamples({ track }).track).toStrictEqual([{ t: 0, lat: 60, lon: 10 }])
})

test('drops a heart rate of 0', () => {
  const hrSamples = [
    { t: 0, bpm: 0 },
    { t: 1, bpm: 120 },
  ]
  expect(summarizeSamples({ hrSamples }).hrSamples).toEqual([{ t: 1, bpm: 120 }])
})
