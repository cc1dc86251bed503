import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { HelperText, TextInput } from 'react-native-paper'

import { useI18n } from '../../i18n'
import { MAX_LENGTHS } from '../../schemas'
import { SCREEN_PADDING, useThemedStyles } from '../../theme'

/** Saves as the user types, like every other setting. `value` is the trimmed name. */
export function RefereeNameField({ value, onChange }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const [typedText, setTypedText] = useState(value)

  function changeText(text) {
    setTypedText(text)
    onChange(text.trim())
  }

  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={t('settings.referee.name')}
        aria-label={t('settings.referee.name')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_LENGTHS.name}
        // A backup import can change `value` while this screen is open.
        value={typedText.trim() === value ? typedText : value}
        style={styles.input}
        onChangeText={changeText}
      />
      <HelperText type="info" padding="none">
        {t('settings.referee.nameHint')}
      </HelperText>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12 },
    input: { backgroundColor: colors.surface },
  })
