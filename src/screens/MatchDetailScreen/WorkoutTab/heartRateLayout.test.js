import { buildMatch, buildPeriod, buildPresetSnapshot } from '../../../../test/matchBuilders'
import { getHeartRateLayout } from './heartRateLayout'

const HR_SAMPLES = [
  { t: 0, bpm: 95 },
  { t: 600, bpm: 170 },
]

function getLayout(matchOverrides) {
  const match = buildMatch(matchOverrides)
  return getHeartRateLayout({ match, hrSamples: HR_SAMPLES, maxBpm: 170, width: 252 })
}

function getMarkLabels(matchOverrides) {
  return getLayout(matchOverrides).marks.map(({ minute, isHalfTime }) =>
    isHalfTime ? 'HT' : minute,
  )
}

test('spans the heart rate with round ticks', () => {
  expect(getLayout().ticks.map(({ bpm }) => bpm)).toEqual([90, 120, 150, 180])
})

test('shades half-time in proportion to its length', () => {
  expect(getLayout().breaks).toEqual([{ startX: 122, endX: 152 }])
})

test('marks the kickoff, half-time and full time', () => {
  expect(getMarkLabels()).toEqual([0, 'HT', 90])
})

test('marks the breaks between quarters with their minute', () => {
  const presetSnapshot = buildPresetSnapshot({ periods: 4, periodMin: 45 })
  const periods = [0, 1, 2, 3].map((index) => buildPeriod(index))
  expect(getMarkLabels({ presetSnapshot, periods })).toEqual([0, 45, 'HT', 135, 180])
})

test('ends at the last minute played in an abandoned match', () => {
  expect(getMarkLabels({ periods: [buildPeriod(0, { durationSec: 1210 })] })).toEqual([0, 21])
})

test('omits a mark that would overlap the last one', () => {
  const periods = [buildPeriod(0), buildPeriod(1, { workoutOffsetSec: 2760, durationSec: 60 })]
  expect(getMarkLabels({ periods })).toEqual([0, 46])
})
