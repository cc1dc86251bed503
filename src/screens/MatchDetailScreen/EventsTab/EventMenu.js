import { useState } from 'react'

import { ActionMenu, DeleteEventDialog, useUpdateEvent } from '../../../components'
import { useI18n } from '../../../i18n'
import { describeEvent } from './eventText'

/** The long-press menu of a timeline `row`, open while `row` is not null. */
export function EventMenu({ match, row, onEdit, onDismiss }) {
  const { t, format } = useI18n()
  const updateEvent = useUpdateEvent(match.id)
  const [eventIdToDelete, setEventIdToDelete] = useState(null)

  function getTitle() {
    const { time, title } = describeEvent(row, match.presetSnapshot, { t, format })
    return `${time} · ${title}`
  }

  function getActions({ event }) {
    const penaltyAction = {
      icon: 'soccer',
      label: event.isPenalty
        ? t('matchDetail.events.unmarkPenalty')
        : t('matchDetail.events.markPenalty'),
      onPress: () => updateEvent(event.id, { isPenalty: !event.isPenalty }),
    }
    return [
      ...(event.type === 'goal' && !event.isOwnGoal ? [penaltyAction] : []),
      { icon: 'pencil-outline', label: t('eventForm.editTitle'), onPress: () => onEdit(event) },
      {
        icon: 'delete-outline',
        label: t('eventForm.deletion.action'),
        isDestructive: true,
        onPress: () => setEventIdToDelete(event.id),
      },
    ]
  }

  return (
    <>
      {row && (
        <ActionMenu visible title={getTitle()} actions={getActions(row)} onDismiss={onDismiss} />
      )}
      {eventIdToDelete && (
        <DeleteEventDialog
          matchId={match.id}
          eventId={eventIdToDelete}
          onDismiss={() => setEventIdToDelete(null)}
        />
      )}
    </>
  )
}
