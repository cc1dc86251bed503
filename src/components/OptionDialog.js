import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useI18n } from '../i18n'
import { MIN_TOUCH_SIZE } from '../theme'
import { AppDialog } from './AppDialog'
import { Button } from './Button'

const MAX_OPTIONS_WITHOUT_DIVIDERS = 5
// The half row shows that the list continues above.
const SELECTED_OPTION_OFFSET = 2.5 * MIN_TOUCH_SIZE

/** A single choice from `options` ([{ value, label }]). Choosing also dismisses the dialog. */
export function OptionDialog({ visible, title, options, value, onChange, onDismiss }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const scrollViewRef = useRef(null)

  function scrollToOption({ nativeEvent: { layout } }) {
    const y = Math.max(0, layout.y - SELECTED_OPTION_OFFSET)
    scrollViewRef.current?.scrollTo({ y, animated: false })
  }

  function selectOption(option) {
    onDismiss()
    onChange(option.value)
  }

  return (
    <AppDialog
      visible={visible}
      title={title}
      hasDividers={options.length > MAX_OPTIONS_WITHOUT_DIVIDERS}
      scrollViewRef={scrollViewRef}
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
              onLayout={isSelected ? scrollToOption : undefined}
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
  label: { flexShrink: 1, paddingVertical: 8 },
})
