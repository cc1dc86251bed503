import { StyleSheet, Text } from 'react-native'

import { FIGURE_FONT, FONT_FAMILIES } from '../../../src/theme/tokens'
import { COLORS } from './theme'

/** The largest font size setting of Wear OS. */
const MAX_FONT_SCALE = 1.3

/**
 * Watch text. `isFigure` selects the condensed face. Only text that `isScalable` follows the
 * system font size, because a screen that does not scroll has no room to grow.
 */
export function Label({
  size = 13,
  color = COLORS.text,
  isFigure = false,
  isScalable = false,
  lineCount = 1,
  style,
  ...textProps
}) {
  return (
    <Text
      numberOfLines={lineCount}
      allowFontScaling={isScalable}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.label,
        isFigure && styles.figure,
        { color, fontSize: size, lineHeight: Math.ceil(size * 1.2) },
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    fontFamily: FONT_FAMILIES.semiBold,
    textAlign: 'center',
    includeFontPadding: false,
  },
  figure: FIGURE_FONT,
})
