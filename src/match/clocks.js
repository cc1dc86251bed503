import { MS_PER_SECOND, SECONDS_PER_MINUTE } from './constants'
import { getPeriodLengthSec, getPeriodStartMin } from './periods'

/** Returns the period in progress or the one just ended; undefined before the kickoff. */
export function getCurrentPeriod(match) {
  return match.periods[match.periods.length - 1]
}

export function updateCurrentPeriod(match, changes) {
  return {
    ...match,
    periods: [...match.periods.slice(0, -1), { ...getCurrentPeriod(match), ...changes }],
  }
}

export function isPeriodInProgress(match) {
  return match.state === 'running' || match.state === 'paused'
}

/** Returns the whole seconds from startMs to endMs, never below 0. */
export function getSecondsBetween(startMs, endMs) {
  return Math.max(0, Math.floor((endMs - startMs) / MS_PER_SECOND))
}

export function getElapsedSec(period, nowMs) {
  return getSecondsBetween(period.kickoffMs, period.endedMs ?? nowMs)
}

/** Returns the paused seconds within the first elapsedSec of the period. */
export function getStoppageSec(period, elapsedSec) {
  return period.pauses.reduce(
    (totalSec, { startSec, endSec }) =>
      totalSec + Math.max(0, Math.min(endSec ?? elapsedSec, elapsedSec) - startSec),
    0,
  )
}

/** Returns the seconds of play within the first elapsedSec of the period. */
export function getRunningSec(period, elapsedSec) {
  return elapsedSec - getStoppageSec(period, elapsedSec)
}

/** Returns stoppageSec rounded up to minutes, plus the referee's adjustment, never below 0. */
export function getAddedMin(stoppageSec, adjustmentMin) {
  return Math.max(0, Math.ceil(stoppageSec / SECONDS_PER_MINUTE) + adjustmentMin)
}

function getRingFraction({ elapsedSec, lengthSec, addedMin }) {
  if (elapsedSec < lengthSec) return elapsedSec / lengthSec
  if (addedMin === 0) return 1
  return Math.min(1, (elapsedSec - lengthSec) / (addedMin * SECONDS_PER_MINUTE))
}

/**
 * Returns the clocks of the current period, in whole seconds. Requires a match that has kicked off.
 *
 * - `elapsedSec` = `runningSec` + `stoppageSec`, each counted from this period's kickoff.
 * - `mainClockSec`, `elapsedClockSec`: running and elapsed time from the period's nominal start.
 * - `countdownSec`: the main clock when it counts down, the period length minus `runningSec`.
 * - `regulationEndSec`: the nominal end, 2700 for the first half.
 * - `addedMin`: the announced added time. `addedClockSec`: the time since the regulation end.
 * - `ringFraction`: 0 to 1, of the period or, when `isAddedTime`, of the added time.
 */
export function getClocks(match, nowMs) {
  const period = getCurrentPeriod(match)
  const startSec = getPeriodStartMin(period.index, match.presetSnapshot) * SECONDS_PER_MINUTE
  const lengthSec = getPeriodLengthSec(period.index, match.presetSnapshot)
  const elapsedSec = getElapsedSec(period, nowMs)
  const stoppageSec = getStoppageSec(period, elapsedSec)
  const runningSec = elapsedSec - stoppageSec
  const addedMin = getAddedMin(stoppageSec, period.addedAdjustmentMin)
  return {
    elapsedSec,
    runningSec,
    stoppageSec,
    lengthSec,
    mainClockSec: startSec + runningSec,
    elapsedClockSec: startSec + elapsedSec,
    countdownSec: Math.max(0, lengthSec - runningSec),
    regulationEndSec: startSec + lengthSec,
    isAddedTime: elapsedSec >= lengthSec,
    addedMin,
    addedClockSec: Math.max(0, elapsedSec - lengthSec),
    ringFraction: getRingFraction({ elapsedSec, lengthSec, addedMin }),
  }
}

/** Returns the delay, 1 to 1000 ms, until the period's clocks or the break countdown change. */
export function getMsUntilNextSecond(match, nowMs) {
  const period = getCurrentPeriod(match)
  const originMs = period?.endedMs ?? period?.kickoffMs ?? 0
  return MS_PER_SECOND - (Math.max(0, nowMs - originMs) % MS_PER_SECOND)
}
