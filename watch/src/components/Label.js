import { StyleSheet, Text } from 'react-native'

import { useI18n } from '../../../src/i18n'
import { FIGURE_FONT, FONT_FAMILIES } from '../../../src/theme/tokens'
import { isolateFigures } from './isolateFigures'
import { COLORS } from './theme'

/** The largest font size setting of Wear OS. */
const MAX_FONT_SCALE = 1.3
const LINE_HEIGHT_RATIO = 1.2
const ARABIC_OVERHANG_RATIO = 0.25

/**
 * Arabic letters and marks reach beyond a line of LINE_HEIGHT_RATIO, and Text clips at its edge.
 * Padding makes room for them, and the margins cancel its effect on the layout.
 */
function getArabicOverhangStyle(size, lineHeight, style) {
  const overhang = Math.ceil(size * ARABIC_OVERHANG_RATIO)
  const {
    marginVertical = 0,
    marginTop = marginVertical,
    marginBottom = marginVertical,
  } = StyleSheet.flatten(style) ?? {}
  return {
    minHeight: lineHeight + 2 * overhang,
    paddingVertical: overhang,
    marginTop: marginTop - overhang,
    marginBottom: marginBottom - overhang,
  }
}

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
  children,
  ...textProps
}) {
  const { isRightToLeft } = useI18n()
  const lineHeight = Math.ceil(size * LINE_HEIGHT_RATIO)
  return (
    <Text
      numberOfLines={lineCount}
      allowFontScaling={isScalable}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.label,
        isFigure && styles.figure,
        // Digits fit into a row that is lower than their line; `minHeight` keeps them uncropped.
        { color, fontSize: size, lineHeight, minHeight: lineHeight },
        style,
        isRightToLeft && getArabicOverhangStyle(size, lineHeight, style),
      ]}
      {...textProps}
    >
      {isRightToLeft ? isolateFigures(String(children)) : children}
    </Text>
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
