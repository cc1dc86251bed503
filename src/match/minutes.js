import { SECONDS_PER_MINUTE } from './constants'
import { getPeriodLengthMin, getPeriodStartMin } from './periods'

/** Returns `{ minute, addedMinute }`. `addedMinute` is 0 before the regulation end. */
export function getEventMinute({ periodIndex, clockSec }, preset) {
  const lengthMin = getPeriodLengthMin(periodIndex, preset)
  const periodMinute = Math.floor(clockSec / SECONDS_PER_MINUTE) + 1
  return {
    minute: getPeriodStartMin(periodIndex, preset) + Math.min(periodMinute, lengthMin),
    addedMinute: Math.max(0, periodMinute - lengthMin),
  }
}

/** Formats any `{ periodIndex, clockSec }` as "32′" or "45+2′". */
export function formatEventMinute(event, preset) {
  const { minute, addedMinute } = getEventMinute(event, preset)
  return addedMinute > 0 ? `${minute}+${addedMinute}′` : `${minute}′`
}

/** Formats a non-negative totalSec as "1:05" or "105:00". */
export function formatClock(totalSec) {
  const minutes = Math.floor(totalSec / SECONDS_PER_MINUTE)
  const seconds = Math.floor(totalSec % SECONDS_PER_MINUTE)
  return `${minutes}:${String(seconds).padStart(2, '0')}`
}
