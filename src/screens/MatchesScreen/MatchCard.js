import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { CardIcon, getCompetitionName, getFixtureName, getTeamName, Kit } from '../../components'
import { useI18n } from '../../i18n'
import { getOppositeSide, SIDES } from '../../match'
import { CARD_RADIUS, SCREEN_PADDING, useThemedStyles } from '../../theme'

function hasLost(summary, side) {
  const scores = summary.homeScore === summary.awayScore ? summary.shootout : summary
  if (summary.isAbandoned || scores === null) return false
  return scores[`${side}Score`] < scores[`${getOppositeSide(side)}Score`]
}

function formatTeamScore(summary, side) {
  const score = summary[`${side}Score`]
  return summary.shootout ? `${score} (${summary.shootout[`${side}Score`]})` : String(score)
}

function getOutcomeNote(summary, t) {
  if (summary.isAbandoned) return t('matches.card.abandoned')
  return summary.shootout && t('matches.card.onPenalties')
}

function getAccessibilityLabel(summary, { t, format }) {
  const result = SIDES.map(
    (side) => `${getTeamName(summary, side, t)} ${formatTeamScore(summary, side)}`,
  ).join(', ')
  return [
    summary.isScoreRecorded ? result : getFixtureName(summary, t),
    getOutcomeNote(summary, t),
    getCompetitionName(summary, t),
    format.date(summary.startedAt),
    summary.cautionCount > 0 && t('matches.card.cautions', { count: summary.cautionCount }),
    summary.sendingOffCount > 0 &&
      t('matches.card.sendingsOff', { count: summary.sendingOffCount }),
  ]
    .filter(Boolean)
    .join(', ')
}

function CardCount({ type, count }) {
  const styles = useThemedStyles(createStyles)
  if (count === 0) return null
  return (
    <View style={styles.cardCount}>
      <CardIcon type={type} size={16} />
      <Text variant="bodyMedium" style={styles.secondaryText}>
        {count}
      </Text>
    </View>
  )
}

function TeamRow({ summary, side }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <View style={styles.teamRow}>
      <Kit colors={summary[`${side}Colors`]} size={24} />
      <View style={[styles.label, styles.teamName]}>
        <Text variant="titleMedium" numberOfLines={2}>
          {getTeamName(summary, side, t)}
        </Text>
      </View>
      {summary.isScoreRecorded && (
        <Text
          variant="headlineLarge"
          maxFontSizeMultiplier={1.4}
          style={hasLost(summary, side) && styles.secondaryText}
        >
          {formatTeamScore(summary, side)}
        </Text>
      )}
    </View>
  )
}

/** onPress and onLongPress receive the summary; keep them stable, since the card is memoized. */
export const MatchCard = memo(function MatchCard({ summary, onPress, onLongPress }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const details = [getCompetitionName(summary, t), getOutcomeNote(summary, t)].filter(Boolean)
  // A long competition name truncates the caption, and nothing else shows an abandonment.
  if (summary.isAbandoned) details.reverse()
  const caption = [format.date(summary.startedAt, 'weekdayAndDay'), ...details]

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={getAccessibilityLabel(summary, { t, format })}
      accessibilityActions={[{ name: 'longpress', label: t('common.actions.more') }]}
      style={styles.card}
      onPress={() => onPress(summary)}
      onLongPress={() => onLongPress(summary)}
      onAccessibilityAction={() => onLongPress(summary)}
      testID={`match-${summary.id}`}
    >
      <View style={styles.content}>
        <View style={styles.captionRow}>
          <View style={styles.label}>
            <Text variant="bodyMedium" numberOfLines={2} style={styles.secondaryText}>
              {caption.join(' · ')}
            </Text>
          </View>
          <CardCount type="yellow" count={summary.cautionCount} />
          <CardCount type="red" count={summary.sendingOffCount} />
        </View>
        {SIDES.map((side) => (
          <TeamRow key={side} summary={summary} side={side} />
        ))}
      </View>
    </TouchableRipple>
  )
})

const createStyles = (colors) =>
  StyleSheet.create({
    card: { marginBottom: 10, borderRadius: CARD_RADIUS, backgroundColor: colors.surface },
    content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
    captionRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, marginBottom: 4 },
    cardCount: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    teamRow: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 32 },
    teamName: { paddingVertical: 4 },
    label: { flex: 1, alignItems: 'flex-start' },
    secondaryText: { color: colors.onSurfaceVariant },
  })
