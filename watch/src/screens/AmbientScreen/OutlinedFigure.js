import { StyleSheet, View } from 'react-native'

import { COLORS, Label } from '../../components'

const STROKE_WIDTH = 2
const COPY_COUNT = 8
const COPY_STYLES = Array.from({ length: COPY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / COPY_COUNT
  return {
    transform: [
      { translateX: STROKE_WIDTH * Math.cos(angle) },
      { translateY: STROKE_WIDTH * Math.sin(angle) },
    ],
  }
})

/**
 * Hollow text: a black label over white copies that are offset in each direction. React Native's
 * Text has no stroke, and SVG text on Android is not laid out from right to left.
 */
export function OutlinedFigure({ size, testID, children }) {
  return (
    <View>
      {COPY_STYLES.map((copyStyle, index) => (
        <View key={index} aria-hidden style={[StyleSheet.absoluteFill, copyStyle]}>
          <Label isFigure size={size} style={styles.figure}>
            {children}
          </Label>
        </View>
      ))}
      <Label testID={testID} isFigure size={size} color={COLORS.background} style={styles.figure}>
        {children}
      </Label>
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { letterSpacing: STROKE_WIDTH },
})
