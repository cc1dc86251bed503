import { Pressable, StyleSheet } from 'react-native'

/** A button that dims while it is pressed or `isDisabled`. Pressable's `disabled` does not dim it. */
export function Touchable({
  label,
  isDisabled = false,
  hasOwnPressEffect = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && !hasOwnPressEffect && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
})
