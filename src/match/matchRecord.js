import { getAddedMin, getCurrentPeriod, getElapsedSec, getStoppageSec } from './clocks'
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from './constants'
import { getScore } from './events'
import { isExtraPeriod } from './periods'

function formatTimestamp(timeMs) {
  return new Date(timeMs).toISOString()
}

function createPeriodRecord(match, period) {
  const durationSec = getElapsedSec(period, period.endedMs)
  const stoppageSec = getStoppageSec(period, durationSec)
  return {
    matchId: match.id,
    index: period.index,
    kind: isExtraPeriod(period.index, match.presetSnapshot) ? 'extra' : 'regular',
    startedAt: formatTimestamp(period.kickoffMs),
    endedAt: formatTimestamp(period.endedMs),
    durationSec,
    stoppageSec,
    addedAnnouncedSec: getAddedMin(stoppageSec, period.addedAdjustmentMin) * SECONDS_PER_MINUTE,
    addedAdjustmentMin: period.addedAdjustmentMin,
    pauses: period.pauses,
    workoutOffsetSec: Math.round((period.kickoffMs - match.workoutStartMs) / MS_PER_SECOND),
  }
}

/** Converts a finished LiveMatch to the record of matchSchema, without workout totals. */
export function createMatchRecord(match) {
  const { home, away } = getScore(match.events)
  return {
    id: match.id,
    revision: 0,
    presetSnapshot: match.presetSnapshot,
    state: 'finished',
    startedAt: formatTimestamp(match.periods[0].kickoffMs),
    endedAt: formatTimestamp(match.endedMs),
    currentPeriod: getCurrentPeriod(match).index,
    isScoreRecorded: match.isScoreRecorded,
    homeScore: home,
    awayScore: away,
    competition: match.presetSnapshot.name,
    venue: '',
    refereeName: '',
    assistantNames: [],
    notes: '',
    coinToss: match.coinToss,
    tossWinner: match.tossWinner,
    kickoffSide: match.kickoffSide,
    abandonment: match.abandonment,
    periods: match.periods.map((period) => createPeriodRecord(match, period)),
    events: match.events,
    kicks: match.kicks,
    workoutTotals: null,
  }
}
