import {
  addEvent,
  buildMatchInBreak,
  buildRunningMatch,
  parseTimeMs,
} from '../../test/liveMatchBuilders'
import { getBreak, getBreakClock, getNextKickoffSide, getNextSteps } from './breaks'
import { endPeriod, startNextPeriod } from './phases'

describe('getNextSteps with a level score', () => {
  test.each([
    ['at half-time', 1, {}, ['period']],
    ['after the third quarter', 3, { periods: 4 }, ['period']],
    ['at full time', 2, {}, ['extraTime', 'shootout', 'finish']],
    ['in a Quick match', 2, { id: 'quick-match' }, ['finish', 'extraTime', 'shootout']],
    ['without extra time', 2, { extraTime: false }, ['shootout', 'finish']],
    ['without either', 2, { extraTime: false, shootout: false }, ['finish']],
    ['for a free user', 2, { isScoreRecorded: false }, ['extraTime', 'finish']],
    ['within extra time', 3, {}, ['period']],
    ['after extra time', 4, {}, ['shootout', 'finish']],
  ])('%s', (_description, periodCount, overrides, expected) => {
    expect(getNextSteps(buildMatchInBreak(periodCount, overrides))).toEqual(expected)
  })
})

test('offers only Finish when a side leads at full time', () => {
  const firstHalf = endPeriod(
    addEvent(buildRunningMatch(), '5:00', { type: 'goal' }),
    parseTimeMs('45:00'),
  )
  const match = endPeriod(startNextPeriod(firstHalf, parseTimeMs('60:00')), parseTimeMs('105:00'))
  expect(getNextSteps(match)).toEqual(['finish'])
})

test.each([
  [2, 1, 'halfTime', 900],
  [4, 1, 'quarterBreak', 120],
  [4, 2, 'halfTime', 900],
  [4, 3, 'quarterBreak', 120],
  [2, 2, 'beforeExtraTime', 120],
  [2, 3, 'changeOfEnds', 60],
  [2, 4, 'fullTime', null],
])('with %i periods, the break after period %i is %s', (periods, periodCount, kind, lengthSec) => {
  expect(getBreak(buildMatchInBreak(periodCount, { periods }))).toEqual({ kind, lengthSec })
})

test('counts a break down', () => {
  expect(getBreakClock(buildMatchInBreak(1), parseTimeMs('48:00'))).toEqual({
    displaySec: 720,
    isOverrun: false,
    ringFraction: 0.2,
  })
})

test('counts up when a break overruns', () => {
  expect(getBreakClock(buildMatchInBreak(1), parseTimeMs('60:30'))).toEqual({
    displaySec: 30,
    isOverrun: true,
    ringFraction: 1,
  })
})

test.each([
  [2, 1, 'away'],
  [4, 2, 'home'],
  [2, 2, null],
])('with %i periods, after period %i the kickoff is for %s', (periods, periodCount, expected) => {
  const match = { ...buildMatchInBreak(periodCount, { periods }), kickoffSide: 'home' }
  expect(getNextKickoffSide(match)).toBe(expected)
})
