import { simulateWorkout } from '../../dev/simulateWorkout'
import { decodeWorkout, encodeWorkout, isValidEncodedWorkout } from './workoutCodec'

const WORKOUT = {
  matchId: 'match-1',
  permissions: { heartRate: 'granted', location: 'granted' },
  distanceM: 9800,
  sprints: 24,
  topSpeedKmh: 26.4,
  zoneDistanceM: { walk: 3300, jog: 4100, run: 1900, sprint: 500 },
  hrSamples: [
    { t: 0, bpm: 120 },
    { t: 1.5, bpm: 118 },
  ],
  track: [
    { t: 0, lat: -33.865143, lon: 151.2099, speed: 1.2, accuracy: 4 },
    { t: 1, lat: -33.865151, lon: 151.209912 },
    { t: 2, lat: -33.86516, lon: 151.20993, speed: 2.4, accuracy: 5 },
  ],
}

function transferWorkout(workout) {
  return decodeWorkout(JSON.parse(JSON.stringify(encodeWorkout(workout))))
}

test('restores a workout from its JSON', () => {
  expect(transferWorkout(WORKOUT)).toStrictEqual(WORKOUT)
})

test('restores a workout without samples', () => {
  const workout = { ...WORKOUT, hrSamples: [], track: [] }
  expect(transferWorkout(workout)).toStrictEqual(workout)
})

test('does not accumulate rounding errors', () => {
  const track = Array.from({ length: 1001 }, (_, t) => ({ t, lat: 60 + t * 1.4e-6, lon: 10 }))
  expect(transferWorkout({ ...WORKOUT, track }).track[1000].lat).toBe(60.0014)
})

test('encodes 105 minutes at 1 Hz in under 150 KB', () => {
  const workout = { ...WORKOUT, ...simulateWorkout({ durationSec: 6300 }) }
  expect(JSON.stringify(encodeWorkout(workout)).length).toBeLessThan(150_000)
})

test.each([
  ['null', () => null, /invalid_type/],
  ['a newer version', (value) => ({ ...value, version: 2 }), /version/],
  ['a negative distance', (value) => ({ ...value, distanceM: -1 }), /distanceM/],
  [
    'a truncated column',
    (value) => ({ ...value, track: { ...value.track, lat: [1] } }),
    'lat must have 3 values, received 1',
  ],
  [
    'a string in a column',
    (value) => ({ ...value, hrSamples: { t: [0], bpm: ['120'] } }),
    'bpm[0] must be an integer, received "120"',
  ],
])('rejects %s', (_, corruptValue, message) => {
  expect(() => decodeWorkout(corruptValue(encodeWorkout(WORKOUT)))).toThrow(message)
})

test('reports an encoded workout as valid', () => {
  expect(isValidEncodedWorkout(encodeWorkout(WORKOUT))).toBe(true)
})

test('reports a workout with a fractional delta as invalid', () => {
  const value = { ...encodeWorkout(WORKOUT), hrSamples: { t: [0], bpm: [0.5] } }
  expect(isValidEncodedWorkout(value)).toBe(false)
})
