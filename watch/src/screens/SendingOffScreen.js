import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Kit } from '../../../src/components/Kit'
import { useI18n } from '../../../src/i18n'
import {
  BottomButton,
  COLORS,
  EventSymbol,
  Icon,
  joinFacts,
  Label,
  Touchable,
  useBackAction,
  useTeams,
} from '../components'
import { dismissSecondCaution, undoSecondCaution } from '../redux'

/** Stays until it is answered: a missed second caution is the error that a referee fears most. */
export function SendingOffScreen({ notice: { side, playerNumber, playerName } }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const team = useTeams()[side]
  const dismissScreen = () => dispatch(dismissSecondCaution())
  useBackAction(dismissScreen)

  return (
    <View testID="watch-sending-off-screen" style={styles.screen}>
      <View
        accessible
        role="alert"
        aria-live="assertive"
        aria-label={t('sendingOff.announcement', { number: playerNumber })}
        style={styles.message}
      >
        <EventSymbol type="secondYellowRed" size={22} />
        <Label color={COLORS.yellowCard} style={styles.title}>
          {t('sendingOff.title')}
        </Label>
        <Label isFigure size={25}>
          {t('sendingOff.sendOff', { number: playerNumber })}
        </Label>
        <View style={styles.team}>
          <Kit colors={team.colors} size={16} />
          <Label style={styles.player}>{joinFacts(team.code, playerName)}</Label>
        </View>
      </View>
      <Touchable
        testID="watch-sending-off-undo"
        label={t('actions.undo')}
        style={styles.undo}
        hitSlop={9}
        onPress={() => dispatch(undoSecondCaution())}
      >
        <Icon name="undo" size={16} />
        <Label>{t('actions.undo')}</Label>
      </Touchable>
      <BottomButton
        testID="watch-sending-off-confirm"
        tone="redCard"
        label={t('sendingOff.confirm')}
        onPress={dismissScreen}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', paddingTop: 12 },
  message: { width: 176, height: 92, alignItems: 'center' },
  title: { maxWidth: 140, marginTop: 3 },
  team: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  player: { flexShrink: 1 },
  undo: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: 15,
    backgroundColor: COLORS.surface,
  },
})
