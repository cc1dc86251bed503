import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '../../../../src/match'

export const OFFSET_INTERVAL_MS = SECONDS_PER_MINUTE * MS_PER_SECOND

/** In dp. Each step is longer than a stroke is wide, so it lights other pixels. */
const OFFSETS = [
  { x: -2, y: -2 },
  { x: 2, y: 0 },
  { x: -1, y: 2 },
  { x: 1, y: -1 },
]

/** Returns the shift of the ambient screen that protects an OLED display from burn-in. */
export function getBurnInOffset(wallMs) {
  return OFFSETS[Math.floor(wallMs / OFFSET_INTERVAL_MS) % OFFSETS.length]
}
