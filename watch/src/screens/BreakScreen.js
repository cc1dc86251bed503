import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import {
  formatClock,
  getBreak,
  getBreakClock,
  getNextKickoffSide,
  getNextSteps,
  getPeriodKey,
} from '../../../src/match'
import {
  BottomHoldButton,
  COLORS,
  EdgeRing,
  HoldControl,
  IconButton,
  joinFacts,
  Label,
  LeftToRightView,
  ReopenTile,
  ScoreLine,
  Tile,
  TileRow,
  useBackGuard,
  useNowMs,
  useOpenEventEntry,
  useRouter,
  useTeams,
} from '../components'
import { finishMatch, selectMatch, startNextPeriod, startShootout } from '../redux'

/** The control for each result of getNextSteps. */
const STEPS = {
  period: { testID: 'watch-start-period', createThunk: startNextPeriod },
  extraTime: {
    testID: 'watch-start-period',
    createThunk: startNextPeriod,
    icon: 'clock-plus-outline',
  },
  shootout: { testID: 'watch-start-shootout', createThunk: startShootout, icon: 'soccer' },
  finish: { testID: 'watch-finish', createThunk: finishMatch, icon: 'flag-checkered' },
}

/** The ring, the title and the time left. A compact countdown is one line, to make room for tiles. */
function Countdown({ title, isCompact = false }) {
  const { t } = useI18n()
  const { displaySec, isOverrun, ringFraction } = getBreakClock(
    useSelector(selectMatch),
    useNowMs(),
  )
  const color = isOverrun ? COLORS.addedTime : COLORS.paused
  const clock = (isOverrun ? '+' : '') + formatClock(displaySec)
  if (isCompact) return <Title color={color}>{joinFacts(title, clock)}</Title>
  return (
    <>
      <EdgeRing label={t('break.ring')} fill={ringFraction} color={color} />
      <Title color={color}>{title}</Title>
      <LeftToRightView style={styles.clock}>
        <Label
          testID="watch-break-clock"
          isFigure
          size={clock.length > 5 ? 44 : 52}
          color={isOverrun ? color : COLORS.text}
        >
          {clock}
        </Label>
      </LeftToRightView>
    </>
  )
}

function Title({ color, children }) {
  return (
    <Label testID="watch-break-title" role="heading" color={color} style={styles.title}>
      {children}
    </Label>
  )
}

function Interval({ match }) {
  const { t } = useI18n()
  const router = useRouter()
  const teams = useTeams()
  const openEventEntry = useOpenEventEntry()
  const kickoffSide = getNextKickoffSide(match)
  return (
    <>
      <Countdown title={t(`break.kinds.${getBreak(match).kind}`)} />
      <View style={kickoffSide ? styles.raisedScore : styles.score}>
        <ScoreLine testID="watch-break-score" size={26} kitSize={24} onTeamPress={openEventEntry} />
      </View>
      <IconButton
        testID="watch-open-controls"
        icon="dots-horizontal"
        label={t('controls.title')}
        style={styles.controls}
        onPress={() => router.open('controls')}
      />
      {kickoffSide && (
        <Label
          testID="watch-next-kickoff"
          size={12}
          color={COLORS.secondaryText}
          style={styles.kickoff}
        >
          {t('toss.kicksOff', { team: teams[kickoffSide].shortName })}
        </Label>
      )}
    </>
  )
}

function FullTime({ match, otherSteps }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const openEventEntry = useOpenEventEntry()
  const { kind, lengthSec } = getBreak(match)
  const title = t(`break.kinds.${kind}`)
  return (
    <>
      {lengthSec === null ? (
        <Title color={COLORS.secondaryText}>{title}</Title>
      ) : (
        <Countdown isCompact title={title} />
      )}
      <View style={styles.finalScore}>
        <ScoreLine testID="watch-break-score" size={40} kitSize={27} onTeamPress={openEventEntry} />
      </View>
      <TileRow>
        {otherSteps.length === 0 && <ReopenTile />}
        {otherSteps.map((step) => (
          <HoldControl
            as={Tile}
            key={step}
            testID={STEPS[step].testID}
            icon={STEPS[step].icon}
            label={t(`break.steps.${step}`)}
            hint={t(`break.holdForStep.${step}`)}
            onHold={() => dispatch(STEPS[step].createThunk())}
          />
        ))}
        <Tile
          testID="watch-open-controls"
          icon="dots-horizontal"
          label={t('controls.more')}
          onPress={() => router.open('controls')}
        />
      </TileRow>
    </>
  )
}

export function BreakScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const match = useSelector(selectMatch)
  const [primaryStep, ...otherSteps] = getNextSteps(match)
  const isInterval = primaryStep === 'period'
  const nextPeriodKey = getPeriodKey(match.periods.length, match.presetSnapshot)
  useBackGuard()

  return (
    <View testID="watch-break-screen" style={styles.screen}>
      {isInterval ? <Interval match={match} /> : <FullTime match={match} otherSteps={otherSteps} />}
      <BottomHoldButton
        testID={STEPS[primaryStep].testID}
        label={
          isInterval
            ? t(`break.holdForPeriod.${nextPeriodKey}`)
            : t(`break.holdForStep.${primaryStep}`)
        }
        onHold={() => dispatch(STEPS[primaryStep].createThunk())}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  title: { maxWidth: 116, marginTop: 20 },
  clock: { height: 50, justifyContent: 'center', paddingBottom: 3 },
  controls: { position: 'absolute', top: 80, alignSelf: 'flex-end' },
  score: { marginTop: 2 },
  finalScore: { marginTop: -2 },
  raisedScore: { marginTop: -6 },
  kickoff: { position: 'absolute', top: 122, maxWidth: 156 },
})
