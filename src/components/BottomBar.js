import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_PADDING, useThemedStyles } from '../theme'

/** Holds a screen's main buttons above the home indicator. Give them `flexGrow`; they wrap. */
export function BottomBar({ children }) {
  const styles = useThemedStyles(createStyles)
  const insets = useSafeAreaInsets()
  return <View style={[styles.bar, { paddingBottom: insets.bottom + 12 }]}>{children}</View>
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      paddingTop: 12,
      paddingHorizontal: SCREEN_PADDING,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
  })
