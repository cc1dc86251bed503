import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { Section } from '../../../components'
import { useI18n } from '../../../i18n'
import { getContrastingTextColor, KIT_COLORS, useThemedStyles } from '../../../theme'
import { formatColorName } from '../kits'

/** `color` is null for the swatch that means no colour. */
function Swatch({ color, label, isSelected, onPress }) {
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const iconColor = color ? getContrastingTextColor(color) : colors.onSurfaceVariant
  return (
    <View style={styles.cell}>
      <TouchableRipple
        borderless
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        style={[styles.ring, isSelected && styles.selectedRing]}
        onPress={onPress}
      >
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {(isSelected || !color) && (
            <Icon source={color ? 'check' : 'cancel'} size={20} color={iconColor} />
          )}
        </View>
      </TouchableRipple>
    </View>
  )
}

/** The kit palette. With `isOptional` it also offers no colour, whose value is null. */
export function ColorPicker({ label, value, isOptional, onChange, testID }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const options = [...Object.values(KIT_COLORS), ...(isOptional ? [null] : [])]
  const formatOption = (color) =>
    color ? formatColorName(color, t) : t('presets.kit.noSecondColor')

  return (
    <Section title={`${label} · ${formatOption(value)}`}>
      <View role="radiogroup" aria-label={label} style={styles.grid} testID={testID}>
        {options.map((color) => (
          <Swatch
            key={color}
            color={color}
            label={formatOption(color)}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
      </View>
    </Section>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
    cell: { alignItems: 'center', width: '16.66%', paddingVertical: 2 },
    ring: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 44,
      height: 44,
      borderRadius: 22,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.primary },
    swatch: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 36,
      height: 36,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: colors.kitOutline,
    },
  })
