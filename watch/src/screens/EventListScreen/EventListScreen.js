import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { formatClock, getActiveSinBins, resolveSecondCautions } from '../../../../src/match'
import {
  COLORS,
  EventSymbol,
  formatEventPlayers,
  formatEventTime,
  formatEventType,
  formatPlayer,
  Icon,
  joinFacts,
  Label,
  ListHeader,
  ListRow,
  ScrollList,
  StatusNote,
  useNowMs,
  useRouter,
  useTeams,
} from '../../components'
import { selectMatch } from '../../redux'

function SinBinCountdowns() {
  const teams = useTeams()
  const sinBins = getActiveSinBins(useSelector(selectMatch), useNowMs())
  return sinBins.map(({ id, side, playerNumber, remainingSec }) => (
    <View key={id} testID="watch-sin-bin-countdown" style={styles.countdown}>
      <Icon name="timer-sand" size={14} color={COLORS.yellowCard} />
      <Label isFigure size={16}>
        {joinFacts(teams[side].code, formatPlayer(playerNumber), formatClock(remainingSec))}
      </Label>
    </View>
  ))
}

/** The sin bins being served, then every event, the latest first. */
export function EventListScreen() {
  const { t } = useI18n()
  const router = useRouter()
  const teams = useTeams()
  const { events, presetSnapshot } = useSelector(selectMatch)
  const listedEvents = resolveSecondCautions(events, presetSnapshot).reverse()

  const header = (
    <View>
      <ListHeader title={t('events.title')} onBack={router.close} />
      {listedEvents.some(({ type }) => type === 'sinBin') && <SinBinCountdowns />}
    </View>
  )

  return (
    <ScrollList testID="watch-event-list-screen" header={header}>
      {listedEvents.length === 0 && <StatusNote icon="whistle-outline" text={t('events.empty')} />}
      {listedEvents.map((event, index) => (
        <ListRow
          key={event.id}
          testID={`watch-event-${index}`}
          leading={
            <View style={styles.symbol}>
              <EventSymbol type={event.type} size={18} />
            </View>
          }
          label={joinFacts(teams[event.side].code, formatEventTime(event, presetSnapshot, t))}
          detail={joinFacts(formatEventType(event, t), formatEventPlayers(event, t))}
          onPress={() => router.open('eventDetail', { eventId: event.id })}
        />
      ))}
    </ScrollList>
  )
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
  symbol: { width: 24, alignItems: 'center' },
})
