import { useDeferredValue, useMemo } from 'react'

import { getCompetitionName, getTeamName } from '../../components'
import { useI18n } from '../../i18n'
import { createSearchIndex, searchItems } from './search'

function getSearchText(summary, t) {
  return [
    getTeamName(summary, 'home', t),
    getTeamName(summary, 'away', t),
    getCompetitionName(summary, t),
    summary.venue,
  ].join(' ')
}

/** Returns the summaries that match query. A null query returns all and builds no index. */
export function useMatchSearch(summaries, query) {
  const { t } = useI18n()
  const deferredQuery = useDeferredValue(query)
  const isSearching = deferredQuery !== null
  const searchIndex = useMemo(
    () => isSearching && createSearchIndex(summaries, (summary) => getSearchText(summary, t)),
    [isSearching, summaries, t],
  )
  return useMemo(
    () => (searchIndex ? searchItems(searchIndex, deferredQuery) : summaries),
    [searchIndex, deferredQuery, summaries],
  )
}
