import { PixelRatio, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useI18n } from '../../i18n'
import { VIBRATION_PATTERNS } from '../../match'
import { SCREEN_PADDING, useThemedStyles } from '../../theme'

const MS_PER_DP = 24
// The pattern moves below a label that would be narrower than this, times the font scale.
const MIN_LABEL_WIDTH = 110

/** Draws the pattern of a vibration kind to scale: a bar for each pulse. */
export function VibrationRow({ kind }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const pattern = VIBRATION_PATTERNS[kind]
  const pulseCount = Math.ceil(pattern.length / 2)
  return (
    <View style={styles.row}>
      <Text
        variant="bodyLarge"
        style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * PixelRatio.getFontScale() }]}
      >
        {t(`guide.vibrations.kinds.${kind}`)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('guide.vibrations.pulses', { count: pulseCount })}
        style={styles.pattern}
        testID={`vibration-${kind}`}
      >
        {pattern.map((durationMs, index) => (
          <View
            key={index}
            style={[index % 2 === 0 && styles.pulse, { width: durationMs / MS_PER_DP }]}
          />
        ))}
      </View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: SCREEN_PADDING,
      paddingVertical: 14,
    },
    label: { flexGrow: 1, flexShrink: 1 },
    pattern: { flexDirection: 'row' },
    pulse: { height: 12, borderRadius: 4, backgroundColor: colors.primary },
  })
