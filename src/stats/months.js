import { DateTime } from 'luxon'

function createMonthGroup(wallMs) {
  const start = DateTime.fromMillis(wallMs).startOf('month')
  return { year: start.year, month: start.month, startMs: start.toMillis(), summaries: [] }
}

/**
 * Groups match summaries by calendar month in the local time zone. `summaries` must be sorted
 * newest first, so that a DateTime is constructed once per month and not once per match.
 *
 * @returns {{ year: number, month: number, startMs: number, summaries: object[] }[]} Newest first.
 */
export function groupByMonth(summaries) {
  const monthGroups = []
  let currentGroup = null
  for (const summary of summaries) {
    const startedAtMs = Date.parse(summary.startedAt)
    if (currentGroup === null || startedAtMs < currentGroup.startMs) {
      currentGroup = createMonthGroup(startedAtMs)
      monthGroups.push(currentGroup)
    }
    currentGroup.summaries.push(summary)
  }
  return monthGroups
}

/** Returns the group of the month that contains wallMs; it is empty if no match was played. */
export function getMonthGroup(monthGroups, wallMs) {
  const emptyGroup = createMonthGroup(wallMs)
  return monthGroups.find(({ startMs }) => startMs === emptyGroup.startMs) ?? emptyGroup
}
