import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { MIN_TOUCH_SIZE } from '../theme'

function getButtonColors(mode, colors) {
  return {
    filled: [colors.primary, colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer],
    text: ['transparent', colors.primary],
    destructive: ['transparent', colors.error],
  }[mode]
}

/**
 * `mode` is 'filled', 'tonal', 'text' or 'destructive'. Paper's Button truncates its label to one
 * line; this one wraps, so long translations and large text stay readable.
 */
export function Button({ label, icon, mode = 'filled', isLoading, disabled, style, ...props }) {
  const { colors } = useTheme()
  const [backgroundColor, color] = getButtonColors(mode, colors)
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
      {...props}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={color} />}
        {icon && !isLoading && <Icon source={icon} size={20} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: 24,
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.4 },
})
