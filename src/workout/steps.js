import { getDistance, getMagnitude } from './geometry'
import { getMedian } from './statistics'

// A shorter signal gap counts as a straight line, which never overstates the distance.
const MAX_GAP_SEC = 60
const MAX_ACCELERATION_MPS2 = 4.5
const MEDIAN_RADIUS_STEPS = 2

/** The fastest plausible movement on foot, about 40 km/h. */
export const MAX_SPEED_MPS = 11

function createStep(start, end, startIndex) {
  const durationSec = end.t - start.t
  const velocity = { x: (end.x - start.x) / durationSec, y: (end.y - start.y) / durationSec }
  return { start, end, startIndex, durationSec, velocity, isJump: false }
}

/** Gives a step that no runner could make the median velocity of the steps around it. */
function correctJump(step, index, steps) {
  const nearbySteps = steps.slice(
    Math.max(0, index - MEDIAN_RADIUS_STEPS),
    index + MEDIAN_RADIUS_STEPS + 1,
  )
  const median = {
    x: getMedian(nearbySteps.map(({ velocity }) => velocity.x)),
    y: getMedian(nearbySteps.map(({ velocity }) => velocity.y)),
  }
  const isJump =
    getMagnitude(step.velocity) > MAX_SPEED_MPS ||
    getDistance(step.velocity, median) > MAX_ACCELERATION_MPS2 * step.durationSec
  return isJump ? { ...step, velocity: median, isJump } : step
}

/** Returns the movements between consecutive `points`, without long gaps and position jumps. */
export function createSteps(points) {
  return points
    .slice(1)
    .map((end, index) => createStep(points[index], end, index))
    .filter(({ durationSec }) => durationSec <= MAX_GAP_SEC)
    .map(correctJump)
    .filter(({ velocity }) => getMagnitude(velocity) <= MAX_SPEED_MPS)
}

/** Returns the steps before and after `index`. At a gap, the step is its own neighbour. */
export function getAdjacentSteps(steps, index) {
  const step = steps[index]
  return {
    previous: steps[index - 1]?.end === step.start ? steps[index - 1] : step,
    next: steps[index + 1]?.start === step.end ? steps[index + 1] : step,
  }
}
