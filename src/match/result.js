import { SECONDS_PER_MINUTE } from './constants'
import { getCautions, getDisciplineTotals } from './discipline'
import { getScore } from './events'
import { getPeriodLengthSec } from './periods'
import { getShootoutStatus } from './shootout'

const MAX_OVERRUN_SEC = 30 * SECONDS_PER_MINUTE

/** Returns the cumulative score at the end of each period: `[{ periodIndex, home, away }]`. */
export function getPeriodScores({ periods, events }) {
  return periods.map(({ index }) => ({
    periodIndex: index,
    ...getScore(events.filter(({ periodIndex }) => periodIndex <= index)),
  }))
}

/** Returns the winning side, or null for a draw, an abandoned match or an unrecorded score. */
export function getWinner(match) {
  if (match.abandonment || !match.isScoreRecorded) return null
  const { home, away } = getScore(match.events)
  if (home === away) return getShootoutStatus(match.kicks).winner
  return home > away ? 'home' : 'away'
}

/**
 * Returns a finished match with `changes`, the next revision and the score recomputed. Entering a
 * goal gives a score to a match that had none.
 */
export function applyMatchEdit(match, changes) {
  const editedMatch = { ...match, ...changes }
  const { home, away } = getScore(editedMatch.events)
  return {
    ...editedMatch,
    revision: match.revision + 1,
    isScoreRecorded: editedMatch.isScoreRecorded || home + away > 0,
    homeScore: home,
    awayScore: away,
  }
}

function countCautionsByOffence({ events, presetSnapshot }) {
  const counts = {}
  for (const { offence, recipientType } of getCautions(events, presetSnapshot)) {
    const key = offence ?? 'unspecified'
    if (recipientType !== 'official') counts[key] = (counts[key] ?? 0) + 1
  }
  return counts
}

function summarizeShootout(kicks) {
  if (kicks.length === 0) return null
  const { homeScore, awayScore } = getShootoutStatus(kicks)
  return { homeScore, awayScore }
}

/** A period that overran by more than MAX_OVERRUN_SEC was left running, and counts as its length. */
function getPlayedSec({ periods, presetSnapshot }) {
  return periods.reduce((totalSec, { index, durationSec }) => {
    const lengthSec = getPeriodLengthSec(index, presetSnapshot)
    return totalSec + (durationSec > lengthSec + MAX_OVERRUN_SEC ? lengthSec : durationSec)
  }, 0)
}

/** Returns the fields of a finished match that the match list and the stats need. */
export function summarizeMatch(match) {
  const preset = match.presetSnapshot
  const { home, away } = getDisciplineTotals(match.events, preset)
  const sumSides = (countName) => home[countName] + away[countName]
  return {
    id: match.id,
    revision: match.revision,
    startedAt: match.startedAt,
    presetId: preset.id,
    competition: match.competition,
    venue: match.venue,
    homeName: preset.homeName,
    awayName: preset.awayName,
    homeColors: preset.homeColors,
    awayColors: preset.awayColors,
    isScoreRecorded: match.isScoreRecorded,
    homeScore: match.homeScore,
    awayScore: match.awayScore,
    shootout: summarizeShootout(match.kicks),
    isAbandoned: match.abandonment !== null,
    playedSec: getPlayedSec(match),
    cautionCount: sumSides('cautionCount'),
    sendingOffCount: sumSides('sendingOffCount'),
    sinBinCount: sumSides('sinBinCount'),
    officialCardCount: sumSides('officialCautionCount') + sumSides('officialSendingOffCount'),
    cautionsByOffence: countCautionsByOffence(match),
    distanceM: match.workoutTotals?.distanceM ?? null,
  }
}
