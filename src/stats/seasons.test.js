import { groupByMonth } from './months'
import { formatSeason, getSeasonMonths, getSeasonYear, getSeasonYears } from './seasons'

const AUGUST = 8

test('starts a season in its start month', () => {
  expect(getSeasonYear({ year: 2026, month: 8 }, AUGUST)).toBe(2026)
})

test('counts the month before the start month in the previous season', () => {
  expect(getSeasonYear({ year: 2026, month: 7 }, AUGUST)).toBe(2025)
})

test('lists the current season although it has no match', () => {
  expect(getSeasonYears([], { year: 2027, month: 1 }, AUGUST)).toEqual([2026])
})

test('lists each season with a match once, newest first', () => {
  const monthGroups = [
    { year: 2026, month: 9 },
    { year: 2024, month: 3 },
    { year: 2023, month: 10 },
  ]

  expect(getSeasonYears(monthGroups, { year: 2027, month: 1 }, AUGUST)).toEqual([2026, 2023])
})

test('formats a season that spans two years', () => {
  expect(formatSeason(2026, AUGUST)).toBe('2026/27')
})

test('formats a season that starts in January as one year', () => {
  expect(formatSeason(2026, 1)).toBe('2026')
})

test('returns the months of a season from its start month', () => {
  const months = getSeasonMonths([], 2026, AUGUST).map(({ month }) => month)

  expect(months).toEqual([8, 9, 10, 11, 12, 1, 2, 3, 4, 5, 6, 7])
})

test('leaves the matches of adjacent seasons out of a season', () => {
  const monthGroups = groupByMonth([
    { id: 'next', startedAt: '2027-08-14T14:00:00Z' },
    { id: 'current', startedAt: '2027-07-14T14:00:00Z' },
    { id: 'previous', startedAt: '2026-07-14T14:00:00Z' },
  ])

  const summaries = getSeasonMonths(monthGroups, 2026, AUGUST).flatMap((group) => group.summaries)

  expect(summaries.map(({ id }) => id)).toEqual(['current'])
})
