import { SIDES } from './constants'

export function getOppositeSide(side) {
  return side === 'home' ? 'away' : 'home'
}

/** Returns `{ home, away }` with the result of `getValue(side)` for each side. */
export function mapSides(getValue) {
  return Object.fromEntries(SIDES.map((side) => [side, getValue(side)]))
}
