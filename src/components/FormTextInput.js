import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { HelperText, TextInput } from 'react-native-paper'

import { useAnnouncement } from './useAnnouncement'

/**
 * A labelled text field of a react-hook-form form. The field's error message, which the form's
 * resolver supplies already translated, replaces `hint`.
 */
export function FormTextInput({ control, name, label, hint, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const helperText = error?.message ?? hint
  useAnnouncement(error?.message)
  return (
    <View style={style}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        error={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
      {helperText && (
        <HelperText type={error ? 'error' : 'info'} padding="none">
          {helperText}
        </HelperText>
      )}
    </View>
  )
}
