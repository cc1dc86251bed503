import { PixelRatio } from 'react-native'

export const CARD_SIZE_PX = { width: 1080, height: 1920 }

// Android captures a view at its own resolution and then resizes the bitmap. A card that is laid
// out at exactly CARD_SIZE_PX is therefore sharp at every screen density.
export const CARD_SIZE = {
  width: CARD_SIZE_PX.width / PixelRatio.get(),
  height: CARD_SIZE_PX.height / PixelRatio.get(),
}

const GRID_WIDTH = 360

/** Converts a length on the card's 360 × 640 grid to dp. */
export function scaleLength(length) {
  return (length * CARD_SIZE.width) / GRID_WIDTH
}
