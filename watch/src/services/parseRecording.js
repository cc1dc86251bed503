import { MS_PER_SECOND } from '../../../src/match'

// Health Services reports speed and location as separate series, each at about 1 Hz.
const MAX_SPEED_OFFSET_SEC = 0.5
// Health Services uses Double.MAX_VALUE for an unknown accuracy.
const MAX_ACCURACY_M = 10_000

/** Returns null for an empty line, or for one that a crash truncated. */
function parseLine(line) {
  try {
    return JSON.parse(line)
  } catch {
    return null
  }
}

/** Adds `t`, the seconds since the first start entry. Wall time is used only across a reboot. */
function assignTimes(entries) {
  const samples = []
  let previousStart = null
  let originMs = 0
  for (const entry of entries) {
    if (entry.type === 'start') {
      if (entry.bootCount !== previousStart?.bootCount) {
        const elapsedMs = previousStart
          ? previousStart.monotonicMs - originMs + (entry.wallMs - previousStart.wallMs)
          : 0
        originMs = entry.monotonicMs - elapsedMs
      }
      previousStart = entry
    } else if (previousStart && entry.monotonicMs >= originMs) {
      samples.push({ ...entry, t: (entry.monotonicMs - originMs) / MS_PER_SECOND })
    }
  }
  return samples
}

/** A batch can arrive late or twice after the process restarts. */
function selectSeries(samples, type) {
  return samples
    .filter((sample) => sample.type === type)
    .sort((first, second) => first.t - second.t)
    .filter((sample, index, series) => sample.t !== series[index - 1]?.t)
}

function createTrack(locations, speeds) {
  let speedIndex = 0
  return locations.map(({ t, lat, lon, accuracy }) => {
    while (speeds[speedIndex]?.t < t - MAX_SPEED_OFFSET_SEC) speedIndex += 1
    const point = { t, lat, lon }
    if (speeds[speedIndex]?.t <= t + MAX_SPEED_OFFSET_SEC) point.speed = speeds[speedIndex].speed
    if (accuracy >= 0 && accuracy <= MAX_ACCURACY_M) point.accuracy = accuracy
    return point
  })
}

/** Converts the JSON Lines that RecordingEntries.kt defines to { hrSamples, track }. */
export function parseRecording(text) {
  const samples = assignTimes(text.split('\n').map(parseLine).filter(Boolean))
  // The sensor reports 0 bpm while it has no contact with the skin.
  const heartRates = selectSeries(samples, 'heartRate').filter(({ bpm }) => bpm > 0)
  const speeds = selectSeries(samples, 'speed').filter(({ speed }) => speed >= 0)
  const locations = selectSeries(samples, 'location').filter(
    ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
  )
  return {
    hrSamples: heartRates.map(({ t, bpm }) => ({ t, bpm: Math.round(bpm) })),
    track: createTrack(locations, speeds),
  }
}
