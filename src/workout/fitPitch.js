import { rotatePoint } from './geometry'
import { measureSpeeds } from './measureSpeeds'
import { projectTrack } from './projectTrack'
import { getCorrelation, getMean, getQuantile, getSum, groupValues } from './statistics'

export const FULL_SIZE_PITCH = { lengthM: 105, widthM: 68 }

const MIN_LENGTH_M = 25
// A referee stays out of the goal areas, and covers about this fraction of the length.
const COVERED_LENGTH_FRACTION = 0.8

const RUNNING_SPEED_MPS = 2
const MIN_RUNNING_FRACTION = 0.2
const MAX_WALK_IN_PLAY_SEC = 45
const EDGE_MINUTE_COUNT = 3
const USUAL_EXTENT_QUANTILE = 0.9
const EXCURSION_MARGIN_FRACTION = 0.4

// The rectangle's error towards a diagonal whose coordinates have a correlation of 1.
const DIAGONAL_BIAS_RAD = (8 * Math.PI) / 180

const RIGHT_ANGLE_RAD = Math.PI / 2
const ANGLE_COUNT = 12
const ANGLES_RAD = Array.from(
  { length: ANGLE_COUNT },
  (_, index) => (index * RIGHT_ANGLE_RAD) / ANGLE_COUNT,
)

/**
 * Returns the positions while running and during short walks between runs, grouped by minute.
 * A walk to the changing room is longer, or no run follows it.
 */
function groupPointsInPlay(steps) {
  const speedsMps = steps.map(({ speedMps }) => speedMps)
  const minSpeedMps = Math.min(RUNNING_SPEED_MPS, getQuantile(speedsMps, 1 - MIN_RUNNING_FRACTION))
  const points = []
  let walkPoints = []
  let lastRunSec = -Infinity
  for (const { start, speedMps } of steps.filter(({ isJump }) => !isJump)) {
    if (speedMps < minSpeedMps) {
      walkPoints.push(start)
      continue
    }
    if (start.t - lastRunSec <= MAX_WALK_IN_PLAY_SEC) points.push(...walkPoints)
    points.push(start)
    walkPoints = []
    lastRunSec = start.t
  }
  return groupValues(points, ({ t }) => Math.floor(t / 60))
}

/** Returns the furthest coordinate of each minute's points in the direction `angleRad`. */
function getExtents(minutes, angleRad) {
  const cos = Math.cos(angleRad)
  const sin = Math.sin(angleRad)
  return minutes.map((points) =>
    points.reduce((max, { x, y }) => Math.max(max, x * cos + y * sin), -Infinity),
  )
}

/** Removes each minute that goes far beyond the usual area, and the minutes before and after. */
function removeExcursions(minutes) {
  const excursionIndexes = new Set()
  for (const angleRad of [0, 0.5, 1, 1.5].map((factor) => factor * RIGHT_ANGLE_RAD)) {
    const sides = [getExtents(minutes, angleRad), getExtents(minutes, angleRad + Math.PI)]
    const usualExtentsM = sides.map((extents) => getQuantile(extents, USUAL_EXTENT_QUANTILE))
    const marginM = EXCURSION_MARGIN_FRACTION * getSum(usualExtentsM)
    minutes.forEach((_, index) => {
      if (sides.some((extents, side) => extents[index] > usualExtentsM[side] + marginM)) {
        excursionIndexes.add(index)
      }
    })
  }
  const remainingMinutes = minutes.filter((_, index) =>
    [-1, 0, 1].every((offset) => !excursionIndexes.has(index + offset)),
  )
  return remainingMinutes.length > 0 ? remainingMinutes : minutes
}

function getEdgeM(minutes, angleRad) {
  const extents = getExtents(minutes, angleRad).sort((a, b) => b - a)
  return getMean(extents.slice(0, EDGE_MINUTE_COUNT))
}

/** Returns the size and the middle of the covered area along the axis at `angleRad`. */
function measureAxis(minutes, angleRad) {
  const maxM = getEdgeM(minutes, angleRad)
  const minM = -getEdgeM(minutes, angleRad + Math.PI)
  return { angleRad, sizeM: maxM - minM, middleM: (maxM + minM) / 2 }
}

function measureRectangle(minutes, angleRad) {
  return [measureAxis(minutes, angleRad), measureAxis(minutes, angleRad + RIGHT_ANGLE_RAD)]
}

/**
 * Returns the angle of the smallest bounding rectangle. The principal axis would follow the
 * referee's diagonal. The area repeats every 90°, and the minimum of a sinusoid fitted to all
 * angles is less sensitive to noise than the smallest single area.
 */
function findRectangleAngleRad(minutes) {
  let cosineSum = 0
  let sineSum = 0
  for (const angleRad of ANGLES_RAD) {
    const [first, second] = measureRectangle(minutes, angleRad)
    cosineSum += first.sizeM * second.sizeM * Math.cos(4 * angleRad)
    sineSum += first.sizeM * second.sizeM * Math.sin(4 * angleRad)
  }
  return Math.atan2(-sineSum, -cosineSum) / 4
}

/** A narrow diagonal still turns the rectangle a few degrees towards itself. */
function removeDiagonalBias(minutes, angleRad) {
  const points = minutes.flat().map((point) => rotatePoint(point, -angleRad))
  const correlation = getCorrelation(points)
  const [first, second] = measureRectangle(minutes, angleRad)
  return angleRad - Math.sign(first.sizeM - second.sizeM) * DIAGONAL_BIAS_RAD * correlation
}

/** Returns the result of fitPitch for the result of measureSpeeds. */
export function fitPitchToSteps(steps) {
  const minutes = removeExcursions(groupPointsInPlay(steps))
  if (minutes.length === 0) return null

  const angleRad = removeDiagonalBias(minutes, findRectangleAngleRad(minutes))
  const [first, second] = measureRectangle(minutes, angleRad)
  const [longAxis, shortAxis] = first.sizeM >= second.sizeM ? [first, second] : [second, first]
  const estimatedLengthM = Math.min(
    FULL_SIZE_PITCH.lengthM,
    longAxis.sizeM / COVERED_LENGTH_FRACTION,
  )
  const lengthM = Math.max(MIN_LENGTH_M, estimatedLengthM, longAxis.sizeM)
  return {
    rotationDeg: (longAxis.angleRad * 180) / Math.PI,
    lengthM,
    widthM: Math.max((lengthM * FULL_SIZE_PITCH.widthM) / FULL_SIZE_PITCH.lengthM, shortAxis.sizeM),
    center: rotatePoint({ x: first.middleM, y: second.middleM }, angleRad),
  }
}

/**
 * Returns `{ rotationDeg, lengthM, widthM, center }`, or null if `track` has no usable positions.
 * `rotationDeg` is the long axis, counterclockwise from east. `center` is in the coordinates of
 * projectTrack.
 */
export function fitPitch(track) {
  return fitPitchToSteps(measureSpeeds(projectTrack(track)))
}
