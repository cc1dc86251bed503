import { SECONDS_PER_MINUTE } from '../match'

function sumValues(summaries, getValue) {
  return summaries.reduce((sum, summary) => sum + getValue(summary), 0)
}

/** Returns the total of getValue and its mean per match; the mean is null without summaries. */
function getMeasure(summaries, getValue) {
  const total = sumValues(summaries, getValue)
  return { total, average: summaries.length === 0 ? null : total / summaries.length }
}

/**
 * Returns the totals and per-match averages of match summaries. A match without a recorded score
 * is left out of the goal and card averages, and one without a route out of the distance average.
 * Cards for team officials count only in `officialCardCount`; shoot-out kicks are not goals.
 */
export function getTotals(summaries) {
  const recorded = summaries.filter(({ isScoreRecorded }) => isScoreRecorded)
  const tracked = summaries.filter(({ distanceM }) => distanceM > 0)
  const playedSec = sumValues(summaries, (summary) => summary.playedSec)
  return {
    matchCount: summaries.length,
    unrecordedMatchCount: summaries.length - recorded.length,
    playedMin: Math.round(playedSec / SECONDS_PER_MINUTE),
    goals: getMeasure(recorded, ({ homeScore, awayScore }) => homeScore + awayScore),
    cautions: getMeasure(recorded, ({ cautionCount }) => cautionCount),
    sendingsOff: getMeasure(recorded, ({ sendingOffCount }) => sendingOffCount),
    sinBins: getMeasure(recorded, ({ sinBinCount }) => sinBinCount),
    officialCardCount: sumValues(recorded, ({ officialCardCount }) => officialCardCount),
    distanceM: getMeasure(tracked, ({ distanceM }) => distanceM),
  }
}

/** Returns [{ offence, count }], most frequent first, with 'unspecified' last. */
export function getCautionsByOffence(summaries) {
  const counts = {}
  for (const { cautionsByOffence } of summaries) {
    for (const [offence, count] of Object.entries(cautionsByOffence)) {
      counts[offence] = (counts[offence] ?? 0) + count
    }
  }
  const { unspecified, ...specifiedCounts } = counts
  const rows = Object.entries(specifiedCounts)
    .map(([offence, count]) => ({ offence, count }))
    .sort((first, second) => second.count - first.count)
  return unspecified ? [...rows, { offence: 'unspecified', count: unspecified }] : rows
}
