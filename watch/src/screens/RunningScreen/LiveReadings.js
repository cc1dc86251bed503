import { createContext, useContext } from 'react'
import { useSelector } from 'react-redux'

import { getClocks, getTeamStatuses } from '../../../../src/match'
import { useNowMs } from '../../components'
import { selectMatch } from '../../redux'

const LiveReadingsContext = createContext(null)

/** Ticks once a second. Of its descendants, only those that call useLiveReadings render again. */
export function LiveReadingsProvider({ children }) {
  const match = useSelector(selectMatch)
  const nowMs = useNowMs()
  const readings = {
    nowMs,
    clocks: getClocks(match, nowMs),
    teamStatuses: getTeamStatuses(match, nowMs),
  }
  return <LiveReadingsContext value={readings}>{children}</LiveReadingsContext>
}

/** Returns `{ nowMs, clocks, teamStatuses }`: the match time, getClocks and getTeamStatuses. */
export function useLiveReadings() {
  return useContext(LiveReadingsContext)
}
