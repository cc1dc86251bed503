import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { getUndoableEvent } from '../../../../src/match'
import {
  EventSymbol,
  HoldControl,
  Tile,
  useEventNotices,
  useFeedback,
  useRouter,
} from '../../components'
import { endPeriod, selectMatch, setTouchLock, undoEvent } from '../../redux'

export function UndoTile() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { showRemoved } = useEventNotices()
  const match = useSelector(selectMatch)

  function undoLastEvent() {
    showRemoved(dispatch(undoEvent()))
    router.closeAll()
  }

  return (
    <Tile
      testID="watch-undo"
      icon="undo"
      label={t('actions.undo')}
      isDisabled={!getUndoableEvent(match)}
      onPress={undoLastEvent}
    />
  )
}

export function AddedTimeTile() {
  const { t } = useI18n()
  const router = useRouter()
  return (
    <Tile
      testID="watch-open-added-time"
      icon="clock-plus-outline"
      label={t('controls.added')}
      onPress={() => router.open('addedTime')}
    />
  )
}

export function EventsTile() {
  const { t } = useI18n()
  const router = useRouter()
  return (
    <Tile
      testID="watch-open-events"
      icon="format-list-bulleted"
      label={t('controls.events')}
      onPress={() => router.open('eventList')}
    />
  )
}

export function CardTile() {
  const { t } = useI18n()
  const router = useRouter()
  return (
    <Tile
      testID="watch-open-card"
      label={t('controls.card')}
      onPress={() => router.open('cardTeam')}
    >
      <EventSymbol type="secondYellowRed" size={21} />
    </Tile>
  )
}

export function EndPeriodTile() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  return (
    <HoldControl
      as={Tile}
      testID="watch-end-period"
      tone="danger"
      icon="flag-checkered"
      label={t('controls.end')}
      hint={t('running.holdToEnd')}
      onHold={() => dispatch(endPeriod())}
    />
  )
}

export function LockTile() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { showNotice } = useFeedback()

  function lockTouch() {
    dispatch(setTouchLock(true))
    showNotice({ text: t('lock.locked') })
    router.closeAll()
  }

  return (
    <Tile testID="watch-lock" icon="water-outline" label={t('controls.lock')} onPress={lockTouch} />
  )
}
