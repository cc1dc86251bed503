import {
  addEvent,
  addPause,
  buildMatchInBreak,
  buildMatchInShootout,
  buildRunningMatch,
  parseTimeMs,
} from '../../test/liveMatchBuilders'
import { getClocks } from './clocks'
import { applySubscription } from './liveMatch'
import {
  abandonMatch,
  adjustAddedTime,
  cancelShootout,
  endPeriod,
  finishMatch,
  pausePlay,
  startNextPeriod,
  startShootout,
} from './phases'

test('closes an open pause when the period ends', () => {
  const match = endPeriod(
    pausePlay(buildRunningMatch(), parseTimeMs('45:00')),
    parseTimeMs('45:30'),
  )
  expect(match.periods[0].pauses).toEqual([{ startSec: 2700, endSec: 2730 }])
})

test('refuses a third period of extra time', () => {
  const match = buildMatchInBreak(4)
  expect(startNextPeriod(match, parseTimeMs('240:00'))).toBe(match)
})

test('refuses to finish at half-time', () => {
  const match = buildMatchInBreak(1)
  expect(finishMatch(match, parseTimeMs('46:00'))).toBe(match)
})

test('refuses a shoot-out for a free user', () => {
  const match = buildMatchInBreak(2, { isScoreRecorded: false })
  expect(startShootout(match)).toBe(match)
})

test('returns to the break from a shoot-out without kicks', () => {
  expect(cancelShootout(buildMatchInShootout()).state).toBe('break')
})

describe('adjustAddedTime', () => {
  test('keeps the adjustment when stoppages continue', () => {
    const match = addPause(adjustAddedTime(buildRunningMatch(), 2, 0), '10:00', '10:30')
    expect(getClocks(match, parseTimeMs('45:00')).addedMin).toBe(3)
  })

  test('refuses a negative added time', () => {
    const match = buildRunningMatch()
    expect(adjustAddedTime(match, -1, 0)).toBe(match)
  })
})

describe('a card after the last period of a level match', () => {
  const buildCardedMatch = () => addEvent(buildMatchInBreak(2), '106:00', { type: 'yellow' })

  test('belongs to the break when extra time follows', () => {
    expect(startNextPeriod(buildCardedMatch(), parseTimeMs('107:00')).events[0].matchPhase).toBe(
      'break',
    )
  })

  test('belongs to full time when the match finishes', () => {
    expect(finishMatch(buildCardedMatch(), parseTimeMs('107:00')).events[0].matchPhase).toBe(
      'fullTime',
    )
  })
})

describe('a subscription bought during the match', () => {
  const buildUnlockedMatch = () =>
    applySubscription(buildMatchInBreak(2, { isScoreRecorded: false }), true)

  test('leaves the score unrecorded when nothing was entered', () => {
    expect(finishMatch(buildUnlockedMatch(), parseTimeMs('107:00')).isScoreRecorded).toBe(false)
  })

  test('records the score once an event was entered', () => {
    const match = addEvent(buildUnlockedMatch(), '106:00', { type: 'yellow' })
    expect(finishMatch(match, parseTimeMs('107:00')).isScoreRecorded).toBe(true)
  })
})

test.each([
  ['play', buildRunningMatch, '30:00', { periodIndex: 0, clockSec: 1800 }],
  ['break', () => buildMatchInBreak(1), '50:00', { periodIndex: 0, clockSec: 2700 }],
  ['shootout', buildMatchInShootout, '110:00', { periodIndex: 1, clockSec: 2700 }],
])('keeps the time of an abandonment in the phase %s', (matchPhase, buildMatch, time, expected) => {
  expect(abandonMatch(buildMatch(), parseTimeMs(time))).toMatchObject({
    state: 'finished',
    abandonment: { ...expected, matchPhase },
  })
})
