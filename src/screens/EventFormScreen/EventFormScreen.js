import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useDispatch } from 'react-redux'

import {
  AppBarAction,
  DeleteEventDialog,
  FormScreen,
  MatchLoader,
  useServices,
} from '../../components'
import { useI18n } from '../../i18n'
import { createEvent } from '../../match'
import { editMatch } from '../../redux'
import { EventFields } from './EventFields'
import { createEventFormSchema, getEventValues } from './eventValues'

function upsertEvent(events, event) {
  if (!events.some(({ id }) => id === event.id)) return [...events, event]
  return events.map((storedEvent) => (storedEvent.id === event.id ? event : storedEvent))
}

function EventForm({ title, match, event }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const { random } = useServices()
  // Fixed for the life of the form, so that a repeated save cannot add the event twice.
  const [eventId] = useState(() => event?.id ?? random.createId())
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const [isDeleted, setIsDeleted] = useState(false)
  const form = useForm({
    defaultValues: getEventValues(match, event),
    resolver: zodResolver(createEventFormSchema(match, event, t)),
  })

  function saveEvent(fields) {
    const savedEvent = createEvent({ ...fields, id: eventId, matchId: match.id })
    return dispatch(
      editMatch(match.id, ({ events }) => ({
        events: upsertEvent(events, savedEvent),
        isScoreRecorded: true,
      })),
    )
  }

  const deleteAction = event && (
    <AppBarAction
      icon="delete-outline"
      label={t('eventForm.deletion.action')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  )

  return (
    <FormScreen
      title={title}
      form={form}
      actions={deleteAction}
      isClosing={isDeleted}
      onSave={saveEvent}
    >
      <EventFields form={form} match={match} event={event} />
      {isConfirmingDeletion && (
        <DeleteEventDialog
          matchId={match.id}
          eventId={eventId}
          onDeleted={() => setIsDeleted(true)}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  )
}

export function EventFormScreen({ route }) {
  const { matchId, eventId } = route.params
  const { t } = useI18n()
  const title = eventId ? t('eventForm.editTitle') : t('matchDetail.events.add')
  return (
    <MatchLoader matchId={matchId} title={title}>
      {(match) => (
        <EventForm
          title={title}
          match={match}
          event={match.events.find(({ id }) => id === eventId)}
        />
      )}
    </MatchLoader>
  )
}
