import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Kit } from '../../../../src/components/Kit'
import { useI18n } from '../../../../src/i18n'
import {
  BottomHoldButton,
  COLORS,
  Icon,
  IconButton,
  Label,
  Touchable,
  useBackAction,
  useRouter,
  useTeams,
} from '../../components'
import { discardMatch, kickOff, selectMatch, swapColors, tossCoin } from '../../redux'

function TeamButton({ team }) {
  const { t } = useI18n()
  const router = useRouter()
  return (
    <Touchable
      testID={`watch-kit-${team.side}`}
      label={t('preMatch.changeKit', { team: team.name })}
      style={styles.team}
      onPress={() => router.open('kit', { side: team.side })}
    >
      <Kit colors={team.colors} size={40} />
      <Label>{team.name}</Label>
    </Touchable>
  )
}

function TossButton() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const teams = useTeams()
  const { kickoffSide } = useSelector(selectMatch)
  const label = kickoffSide
    ? t('toss.kicksOff', { team: teams[kickoffSide].code })
    : t('preMatch.coinToss')

  function startToss() {
    dispatch(tossCoin())
    router.open('coinToss')
  }

  return (
    <Touchable
      testID="watch-coin-toss"
      label={label}
      style={styles.toss}
      hitSlop={6}
      onPress={startToss}
    >
      <Icon name="circle-multiple" size={16} color={COLORS.yellowCard} />
      <Label size={12} lineCount={2} style={styles.tossLabel}>
        {label}
      </Label>
    </Touchable>
  )
}

export function MatchSetup() {
  const { t, isRightToLeft } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const teams = useTeams()
  const { periods, periodMin } = useSelector(selectMatch).presetSnapshot
  const format = t('preMatch.format', { periodCount: periods, periodMin })
  const returnToStart = () => dispatch(discardMatch())
  useBackAction(returnToStart)

  return (
    <View testID="watch-pre-match-screen" style={styles.screen}>
      <Touchable
        testID="watch-open-format"
        label={t('preMatch.changeFormat', { format })}
        style={styles.format}
        onPress={() => router.open('format')}
      >
        <Label color={COLORS.secondaryText}>{format}</Label>
        <Icon name="pencil" size={12} color={COLORS.secondaryText} />
      </Touchable>
      <View style={styles.teams}>
        <TeamButton team={teams.home} />
        <TeamButton team={teams.away} />
      </View>
      <IconButton
        testID="watch-swap-colors"
        icon="swap-horizontal"
        label={t('preMatch.swapColors')}
        style={styles.swap}
        onPress={() => dispatch(swapColors())}
      />
      <IconButton
        testID="watch-back"
        icon={isRightToLeft ? 'chevron-right' : 'chevron-left'}
        label={t('actions.back')}
        style={styles.back}
        onPress={returnToStart}
      />
      <TossButton />
      <BottomHoldButton
        testID="watch-kickoff"
        label={t('preMatch.holdToKickOff')}
        onHold={() => dispatch(kickOff())}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  format: { height: 48, flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: 12 },
  teams: { flexDirection: 'row', gap: 8, marginTop: -12, pointerEvents: 'box-none' },
  team: { width: 80, alignItems: 'center' },
  swap: { position: 'absolute', top: 38 },
  back: { position: 'absolute', top: 92, alignSelf: 'flex-start' },
  toss: {
    position: 'absolute',
    top: 98,
    width: 108,
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: 18,
    backgroundColor: COLORS.surface,
  },
  tossLabel: { flexShrink: 1 },
})
