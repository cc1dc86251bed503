import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { getContrastingTextColor, useThemedStyles } from '../../theme'

/** A player's number on the main colour of the kit. */
export function ShirtNumber({ number, kitColors: [backgroundColor] }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="headlineMedium"
        maxFontSizeMultiplier={1.25}
        style={{ color: getContrastingTextColor(backgroundColor) }}
      >
        {number}
      </Text>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 36,
      height: 36,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.kitOutline,
    },
  })
