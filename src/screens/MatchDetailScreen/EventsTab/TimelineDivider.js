import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { SectionHeading } from '../../../components'
import { useI18n } from '../../../i18n'
import { formatEventMinute, getPeriodKey, getShootoutStatus } from '../../../match'
import { SCREEN_PADDING, useThemedStyles } from '../../../theme'

function getLabel(row, { abandonment, kicks, presetSnapshot: preset }, t) {
  if (row.kind === 'break') return t(`matchDetail.breaks.${getPeriodKey(row.periodIndex, preset)}`)
  if (row.kind === 'shootout') return t('matchForm.shootout.title')
  if (abandonment && kicks.length === 0) {
    return t('matchDetail.events.abandonedAt', { minute: formatEventMinute(abandonment, preset) })
  }
  return t('matchDetail.events.fullTime')
}

function formatRowScore(row, match, format) {
  if (row.kind !== 'shootout') return format.score(row.score.home, row.score.away)
  const { homeScore, awayScore } = getShootoutStatus(match.kicks)
  return format.score(homeScore, awayScore)
}

/** The heading of a timeline row of kind 'break', 'end' or 'shootout', with its score. */
export function TimelineDivider({ row, match }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const label = getLabel(row, match, t)
  const score = formatRowScore(row, match, format)
  // The score is a separate text, so that a long label never wraps it at its dash.
  return (
    <View accessible aria-label={`${label}, ${score}`} style={styles.divider}>
      <View style={styles.line} />
      <SectionHeading style={styles.label}>{label}</SectionHeading>
      <Text variant="labelMedium" style={styles.score}>
        {score}
      </Text>
      <View style={styles.line} />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    divider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: SCREEN_PADDING,
      paddingVertical: 8,
    },
    line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
    label: { flexShrink: 1, textAlign: 'center' },
    score: { flexShrink: 0 },
  })
