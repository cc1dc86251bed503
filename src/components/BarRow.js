import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useThemedStyles } from '../theme'

/** One bar of a horizontal bar chart, filled to `fraction` (0 to 1). */
export function BarRow({ label, detail, value, fraction, color }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View
      accessible
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyMedium" style={styles.label}>
          {label}
          {detail && <Text variant="bodySmall" style={styles.detail}>{`  ${detail}`}</Text>}
        </Text>
        <Text variant="headlineMedium" style={styles.value}>
          {value}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
      </View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { gap: 2 },
    texts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
    label: { flexShrink: 1 },
    value: { flexShrink: 0 },
    detail: { color: colors.onSurfaceVariant },
    track: { height: 10, borderRadius: 5, backgroundColor: colors.chartTrack },
    bar: { height: 10, borderRadius: 5 },
  })
