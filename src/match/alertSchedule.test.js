import {
  addEvent,
  addPause,
  buildMatchInBreak,
  buildRunningMatch,
  parseTimeMs,
} from '../../test/liveMatchBuilders'
import { getAlertSchedule, getOverdueAlertKinds } from './alertSchedule'
import { reopenPeriod, shiftKickoff, shortenLastPause } from './corrections'
import { formatClock } from './minutes'
import { adjustAddedTime, endPeriod, pausePlay, resumePlay } from './phases'

function describeSchedule(match, time) {
  return getAlertSchedule(match, parseTimeMs(time)).map(
    ({ kind, atMs }) => `${formatClock(atMs / 1000)} ${kind}`,
  )
}

const getIds = (match, time) => getAlertSchedule(match, parseTimeMs(time)).map(({ id }) => id)

test('has no added-time alerts with 0 added minutes', () => {
  expect(describeSchedule(buildRunningMatch(), '0:00')).toEqual([
    '44:00 periodWarning',
    '45:00 periodEnd',
  ])
})

test('keeps the regulation end and schedules the added time after a stoppage', () => {
  expect(describeSchedule(addPause(buildRunningMatch(), '10:00', '13:10'), '13:10')).toEqual([
    '44:00 periodWarning',
    '45:00 periodEnd',
    '48:30 addedTimeWarning',
    '49:00 addedTimeEnd',
  ])
})

test('has no 60 s warning in a 1-minute period', () => {
  expect(describeSchedule(buildRunningMatch({ periodMin: 1 }), '0:00')).toEqual(['1:00 periodEnd'])
})

test('omits an alert from the instant it is due', () => {
  expect(describeSchedule(buildRunningMatch(), '44:00')).toEqual(['45:00 periodEnd'])
})

test('has only a reminder each minute during a pause', () => {
  const match = pausePlay(buildRunningMatch(), parseTimeMs('43:30'))
  expect(describeSchedule(match, '43:30').slice(0, 2)).toEqual([
    '44:30 pauseReminder',
    '45:30 pauseReminder',
  ])
})

test('plays the period end before a sin bin that ends with it', () => {
  const match = addEvent(buildRunningMatch(), '35:00', { type: 'sinBin' })
  expect(describeSchedule(match, '44:30')).toEqual(['45:00 periodEnd', '45:00 sinBinEnd'])
})

test('schedules the end of a break', () => {
  expect(describeSchedule(buildMatchInBreak(1), '45:00')).toEqual(['60:00 breakEnd'])
})

test('has no alert for a break of 0 minutes', () => {
  expect(describeSchedule(buildMatchInBreak(1, { breakMin: 0 }), '45:00')).toEqual([])
})

test('has no alert when no period follows', () => {
  expect(describeSchedule(buildMatchInBreak(2, { extraTime: false }), '105:00')).toEqual([])
})

test('keeps the id of an alert whose target is unchanged', () => {
  const match = addPause(buildRunningMatch(), '1:00', '1:30')
  expect(getIds(match, '2:00')[1]).toBe(getIds(buildRunningMatch(), '0:00')[1])
})

test('gives a moved target a new id', () => {
  const match = adjustAddedTime(buildRunningMatch(), 1, 0)
  expect(getIds(adjustAddedTime(match, 1, 0), '0:00')[3]).not.toBe(getIds(match, '0:00')[3])
})

describe('getOverdueAlertKinds', () => {
  const pauseAt = (time, match = buildRunningMatch()) => pausePlay(match, parseTimeMs(time))

  function getKindsAfter(match, time, transition, ...parameters) {
    return getOverdueAlertKinds(
      match,
      transition(match, ...parameters, parseTimeMs(time)),
      parseTimeMs(time),
    )
  }

  test.each([
    ['10:00', '11:00', []],
    ['43:50', '44:10', ['periodWarning']],
    ['43:50', '45:10', ['periodEnd']],
    ['45:00', '45:10', []],
    ['45:20', '45:40', ['addedTimeWarning']],
  ])('after a pause from %s to %s returns %j', (startTime, endTime, expected) => {
    expect(getKindsAfter(pauseAt(startTime), endTime, resumePlay)).toEqual(expected)
  })

  test('returns a sin bin that ran out during a forgotten pause', () => {
    const match = pauseAt('11:00', addEvent(buildRunningMatch(), '10:00', { type: 'sinBin' }))
    expect(getKindsAfter(match, '21:00', shortenLastPause, 30)).toEqual(['sinBinEnd'])
  })

  test('returns the period end that a kickoff correction passes', () => {
    expect(getKindsAfter(buildRunningMatch(), '44:30', shiftKickoff, 60)).toEqual(['periodEnd'])
  })

  test('returns the period end that a kickoff correction moves before an open pause', () => {
    expect(getKindsAfter(pauseAt('44:30'), '44:40', shiftKickoff, 40)).toEqual(['periodEnd'])
  })

  test('returns what fell due before a period was reopened', () => {
    const sinBinMatch = addEvent(buildRunningMatch(), '35:00', { type: 'sinBin' })
    const match = endPeriod(sinBinMatch, parseTimeMs('44:30'))
    expect(getKindsAfter(match, '45:10', reopenPeriod)).toEqual(['periodEnd', 'sinBinEnd'])
  })
})
