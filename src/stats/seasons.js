import { DateTime } from 'luxon'

import { getMonthGroup } from './months'

const MONTHS_PER_SEASON = 12

/** A season is identified by the calendar year in which it starts. */
export function getSeasonYear({ year, month }, seasonStartMonth) {
  return month >= seasonStartMonth ? year : year - 1
}

/** Returns the current season and every season that has a match, newest first. */
export function getSeasonYears(monthGroups, currentMonth, seasonStartMonth) {
  const seasonYears = [currentMonth, ...monthGroups].map((monthGroup) =>
    getSeasonYear(monthGroup, seasonStartMonth),
  )
  return [...new Set(seasonYears)].sort((first, second) => second - first)
}

/** Returns "2026/27", or "2026" for a season that is a calendar year. */
export function formatSeason(seasonYear, seasonStartMonth) {
  return seasonStartMonth === 1
    ? String(seasonYear)
    : `${seasonYear}/${String(seasonYear + 1).slice(-2)}`
}

/** Returns the 12 month groups of a season in calendar order, empty months included. */
export function getSeasonMonths(monthGroups, seasonYear, seasonStartMonth) {
  const seasonStart = DateTime.fromObject({ year: seasonYear, month: seasonStartMonth })
  return Array.from({ length: MONTHS_PER_SEASON }, (_, monthOffset) =>
    getMonthGroup(monthGroups, seasonStart.plus({ months: monthOffset }).toMillis()),
  )
}
