import { getBreak } from './breaks'
import { getClocks, getCurrentPeriod, getElapsedSec } from './clocks'
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from './constants'
import { getActiveSinBins } from './players'

const PERIOD_WARNING_SEC = 60
const ADDED_TIME_WARNING_SEC = 30
// A pause has no known end, so its reminders stop after two hours.
const PAUSE_REMINDER_COUNT = 120

/** Returns the period-end and added-time alerts as `[{ kind, elapsedSec }]`, the earliest first. */
function getPeriodTargets({ lengthSec, addedMin }) {
  const targets = [
    { kind: 'periodWarning', elapsedSec: lengthSec - PERIOD_WARNING_SEC },
    { kind: 'periodEnd', elapsedSec: lengthSec },
  ]
  if (addedMin > 0) {
    const endSec = lengthSec + addedMin * SECONDS_PER_MINUTE
    targets.push(
      { kind: 'addedTimeWarning', elapsedSec: endSec - ADDED_TIME_WARNING_SEC },
      { kind: 'addedTimeEnd', elapsedSec: endSec },
    )
  }
  return targets.filter(({ elapsedSec }) => elapsedSec > 0)
}

function createAlert(kind, subjectId, originMs, offsetSec) {
  const atMs = originMs + offsetSec * MS_PER_SECOND
  return { id: `${kind}:${subjectId}:${atMs}`, kind, atMs }
}

function getRunningAlerts(match, nowMs) {
  const { index, kickoffMs } = getCurrentPeriod(match)
  const clocks = getClocks(match, nowMs)
  return [
    ...getPeriodTargets(clocks).map(({ kind, elapsedSec }) =>
      createAlert(kind, index, kickoffMs, elapsedSec),
    ),
    ...getActiveSinBins(match, nowMs).map(({ id, remainingSec }) =>
      createAlert('sinBinEnd', id, kickoffMs, clocks.elapsedSec + remainingSec),
    ),
  ]
}

function getPauseAlerts(match) {
  const { index, kickoffMs, pauses } = getCurrentPeriod(match)
  const { startSec } = pauses[pauses.length - 1]
  return Array.from({ length: PAUSE_REMINDER_COUNT }, (_, reminderIndex) =>
    createAlert(
      'pauseReminder',
      index,
      kickoffMs,
      startSec + (reminderIndex + 1) * SECONDS_PER_MINUTE,
    ),
  )
}

function getBreakAlerts(match) {
  const { index, endedMs } = getCurrentPeriod(match)
  const { lengthSec } = getBreak(match)
  return lengthSec > 0 ? [createAlert('breakEnd', index, endedMs, lengthSec)] : []
}

const ALERT_GETTERS = { running: getRunningAlerts, paused: getPauseAlerts, break: getBreakAlerts }

/**
 * Returns every alert after nowMs, if the match is not changed, as `[{ id, kind, atMs }]` in order
 * of time. When alerts coincide, a period alert precedes the sin bins.
 */
export function getAlertSchedule(match, nowMs) {
  const alerts = ALERT_GETTERS[match.state]?.(match, nowMs) ?? []
  return alerts.filter(({ atMs }) => atMs > nowMs).sort((first, second) => first.atMs - second.atMs)
}

/** Returns the elapsed time up to which the period alerts have fired. They wait during a pause. */
function getAlertedSec(match, nowMs) {
  const period = getCurrentPeriod(match)
  if (match.state === 'paused') return period.pauses[period.pauses.length - 1].startSec
  return getElapsedSec(period, nowMs)
}

/**
 * Returns the kinds of the alerts that a resume or a clock correction from previousMatch to match
 * moved into the past: the latest period alert, and the end of a sin bin.
 */
export function getOverdueAlertKinds(previousMatch, match, nowMs) {
  const startSec = getAlertedSec(previousMatch, nowMs)
  const endSec = getAlertedSec(match, nowMs)
  const periodKinds = getPeriodTargets(getClocks(match, nowMs))
    .filter(({ elapsedSec }) => elapsedSec > startSec && elapsedSec <= endSec)
    .map(({ kind }) => kind)
  const activeIds = getActiveSinBins(match, nowMs).map(({ id }) => id)
  const hasSinBinEnded = getActiveSinBins(previousMatch, nowMs).some(
    ({ id }) => !activeIds.includes(id),
  )
  return [...periodKinds.slice(-1), ...(hasSinBinEnded ? ['sinBinEnd'] : [])]
}
