import { StyleSheet, View } from 'react-native'

import { SIDES } from '../../../../src/match'
import { COLORS, Icon, Label, LeftToRightView, useTeams } from '../../components'
import { OutlinedFigure } from './OutlinedFigure'
import { useAmbientDisplay } from './useAmbientDisplay'

const MAX_SIN_BIN_COUNT = 2

function TeamOutlines({ sides }) {
  const teams = useTeams()
  return (
    <View style={styles.teams}>
      {SIDES.map((side) => (
        <View key={side} style={styles.team}>
          <View style={[styles.outline, side === 'away' && styles.reversedRow]}>
            <Label isFigure size={14} color={COLORS.secondaryText}>
              {teams[side].code}
            </Label>
            {sides[side].goalCount !== null && (
              <Label testID={`watch-ambient-score-${side}`} isFigure size={26}>
                {sides[side].goalCount}
              </Label>
            )}
          </View>
          {sides[side].sinBins.slice(0, MAX_SIN_BIN_COUNT).map((sinBin, index) => (
            <Label
              key={index}
              testID="watch-ambient-sin-bin"
              isFigure
              size={13}
              color={COLORS.secondaryText}
            >
              {sinBin}
            </Label>
          ))}
        </View>
      ))}
    </View>
  )
}

/** The always-on screen: no filled areas, no colour and no animation. */
export function AmbientScreen() {
  const { title, figure, isPaused, sides, offset } = useAmbientDisplay()
  const transform = [{ translateX: offset.x }, { translateY: offset.y }]
  return (
    <View
      testID="watch-ambient-screen"
      style={[styles.screen, !sides && styles.centered, { transform }]}
    >
      {sides && (
        <View style={styles.title}>
          {isPaused && <Icon name="pause" size={15} />}
          <Label
            testID="watch-ambient-title"
            size={14}
            color={isPaused ? COLORS.text : COLORS.secondaryText}
          >
            {title}
          </Label>
        </View>
      )}
      <LeftToRightView style={styles.figure}>
        <OutlinedFigure testID="watch-ambient-figure" size={figure.length > 5 ? 42 : 57}>
          {figure}
        </OutlinedFigure>
      </LeftToRightView>
      {sides && <TeamOutlines sides={sides} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 22 },
  figure: { height: 60, justifyContent: 'center' },
  teams: { flexDirection: 'row', gap: 4, marginTop: 2 },
  team: { width: 70, alignItems: 'center' },
  outline: {
    width: 70,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    marginBottom: 2,
    borderWidth: 1,
    borderColor: COLORS.kitOutline,
    borderRadius: 12,
  },
  reversedRow: { flexDirection: 'row-reverse' },
})
