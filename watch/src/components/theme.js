import { WATCH_COLORS } from '../../../src/theme/tokens'

/** The side of the square that every screen is laid out in: the smallest supported watch, in dp. */
export const DIAL_SIZE = 192

export const COLORS = {
  ...WATCH_COLORS,
  onBright: '#000000',
  dimText: '#87948D',
  ringTrack: '#161C19',
  danger: '#FF8F87',
  dangerSurface: '#3D1614',
  // Darker than the card itself, so that white text on it has a contrast of 4.5:1.
  redCardSurface: '#D32A22',
}

/** The background and foreground of a control, by its `tone` prop. */
export const TONES = {
  neutral: { background: COLORS.surface, foreground: COLORS.text },
  primary: { background: COLORS.running, foreground: COLORS.onBright },
  bright: { background: COLORS.text, foreground: COLORS.onBright },
  warning: { background: COLORS.addedTime, foreground: COLORS.onBright },
  danger: { background: COLORS.dangerSurface, foreground: COLORS.danger },
  yellowCard: { background: COLORS.yellowCard, foreground: COLORS.onBright },
  redCard: { background: COLORS.redCardSurface, foreground: COLORS.text },
}
