import {
  formatClock,
  formatEventMinute,
  getActiveSinBins,
  getBreak,
  getBreakClock,
  getClocks,
  getCurrentPeriod,
  getMsUntilNextSecond,
  getPeriodKey,
  getScore,
  getShootoutStatus,
  isMatchInProgress,
  isPeriodInProgress,
  mapSides,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from '../../../../src/match'

const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND

function formatRemaining(remainingSec) {
  return remainingSec <= SECONDS_PER_MINUTE
    ? formatClock(remainingSec)
    : `${Math.ceil(remainingSec / SECONDS_PER_MINUTE)}′`
}

function getSecUntilRemainingChanges(remainingSec) {
  if (remainingSec <= SECONDS_PER_MINUTE) return 1
  return remainingSec % SECONDS_PER_MINUTE || SECONDS_PER_MINUTE
}

function getSecUntilNextMinute(elapsedSec) {
  return SECONDS_PER_MINUTE - (elapsedSec % SECONDS_PER_MINUTE)
}

function describePeriod(match, nowMs, t) {
  const clocks = getClocks(match, nowMs)
  const { elapsedSec, lengthSec, isAddedTime } = clocks
  const periodIndex = getCurrentPeriod(match).index
  const getTitle = (runningTitle) => (match.state === 'paused' ? t('running.paused') : runningTitle)

  if (isAddedTime) {
    const title = getTitle(t('running.added', { minutes: clocks.addedMin }))
    return { title, figure: `+${formatClock(clocks.addedClockSec)}`, validSec: 1 }
  }
  const title = getTitle(t(`shortPeriods.${getPeriodKey(periodIndex, match.presetSnapshot)}`))
  if (lengthSec - elapsedSec <= SECONDS_PER_MINUTE) {
    return { title, figure: formatClock(clocks.elapsedClockSec), validSec: 1 }
  }
  const figure = formatEventMinute({ periodIndex, clockSec: elapsedSec }, match.presetSnapshot)
  return { title, figure, validSec: getSecUntilNextMinute(elapsedSec) }
}

function describeCountdown({ displaySec, isOverrun }) {
  if (!isOverrun) {
    return {
      figure: formatRemaining(displaySec),
      validSec: getSecUntilRemainingChanges(displaySec),
    }
  }
  const figure = `+${Math.floor(displaySec / SECONDS_PER_MINUTE)}′`
  return { figure, validSec: getSecUntilNextMinute(displaySec) }
}

/** Returns `{ title, figure?, validSec? }`. Without a figure, the time of day takes its place. */
function describePhase(match, nowMs, { t, format }) {
  if (isPeriodInProgress(match)) return describePeriod(match, nowMs, t)
  if (match.state === 'shootout') {
    const { homeScore, awayScore } = getShootoutStatus(match.kicks)
    const figure = format.score(homeScore, awayScore)
    return { title: t('shootout.title'), figure, validSec: SECONDS_PER_MINUTE }
  }
  const breakClock = getBreakClock(match, nowMs)
  const title = t(`break.kinds.${getBreak(match).kind}`)
  return { title, ...(breakClock && describeCountdown(breakClock)) }
}

/**
 * Returns what ambient mode shows and, as `validMs`, how long it stays correct.
 *
 * @param {object | null} match
 * @param {{ nowMs: number, wallMs: number }} time
 * @param {object} localization The result of useI18n.
 * @returns {{ display: { title, figure, isPaused, sides }, validMs: number }} `sides` is null
 *   without a match in progress, or else `{ home, away }` of `{ goalCount, sinBins: string[] }`.
 */
export function getAmbientDisplay(match, { nowMs, wallMs }, localization) {
  const getTimeOfDay = () => localization.format.date(wallMs, 'time')
  const wallValidMs = MS_PER_MINUTE - (wallMs % MS_PER_MINUTE)
  if (!match || !isMatchInProgress(match)) {
    const display = { title: '', figure: getTimeOfDay(), isPaused: false, sides: null }
    return { display, validMs: wallValidMs }
  }

  const { title, figure, validSec } = describePhase(match, nowMs, localization)
  const score = getScore(match.events)
  const sinBins = getActiveSinBins(match, nowMs)
  const sides = mapSides((side) => ({
    goalCount: match.isScoreRecorded ? score[side] : null,
    sinBins: sinBins
      .filter((sinBin) => sinBin.side === side)
      .map(
        ({ playerNumber, remainingSec }) =>
          `${playerNumber ?? '?'} · ${formatRemaining(remainingSec)}`,
      ),
  }))
  const display = {
    title,
    figure: figure ?? getTimeOfDay(),
    isPaused: match.state === 'paused',
    sides,
  }
  if (!figure) return { display, validMs: wallValidMs }

  const countingSinBins = match.state === 'running' ? sinBins : []
  const shortestValidSec = Math.min(
    validSec,
    ...countingSinBins.map(({ remainingSec }) => getSecUntilRemainingChanges(remainingSec)),
  )
  const validMs = getMsUntilNextSecond(match, nowMs) + (shortestValidSec - 1) * MS_PER_SECOND
  return { display, validMs }
}
