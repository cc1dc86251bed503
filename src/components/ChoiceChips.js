import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { useThemedStyles } from '../theme'

/** A single choice from `options` ([{ value, label }]) as wrapping chips. `label` names the group. */
export function ChoiceChips({ label, options, value, onChange }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <TouchableRipple
            key={String(option.value)}
            borderless
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="labelLarge" style={isSelected ? styles.selectedLabel : styles.label}>
              {option.label}
            </Text>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8 },
    chip: {
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: 44,
      paddingHorizontal: 14,
      borderRadius: 22,
      backgroundColor: colors.primaryContainer,
    },
    selectedChip: { backgroundColor: colors.primary },
    label: { color: colors.onPrimaryContainer },
    selectedLabel: { color: colors.onPrimary },
  })
