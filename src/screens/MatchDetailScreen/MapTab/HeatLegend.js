import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useI18n } from '../../../i18n'
import { useThemedStyles } from '../../../theme'

const BAR_HEIGHT = 8
// Larger labels would leave no width for the bar.
const MAX_FONT_SCALE = 1.3

export function HeatLegend() {
  const { t, isRightToLeft } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const scale = [colors.turf, ...colors.heatScale]
  const [startX, endX] = isRightToLeft ? ['100%', '0%'] : ['0%', '100%']

  return (
    <View aria-hidden style={styles.row}>
      <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {t('map.legend.less')}
      </Text>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id="heat" x1={startX} x2={endX}>
              {scale.map((color, index) => (
                <Stop key={color} offset={index / (scale.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} fill="url(#heat)" />
        </Svg>
      </View>
      <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {t('map.legend.more')}
      </Text>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
    label: { flexShrink: 1, color: colors.onSurfaceVariant },
    bar: { flex: 1, minWidth: 48, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  })
