import { useNavigation } from '@react-navigation/native'
import { Fragment, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Section, useIsNarrow } from '../../../components'
import { EventMenu } from './EventMenu'
import { EventRow } from './EventRow'
import { ShootoutRow } from './ShootoutRow'
import { createTimeline } from './timelineRows'
import { TimelineDivider } from './TimelineDivider'

// Below this width, at the default font scale, two columns would break words across lines.
const MIN_TWO_COLUMN_WIDTH = 320

export function Timeline({ match }) {
  const navigation = useNavigation()
  const rows = useMemo(() => createTimeline(match), [match])
  const [menuRow, setMenuRow] = useState(null)
  const [isSingleColumn, onLayout] = useIsNarrow(MIN_TWO_COLUMN_WIDTH)

  function editEvent({ id }) {
    navigation.navigate('EventForm', { matchId: match.id, eventId: id })
  }

  function editKicks() {
    navigation.navigate('MatchForm', { matchId: match.id, isShootoutFirst: true })
  }

  return (
    <View onLayout={onLayout}>
      <Section style={styles.card}>
        {rows.map((row) =>
          row.kind === 'event' ? (
            <EventRow
              key={row.key}
              row={row}
              preset={match.presetSnapshot}
              isSingleColumn={isSingleColumn}
              onPress={() => editEvent(row.event)}
              onLongPress={() => setMenuRow(row)}
            />
          ) : (
            <Fragment key={row.key}>
              <TimelineDivider row={row} match={match} />
              {row.kind === 'shootout' && <ShootoutRow match={match} onPress={editKicks} />}
            </Fragment>
          ),
        )}
      </Section>
      <EventMenu
        match={match}
        row={menuRow}
        onEdit={editEvent}
        onDismiss={() => setMenuRow(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: 8 } })
