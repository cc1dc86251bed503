import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { Section, SectionHeading, useLayoutSize } from '../../../components'
import { useI18n } from '../../../i18n'
import { useThemedStyles } from '../../../theme'
import { HeartRateChart } from './HeartRateChart'
import { CHART_HEIGHT } from './heartRateLayout'

export function HeartRateCard({ match, hrSamples, averageBpm, maxBpm }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const [{ width }, onLayout] = useLayoutSize()
  const values = { average: format.number(averageBpm), max: format.number(maxBpm) }

  return (
    <Section isPadded>
      <View style={styles.header}>
        <SectionHeading>{t('workout.heartRate.title')}</SectionHeading>
        <Text variant="bodyMedium" style={styles.summary}>
          {t('workout.heartRate.summary', values)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('workout.heartRate.description', values)}
        style={styles.chart}
        onLayout={onLayout}
      >
        {width > 0 && (
          <HeartRateChart match={match} hrSamples={hrSamples} maxBpm={maxBpm} width={width} />
        )}
      </View>
    </Section>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    summary: { color: colors.onSurfaceVariant },
    chart: { height: CHART_HEIGHT, marginBottom: -4 },
  })
