import * as z from 'zod/mini'

import { normalizeHeartRate, normalizeTrack } from './samples'

const WORKOUT_VERSION = 1

// Each field is multiplied by its scale and rounded: 0.1 s, 11 cm, 0.1 m/s, 1 m and 1 bpm.
const TRACK_SCALES = { t: 10, lat: 1e6, lon: 1e6, speed: 10, accuracy: 1 }
const HEART_RATE_SCALES = { t: 10, bpm: 1 }

const totalSchema = z.number().check(z.gte(0))
const permissionSchema = z.enum(['granted', 'denied', 'undetermined'])
// checkColumns tests the values, several times faster than a schema for each one.
const columnSchema = z.custom(Array.isArray)

const encodedWorkoutSchema = z.object({
  version: z.literal(WORKOUT_VERSION),
  matchId: z.string(),
  permissions: z.object({ heartRate: permissionSchema, location: permissionSchema }),
  distanceM: totalSchema,
  sprints: totalSchema,
  topSpeedKmh: totalSchema,
  zoneDistanceM: z.object({
    walk: totalSchema,
    jog: totalSchema,
    run: totalSchema,
    sprint: totalSchema,
  }),
  hrSamples: z.object({ t: columnSchema, bpm: columnSchema }),
  track: z.object({
    t: columnSchema,
    lat: columnSchema,
    lon: columnSchema,
    speed: columnSchema,
    accuracy: columnSchema,
  }),
})

/** Returns each value's difference from the previous value, with null for a missing value. */
function encodeColumn(samples, field, scale) {
  if (samples.every((sample) => sample[field] === undefined)) return []
  let previousValue = 0
  return samples.map((sample) => {
    if (sample[field] === undefined) return null
    const delta = Math.round(sample[field] * scale - previousValue)
    previousValue += delta
    // JSON has no negative zero.
    return delta === 0 ? 0 : delta
  })
}

function encodeSamples(samples, scales) {
  return Object.fromEntries(
    Object.entries(scales).map(([field, scale]) => [field, encodeColumn(samples, field, scale)]),
  )
}

function checkColumns(columns) {
  const sampleCount = columns.t.length
  for (const [field, column] of Object.entries(columns)) {
    if (column.length !== 0 && column.length !== sampleCount) {
      throw new Error(`${field} must have ${sampleCount} values, received ${column.length}`)
    }
    const index = column.findIndex((delta) => delta !== null && !Number.isInteger(delta))
    if (index !== -1) {
      const received = JSON.stringify(column[index])
      throw new Error(`${field}[${index}] must be an integer, received ${received}`)
    }
  }
}

function parseEncodedWorkout(value) {
  const encodedWorkout = encodedWorkoutSchema.parse(value)
  checkColumns(encodedWorkout.hrSamples)
  checkColumns(encodedWorkout.track)
  return encodedWorkout
}

function decodeSamples(columns, scales) {
  const samples = columns.t.map(() => ({}))
  for (const [field, scale] of Object.entries(scales)) {
    let value = 0
    columns[field].forEach((delta, index) => {
      if (delta === null) return
      value += delta
      samples[index][field] = value / scale
    })
  }
  return samples
}

/** Returns the form of a WorkoutSummary that is transferred, stored and backed up. */
export function encodeWorkout({ hrSamples, track, ...fields }) {
  return {
    version: WORKOUT_VERSION,
    ...fields,
    hrSamples: encodeSamples(normalizeHeartRate(hrSamples), HEART_RATE_SCALES),
    track: encodeSamples(normalizeTrack(track), TRACK_SCALES),
  }
}

/** Returns whether decodeWorkout accepts `value`, without the cost of building the samples. */
export function isValidEncodedWorkout(value) {
  try {
    parseEncodedWorkout(value)
    return true
  } catch {
    return false
  }
}

/** Returns the WorkoutSummary for a result of encodeWorkout. Throws if `value` is damaged. */
export function decodeWorkout(value) {
  const { version: _version, hrSamples, track, ...fields } = parseEncodedWorkout(value)
  return {
    ...fields,
    hrSamples: normalizeHeartRate(decodeSamples(hrSamples, HEART_RATE_SCALES)),
    track: normalizeTrack(decodeSamples(track, TRACK_SCALES)),
  }
}
