import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Kit } from '../../../../src/components/Kit'
import { useI18n } from '../../../../src/i18n'
import { getNextKickSide, getShootoutStatus } from '../../../../src/match'
import { MIN_TOUCH_SIZE } from '../../../../src/theme/tokens'
import {
  BottomHoldButton,
  COLORS,
  formatPlayer,
  Icon,
  IconButton,
  joinFacts,
  Label,
  PlayerPicker,
  SideChoice,
  Tile,
  TileRow,
  Touchable,
  useBackGuard,
  useFeedback,
  useRouter,
  useTeams,
} from '../../components'
import {
  cancelShootout,
  finishMatch,
  recordKick,
  selectMatch,
  setFirstKickSide,
  undoKick,
} from '../../redux'
import { KickMarks } from './KickMarks'

function Winner({ team }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  return (
    <>
      <View style={styles.winner}>
        <Kit colors={team.colors} size={24} />
        <Label
          testID="watch-shootout-winner"
          aria-live="polite"
          isFigure
          size={18}
          lineCount={2}
          color={COLORS.running}
        >
          {t('shootout.winner', { team: team.shortName })}
        </Label>
      </View>
      <BottomHoldButton
        testID="watch-finish"
        label={t('shootout.holdToEnd')}
        onHold={() => dispatch(finishMatch())}
      />
    </>
  )
}

function KickBoard({ kicker }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const teams = useTeams()
  const { showNotice, hideNotice } = useFeedback()
  const match = useSelector(selectMatch)
  const [isPickingKicker, setIsPickingKicker] = useState(false)
  const status = getShootoutStatus(match.kicks)
  const nextTeam = teams[getNextKickSide(match)]
  useBackGuard()

  function pickKicker(number) {
    kicker.setNumber(number)
    setIsPickingKicker(false)
  }

  function saveKick(scored) {
    hideNotice()
    dispatch(recordKick({ scored, playerNumber: kicker.number }))
  }

  function undoLastKick() {
    dispatch(undoKick())
    showNotice({ text: t('shootout.kickRemoved') })
  }

  if (isPickingKicker) {
    return (
      <PlayerPicker
        side={nextTeam.side}
        title={t('shootout.kicker')}
        leading={<Kit colors={nextTeam.colors} size={16} />}
        onPick={pickKicker}
        onBack={() => setIsPickingKicker(false)}
      />
    )
  }

  return (
    <View testID="watch-shootout-screen" style={styles.screen}>
      <Label
        testID="watch-shootout-status"
        role="heading"
        aria-live="polite"
        color={status.isSuddenDeath ? COLORS.addedTime : COLORS.secondaryText}
        style={styles.title}
      >
        {status.isSuddenDeath ? t('shootout.suddenDeath') : t('shootout.title')}
      </Label>
      <KickMarks kicks={match.kicks} nextSide={nextTeam?.side} status={status} />
      <IconButton
        testID="watch-undo-kick"
        icon="undo"
        label={t('shootout.undoKick')}
        isDisabled={match.kicks.length === 0}
        style={[styles.sideButton, styles.startButton]}
        onPress={undoLastKick}
      />
      <IconButton
        testID="watch-open-controls"
        icon="dots-horizontal"
        label={t('controls.title')}
        style={[styles.sideButton, styles.endButton]}
        onPress={() => router.open('controls')}
      />
      {status.winner ? (
        <Winner team={teams[status.winner]} />
      ) : (
        <>
          <Label testID="watch-next-kick" aria-live="polite" style={styles.nextKick}>
            {t('shootout.toKick', { team: nextTeam.shortName })}
          </Label>
          <TileRow>
            <Tile
              testID="watch-kick-scored"
              tone="primary"
              icon="check"
              label={t('shootout.scored')}
              onPress={() => saveKick(true)}
            />
            <Tile
              testID="watch-kick-missed"
              icon="close"
              label={t('shootout.missed')}
              onPress={() => saveKick(false)}
            />
          </TileRow>
          <Touchable
            testID="watch-open-kicker"
            label={joinFacts(t('shootout.kicker'), kicker.number)}
            style={styles.kicker}
            onPress={() => setIsPickingKicker(true)}
          >
            <Icon name="tshirt-crew-outline" size={14} color={COLORS.secondaryText} />
            <Label size={12} color={kicker.number ? COLORS.text : COLORS.secondaryText}>
              {formatPlayer(kicker.number) || t('shootout.kicker')}
            </Label>
          </Touchable>
        </>
      )}
    </View>
  )
}

/** `kicker` is the result of useNextKicker. */
export function ShootoutScreen({ kicker }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const { firstKickSide } = useSelector(selectMatch)
  if (firstKickSide) return <KickBoard kicker={kicker} />
  return (
    <SideChoice
      testID="watch-first-kick-screen"
      question={t('shootout.whoKicksFirst')}
      onChoose={(side) => dispatch(setFirstKickSide(side))}
      onCancel={() => dispatch(cancelShootout())}
    />
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  title: { maxWidth: 108, marginTop: 14 },
  sideButton: { position: 'absolute', top: 84, marginHorizontal: -4 },
  startButton: { alignSelf: 'flex-start' },
  endButton: { alignSelf: 'flex-end' },
  nextKick: { maxWidth: 168, marginBottom: 4 },
  kicker: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 12,
    paddingBottom: 14,
  },
  winner: {
    width: 128,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})
