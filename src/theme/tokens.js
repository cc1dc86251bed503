/** Colours whose meaning is the same on the phone, in both themes, and on the watch. */
export const SIGNAL_COLORS = {
  running: '#B6F23A',
  addedTime: '#FFB020',
  paused: '#7CC7FF',
  yellowCard: '#FFD60A',
  redCard: '#E5372F',
  kitOutline: '#8E9993',
}

export const WATCH_COLORS = {
  ...SIGNAL_COLORS,
  background: '#000000',
  surface: '#1D2421',
  text: '#FFFFFF',
  secondaryText: '#AEBBB4',
}

export const FONT_FAMILIES = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  figure: 'BarlowCondensed_600SemiBold',
}

/** Text style for clocks, scores and totals. */
export const FIGURE_FONT = { fontFamily: FONT_FAMILIES.figure, fontVariant: ['tabular-nums'] }

export const CARD_RADIUS = 16
export const SCREEN_PADDING = 16
export const MIN_TOUCH_SIZE = 48
