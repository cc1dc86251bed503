import { useIsFocused } from '@react-navigation/native'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { useServices } from '../../components'
import { selectMatchSummaries, selectSettings } from '../../redux'
import {
  getMonthGroup,
  getSeasonMonths,
  getSeasonYear,
  getSeasonYears,
  groupByMonth,
} from '../../stats'

/** Returns the current month and the season of chosenYear, or the current season without one. */
export function useSeason(chosenYear) {
  const { clock } = useServices()
  const summaries = useSelector(selectMatchSummaries)
  const { seasonStartMonth } = useSelector(selectSettings)
  const monthGroups = useMemo(() => groupByMonth(summaries), [summaries])
  // The tab stays mounted; rendering on each focus change picks up a new month.
  useIsFocused()

  const currentMonth = getMonthGroup(monthGroups, clock.getWallMs())
  const seasonYears = getSeasonYears(monthGroups, currentMonth, seasonStartMonth)
  const seasonYear = seasonYears.includes(chosenYear)
    ? chosenYear
    : getSeasonYear(currentMonth, seasonStartMonth)
  const seasonMonths = getSeasonMonths(monthGroups, seasonYear, seasonStartMonth)
  return { hasMatches: summaries.length > 0, currentMonth, seasonYears, seasonYear, seasonMonths }
}
