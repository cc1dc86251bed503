import Color from 'color'

/** The kit palette. Each key is also the key of the colour's translated name. */
export const KIT_COLORS = {
  red: '#C8202F',
  claret: '#7A1F3D',
  orange: '#F47B20',
  yellow: '#FFD60A',
  lime: '#A6E22E',
  green: '#15803D',
  teal: '#0F9D9A',
  sky: '#7CC7FF',
  blue: '#1D4ED8',
  navy: '#14234B',
  purple: '#6B2FA0',
  pink: '#F58FC0',
  white: '#FFFFFF',
  grey: '#8E9993',
  black: '#111111',
  gold: '#C9A227',
}

const BLACK = '#000000'
const WHITE = '#FFFFFF'

/** Returns black or white, whichever has the higher contrast on backgroundColor. */
export function getContrastingTextColor(backgroundColor) {
  const background = Color(backgroundColor)
  return background.contrast(Color(BLACK)) > background.contrast(Color(WHITE)) ? BLACK : WHITE
}
