import { buildPeriod } from '../../test/matchBuilders'
import { getHeartRateLines, summarizeHeartRate } from './heartRate'

const PERIODS = [buildPeriod(0), buildPeriod(1)]

function buildSamples(bpmByTime) {
  return Object.entries(bpmByTime).map(([t, bpm]) => ({ t: Number(t), bpm }))
}

describe('summarizeHeartRate', () => {
  test('excludes half-time', () => {
    const samples = buildSamples({ 10: 150, 3000: 190, 3700: 150 })
    expect(summarizeHeartRate(samples, PERIODS)).toEqual({ averageBpm: 150, maxBpm: 150 })
  })

  test('weights each sample by the time until the next', () => {
    expect(summarizeHeartRate(buildSamples({ 0: 100, 9: 200 }), PERIODS).averageBpm).toBe(110)
  })

  test('returns null when no sample is in a period', () => {
    expect(summarizeHeartRate(buildSamples({ 3000: 90 }), PERIODS)).toBeNull()
  })
})

describe('getHeartRateLines', () => {
  test('averages the samples of a bucket', () => {
    const lines = getHeartRateLines(buildSamples({ 0: 100, 10: 120, 30: 150 }), 30)
    expect(lines).toEqual([buildSamples({ 5: 110, 30: 150 })])
  })

  test('starts a new line after a gap of more than a minute', () => {
    expect(getHeartRateLines(buildSamples({ 0: 100, 61: 120 }), 30)).toHaveLength(2)
  })
})
