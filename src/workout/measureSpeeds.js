import { getDistance, getMagnitude } from './geometry'
import { getQuantile } from './statistics'
import { createSteps, getAdjacentSteps, MAX_SPEED_MPS } from './steps'

// Over a longer step, a change of velocity is mostly real movement and not noise.
const MAX_DENSE_STEP_SEC = 1.5
// The lower quartile of the second difference of unit Gaussian noise in two dimensions.
const UNIT_NOISE_QUARTILE = Math.sqrt(-12 * Math.log(0.75))
// The estimate that real changes of pace produce on a track without noise.
const MOVEMENT_NOISE_MPS = 0.3

const MAX_RECEIVER_STEP_SEC = 5
const MIN_RECEIVER_SPEED_MPS = 0.3

const STATIONARY_WINDOW_SEC = 8
// Between two signal gaps, a slow walk can stay within the radius for a shorter time.
const MIN_STATIONARY_SPAN_SEC = 12
const STATIONARY_RADIUS = { baseM: 1.5, perNoiseMps: 4 }
const NEIGHBOR_WEIGHT = { base: 0.08, perNoiseMps: 0.18, max: 1 / 3 }

/** Returns the standard deviation, per axis, of the velocity error of a 1 s step. */
function estimateNoiseMps(steps) {
  const secondDifferences = steps.flatMap((step, index) => {
    const { previous, next } = getAdjacentSteps(steps, index)
    const isDense = [previous, step, next].every((each) => each.durationSec <= MAX_DENSE_STEP_SEC)
    if (!isDense || previous === step || next === step) return []
    return Math.hypot(
      previous.velocity.x - 2 * step.velocity.x + next.velocity.x,
      previous.velocity.y - 2 * step.velocity.y + next.velocity.y,
    )
  })
  const totalMps = getQuantile(secondDifferences, 0.25) / UNIT_NOISE_QUARTILE
  return Math.sqrt(Math.max(0, totalMps ** 2 - MOVEMENT_NOISE_MPS ** 2))
}

/** Returns whether the positions around `step` stay within the radius that drift explains. */
function isStationary({ start, end, startIndex }, points, noiseMps) {
  const radiusM = STATIONARY_RADIUS.baseM + STATIONARY_RADIUS.perNoiseMps * noiseMps
  // Samples are about 1 s apart or more, so the index range covers the time window.
  const windowPoints = points
    .slice(Math.max(0, startIndex - STATIONARY_WINDOW_SEC), startIndex + STATIONARY_WINDOW_SEC + 1)
    .filter((point) => point === end || Math.abs(point.t - start.t) <= STATIONARY_WINDOW_SEC)
  const spanSec = windowPoints[windowPoints.length - 1].t - windowPoints[0].t
  return (
    spanSec >= MIN_STATIONARY_SPAN_SEC &&
    windowPoints.every((point) => getDistance(point, start) <= radiusM)
  )
}

/** Returns the receiver's Doppler speed, or null if the step has no usable one. */
function getReceiverSpeedMps({ start, end, durationSec }) {
  const hasSpeed = [start, end].every(({ speed }) => speed !== undefined && speed <= MAX_SPEED_MPS)
  if (!hasSpeed || durationSec > MAX_RECEIVER_STEP_SEC) return null
  const speedMps = (start.speed + end.speed) / 2
  return speedMps < MIN_RECEIVER_SPEED_MPS ? 0 : speedMps
}

/** Noise adds its variance to the squared speed, and a straight step cuts each curve short. */
function getCorrectedSpeedMps(step, { previous, next }, noiseMps) {
  const spanSec = previous.durationSec / 2 + step.durationSec + next.durationSec / 2
  const changeMps = (getDistance(next.velocity, previous.velocity) * step.durationSec) / spanSec
  const curveTerm = changeMps ** 2 / 12
  const noiseTerm = noiseMps ** 2 / step.durationSec
  return Math.sqrt(Math.max(0, getMagnitude(step.velocity) ** 2 + curveTerm - noiseTerm))
}

/** Averages a step's velocity with its neighbours, which weigh more on a noisier track. */
function getSmoothedSpeedMps(step, { previous, next }, noiseMps) {
  if (step.durationSec > MAX_DENSE_STEP_SEC) return getMagnitude(step.velocity)
  const { base, perNoiseMps, max } = NEIGHBOR_WEIGHT
  const weight = Math.min(max, base + perNoiseMps * noiseMps)
  const smoothAxis = (axis) =>
    weight * (previous.velocity[axis] + next.velocity[axis]) +
    (1 - 2 * weight) * step.velocity[axis]
  return Math.hypot(smoothAxis('x'), smoothAxis('y'))
}

/**
 * Returns the steps between `points`, each with `distanceM` and `speedMps`. `speedMps` is
 * smoothed, because thresholds and maxima are more sensitive to noise than a sum is.
 */
export function measureSpeeds(points) {
  const steps = createSteps(points)
  const noiseMps = estimateNoiseMps(steps)
  return steps.map((step, index) => {
    const receiverSpeedMps = getReceiverSpeedMps(step)
    if (receiverSpeedMps !== null) {
      return { ...step, distanceM: receiverSpeedMps * step.durationSec, speedMps: receiverSpeedMps }
    }
    if (isStationary(step, points, noiseMps)) return { ...step, distanceM: 0, speedMps: 0 }

    const adjacentSteps = getAdjacentSteps(steps, index)
    return {
      ...step,
      distanceM: getCorrectedSpeedMps(step, adjacentSteps, noiseMps) * step.durationSec,
      speedMps: getSmoothedSpeedMps(step, adjacentSteps, noiseMps),
    }
  })
}
