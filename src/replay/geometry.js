import { isExtraPeriod } from '../match'
import { FULL_SIZE_PITCH } from '../workout'

export const { lengthM: LENGTH_M, widthM: WIDTH_M } = FULL_SIZE_PITCH
export const CENTER = { x: LENGTH_M / 2, y: WIDTH_M / 2 }

/**
 * Returns the home team's direction of attack: 1 is towards the right goal, -1 towards the left.
 * Teams change ends at half-time, not between the other quarters, and at half-time in extra time.
 */
export function getHomeDirection(periodIndex, preset) {
  const isFirstHalf = isExtraPeriod(periodIndex, preset)
    ? periodIndex === preset.periods
    : periodIndex < preset.periods / 2
  return isFirstHalf ? 1 : -1
}

export function getAttackDirection(side, homeDirection) {
  return side === 'home' ? homeDirection : -homeDirection
}

/** Returns the point `depthM` in front of the goal line that `direction` attacks. */
export function getPointFromGoal(direction, [depthM, y]) {
  return { x: direction === 1 ? LENGTH_M - depthM : depthM, y }
}

export function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction }
}
