import { filterByPeriods } from './samples'
import { getMean, getSum, groupValues } from './statistics'

// A sample stands for the time until the next one, unless the sensor lost contact in between.
const MAX_SAMPLE_DURATION_SEC = 10
const MAX_LINE_GAP_SEC = 60

/** Returns `{ averageBpm, maxBpm }` without the breaks, or null if no sample is in a period. */
export function summarizeHeartRate(hrSamples, periods) {
  const samples = filterByPeriods(hrSamples, periods)
  if (samples.length === 0) return null
  const durationsSec = samples.map(({ t }, index) =>
    Math.min(MAX_SAMPLE_DURATION_SEC, (samples[index + 1]?.t ?? t + 1) - t),
  )
  const weightedSum = getSum(samples.map(({ bpm }, index) => bpm * durationsSec[index]))
  return {
    averageBpm: Math.round(weightedSum / getSum(durationsSec)),
    maxBpm: samples.reduce((max, { bpm }) => Math.max(max, bpm), 0),
  }
}

function splitAtGaps(samples) {
  const segments = []
  samples.forEach((sample, index) => {
    if (index === 0 || sample.t - samples[index - 1].t > MAX_LINE_GAP_SEC) segments.push([])
    segments[segments.length - 1].push(sample)
  })
  return segments
}

/** Returns one line of `{ t, bpm }` per unbroken run of samples, averaged over `bucketSec`. */
export function getHeartRateLines(hrSamples, bucketSec) {
  return splitAtGaps(hrSamples).map((segment) =>
    groupValues(segment, ({ t }) => Math.floor(t / bucketSec)).map((bucket) => ({
      t: getMean(bucket.map(({ t }) => t)),
      bpm: getMean(bucket.map(({ bpm }) => bpm)),
    })),
  )
}
