import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { getTeamName } from '../../components'
import { useI18n } from '../../i18n'
import { getShootoutStatus, SIDES } from '../../match'
import { useThemedStyles } from '../../theme'
import { describeGoal } from './captions'

/** The shoot-out so far: each team's kicks on its side of the tally. */
export function ShootoutTally({ kicks, preset }) {
  const { t, format } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const { homeScore, awayScore } = getShootoutStatus(kicks)

  function renderKicks(side) {
    const sideKicks = kicks.filter((kick) => kick.side === side)
    const results = sideKicks.map(({ scored }) =>
      scored ? t('replay.kickScored') : t('replay.kickMissed'),
    )
    const label = [getTeamName(preset, side, t), ...results].join(', ')
    return (
      <View accessible role="img" aria-label={label} style={styles.kicks}>
        {sideKicks.map(({ scored }, index) => (
          <Icon
            key={index}
            source={scored ? 'check-circle' : 'close-circle-outline'}
            size={18}
            color={scored ? colors.heroAccent : colors.onHeroVariant}
          />
        ))}
      </View>
    )
  }

  return (
    <View style={styles.shootout}>
      <Text variant="titleSmall" style={styles.tally}>
        {t('matchDetail.header.penalties', { score: format.score(homeScore, awayScore) })}
      </Text>
      <View style={styles.row}>
        {renderKicks('home')}
        {renderKicks('away')}
      </View>
    </View>
  )
}

/** The goals so far, in a column for each team. */
export function GoalList({ goalScenes, preset }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <View style={styles.row}>
      {SIDES.map((side) => (
        <View key={side} style={styles.goals} testID={`replay-goals-${side}`}>
          {goalScenes
            .filter(({ goal }) => goal.scoringSide === side)
            .map(({ goal, startMs }) => (
              <Text key={startMs} variant="bodyMedium" style={styles.goal}>
                {describeGoal(goal, preset, t)}
              </Text>
            ))}
        </View>
      ))}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 16 },
    shootout: { gap: 4 },
    tally: { color: colors.onHero, textAlign: 'center' },
    kicks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
    goals: { flex: 1, gap: 2 },
    goal: { color: colors.onHeroVariant, textAlign: 'center' },
  })
