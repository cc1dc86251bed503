import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Svg, { G, Line, Path, Rect } from 'react-native-svg'

import { useI18n } from '../../../i18n'
import { CHART_HEIGHT, getHeartRateLayout } from './heartRateLayout'

const LABEL_HEIGHT = 20
const BPM_LABEL_X = 12
const MARK_LABEL_OFFSET = 14

/**
 * A label centred on (x, y). SVG text cannot shape Arabic, and `left` is mirrored in a
 * right-to-left layout, so this is a Text that is moved from the chart's centre by a transform.
 */
function AxisLabel({ x, y, chartWidth, children }) {
  const { colors } = useTheme()
  const transform = [{ translateX: x - chartWidth / 2 }, { translateY: y - LABEL_HEIGHT / 2 }]
  return (
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={1.25}
      style={[styles.label, { color: colors.onSurfaceVariant, transform }]}
    >
      {children}
    </Text>
  )
}

function HeartRateLine({ points, baselineY }) {
  const { heartRate: color } = useTheme().colors
  // The zero-length segment makes a single point visible as a dot.
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0`
  return (
    <G>
      <Path d={`${linePath}V${baselineY}H${points[0].x}Z`} fill={color} fillOpacity={0.14} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  )
}

export function HeartRateChart({ match, hrSamples, maxBpm, width }) {
  const { t, format } = useI18n()
  const { colors } = useTheme()
  const { plot, lines, ticks, breaks, marks } = useMemo(
    () => getHeartRateLayout({ match, hrSamples, maxBpm, width }),
    [match, hrSamples, maxBpm, width],
  )

  return (
    <View style={styles.chart}>
      <Svg width={width} height={CHART_HEIGHT}>
        {breaks.map(({ startX, endX }, index) => (
          <Rect
            key={index}
            x={startX}
            y={plot.top}
            width={Math.max(1, endX - startX)}
            height={plot.bottom - plot.top}
            fill={colors.chartTrack}
          />
        ))}
        {ticks.map(({ bpm, y }) => (
          <Line
            key={bpm}
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.outlineVariant}
          />
        ))}
        {lines.map((points, index) => (
          <HeartRateLine key={index} points={points} baselineY={plot.bottom} />
        ))}
      </Svg>
      {ticks.map(({ bpm, y }) => (
        <AxisLabel key={bpm} x={BPM_LABEL_X} y={y} chartWidth={width}>
          {format.number(bpm)}
        </AxisLabel>
      ))}
      {marks.map(({ x, minute, isHalfTime }) => (
        <AxisLabel key={x} x={x} y={plot.bottom + MARK_LABEL_OFFSET} chartWidth={width}>
          {isHalfTime ? t('workout.heartRate.halfTime') : `${format.number(minute)}′`}
        </AxisLabel>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center' },
  label: { position: 'absolute', top: 0, lineHeight: LABEL_HEIGHT, writingDirection: 'ltr' },
})
