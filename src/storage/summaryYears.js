/**
 * Pure functions over `summariesByYear`: an object that maps the UTC year of `startedAt` to that
 * year's summaries, newest first. A year that does not change keeps its array.
 */

// Keyed by a year's array, so that an edit invalidates the index of one year only.
const indexesByArray = new WeakMap()

function getIndex(summaries) {
  if (!indexesByArray.has(summaries)) {
    indexesByArray.set(summaries, new Map(summaries.map((summary) => [summary.id, summary])))
  }
  return indexesByArray.get(summaries)
}

function getYear({ startedAt }) {
  return startedAt.slice(0, 4)
}

// ISO timestamps in UTC sort as text. The id makes the order the same on every device.
function compareNewestFirst(first, second) {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? 1 : -1
  return first.id < second.id ? 1 : -1
}

function findYear(summariesByYear, id) {
  return sortYears(Object.keys(summariesByYear)).find((year) =>
    getIndex(summariesByYear[year]).has(id),
  )
}

/** Returns the years, newest first. */
export function sortYears(years) {
  return [...years].sort().reverse()
}

export function findSummary(summariesByYear, id) {
  const year = findYear(summariesByYear, id)
  return year && getIndex(summariesByYear[year]).get(id)
}

/** Returns every summary, newest first. */
export function listSummaries(summariesByYear) {
  const years = sortYears(Object.keys(summariesByYear))
  return [].concat(...years.map((year) => summariesByYear[year]))
}

/** Returns `summariesByYear` with `summaries` added or replaced, and `removedIds` removed. */
export function updateSummaries(summariesByYear, { summaries = [], removedIds = [] }) {
  const staleIds = new Set([...summaries.map(({ id }) => id), ...removedIds])
  const changedYears = new Set([
    ...summaries.map(getYear),
    ...[...staleIds].map((id) => findYear(summariesByYear, id)).filter(Boolean),
  ])
  if (changedYears.size === 0) return summariesByYear
  const result = { ...summariesByYear }
  for (const year of changedYears) {
    const kept = (result[year] ?? []).filter(({ id }) => !staleIds.has(id))
    const added = summaries.filter((summary) => getYear(summary) === year)
    // Immer does not traverse a frozen array.
    result[year] = Object.freeze([...kept, ...added].sort(compareNewestFirst))
  }
  return result
}
