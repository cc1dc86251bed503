import { Settings } from 'luxon'

import { getMonthGroup, groupByMonth } from './months'

function groupDates(...dates) {
  return groupByMonth(dates.map((startedAt) => ({ startedAt })))
}

afterEach(() => {
  Settings.defaultZone = 'system'
})

test('groups the matches of one month together', () => {
  const monthGroups = groupDates(
    '2027-01-20T14:00:00Z',
    '2027-01-09T14:00:00Z',
    '2026-12-19T14:00:00Z',
  )

  expect(monthGroups.map(({ month, summaries }) => [month, summaries.length])).toEqual([
    [1, 2],
    [12, 1],
  ])
})

test('separates the same month of different years', () => {
  const monthGroups = groupDates('2027-01-09T14:00:00Z', '2026-01-09T14:00:00Z')

  expect(monthGroups.map(({ year }) => year)).toEqual([2027, 2026])
})

test.each([
  ['Pacific/Auckland', 8],
  ['America/Los_Angeles', 7],
])('uses the local month in %s', (zone, expectedMonth) => {
  Settings.defaultZone = zone

  expect(groupDates('2026-07-31T22:00:00Z')[0].month).toBe(expectedMonth)
})

test('includes a kickoff at local midnight in the month that starts then', () => {
  Settings.defaultZone = 'Europe/London'

  expect(groupDates('2026-08-15T14:00:00Z', '2026-07-31T23:00:00Z')).toHaveLength(1)
})

test('returns an empty group for a month without matches', () => {
  const monthGroups = groupDates('2026-12-19T14:00:00Z')

  expect(getMonthGroup(monthGroups, Date.parse('2027-01-10T12:00:00Z'))).toMatchObject({
    year: 2027,
    month: 1,
    summaries: [],
  })
})
