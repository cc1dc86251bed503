import { buildPreset } from '../../test/matchBuilders'
import { formatClock, formatEventMinute } from './minutes'

const HALVES = buildPreset()
const QUARTERS = buildPreset({ periods: 4, periodMin: 12 })

test.each([
  [0, 30, '1′'],
  [0, 2699, '45′'],
  [0, 2700, '45+1′'],
  [1, 0, '46′'],
  [1, 2790, '90+2′'],
  [2, 0, '91′'],
  [3, 960, '120+2′'],
])('formats period %i at %i s as %s', (periodIndex, clockSec, expected) => {
  expect(formatEventMinute({ periodIndex, clockSec }, HALVES)).toBe(expected)
})

test('counts the third quarter from the end of the second', () => {
  expect(formatEventMinute({ periodIndex: 2, clockSec: 200 }, QUARTERS)).toBe('28′')
})

test('counts extra time from the end of the fourth quarter', () => {
  expect(formatEventMinute({ periodIndex: 4, clockSec: 0 }, QUARTERS)).toBe('49′')
})

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [6300, '105:00'],
])('formats %i s as %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected)
})
