import { Text } from 'react-native'
import { useTheme } from 'react-native-paper'

import { FONT_FAMILIES } from '../../theme'
import { scaleLength } from './cardSize'

const LINE_HEIGHT_RATIO = 1.22

/**
 * Centred text that ignores the system font scale. `size` is in grid units, `font` is a key of
 * FONT_FAMILIES and `color` is a theme role.
 */
export function CardText({ size, font = 'medium', color = 'onHero', style, ...textProps }) {
  const { colors } = useTheme()
  const textStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[font],
    fontSize: scaleLength(size),
    lineHeight: scaleLength(size * LINE_HEIGHT_RATIO),
    textAlign: 'center',
  }
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[textStyle, style]} {...textProps} />
  )
}
