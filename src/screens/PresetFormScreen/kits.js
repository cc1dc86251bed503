import Color from 'color'

import { KIT_COLORS } from '../../theme'

// In CIELAB units. Navy and black, or yellow and gold, are closer; red and orange are further apart.
const MIN_COLOR_DISTANCE = 35

function areColorsSimilar(firstColor, secondColor) {
  const [first, second] = [firstColor, secondColor].map((color) => Color(color).lab().array())
  return Math.hypot(...first.map((value, index) => value - second[index])) < MIN_COLOR_DISTANCE
}

/** Kits clash when the main colour of one resembles any colour of the other. */
export function hasKitClash(homeColors, awayColors) {
  return (
    awayColors.some((color) => areColorsSimilar(color, homeColors[0])) ||
    homeColors.some((color) => areColorsSimilar(color, awayColors[0]))
  )
}

/** A restored backup can contain a colour that is not in the palette. */
export function formatColorName(color, t) {
  const key = Object.keys(KIT_COLORS).find((name) => KIT_COLORS[name] === color)
  return key ? t(`common.kitColors.${key}`) : t('presets.kit.customColor')
}

export function formatKitName(colors, t) {
  const [main, second] = colors.map((color) => formatColorName(color, t))
  return second ? t('presets.kit.twoColors', { main, second }) : main
}
