import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, Text } from 'react-native-paper'

import { Figure, Heatmap, InlineNotice, Pitch, Section, useLayoutSize } from '../../../components'
import { useI18n } from '../../../i18n'
import { useThemedStyles } from '../../../theme'
import { createHeatmap } from '../../../workout/heatmap'
import { HeatLegend } from './HeatLegend'
import { PeriodChips } from './PeriodChips'

/** `thirds` has the formatted percentages. They stay under their thirds in any layout direction. */
function ThirdsCard({ thirds }) {
  const { t, isRightToLeft } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <Section isPadded style={isRightToLeft ? styles.reversedThirds : styles.thirds}>
      {Object.entries(thirds).map(([third, value]) => (
        <Figure
          key={third}
          isCentered
          value={value}
          label={t(`map.thirds.${third}`)}
          style={styles.third}
        />
      ))}
    </Section>
  )
}

function FlipButton({ isFlipped, onPress }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <IconButton
      icon="flip-horizontal"
      mode={isFlipped ? 'contained' : undefined}
      selected={isFlipped}
      role="switch"
      aria-checked={isFlipped}
      accessibilityLabel={t('map.flip')}
      style={styles.flipButton}
      onPress={onPress}
      testID="flip-pitch"
    />
  )
}

export function RouteMap({ match, pitchPoints }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const [periodIndex, setPeriodIndex] = useState(null)
  const [isFlipped, setIsFlipped] = useState(false)
  const [{ width }, onLayout] = useLayoutSize()
  const period = match.periods.find(({ index }) => index === periodIndex)
  const heatmap = useMemo(() => createHeatmap(pitchPoints, period), [pitchPoints, period])

  function formatThirds({ thirdPercentages }) {
    const [left, middle, right] = thirdPercentages.map((percentage) =>
      t('map.percentage', { value: format.number(percentage) }),
    )
    return isFlipped ? { left: right, middle, right: left } : { left, middle, right }
  }
  const thirds = heatmap && formatThirds(heatmap)

  return (
    <View style={styles.container} onLayout={onLayout}>
      <PeriodChips match={match} periodIndex={periodIndex} onChange={setPeriodIndex} />
      {heatmap ? (
        <>
          <Heatmap
            heatmap={heatmap}
            width={width}
            isFlipped={isFlipped}
            accessibilityLabel={t('map.description', thirds)}
          />
          <View style={styles.legendRow}>
            <HeatLegend />
            <FlipButton isFlipped={isFlipped} onPress={() => setIsFlipped(!isFlipped)} />
          </View>
          <ThirdsCard thirds={thirds} />
          <Text variant="bodySmall" style={styles.note}>
            {t('map.estimate')}
          </Text>
        </>
      ) : (
        <>
          <Pitch width={width} />
          <InlineNotice message={t('map.emptyPeriod')} />
        </>
      )}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: 12, marginTop: -4 },
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -6 },
    flipButton: { width: 44, height: 44, margin: 0, borderRadius: 22 },
    thirds: { flexDirection: 'row', gap: 4 },
    reversedThirds: { flexDirection: 'row-reverse', gap: 4 },
    third: { flex: 1 },
    note: { textAlign: 'center', color: colors.onSurfaceVariant },
  })
