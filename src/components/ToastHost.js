import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'

import { CARD_RADIUS, SCREEN_PADDING, useThemedStyles } from '../theme'

const TAB_BAR_CLEARANCE = 84
const ERROR_VISIBILITY_MS = 8000

export function showToast(message) {
  Toast.show({ type: 'success', text1: message })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS })
  AccessibilityInfo.announceForAccessibility(message)
}

function ToastMessage({ icon, message }) {
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  if (!message) return null
  return (
    <View style={styles.toast}>
      <Icon source={icon} size={20} color={colors.inverseOnSurface} />
      <Text variant="bodyMedium" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastMessage icon="check-circle-outline" message={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle-outline" message={text1} />,
}

export function ToastHost() {
  const insets = useSafeAreaInsets()
  // The library's own avoidKeyboard works only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(insets.bottom + TAB_BAR_CLEARANCE, keyboardHeight + SCREEN_PADDING)}
    />
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignSelf: 'stretch',
      gap: 10,
      marginHorizontal: SCREEN_PADDING,
      padding: 14,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.inverseSurface,
    },
    message: { flexShrink: 1, color: colors.inverseOnSurface },
  })
