import * as fc from 'fast-check'

import { EVENT_TYPES, RECIPIENT_TYPES, SIDES } from '../../src/match'
import * as thunks from '../../watch/src/redux/match'
import { startWatchStore } from '../stores/startWatchStore'
import { buildPreset } from '../matchBuilders'

// A step is plain data, `{ name, args }`, so that fast-check prints a readable counterexample.

const sideArbitrary = fc.constantFrom(...SIDES)
// Few numbers and short periods make second cautions and added time frequent.
const playerNumberArbitrary = fc.constantFrom(null, 1, 2, 3)

const eventArbitrary = fc.record({
  type: fc.constantFrom(...EVENT_TYPES),
  side: sideArbitrary,
  playerNumber: playerNumberArbitrary,
  recipientType: fc.constantFrom('player', 'player', ...RECIPIENT_TYPES),
  isOwnGoal: fc.boolean(),
})

function defineStep(weight, name, ...argumentArbitraries) {
  const arbitrary = fc.tuple(...argumentArbitraries).map((args) => ({ name, args }))
  return { weight, arbitrary }
}

const stepArbitrary = fc.oneof(
  defineStep(24, 'advanceTime', fc.integer({ min: 1, max: 90_000 })),
  defineStep(14, 'recordEvent', eventArbitrary),
  defineStep(10, 'togglePause'),
  defineStep(8, 'endPeriod'),
  defineStep(8, 'startNextPeriod'),
  defineStep(6, 'startShootout'),
  defineStep(6, 'recordKick', fc.record({ scored: fc.boolean() })),
  defineStep(4, 'setFirstKickSide', sideArbitrary),
  defineStep(3, 'undoEvent'),
  defineStep(2, 'redoEvent'),
  defineStep(2, 'adjustAddedTime', fc.constantFrom(-1, 1)),
  defineStep(2, 'shortenLastPause', fc.nat(30)),
  defineStep(2, 'shiftKickoff', fc.integer({ min: -60, max: 60 })),
  defineStep(1, 'reopenPeriod'),
  defineStep(1, 'undoSecondCaution'),
  defineStep(1, 'undoKick'),
  defineStep(1, 'cancelShootout'),
  defineStep(1, 'finishMatch'),
  defineStep(1, 'shiftWallClock', fc.constantFrom(-3_600_000, 3_600_000)),
  defineStep(2, 'restart'),
)

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' })

export const clockStepsArbitrary = fc.array(
  fc.oneof(
    defineStep(4, 'advanceTime', fc.integer({ min: 1, max: 40_000 })),
    defineStep(2, 'togglePause'),
    defineStep(1, 'shortenLastPause', fc.nat(5)),
    defineStep(1, 'shiftKickoff', fc.integer({ min: -60, max: 60 })),
    defineStep(1, 'endPeriod'),
    defineStep(1, 'reopenPeriod'),
    defineStep(1, 'startNextPeriod'),
  ),
  { maxLength: 30, size: 'max' },
)

export const presetArbitrary = fc
  .record({
    periods: fc.constantFrom(2, 4),
    periodMin: fc.integer({ min: 1, max: 3 }),
    etPeriodMin: fc.constant(1),
    breakMin: fc.nat(1),
    sinBinMin: fc.nat(2),
    sinBinCountsAsCaution: fc.boolean(),
    extraTime: fc.boolean(),
    teamSize: fc.constantFrom(3, 11),
  })
  .map(buildPreset)

export async function launchRunningMatch(preset) {
  const watch = await startWatchStore()
  await watch.dispatch(thunks.prepareMatch(preset))
  await watch.dispatch(thunks.kickOff())
  return watch
}

export async function runStep(watch, { name, args }) {
  if (name === 'advanceTime') await watch.advanceTime(...args)
  else if (name === 'shiftWallClock') watch.clock.shiftWallClock(...args)
  else if (name === 'restart') await watch.restart()
  else await watch.dispatch(thunks[name](...args)) // eslint-disable-line import/namespace
}
