import { StyleSheet, View } from 'react-native'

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
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <SectionHeading style={styles.label}>
        {`${getLabel(row, match, t)} · ${formatRowScore(row, match, format)}`}
      </SectionHeading>
      <View style={styles.line} />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    divider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: SCREEN_PADDING,
      paddingVertical: 8,
    },
    line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
    label: { flexShrink: 1, textAlign: 'center' },
  })
