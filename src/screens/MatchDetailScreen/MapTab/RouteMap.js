import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { Figure, Heatmap, InlineNotice, Pitch, Section, useLayoutSize } from '../../../components'
import { useI18n } from '../../../i18n'
import { useThemedStyles } from '../../../theme'
import { createHeatmap } from '../../../workout/heatmap'
import { HeatLegend } from './HeatLegend'
import { MapControls } from './MapControls'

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
      <MapControls
        match={match}
        periodIndex={periodIndex}
        isFlipped={isFlipped}
        onPeriodChange={setPeriodIndex}
        onFlip={() => setIsFlipped(!isFlipped)}
      />
      {heatmap ? (
        <>
          <Heatmap
            heatmap={heatmap}
            width={width}
            isFlipped={isFlipped}
            accessibilityLabel={t('map.description', thirds)}
          />
          <HeatLegend />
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
    thirds: { flexDirection: 'row', gap: 4 },
    reversedThirds: { flexDirection: 'row-reverse', gap: 4 },
    third: { flex: 1 },
    note: { textAlign: 'center', color: colors.onSurfaceVariant },
  })
