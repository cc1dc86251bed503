import { getNextSteps } from './breaks'
import {
  getAddedMin,
  getClocks,
  getCurrentPeriod,
  getElapsedSec,
  isPeriodInProgress,
  updateCurrentPeriod,
} from './clocks'
import { isMatchInProgress } from './liveMatch'

function getMatchPhase(match) {
  if (isPeriodInProgress(match)) return 'play'
  if (match.state === 'shootout') return 'shootout'
  return getNextSteps(match).some((step) => step !== 'finish') ? 'break' : 'fullTime'
}

/** Returns `{ periodIndex, clockSec, matchPhase }`, the time of an event that happens at nowMs. */
export function getMatchTime(match, nowMs) {
  const period = getCurrentPeriod(match)
  return {
    periodIndex: period.index,
    clockSec: getElapsedSec(period, nowMs),
    matchPhase: getMatchPhase(match),
  }
}

/** Sets matchPhase on the events that were recorded after the end of the current period. */
export function reassignBreakEvents(match, matchPhase) {
  const { index } = getCurrentPeriod(match)
  const events = match.events.map((event) =>
    event.periodIndex === index && event.matchPhase !== 'play' ? { ...event, matchPhase } : event,
  )
  return { ...match, events }
}

function appendPeriod(match, nowMs) {
  const period = {
    index: match.periods.length,
    kickoffMs: nowMs,
    endedMs: null,
    pauses: [],
    addedAdjustmentMin: 0,
  }
  return { ...match, state: 'running', periods: [...match.periods, period] }
}

export function kickOff(match, nowMs) {
  return match.state === 'pre' ? appendPeriod({ ...match, workoutStartMs: nowMs }, nowMs) : match
}

/** Starts the next half, quarter or period of extra time. */
export function startNextPeriod(match, nowMs) {
  const steps = getNextSteps(match)
  if (!steps.includes('period') && !steps.includes('extraTime')) return match
  return appendPeriod(reassignBreakEvents(match, 'break'), nowMs)
}

export function pausePlay(match, nowMs) {
  if (match.state !== 'running') return match
  const period = getCurrentPeriod(match)
  const pauses = [...period.pauses, { startSec: getElapsedSec(period, nowMs), endSec: null }]
  return { ...updateCurrentPeriod(match, { pauses }), state: 'paused' }
}

export function resumePlay(match, nowMs) {
  if (match.state !== 'paused') return match
  const period = getCurrentPeriod(match)
  const pauses = period.pauses.map(({ startSec, endSec }) => ({
    startSec,
    endSec: endSec ?? getElapsedSec(period, nowMs),
  }))
  return { ...updateCurrentPeriod(match, { pauses }), state: 'running' }
}

/** Changes the announced added time by deltaMin. Later stoppages still add to it. */
export function adjustAddedTime(match, deltaMin, nowMs) {
  if (!isPeriodInProgress(match)) return match
  const { stoppageSec, addedMin } = getClocks(match, nowMs)
  if (addedMin + deltaMin < 0) return match
  const addedAdjustmentMin = addedMin + deltaMin - getAddedMin(stoppageSec, 0)
  return updateCurrentPeriod(match, { addedAdjustmentMin })
}

export function endPeriod(match, nowMs) {
  if (!isPeriodInProgress(match)) return match
  return { ...updateCurrentPeriod(resumePlay(match, nowMs), { endedMs: nowMs }), state: 'break' }
}

export function startShootout(match) {
  if (!getNextSteps(match).includes('shootout')) return match
  return { ...reassignBreakEvents(match, 'break'), state: 'shootout' }
}

/** Returns to the break from a shoot-out in which no kick has been taken. */
export function cancelShootout(match) {
  if (match.state !== 'shootout' || match.kicks.length > 0) return match
  return { ...reassignBreakEvents(match, 'break'), state: 'break', firstKickSide: null }
}

function markFinished(match, nowMs) {
  // After a purchase during the match, 0-0 without any entry is a missing score and not a draw.
  const hasEntries = match.kicks.length > 0 || match.events.some(({ deleted }) => !deleted)
  const isScoreRecorded = match.isScoreRecorded && (hasEntries || !match.isUnlockedAfterKickoff)
  return { ...match, state: 'finished', endedMs: nowMs, isScoreRecorded }
}

/** Finishes after the last period, or from the shoot-out. An undecided shoot-out is a draw. */
export function finishMatch(match, nowMs) {
  if (match.state === 'shootout') return markFinished(match, nowMs)
  if (!getNextSteps(match).includes('finish')) return match
  return markFinished(reassignBreakEvents(match, 'fullTime'), nowMs)
}

export function abandonMatch(match, nowMs) {
  if (!isMatchInProgress(match)) return match
  const abandonment = { ...getMatchTime(match, nowMs), reason: '' }
  return markFinished({ ...endPeriod(match, nowMs), abandonment }, nowMs)
}
