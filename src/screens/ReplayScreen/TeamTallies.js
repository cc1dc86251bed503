import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { getTeamName } from '../../components'
import { useI18n } from '../../i18n'
import { getShootoutStatus, SIDES } from '../../match'
import { useThemedStyles } from '../../theme'
import { describeGoal } from './captions'

/** The shoot-out so far: each team's kicks on its side of the tally. Blank before the first kick. */
export function ShootoutTally({ kicks, preset }) {
  const { t, format } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const { homeScore, awayScore } = getShootoutStatus(kicks)
  const score = format.score(homeScore, awayScore)
  const isHidden = kicks.length === 0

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
    <View aria-hidden={isHidden} style={[styles.shootout, isHidden && styles.hidden]}>
      {renderKicks('home')}
      <Text
        variant="headlineLarge"
        aria-label={t('matchDetail.header.penalties', { score })}
        style={styles.tally}
      >
        {score}
      </Text>
      {renderKicks('away')}
    </View>
  )
}

/**
 * The goals in a column for each team. Those after the first `visibleCount` are blank but take
 * their space, so that the pitch does not move during playback.
 */
export const GoalList = memo(function GoalList({ script: { goals, preset }, visibleCount }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)

  function renderGoal(goal) {
    const index = goals.indexOf(goal)
    const isHidden = index >= visibleCount
    return (
      <Text
        key={index}
        variant="bodyMedium"
        aria-hidden={isHidden}
        style={[styles.goal, isHidden && styles.hidden]}
      >
        {describeGoal(goal, preset, t)}
      </Text>
    )
  }

  return (
    <View style={styles.row}>
      {SIDES.map((side) => (
        <View key={side} style={styles.goals}>
          {goals.filter(({ scoringSide }) => scoringSide === side).map(renderGoal)}
        </View>
      ))}
    </View>
  )
})

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 16 },
    shootout: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    hidden: { opacity: 0 },
    tally: { color: colors.onHero, textAlign: 'center' },
    kicks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
    goals: { flex: 1, gap: 2 },
    goal: { color: colors.onHero, textAlign: 'center' },
  })
