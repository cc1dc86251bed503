import { SECONDS_PER_MINUTE } from './constants'

/** Periods are indexed from 0. The two periods of extra time follow the regular periods. */
export function isExtraPeriod(periodIndex, preset) {
  return periodIndex >= preset.periods
}

export function getPeriodLengthMin(periodIndex, preset) {
  return isExtraPeriod(periodIndex, preset) ? preset.etPeriodMin : preset.periodMin
}

export function getPeriodLengthSec(periodIndex, preset) {
  return getPeriodLengthMin(periodIndex, preset) * SECONDS_PER_MINUTE
}

/** Returns the nominal start: 45 for the second half, whenever the first half ended. */
export function getPeriodStartMin(periodIndex, preset) {
  const regularCount = Math.min(periodIndex, preset.periods)
  const extraCount = periodIndex - regularCount
  return regularCount * preset.periodMin + extraCount * preset.etPeriodMin
}

/** Returns 'half1', 'half2', 'quarter1' to 'quarter4', 'extra1' or 'extra2'. */
export function getPeriodKey(periodIndex, preset) {
  if (isExtraPeriod(periodIndex, preset)) return `extra${periodIndex - preset.periods + 1}`
  return `${preset.periods === 4 ? 'quarter' : 'half'}${periodIndex + 1}`
}
