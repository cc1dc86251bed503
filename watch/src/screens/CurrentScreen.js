import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import {
  RouterContext,
  useEventNotices,
  useFeedback,
  useRouteStack,
  WriteFailureMark,
} from '../components'
import { useCrownGestures } from '../crown'
import {
  selectHasWriteFailed,
  selectIsMatchInProgress,
  selectMatchState,
  selectSecondCautionNotice,
} from '../redux'
import { AmbientScreen, useIsAmbient } from './AmbientScreen'
import { BreakScreen } from './BreakScreen'
import {
  AddedTimeScreen,
  CardTeamScreen,
  ControlsScreen,
  EndingScreen,
  ShiftKickoffScreen,
  ShortenPauseScreen,
} from './ControlsScreen'
import { CrownGuideScreen } from './CrownGuideScreen'
import { EventEntryScreen } from './EventEntryScreen'
import { EventDetailScreen, EventListScreen } from './EventListScreen'
import {
  CoinTossScreen,
  FormatScreen,
  KitScreen,
  PreMatchScreen,
  usePermissionRequest,
} from './PreMatchScreen'
import { RunningScreen } from './RunningScreen'
import { SendingOffScreen } from './SendingOffScreen'
import { ShootoutScreen, useNextKicker } from './ShootoutScreen'
import { StartScreen } from './StartScreen'
import { SummaryScreen } from './SummaryScreen'
import { useMatchAnnouncements } from './useMatchAnnouncements'

/** The screens that `router.open(name, params)` shows. `params` become their props. */
const ROUTES = {
  format: FormatScreen,
  kit: KitScreen,
  coinToss: CoinTossScreen,
  controls: ControlsScreen,
  addedTime: AddedTimeScreen,
  shortenPause: ShortenPauseScreen,
  shiftKickoff: ShiftKickoffScreen,
  crownGuide: CrownGuideScreen,
  ending: EndingScreen,
  cardTeam: CardTeamScreen,
  eventEntry: EventEntryScreen,
  eventList: EventListScreen,
  eventDetail: EventDetailScreen,
}

/** Selects the screen from the match state, the open route and the ambient mode. */
export function CurrentScreen() {
  const matchState = useSelector(selectMatchState)
  const isMatchInProgress = useSelector(selectIsMatchInProgress)
  const secondCautionNotice = useSelector(selectSecondCautionNotice)
  const hasWriteFailed = useSelector(selectHasWriteFailed)
  const isAmbient = useIsAmbient()
  const permissionRequest = usePermissionRequest()
  const nextKicker = useNextKicker()
  const { hideNotice } = useFeedback()
  const { showRecorded, showRemoved } = useEventNotices()
  // During a match, raising the wrist always shows the clock, whichever screen was left open.
  const { route, router } = useRouteStack(`${matchState}:${isAmbient && isMatchInProgress}`)
  const crownOverlay = useCrownGestures({
    // Also in ambient mode, so that the rotation that wakes the screen counts.
    isEnabled: !route && !secondCautionNotice,
    onEventChange: ({ type, event }) =>
      type === 'undo' ? showRemoved(event) : showRecorded(event),
  })
  useMatchAnnouncements()

  const isScreenCovered = isAmbient || crownOverlay !== null
  useEffect(() => {
    if (isScreenCovered) hideNotice()
  }, [isScreenCovered, hideNotice])

  function renderScreen() {
    if (isAmbient) return <AmbientScreen />
    if (secondCautionNotice) return <SendingOffScreen notice={secondCautionNotice} />
    if (route) {
      const RouteScreen = ROUTES[route.name]
      return <RouteScreen {...route.params} />
    }
    switch (matchState) {
      case 'pre':
        return <PreMatchScreen permissionRequest={permissionRequest} />
      case 'running':
      case 'paused':
        return <RunningScreen crownOverlay={crownOverlay} />
      case 'break':
        return <BreakScreen />
      case 'shootout':
        return <ShootoutScreen kicker={nextKicker} />
      case 'finished':
        return <SummaryScreen />
      default:
        return <StartScreen />
    }
  }

  return (
    <RouterContext value={router}>
      {renderScreen()}
      {hasWriteFailed && !isAmbient && <WriteFailureMark />}
    </RouterContext>
  )
}
