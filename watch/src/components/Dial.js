import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useI18n } from '../../../src/i18n'
import { COLORS, DIAL_SIZE } from './theme'

/** Scales a layout of DIAL_SIZE to the screen, so that it has the same shape on every watch. */
export function Dial({ children }) {
  const { isRightToLeft } = useI18n()
  const [scale, setScale] = useState(1)

  function updateScale({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width, layout.height) / DIAL_SIZE)
  }

  return (
    <View style={styles.screen} onLayout={updateScale}>
      <View
        style={[styles.dial, { direction: isRightToLeft ? 'rtl' : 'ltr', transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.background,
  },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, overflow: 'hidden' },
})
