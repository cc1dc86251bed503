import { getCurrentPeriod, getSecondsBetween } from './clocks'
import { SECONDS_PER_MINUTE } from './constants'
import { getScore } from './events'
import { isExtraPeriod } from './periods'
import { QUICK_MATCH_PRESET } from './presets'
import { getOppositeSide } from './sides'

const CHANGE_OF_ENDS_MIN = 1

/**
 * Returns what may follow a break, the primary step first: 'period' (the next half, quarter or
 * second period of extra time), 'extraTime', 'shootout' or 'finish'. Empty outside a break.
 */
export function getNextSteps(match) {
  if (match.state !== 'break') return []
  const preset = match.presetSnapshot
  const extraPeriodCount = match.periods.length - preset.periods
  if (extraPeriodCount < 0 || extraPeriodCount === 1) return ['period']

  const { home, away } = getScore(match.events)
  const offers = []
  if (home === away && preset.extraTime && extraPeriodCount === 0) offers.push('extraTime')
  if (home === away && preset.shootout && match.isScoreRecorded) offers.push('shootout')
  return preset.id === QUICK_MATCH_PRESET.id ? ['finish', ...offers] : [...offers, 'finish']
}

/** Returns the kind and length of the current break. `lengthSec` is null if no period follows. */
export function getBreak(match) {
  const preset = match.presetSnapshot
  const steps = getNextSteps(match)
  const nextIndex = match.periods.length
  const createBreak = (kind, lengthMin) => ({ kind, lengthSec: lengthMin * SECONDS_PER_MINUTE })

  if (steps.includes('extraTime')) return createBreak('beforeExtraTime', preset.shortBreakMin)
  if (!steps.includes('period')) return { kind: 'fullTime', lengthSec: null }
  if (isExtraPeriod(nextIndex, preset)) return createBreak('changeOfEnds', CHANGE_OF_ENDS_MIN)
  if (nextIndex === preset.periods / 2) return createBreak('halfTime', preset.breakMin)
  return createBreak('quarterBreak', preset.shortBreakMin)
}

/**
 * Returns the countdown of the current break, or null if no period follows. `displaySec` counts
 * down to 0 and then, with `isOverrun`, up. `ringFraction` is the part of the break that has passed.
 */
export function getBreakClock(match, nowMs) {
  const { lengthSec } = getBreak(match)
  if (lengthSec === null) return null
  const elapsedSec = getSecondsBetween(getCurrentPeriod(match).endedMs, nowMs)
  return {
    displaySec: Math.abs(lengthSec - elapsedSec),
    isOverrun: elapsedSec > lengthSec,
    ringFraction: elapsedSec >= lengthSec ? 1 : elapsedSec / lengthSec,
  }
}

/** Returns the side that kicks off next; null without a toss and in extra time, which has its own. */
export function getNextKickoffSide({ kickoffSide, periods, presetSnapshot }) {
  if (!kickoffSide || isExtraPeriod(periods.length, presetSnapshot)) return null
  return periods.length % 2 === 0 ? kickoffSide : getOppositeSide(kickoffSide)
}
