import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useI18n } from '../i18n'
import { MIN_TOUCH_SIZE } from '../theme'
import { AppDialog } from './AppDialog'
import { Button } from './Button'

/** A single choice from `options` ([{ value, label }]). Choosing also dismisses the dialog. */
export function OptionDialog({ visible, title, options, value, onChange, onDismiss }) {
  const { t } = useI18n()
  const { colors } = useTheme()

  function selectOption(option) {
    onDismiss()
    onChange(option.value)
  }

  return (
    <AppDialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      actions={<Button mode="text" label={t('common.actions.cancel')} onPress={onDismiss} />}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <TouchableRipple
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
            >
              <View style={styles.option}>
                <Icon
                  source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  color={isSelected ? colors.primary : colors.onSurfaceVariant}
                />
                <Text variant="bodyLarge" style={styles.label}>
                  {option.label}
                </Text>
              </View>
            </TouchableRipple>
          )
        })}
      </View>
    </AppDialog>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
})
