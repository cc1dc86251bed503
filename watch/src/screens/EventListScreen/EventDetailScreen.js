import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { findEvent } from '../../../../src/match'
import {
  EventSymbol,
  formatEventTime,
  formatPlayer,
  joinFacts,
  ListHeader,
  ListRow,
  PlayerPicker,
  ScrollList,
  useEventNotices,
  useRouter,
  useTeams,
} from '../../components'
import { deleteEvent, selectMatch, updateEvent } from '../../redux'
import { OffencePicker } from './OffencePicker'

const TYPES_WITH_OFFENCE = ['yellow', 'red', 'sinBin']

export function EventDetailScreen({ eventId }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const teams = useTeams()
  const { showRemoved } = useEventNotices()
  const match = useSelector(selectMatch)
  const [editedField, setEditedField] = useState(null)
  const event = findEvent(match, eventId)
  const isSubstitution = event.type === 'sub'

  const headerProps = {
    title: joinFacts(teams[event.side].code, formatEventTime(event, match.presetSnapshot, t)),
    leading: <EventSymbol type={event.type} size={15} />,
  }
  const pickerProps = {
    onBack: () => setEditedField(null),
    onPick(value) {
      dispatch(updateEvent(eventId, { [editedField]: value }))
      setEditedField(null)
    },
  }

  function removeEvent() {
    showRemoved(dispatch(deleteEvent(eventId)))
    router.close()
  }

  if (editedField === 'offence') return <OffencePicker event={event} {...pickerProps} />
  if (editedField) {
    return (
      <PlayerPicker
        side={event.side}
        editedEventId={eventId}
        excludedNumber={editedField === 'playerNumber' ? event.playerInNumber : event.playerNumber}
        {...headerProps}
        {...pickerProps}
      />
    )
  }

  return (
    <ScrollList
      testID="watch-event-detail-screen"
      header={<ListHeader {...headerProps} onBack={router.close} />}
    >
      {event.recipientType !== 'official' && (
        <ListRow
          testID="watch-edit-player"
          icon="account"
          label={isSubstitution ? t('events.playerOff') : t('events.player')}
          detail={formatPlayer(event.playerNumber, event.playerName) || t('events.notSet')}
          onPress={() => setEditedField('playerNumber')}
        />
      )}
      {isSubstitution && (
        <ListRow
          testID="watch-edit-player-in"
          icon="account-plus"
          label={t('events.playerOn')}
          detail={formatPlayer(event.playerInNumber, event.playerInName) || t('events.notSet')}
          onPress={() => setEditedField('playerInNumber')}
        />
      )}
      {TYPES_WITH_OFFENCE.includes(event.type) && (
        <ListRow
          testID="watch-edit-offence"
          icon="whistle-outline"
          label={t('events.offence')}
          detail={event.offence ? t(`offences.${event.offence}`) : t('events.notSet')}
          onPress={() => setEditedField('offence')}
        />
      )}
      <ListRow
        testID="watch-delete-event"
        tone="danger"
        icon="delete-outline"
        label={t('events.delete')}
        onPress={removeEvent}
      />
    </ScrollList>
  )
}
