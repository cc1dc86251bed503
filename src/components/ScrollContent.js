import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_PADDING } from '../theme'

const KEYBOARD_CLEARANCE = 40

/** The padded, scrolling body of a screen. It keeps a focused field above the keyboard. */
export function ScrollContent({ children, ...scrollViewProps }) {
  const insets = useSafeAreaInsets()
  const isInTabScreen = useContext(BottomTabBarHeightContext) !== undefined
  const paddingBottom = SCREEN_PADDING + (isInTabScreen ? 0 : insets.bottom)
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: 16, padding: SCREEN_PADDING },
})
