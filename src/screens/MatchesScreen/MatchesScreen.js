import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import {
  AppBar,
  AppBarAction,
  EmptyState,
  InlineNotice,
  ListRow,
  LoadingState,
  MatchMenu,
  Section,
  useSubscriptionGate,
} from '../../components'
import { useI18n } from '../../i18n'
import {
  selectAreAllYearsLoaded,
  selectHasMatchIndexFailed,
  selectIsUpdateRequired,
  selectMatchSummaries,
  selectWatchStatus,
} from '../../redux'
import { MatchList } from './MatchList'
import { NoMatches } from './NoMatches'
import { SearchBar } from './SearchBar'
import { StorageNotice } from './StorageNotice'
import { useMatchSearch } from './useMatchSearch'
import { WatchStatus } from './WatchStatus'
import { getWatchState } from './watchState'

export function MatchesScreen({ navigation }) {
  const { t } = useI18n()
  const { isSubscribed, requireSubscription } = useSubscriptionGate()
  const allSummaries = useSelector(selectMatchSummaries)
  const areAllYearsLoaded = useSelector(selectAreAllYearsLoaded)
  const hasIndexFailed = useSelector(selectHasMatchIndexFailed)
  const watchState = useSelector((state) =>
    getWatchState(selectWatchStatus(state), selectIsUpdateRequired(state)),
  )
  const [query, setQuery] = useState(null)
  const [menuSummary, setMenuSummary] = useState(null)

  const unlockedSummaries = useMemo(
    () => (isSubscribed ? allSummaries : allSummaries.slice(0, 1)),
    [isSubscribed, allSummaries],
  )
  const summaries = useMatchSearch(unlockedSummaries, query)
  const lockedCount = allSummaries.length - unlockedSummaries.length

  const openMatch = useCallback(
    ({ id }) => navigation.navigate('MatchDetail', { matchId: id }),
    [navigation],
  )

  const searchAction = unlockedSummaries.length > 1 && (
    <AppBarAction icon="magnify" label={t('matches.search.label')} onPress={() => setQuery('')} />
  )
  const notices = (
    <View style={styles.notices}>
      <StorageNotice />
      {watchState === 'updateRequired' && (
        <InlineNotice tone="warning" message={t('matches.watch.updateRequired.help')} />
      )}
    </View>
  )
  const emptyState =
    allSummaries.length === 0 ? (
      <NoMatches watchState={watchState} />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('matches.search.emptyTitle')}
        message={t('matches.search.emptyMessage')}
      />
    )
  const lockedRow = lockedCount > 0 && (
    <Section>
      <ListRow
        icon="lock-outline"
        label={t('matches.locked.title', { count: lockedCount })}
        description={t('matches.locked.description')}
        hasChevron
        onPress={requireSubscription}
        testID="locked-matches"
      />
    </Section>
  )

  return (
    <>
      {query === null ? (
        <AppBar title={t('common.tabs.matches')} actions={searchAction}>
          <WatchStatus watchState={watchState} />
        </AppBar>
      ) : (
        <SearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
      )}
      <MatchList
        summaries={summaries}
        onOpen={openMatch}
        onOpenMenu={setMenuSummary}
        ListHeaderComponent={notices}
        ListEmptyComponent={areAllYearsLoaded ? emptyState : null}
        ListFooterComponent={
          areAllYearsLoaded || hasIndexFailed ? lockedRow || null : <LoadingState />
        }
      />
      <MatchMenu summary={menuSummary} onDismiss={() => setMenuSummary(null)} />
    </>
  )
}

const styles = StyleSheet.create({ notices: { gap: 8, marginBottom: 4 } })
