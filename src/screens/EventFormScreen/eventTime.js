import { normalizeNumberText } from '../../components'
import {
  getEventMinute,
  getPeriodLengthMin,
  getPeriodStartMin,
  SECONDS_PER_MINUTE,
} from '../../match'

const MINUTE_PATTERN = /^(\d{1,3})['′’]?(?:\+(\d{1,2})['′’]?)?$/

/** Returns the nominal last minute of each period that was played, such as [45, 90]. */
export function getPeriodEndMinutes({ periods, presetSnapshot: preset }) {
  return periods.map(
    ({ index }) => getPeriodStartMin(index, preset) + getPeriodLengthMin(index, preset),
  )
}

/** Returns the text of the minute field for an event: "32" or "45+2". */
export function formatMinuteText(event, preset) {
  const { minute, addedMinute } = getEventMinute(event, preset)
  return addedMinute > 0 ? `${minute}+${addedMinute}` : String(minute)
}

function isAfterAbandonment({ periodIndex, clockSec }, { abandonment }) {
  if (abandonment?.matchPhase !== 'play' || abandonment.periodIndex !== periodIndex) return false
  const getMinuteIndex = (timeSec) => Math.floor(timeSec / SECONDS_PER_MINUTE)
  return getMinuteIndex(clockSec) > getMinuteIndex(abandonment.clockSec)
}

/**
 * Returns { periodIndex, clockSec } for "32" or "45+2", or { error } with 'format', 'range',
 * 'addedTime' or 'abandoned'. clockSec is the last second of the minute, so the event follows those
 * recorded in it.
 */
export function parseMinuteText(text, match) {
  const groups = MINUTE_PATTERN.exec(normalizeNumberText(text))
  if (!groups) return { error: 'format' }
  const minute = Number(groups[1])
  const addedMinute = Number(groups[2] ?? 0)
  const endMinutes = getPeriodEndMinutes(match)
  const periodIndex = endMinutes.findIndex((endMinute) => minute <= endMinute)
  if (minute === 0) return { error: 'range' }
  if (periodIndex === -1) return { error: match.abandonment ? 'abandoned' : 'range' }
  if (addedMinute > 0 && minute !== endMinutes[periodIndex]) return { error: 'addedTime' }
  const periodMinute = minute + addedMinute - getPeriodStartMin(periodIndex, match.presetSnapshot)
  const time = { periodIndex, clockSec: periodMinute * SECONDS_PER_MINUTE - 1 }
  return isAfterAbandonment(time, match) ? { error: 'abandoned' } : time
}

/** Returns the value of the phase field: 'play', or a phase with its period, such as 'break:0'. */
export function formatPhaseValue({ matchPhase, periodIndex }) {
  return matchPhase === 'play' ? 'play' : `${matchPhase}:${periodIndex}`
}

/** Returns the { matchPhase, periodIndex } of each phase outside play, `event`'s own included. */
export function getPhasesOutsidePlay(match, event) {
  const lastIndex = match.periods.length - 1
  const phases = [
    ...match.periods.slice(0, -1).map(({ index }) => ({ matchPhase: 'break', periodIndex: index })),
    ...(match.kicks.length > 0 ? [{ matchPhase: 'shootout', periodIndex: lastIndex }] : []),
    { matchPhase: 'fullTime', periodIndex: lastIndex },
  ]
  const listedValues = ['play', ...phases.map(formatPhaseValue)]
  return event && !listedValues.includes(formatPhaseValue(event)) ? [...phases, event] : phases
}

function parseEventTime({ phase, minute }, match) {
  if (phase === 'play') return { matchPhase: 'play', ...parseMinuteText(minute, match) }
  const [matchPhase, indexText] = phase.split(':')
  const periodIndex = Number(indexText)
  return { matchPhase, periodIndex, clockSec: match.periods[periodIndex].durationSec }
}

/**
 * Returns { matchPhase, periodIndex, clockSec } for valid form values. While the phase and minute
 * are those of the edited `event`, it keeps its recorded second.
 */
export function getEventTime(values, match, event) {
  const time = parseEventTime(values, match)
  const preset = match.presetSnapshot
  const isUnchanged =
    event !== undefined &&
    formatPhaseValue(time) === formatPhaseValue(event) &&
    formatMinuteText(time, preset) === formatMinuteText(event, preset)
  return isUnchanged ? { ...time, clockSec: event.clockSec } : time
}
