import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { formatClock } from '../../../../src/match'
import { COLORS, Icon, joinFacts, Label } from '../../components'
import { selectMatch } from '../../redux'
import { useLiveReadings } from './LiveReadings'

/** The round edge leaves room for two lines under the score. */
const MAX_LINE_COUNT = 2

export function PlayerCount({ side, color }) {
  const { t } = useI18n()
  const { playerCount, isReduced } = useLiveReadings().teamStatuses[side]
  if (!isReduced) return null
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
}

function MinimumWarning({ side }) {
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
}

/** The warning for too few players and the sin bins that end first. The event list has all. */
export function StatusLines({ side, color, style }) {
  const { isBelowMinimum, sinBins } = useLiveReadings().teamStatuses[side]
  const lineCount = MAX_LINE_COUNT - (isBelowMinimum ? 1 : 0)
  const shownCount = sinBins.length > lineCount ? 1 : lineCount
  const lines = sinBins
    .slice(0, shownCount)
    .map(({ playerNumber, remainingSec }) => joinFacts(playerNumber, formatClock(remainingSec)))
  if (sinBins.length > lineCount && lineCount > 1) lines.push(`+${sinBins.length - shownCount}`)

  return (
    <>
      {isBelowMinimum && <MinimumWarning side={side} />}
      {lines.length > 0 && (
        <View testID={`watch-sin-bins-${side}`} style={style}>
          {lines.map((line, index) => (
            <Label
              key={index}
              isFigure
              size={index === 0 && !isBelowMinimum ? 14 : 12}
              color={color}
              style={styles.line}
            >
              {line}
            </Label>
          ))}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', marginTop: -3 },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: COLORS.background,
  },
  line: { lineHeight: 14 },
})
