import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { getCompetitionName, getTeamName, Kit } from '../../components'
import { useI18n } from '../../i18n'
import { useThemedStyles } from '../../theme'

const MAX_FONT_SCALE = 1.3
const TWO_DIGIT_GOAL_COUNT = 10

/** Memoized, because its parent renders on every animation frame. */
export const Scoreboard = memo(function Scoreboard({ script, scoreText }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)

  function renderTeam(side) {
    return (
      <View style={styles.team}>
        <Kit colors={script.preset[`${side}Colors`]} size={48} />
        <Text
          variant="titleSmall"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {getTeamName(script.preset, side, t)}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.scoreboard}>
      <Text
        variant="labelMedium"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.heading}
      >
        {[format.date(script.startedAt), getCompetitionName(script, t)].join(' · ')}
      </Text>
      <View style={styles.row}>
        {renderTeam('home')}
        <Text
          variant={script.goals.length < TWO_DIGIT_GOAL_COUNT ? 'displayLarge' : 'displayMedium'}
          maxFontSizeMultiplier={1}
          style={[styles.text, styles.score]}
          testID="replay-score"
        >
          {scoreText}
        </Text>
        {renderTeam('away')}
      </View>
    </View>
  )
})

const createStyles = (colors) =>
  StyleSheet.create({
    scoreboard: { gap: 8 },
    heading: { color: colors.onHeroVariant, textAlign: 'center' },
    row: { flexDirection: 'row', gap: 40 },
    // Overlaid, so that a long team name can extend under the score.
    score: { position: 'absolute', top: -10, start: 0, end: 0, lineHeight: 64 },
    team: { flex: 1, alignItems: 'center', gap: 2 },
    text: { color: colors.onHero, textAlign: 'center' },
  })
