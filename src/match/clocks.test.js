import { addPause, buildRunningMatch, parseTimeMs } from '../../test/liveMatchBuilders'
import { getAddedMin, getClocks, getMsUntilNextSecond } from './clocks'
import { endPeriod, pausePlay, startNextPeriod } from './phases'

const buildStoppedMatch = () => addPause(buildRunningMatch(), '10:00', '13:10')

test('freezes the main clock and runs the stoppage clock while paused', () => {
  const match = pausePlay(buildRunningMatch(), parseTimeMs('10:00'))
  expect(getClocks(match, parseTimeMs('10:20'))).toMatchObject({
    mainClockSec: 600,
    stoppageSec: 20,
    elapsedSec: 620,
  })
})

test('reaches the regulation end at 41:50 with 4 minutes added after 3:10 of stoppage', () => {
  expect(getClocks(buildStoppedMatch(), parseTimeMs('45:00'))).toMatchObject({
    isAddedTime: true,
    mainClockSec: 2510,
    addedMin: 4,
    addedClockSec: 0,
  })
})

test('is not in added time at 44:59', () => {
  expect(getClocks(buildStoppedMatch(), parseTimeMs('44:59')).isAddedTime).toBe(false)
})

test('starts the second half at 45:00 after a first half of 47:26', () => {
  const match = startNextPeriod(
    endPeriod(buildStoppedMatch(), parseTimeMs('47:26')),
    parseTimeMs('62:00'),
  )
  expect(getClocks(match, parseTimeMs('62:00'))).toMatchObject({
    mainClockSec: 2700,
    stoppageSec: 0,
  })
})

test('counts down the running time that remains', () => {
  expect(getClocks(buildStoppedMatch(), parseTimeMs('20:00')).countdownSec).toBe(1690)
})

test('adds a stoppage within added time to the added time', () => {
  const match = addPause(buildStoppedMatch(), '46:00', '47:00')
  expect(getClocks(match, parseTimeMs('47:00')).addedMin).toBe(5)
})

test.each([
  [0, 0, 0],
  [60, 0, 1],
  [61, 0, 2],
  [61, 1, 3],
  [61, -5, 0],
])('adds for %i s of stoppage, adjusted by %i, %i min', (stoppageSec, adjustmentMin, expected) => {
  expect(getAddedMin(stoppageSec, adjustmentMin)).toBe(expected)
})

test.each([
  ['22:30', 0.5],
  ['45:00', 0],
  ['46:00', 0.25],
  ['55:00', 1],
])('with 4 minutes added, fills the ring at %s to %d', (time, expected) => {
  expect(getClocks(buildStoppedMatch(), parseTimeMs(time)).ringFraction).toBe(expected)
})

test('keeps the ring full with 0 added minutes', () => {
  expect(getClocks(buildRunningMatch(), parseTimeMs('45:10')).ringFraction).toBe(1)
})

test('keeps the tick aligned with the kickoff after a pause of a fractional length', () => {
  const match = addPause(buildRunningMatch(), '0:10.7', '0:15.2')
  expect(getMsUntilNextSecond(match, parseTimeMs('0:15.25'))).toBe(750)
})
