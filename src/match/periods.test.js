import { buildPreset } from '../../test/matchBuilders'
import { getPeriodKey } from './periods'

test.each([
  [2, 1, 'half2'],
  [2, 2, 'extra1'],
  [4, 2, 'quarter3'],
  [4, 5, 'extra2'],
])('with %i periods, names index %i %s', (periods, periodIndex, expected) => {
  expect(getPeriodKey(periodIndex, buildPreset({ periods }))).toBe(expected)
})
