import { StyleSheet, View } from 'react-native'

import { Kit } from '../../../../src/components/Kit'
import { useI18n } from '../../../../src/i18n'
import { SHOOTOUT_ROUND_COUNT, SIDES } from '../../../../src/match'
import { COLORS, Icon, Label, useTeams } from '../../components'

const MAX_SHOWN_ROUND_COUNT = 6

function getMark(kick, isNext) {
  if (!kick) return { name: 'circle-outline', color: isNext ? COLORS.text : COLORS.dimText }
  return kick.scored
    ? { name: 'check-circle', color: COLORS.running }
    : { name: 'close', color: COLORS.danger }
}

/** A row of marks for each team. A long shoot-out shows its latest rounds. */
export function KickMarks({ kicks, nextSide, status }) {
  const { t } = useI18n()
  const teams = useTeams()
  const startedKickCount = kicks.length + (nextSide ? 1 : 0)
  const roundCount = Math.max(SHOOTOUT_ROUND_COUNT, Math.ceil(startedKickCount / SIDES.length))
  const roundIndexes = [...Array(roundCount).keys()].slice(-MAX_SHOWN_ROUND_COUNT)

  return SIDES.map((side) => {
    const sideKicks = kicks.filter((kick) => kick.side === side)
    const score = status[`${side}Score`]
    return (
      <View
        key={side}
        accessible
        aria-label={t('shootout.tally', {
          team: teams[side].name,
          score,
          kickCount: sideKicks.length,
        })}
        style={styles.row}
      >
        <Kit colors={teams[side].colors} size={17} />
        <View style={styles.marks}>
          {roundIndexes.map((index) => (
            <Icon
              key={index}
              size={15}
              {...getMark(sideKicks[index], side === nextSide && index === sideKicks.length)}
            />
          ))}
        </View>
        <Label testID={`watch-shootout-score-${side}`} isFigure size={20} style={styles.score}>
          {score}
        </Label>
      </View>
    )
  })
}

const styles = StyleSheet.create({
  row: { height: 20, flexDirection: 'row', alignItems: 'center', gap: 2 },
  marks: { flexDirection: 'row', gap: 1 },
  score: { minWidth: 18 },
})
