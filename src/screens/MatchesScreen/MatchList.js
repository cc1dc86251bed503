import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useMemo, useRef } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import { SectionHeading, useServices } from '../../components'
import { useI18n } from '../../i18n'
import { groupByMonth } from '../../stats'
import { SCREEN_PADDING } from '../../theme'
import { MatchCard } from './MatchCard'

const INITIAL_ROW_COUNT = 9
const RENDERED_SCREEN_COUNT = 9

// One flat array: SectionList scans every section to locate each row that it renders.
function createRows(summaries) {
  return groupByMonth(summaries).flatMap((monthGroup) => [
    { key: `month:${monthGroup.startMs}`, monthGroup },
    ...monthGroup.summaries.map((summary) => ({ key: summary.id, summary })),
  ])
}

function MonthHeading({ monthGroup }) {
  const { format } = useI18n()
  const { clock } = useServices()
  const isCurrentYear = monthGroup.year === new Date(clock.getWallMs()).getFullYear()
  return (
    <SectionHeading style={styles.monthHeading}>
      {format.date(monthGroup.startMs, isCurrentYear ? 'month' : 'monthAndYear')}
    </SectionHeading>
  )
}

/** The virtualized list of `summaries` under month headings. Other props go to the FlatList. */
export function MatchList({ summaries, onOpen, onOpenMenu, ...listProps }) {
  const listRef = useRef(null)
  const rows = useMemo(() => createRows(summaries), [summaries])
  useScrollToTop(listRef)

  const renderRow = useCallback(
    ({ item: { monthGroup, summary } }) =>
      monthGroup ? (
        <MonthHeading monthGroup={monthGroup} />
      ) : (
        <MatchCard summary={summary} onPress={onOpen} onLongPress={onOpenMenu} />
      ),
    [onOpen, onOpenMenu],
  )

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="match-list"
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_PADDING, paddingTop: 12 },
  monthHeading: { alignSelf: 'flex-start', marginTop: 4, marginBottom: 8 },
})
