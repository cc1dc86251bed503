import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import {
  getCurrentPeriod,
  getRedoableEvent,
  getShootoutStatus,
  isPeriodInProgress,
} from '../../../../src/match'
import {
  formatEventSummary,
  ListRow,
  ReopenTile,
  ScrollList,
  TileRow,
  useEventNotices,
  useRouter,
  useTeams,
  WriteFailureNote,
} from '../../components'
import { cancelShootout, selectHasWriteFailed, selectMatch } from '../../redux'
import { ControlsHeader } from './ControlsHeader'
import {
  AddedTimeTile,
  CardTile,
  EndPeriodTile,
  EventsTile,
  LockTile,
  UndoTile,
} from './ControlTiles'

const TILES = {
  undo: UndoTile,
  addedTime: AddedTimeTile,
  events: EventsTile,
  card: CardTile,
  end: EndPeriodTile,
  lock: LockTile,
  reopen: ReopenTile,
}

/** The rows of tiles by phase. Undo is absent from the shoot-out, where it would mean a kick. */
const SUBSCRIBER_LAYOUTS = {
  play: [
    ['undo', 'addedTime'],
    ['events', 'end', 'lock'],
  ],
  break: [
    ['undo', 'card'],
    ['events', 'reopen'],
  ],
  shootout: [['card', 'events']],
}
const FREE_LAYOUTS = { play: [['addedTime', 'lock'], ['end']], break: [['reopen']] }

export function ControlsScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const teams = useTeams()
  const { redoAndShow } = useEventNotices()
  const match = useSelector(selectMatch)
  const hasWriteFailed = useSelector(selectHasWriteFailed)
  const isInPlay = isPeriodInProgress(match)
  const isShootout = match.state === 'shootout'
  const layouts = match.isScoreRecorded ? SUBSCRIBER_LAYOUTS : FREE_LAYOUTS
  const redoableEvent = getRedoableEvent(match)

  function redoLastEvent() {
    redoAndShow()
    router.closeAll()
  }

  const renderEndingRow = (ending, icon, tone) => (
    <ListRow
      testID={`watch-open-${ending}`}
      icon={icon}
      tone={tone}
      label={t(`ending.${ending}.title`)}
      onPress={() => router.open('ending', { ending })}
    />
  )

  return (
    <ScrollList testID="watch-controls-screen" header={<ControlsHeader />}>
      {layouts[isInPlay ? 'play' : match.state].map((tileNames) => (
        <TileRow key={tileNames[0]}>
          {tileNames.map((name) => {
            const ControlTile = TILES[name]
            return <ControlTile key={name} />
          })}
        </TileRow>
      ))}
      {hasWriteFailed && <WriteFailureNote />}
      {redoableEvent && (
        <ListRow
          testID="watch-redo"
          icon="redo"
          label={t('actions.redo')}
          detail={formatEventSummary(redoableEvent, teams, t)}
          onPress={redoLastEvent}
        />
      )}
      {isInPlay && getCurrentPeriod(match).pauses.length > 0 && (
        <ListRow
          testID="watch-open-shorten-pause"
          icon="play-pause"
          label={t('corrections.shortenPause')}
          detail={t('corrections.shortenPauseDetail')}
          onPress={() => router.open('shortenPause')}
        />
      )}
      {isInPlay && (
        <ListRow
          testID="watch-open-shift-kickoff"
          icon="clock-edit-outline"
          label={t('corrections.shiftKickoff')}
          detail={t('corrections.shiftKickoffDetail')}
          onPress={() => router.open('shiftKickoff')}
        />
      )}
      {isInPlay && match.isScoreRecorded && (
        <ListRow
          testID="watch-open-crown-guide"
          icon="watch"
          label={t('crown.title')}
          onPress={() => router.open('crownGuide', { onDone: router.close })}
        />
      )}
      {isShootout && match.kicks.length === 0 && (
        <ListRow
          testID="watch-cancel-shootout"
          icon="history"
          label={t('controls.cancelShootout')}
          onPress={() => dispatch(cancelShootout())}
        />
      )}
      {isShootout && !getShootoutStatus(match.kicks).winner && renderEndingRow('draw', 'equal')}
      {renderEndingRow('abandon', 'hand-back-left', 'danger')}
      {renderEndingRow('discard', 'delete-outline', 'danger')}
    </ScrollList>
  )
}
