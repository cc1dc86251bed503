import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { formatClock } from '../../../../src/match'
import { COLORS, Icon, joinFacts, Label } from '../../components'
import { selectMatch } from '../../redux'
import { useLiveReadings } from './LiveReadings'

const CountFigure = memo(function CountFigure({ side, color, playerCount }) {
  const { t } = useI18n()
  return (
    <View style={styles.count}>
      <Icon name="account" size={12} color={color} />
      <Label
        testID={`watch-player-count-${side}`}
        aria-label={t('running.playerCount', { count: playerCount })}
        isFigure
        size={14}
        color={color}
      >
        {playerCount}
      </Label>
    </View>
  )
})

export function PlayerCount({ side, color }) {
  const { playerCount, isReduced } = useLiveReadings().teamStatuses[side]
  return isReduced && <CountFigure side={side} color={color} playerCount={playerCount} />
}

const MinimumWarning = memo(function MinimumWarning({ side }) {
  const { t } = useI18n()
  const minimum = useSelector(selectMatch).presetSnapshot.minPlayers
  return (
    <View style={styles.warning}>
      <Icon name="alert" size={11} color={COLORS.addedTime} />
      <Label
        testID={`watch-below-minimum-${side}`}
        role="alert"
        aria-label={t('running.belowMinimum', { minimum })}
        isFigure
        size={12}
        color={COLORS.addedTime}
        style={styles.line}
      >
        {t('running.minimum', { minimum })}
      </Label>
    </View>
  )
})

/**
 * The sin bin that ends first, and the number of others, which the event list shows in full. Under
 * the warning for too few players, the round edge leaves room for the time alone.
 */
function SinBinLines({ sinBins: [firstSinBin, ...otherSinBins], isTimeOnly, color }) {
  const clock = formatClock(firstSinBin.remainingSec)
  return (
    <>
      <Label isFigure size={13} color={color} style={styles.line}>
        {isTimeOnly ? clock : joinFacts(firstSinBin.playerNumber, clock)}
      </Label>
      {!isTimeOnly && otherSinBins.length > 0 && (
        <View style={styles.otherSinBins}>
          <Icon name="timer-sand" size={10} color={color} />
          <Label isFigure size={13} color={color} style={styles.line}>
            {`+${otherSinBins.length}`}
          </Label>
        </View>
      )}
    </>
  )
}

export function StatusLines({ side, color, style }) {
  const { isBelowMinimum, sinBins } = useLiveReadings().teamStatuses[side]
  return (
    <>
      {isBelowMinimum && <MinimumWarning side={side} />}
      {sinBins.length > 0 && (
        <View testID={`watch-sin-bins-${side}`} style={style}>
          <SinBinLines sinBins={sinBins} isTimeOnly={isBelowMinimum} color={color} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', marginTop: -3 },
  otherSinBins: { flexDirection: 'row', alignItems: 'center' },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: COLORS.background,
  },
  line: { marginVertical: -1.5 },
})
