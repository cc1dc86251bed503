import { useController } from 'react-hook-form'
import { StyleSheet, TextInput, View } from 'react-native'
import { IconButton, Text, useTheme } from 'react-native-paper'

import { useAnnouncement } from '../../../components'
import { useI18n } from '../../../i18n'
import { RANGES } from '../../../schemas'
import { FIGURE_FONT, MIN_TOUCH_SIZE, SCREEN_PADDING, useThemedStyles } from '../../../theme'
import { parseIntegerInput } from './parseIntegerInput'

const MAX_FIGURE_SCALE = 1.3

/**
 * An integer field of the draft, within RANGES[name]. It can be stepped or typed. `onChange`
 * replaces the default update. A hidden field reappears while it has an error.
 */
export function StepperField({ name, label, description, unit, isHidden, onChange }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const {
    field: { ref, value, onChange: updateField, onBlur },
    fieldState: { error },
  } = useController({ name })
  useAnnouncement(error?.message)
  if (isHidden && !error) return null

  const { min, max } = RANGES[name]
  const setValue = onChange ?? updateField
  const stepValue = (step) => setValue(Math.min(max, Math.max(min, (value ?? 0) + step)))

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyLarge">{label}</Text>
          {Boolean(description) && (
            <Text variant="bodyMedium" style={styles.description}>
              {description}
            </Text>
          )}
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="minus-circle-outline"
            iconColor={colors.primary}
            accessibilityLabel={t('common.actions.decrease', { label })}
            disabled={value <= min}
            style={styles.button}
            onPress={() => stepValue(-1)}
          />
          <View style={styles.value}>
            <TextInput
              ref={ref}
              aria-label={label}
              accessibilityHint={unit}
              inputMode="numeric"
              maxLength={2}
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              hitSlop={{ left: 12, right: 12 }}
              value={String(value ?? '')}
              style={[styles.input, value < 10 && styles.narrowInput, error && styles.errorText]}
              onChangeText={(text) => setValue(parseIntegerInput(text))}
              onBlur={onBlur}
            />
            {unit && (
              <Text aria-hidden variant="headlineMedium" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
                {unit}
              </Text>
            )}
          </View>
          <IconButton
            icon="plus-circle-outline"
            iconColor={colors.primary}
            accessibilityLabel={t('common.actions.increase', { label })}
            disabled={value >= max}
            style={styles.button}
            onPress={() => stepValue(1)}
          />
        </View>
      </View>
      {error && (
        <Text variant="bodySmall" style={[styles.errorText, styles.error]}>
          {error.message}
        </Text>
      )}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { paddingStart: SCREEN_PADDING, paddingEnd: 4, paddingVertical: 4 },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    texts: { flexGrow: 1, alignItems: 'flex-start', maxWidth: '100%', paddingVertical: 4 },
    description: { color: colors.onSurfaceVariant },
    controls: { flexDirection: 'row', alignItems: 'center' },
    button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0 },
    value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', minWidth: 64 },
    input: {
      ...FIGURE_FONT,
      width: 30,
      height: MIN_TOUCH_SIZE,
      padding: 0,
      fontSize: 20,
      textAlign: 'center',
      color: colors.onSurface,
    },
    narrowInput: { width: 20 },
    errorText: { color: colors.error },
    error: { alignSelf: 'flex-start', paddingBottom: 4 },
  })
