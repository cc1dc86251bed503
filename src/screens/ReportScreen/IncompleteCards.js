import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import {
  EventIcon,
  formatEventTime,
  getTeamName,
  InlineNotice,
  joinDetails,
  OptionDialog,
  useUpdateEvent,
} from '../../components'
import { useI18n } from '../../i18n'
import { CAUTION_OFFENCES, SENDING_OFF_OFFENCES } from '../../match'
import { findIncompleteCards } from '../../report'
import { MIN_TOUCH_SIZE, useThemedStyles } from '../../theme'

// Keeps the form in view after a match with many cards.
const COLLAPSED_ROW_COUNT = 3

function describeCard(event, preset, { t, isRightToLeft }) {
  const time = formatEventTime(event, preset, t)
  const number = event.playerNumber
  const person = event.playerName || (number && t('matchDetail.events.playerNumber', { number }))
  return { time, title: joinDetails([person, getTeamName(preset, event.side, t)], isRightToLeft) }
}

function OffenceDialog({ match, event, onDismiss }) {
  const { t, isRightToLeft } = useI18n()
  const updateEvent = useUpdateEvent(match.id)
  const offences = event.type === 'red' ? SENDING_OFF_OFFENCES : CAUTION_OFFENCES
  const time = formatEventTime(event, match.presetSnapshot, t)
  return (
    <OptionDialog
      visible
      title={joinDetails([t('eventForm.offence'), time], isRightToLeft)}
      options={offences.map((value) => ({ value, label: t(`common.offences.${value}`) }))}
      onChange={(offence) => updateEvent(event.id, { offence })}
      onDismiss={onDismiss}
    />
  )
}

function CardRow({ match, event, missingDetail, onPress }) {
  const { t, isRightToLeft } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const { time, title } = describeCard(event, match.presetSnapshot, { t, isRightToLeft })
  const instruction = t(`report.incomplete.${missingDetail}`)
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={[t(`common.eventTypes.${event.type}`), time, title, instruction].join(', ')}
      style={styles.touchable}
      testID={`incomplete-card-${event.id}`}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.marker}>
          <EventIcon type={event.type} size={20} />
          <Text variant="labelMedium">{time}</Text>
        </View>
        <View style={styles.texts}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodyMedium" style={styles.instruction}>
            {instruction}
          </Text>
        </View>
        <Icon
          source={isRightToLeft ? 'chevron-left' : 'chevron-right'}
          size={24}
          color={colors.onSurfaceVariant}
        />
      </View>
    </TouchableRipple>
  )
}

/** Lists the cards that lack a player or an offence. A row asks for what is missing. */
export function IncompleteCards({ match }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const [isExpanded, setIsExpanded] = useState(false)
  const [dialogEvent, setDialogEvent] = useState(null)
  const cards = findIncompleteCards(match)
  if (cards.length === 0) return null

  function completeCard({ event, missingDetail }) {
    if (missingDetail === 'offence') setDialogEvent(event)
    else navigation.navigate('EventForm', { matchId: match.id, eventId: event.id })
  }

  const visibleCards = isExpanded ? cards : cards.slice(0, COLLAPSED_ROW_COUNT)
  const expandAction = { label: t('report.incomplete.showAll'), onPress: () => setIsExpanded(true) }
  return (
    <InlineNotice
      tone="warning"
      message={t('report.incomplete.title', { count: cards.length })}
      action={visibleCards.length < cards.length && expandAction}
    >
      {visibleCards.map((card) => (
        <CardRow key={card.event.id} match={match} {...card} onPress={() => completeCard(card)} />
      ))}
      {dialogEvent && (
        <OffenceDialog match={match} event={dialogEvent} onDismiss={() => setDialogEvent(null)} />
      )}
    </InlineNotice>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    touchable: { marginTop: 8, borderRadius: 12, backgroundColor: colors.surface },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 8,
      paddingVertical: 8,
    },
    marker: { alignItems: 'center', gap: 2, minWidth: 32 },
    texts: { flex: 1, alignItems: 'flex-start' },
    instruction: { color: colors.primary },
  })
