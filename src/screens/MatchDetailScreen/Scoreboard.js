import { useEffect, useRef } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { getTeamName, Kit } from '../../components'
import { useI18n } from '../../i18n'
import { getPeriodScores, getShootoutStatus, SIDES } from '../../match'
import { FONT_FAMILIES, useThemedStyles } from '../../theme'

// The scoreboard does not scroll, so larger text must leave room for the tabs below it.
const MAX_FONT_SCALE = 1.3
// At 320 dp, a longer name needs the condensed typeface to keep its words whole.
const MAX_REGULAR_NAME_LENGTH = 12

function getCaption(match, { t, format }) {
  if (match.abandonment) return t('matchDetail.header.abandoned')
  if (!match.isScoreRecorded) return null
  if (match.kicks.length > 0) {
    const { homeScore, awayScore } = getShootoutStatus(match.kicks)
    return t('matchDetail.header.penalties', { score: format.score(homeScore, awayScore) })
  }
  const firstHalfPeriodCount = match.presetSnapshot.periods / 2
  if (match.periods.length <= firstHalfPeriodCount) return null
  const { home, away } = getPeriodScores(match)[firstHalfPeriodCount - 1]
  return t('matchDetail.header.halfTime', { score: format.score(home, away) })
}

function getScoreVariant({ isScoreRecorded, homeScore, awayScore }) {
  if (!isScoreRecorded) return 'displaySmall'
  const hasTwoDigits = Math.max(homeScore, awayScore) > 9
  return hasTwoDigits ? 'displayMedium' : 'displayLarge'
}

/** The score changes while a form covers this screen, where a live region would stay silent. */
function useScoreAnnouncement(match) {
  const { t } = useI18n()
  const result = SIDES.map(
    (side) => `${getTeamName(match.presetSnapshot, side, t)} ${match[`${side}Score`]}`,
  ).join(', ')
  const score = `${match.homeScore}:${match.awayScore}`
  const previousScoreRef = useRef(score)

  useEffect(() => {
    if (score !== previousScoreRef.current) AccessibilityInfo.announceForAccessibility(result)
    previousScoreRef.current = score
  }, [score, result])
}

function Team({ preset, side }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const isCondensed = [preset.homeName, preset.awayName].some(
    (name) => name.length > MAX_REGULAR_NAME_LENGTH,
  )
  return (
    <View style={styles.team}>
      <Kit colors={preset[`${side}Colors`]} size={48} />
      <Text
        variant="titleSmall"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.text, isCondensed && styles.condensedName]}
      >
        {getTeamName(preset, side, t)}
      </Text>
    </View>
  )
}

export function Scoreboard({ match }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const caption = getCaption(match, { t, format })
  useScoreAnnouncement(match)
  return (
    <View style={styles.scoreboard}>
      <Team preset={match.presetSnapshot} side="home" />
      <View style={styles.result}>
        <Text
          variant={getScoreVariant(match)}
          maxFontSizeMultiplier={1}
          style={[styles.text, styles.score]}
          testID="match-score"
        >
          {match.isScoreRecorded
            ? format.score(match.homeScore, match.awayScore)
            : t('matchDetail.header.versus')}
        </Text>
        {caption && (
          <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
      <Team preset={match.presetSnapshot} side="away" />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    scoreboard: { flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingBottom: 14 },
    team: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 2 },
    result: { alignItems: 'center', minWidth: '28%', maxWidth: '44%' },
    text: { maxWidth: '100%', textAlign: 'center', color: colors.onAppBar },
    condensedName: { fontFamily: FONT_FAMILIES.figure, fontSize: 14, letterSpacing: 0 },
    score: { marginTop: -8, lineHeight: 64, letterSpacing: 2 },
    caption: { maxWidth: '100%', textAlign: 'center', color: colors.onAppBarVariant },
  })
