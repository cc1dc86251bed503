import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { Section, SectionHeading } from '../../components'
import { useI18n } from '../../i18n'
import { useThemedStyles } from '../../theme'

const MAX_BAR_HEIGHT = 72
const MIN_BAR_HEIGHT = 3
// More months than this leave room for a name under every second bar only.
const LABELLED_MONTH_COUNT = 6

/** A season in progress ends at the current month, so that its bars are as wide as possible. */
function getVisibleMonths(seasonMonths, currentMonth) {
  const lastIndex = seasonMonths.findLastIndex(
    ({ startMs, summaries }) => startMs <= currentMonth.startMs || summaries.length > 0,
  )
  return seasonMonths.slice(0, Math.max(lastIndex + 1, LABELLED_MONTH_COUNT))
}

export function MonthChart({ seasonMonths, currentMonth }) {
  const { t, format, isRightToLeft } = useI18n()
  const styles = useThemedStyles(createStyles)
  const months = getVisibleMonths(seasonMonths, currentMonth)
  const maxCount = Math.max(...months.map(({ summaries }) => summaries.length))
  const labelInterval = Math.ceil(months.length / LABELLED_MONTH_COUNT)
  const textSummary = months
    .map(({ month, summaries }) =>
      t('stats.monthMatches', { month: format.month(month), count: summaries.length }),
    )
    .join(', ')

  return (
    <Section isPadded>
      <SectionHeading>{t('stats.matchesByMonth')}</SectionHeading>
      <View
        accessible
        role="img"
        aria-label={textSummary}
        style={[styles.chart, isRightToLeft && styles.unmirroredChart]}
      >
        {months.map(({ month, startMs, summaries }, index) => (
          <View key={month} style={styles.column}>
            <Text variant="headlineMedium" maxFontSizeMultiplier={1.2} style={styles.count}>
              {summaries.length > 0 ? summaries.length : ''}
            </Text>
            <View
              style={[
                styles.bar,
                startMs === currentMonth.startMs && styles.currentBar,
                summaries.length === 0 && styles.emptyBar,
                { height: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * summaries.length) / maxCount },
              ]}
            />
            <View style={[styles.labelArea, { width: `${120 * labelInterval}%` }]}>
              {(months.length - 1 - index) % labelInterval === 0 && (
                <Text
                  variant="bodySmall"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.label}
                >
                  {format.month(month, 'shortMonth')}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </Section>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', gap: 5 },
    unmirroredChart: { flexDirection: 'row-reverse' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    count: { fontSize: 16, lineHeight: 22 },
    bar: { alignSelf: 'stretch', borderRadius: 6, backgroundColor: colors.chartBar },
    currentBar: { backgroundColor: colors.primary },
    emptyBar: { backgroundColor: colors.chartTrack },
    labelArea: { height: 24, justifyContent: 'flex-end' },
    label: { fontSize: 12, textAlign: 'center', color: colors.onSurfaceVariant },
  })
