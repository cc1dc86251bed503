import {
  addEvent,
  addPause,
  buildMatchInBreak,
  buildRunningMatch,
  parseTimeMs,
} from '../../test/liveMatchBuilders'
import { getClocks } from './clocks'
import { getKickoffShiftRange, reopenPeriod, shiftKickoff, shortenLastPause } from './corrections'
import { pausePlay, startNextPeriod } from './phases'

describe('shortenLastPause', () => {
  test('resumes from an open pause and returns the excess to the main clock', () => {
    const match = shortenLastPause(
      pausePlay(buildRunningMatch(), parseTimeMs('10:00')),
      30,
      parseTimeMs('20:00'),
    )
    expect(match.state).toBe('running')
    expect(getClocks(match, parseTimeMs('20:00'))).toMatchObject({
      mainClockSec: 1170,
      stoppageSec: 30,
    })
  })

  test('changes only the most recent pause', () => {
    const match = addPause(addPause(buildRunningMatch(), '1:00', '2:00'), '5:00', '9:00')
    expect(shortenLastPause(match, 10, parseTimeMs('10:00')).periods[0].pauses).toEqual([
      { startSec: 60, endSec: 120 },
      { startSec: 300, endSec: 310 },
    ])
  })

  test('refuses to lengthen a pause', () => {
    const match = addPause(buildRunningMatch(), '1:00', '2:00')
    expect(shortenLastPause(match, 61, parseTimeMs('10:00'))).toBe(match)
  })
})

describe('shiftKickoff', () => {
  const buildEventfulMatch = () =>
    addEvent(addPause(buildRunningMatch(), '1:00', '1:30'), '2:00', { type: 'goal' })

  test('adds a late start to the elapsed time', () => {
    const match = shiftKickoff(buildEventfulMatch(), 90, parseTimeMs('5:00'))
    expect(getClocks(match, parseTimeMs('5:00')).elapsedSec).toBe(390)
  })

  test("moves the period's events and pauses", () => {
    expect(shiftKickoff(buildEventfulMatch(), 90, parseTimeMs('5:00'))).toMatchObject({
      events: [{ clockSec: 210 }],
      periods: [{ pauses: [{ startSec: 150, endSec: 180 }] }],
    })
  })

  test('moves what precedes a later kickoff to its first second', () => {
    expect(shiftKickoff(buildEventfulMatch(), -180, parseTimeMs('5:00'))).toMatchObject({
      events: [{ clockSec: 0 }],
      periods: [{ pauses: [{ startSec: 0, endSec: 0 }] }],
    })
  })

  test('leaves the events of an earlier period', () => {
    const halfTime = addEvent(buildMatchInBreak(1), '50:00', { type: 'yellow' })
    const match = shiftKickoff(
      startNextPeriod(halfTime, parseTimeMs('60:00')),
      60,
      parseTimeMs('61:00'),
    )
    expect(match.events[0].clockSec).toBe(2700)
  })

  test('keeps the kickoff between the end of the previous period and now', () => {
    const match = startNextPeriod(buildMatchInBreak(1), parseTimeMs('60:00'))
    expect(getKickoffShiftRange(match, parseTimeMs('61:00'))).toEqual({ minSec: -60, maxSec: 900 })
  })

  test('refuses a kickoff in the future', () => {
    const match = buildRunningMatch()
    expect(shiftKickoff(match, -61, parseTimeMs('1:00'))).toBe(match)
  })
})

describe('reopenPeriod', () => {
  test('counts the interval as running time', () => {
    const match = reopenPeriod(buildMatchInBreak(1))
    expect(getClocks(match, parseTimeMs('46:00'))).toMatchObject({
      mainClockSec: 2760,
      stoppageSec: 0,
    })
  })

  test("moves the break's events into play", () => {
    const match = reopenPeriod(addEvent(buildMatchInBreak(1), '45:20', { type: 'yellow' }))
    expect(match.events[0].matchPhase).toBe('play')
  })
})
