import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { getCompetitionName, getTeamName, Kit } from '../../components'
import { useI18n } from '../../i18n'
import { useThemedStyles } from '../../theme'

const MAX_FONT_SCALE = 1.3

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
        {[getCompetitionName(script, t), format.date(script.startedAt)].join(' · ')}
      </Text>
      <View style={styles.row}>
        {renderTeam('home')}
        <Text
          variant="displayLarge"
          maxFontSizeMultiplier={1}
          style={styles.text}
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
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    team: { flex: 1, alignItems: 'center', gap: 2 },
    text: { color: colors.onHero, textAlign: 'center' },
  })
