import {
  getCurrentPeriod,
  getElapsedSec,
  getSecondsBetween,
  isPeriodInProgress,
  updateCurrentPeriod,
} from './clocks'
import { MS_PER_SECOND } from './constants'
import { reassignBreakEvents } from './phases'

const MAX_KICKOFF_SHIFT_SEC = 3600

/** Returns the length of the current period's most recent pause, or null if it has none. */
export function getLastPauseSec(match, nowMs) {
  if (!isPeriodInProgress(match)) return null
  const period = getCurrentPeriod(match)
  const pause = period.pauses[period.pauses.length - 1]
  return pause ? (pause.endSec ?? getElapsedSec(period, nowMs)) - pause.startSec : null
}

/** Sets the length of the most recent pause to pauseSec, and resumes if it is still open. */
export function shortenLastPause(match, pauseSec, nowMs) {
  const currentPauseSec = getLastPauseSec(match, nowMs)
  if (currentPauseSec === null || pauseSec < 0 || pauseSec > currentPauseSec) return match
  const { pauses } = getCurrentPeriod(match)
  const { startSec } = pauses[pauses.length - 1]
  const shortenedPauses = [...pauses.slice(0, -1), { startSec, endSec: startSec + pauseSec }]
  return { ...updateCurrentPeriod(match, { pauses: shortenedPauses }), state: 'running' }
}

/**
 * Returns `{ minSec, maxSec }`, the shifts that keep the kickoff between the end of the previous
 * period and nowMs. Requires a period in progress.
 */
export function getKickoffShiftRange(match, nowMs) {
  const period = getCurrentPeriod(match)
  const previousPeriod = match.periods[period.index - 1]
  const breakSec = previousPeriod
    ? getSecondsBetween(previousPeriod.endedMs, period.kickoffMs)
    : Infinity
  return {
    minSec: 0 - getElapsedSec(period, nowMs),
    maxSec: Math.min(breakSec, MAX_KICKOFF_SHIFT_SEC),
  }
}

/**
 * Adds shiftSec to the elapsed time of the period and of its events and pauses. A positive shiftSec
 * corrects a late start: the kickoff moves earlier.
 */
export function shiftKickoff(match, shiftSec, nowMs) {
  if (!isPeriodInProgress(match)) return match
  const { minSec, maxSec } = getKickoffShiftRange(match, nowMs)
  if (shiftSec < minSec || shiftSec > maxSec) return match

  const period = getCurrentPeriod(match)
  const shiftTime = (timeSec) => Math.max(0, timeSec + shiftSec)
  const events = match.events.map((event) =>
    event.periodIndex === period.index ? { ...event, clockSec: shiftTime(event.clockSec) } : event,
  )
  return updateCurrentPeriod(
    { ...match, events },
    {
      kickoffMs: period.kickoffMs - shiftSec * MS_PER_SECOND,
      pauses: period.pauses.map(({ startSec, endSec }) => ({
        startSec: shiftTime(startSec),
        endSec: endSec === null ? null : shiftTime(endSec),
      })),
    },
  )
}

/** Continues the period just ended. The interval since its end counts as running time. */
export function reopenPeriod(match) {
  if (match.state !== 'break') return match
  const reopenedMatch = updateCurrentPeriod(reassignBreakEvents(match, 'play'), { endedMs: null })
  return { ...reopenedMatch, state: 'running' }
}
