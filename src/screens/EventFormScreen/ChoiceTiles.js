import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { SectionHeading } from '../../components'
import { CARD_RADIUS, useThemedStyles } from '../../theme'

/** A titled single choice from `options` ([{ value, label, icon }]); `icon` is an element. */
export function ChoiceTiles({ label, options, value, tileStyle, onChange }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View style={styles.section}>
      <SectionHeading>{label}</SectionHeading>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            style={[styles.tile, option.value === value && styles.selectedTile, tileStyle]}
            onPress={() => onChange(option.value)}
          >
            <View style={styles.content}>
              <View>{option.icon}</View>
              <Text variant="labelLarge" numberOfLines={2} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    section: { gap: 8 },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: 52,
      borderWidth: 2,
      borderRadius: CARD_RADIUS,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: 6,
    },
    label: { flexShrink: 1 },
  })
