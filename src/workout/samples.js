const MIN_BPM = 25
const MAX_BPM = 250
const MAX_TIME_SEC = 1e7
const MAX_SPEED_MPS = 100
const MAX_ACCURACY_M = 1e4
// Shorter intervals add size and noise but no information. This also removes duplicate timestamps.
const MIN_INTERVAL_SEC = 0.75

function isInRange(value, min, max) {
  return Number.isFinite(value) && value >= min && value <= max
}

function hasValidTime(sample) {
  return isInRange(sample?.t, -MAX_TIME_SEC, MAX_TIME_SEC)
}

function sortAndDeduplicate(samples) {
  const result = []
  for (const sample of samples.sort((a, b) => a.t - b.t)) {
    if (result.length === 0 || sample.t - result[result.length - 1].t >= MIN_INTERVAL_SEC) {
      result.push(sample)
    }
  }
  return result
}

function copyTrackSample({ t, lat, lon, speed, accuracy }) {
  const sample = { t, lat, lon }
  if (isInRange(speed, 0, MAX_SPEED_MPS)) sample.speed = speed
  if (isInRange(accuracy, 0, MAX_ACCURACY_M)) sample.accuracy = accuracy
  return sample
}

/** Returns the valid positions in time order. An invalid `speed` or `accuracy` is omitted. */
export function normalizeTrack(track) {
  const validSamples = track.filter(
    (sample) =>
      hasValidTime(sample) && isInRange(sample.lat, -90, 90) && isInRange(sample.lon, -180, 180),
  )
  return sortAndDeduplicate(validSamples).map(copyTrackSample)
}

/** Returns the valid heart-rate samples in time order. A sensor without skin contact reports 0. */
export function normalizeHeartRate(hrSamples) {
  const validSamples = hrSamples.filter(
    (sample) => hasValidTime(sample) && isInRange(sample.bpm, MIN_BPM, MAX_BPM),
  )
  return sortAndDeduplicate(validSamples).map(({ t, bpm }) => ({ t, bpm }))
}

/** Returns the start and end of a period on the samples' time axis. */
export function getPeriodInterval({ workoutOffsetSec, durationSec }) {
  return { startSec: workoutOffsetSec, endSec: workoutOffsetSec + durationSec }
}

/** Returns the samples recorded during one of `periods`, which excludes the breaks. */
export function filterByPeriods(samples, periods) {
  const intervals = periods.map(getPeriodInterval)
  return samples.filter(({ t }) =>
    intervals.some(({ startSec, endSec }) => t >= startSec && t <= endSec),
  )
}
