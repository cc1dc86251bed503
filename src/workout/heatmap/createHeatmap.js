import { contours } from 'd3-contour'

import { FULL_SIZE_PITCH } from '../fitPitch'
import { filterByPeriods } from '../samples'
import { getQuantile, getSum } from '../statistics'
import {
  COLUMN_COUNT,
  createDensityGrid,
  getPitchCoordinateM,
  isInGrid,
  ROW_COUNT,
} from './densityGrid'

const LAYER_COUNT = 48
// Above 1, the layers are closer together at low densities, where the colour changes fastest.
const DENSITY_EXPONENT = 1.25
// Scaling to the maximum would let one long stop, such as for an injury, hide everything else.
const PEAK_QUANTILE = 0.98

function formatRing(ring) {
  const points = ring.map((point) => point.map((value) => getPitchCoordinateM(value).toFixed(2)))
  return `M${points.join('L')}Z`
}

function createLayers(points) {
  const grid = createDensityGrid(points)
  const peak = getQuantile(
    grid.filter((value) => value > 0),
    PEAK_QUANTILE,
  )
  const generator = contours().size([COLUMN_COUNT, ROW_COUNT])
  return Array.from({ length: LAYER_COUNT }, (_, index) => {
    const level = (index + 1) / LAYER_COUNT
    const { coordinates } = generator.contour(grid, level ** DENSITY_EXPONENT * peak)
    return { level, path: coordinates.flat().map(formatRing).join('') }
  })
}

/** Returns whole percentages that add up to 100. */
function getThirdPercentages(points) {
  const totalSec = getSum(points.map(({ durationSec }) => durationSec))
  const [firstBoundary, secondBoundary] = [1, 2].map((thirdCount) => {
    const leftPoints = points.filter(({ x }) => x < (FULL_SIZE_PITCH.lengthM * thirdCount) / 3)
    return Math.round((100 * getSum(leftPoints.map(({ durationSec }) => durationSec))) / totalSec)
  })
  return [firstBoundary, secondBoundary - firstBoundary, 100 - secondBoundary]
}

/**
 * Returns `{ layers, thirdPercentages }` for the result of fitMatchPitch, or null if there is no
 * position. `period` limits it to that period. Each layer is `{ level, path }`: an SVG path in pitch
 * metres around the area whose heat is at least `level` (0 to 1).
 */
export function createHeatmap(pitchPoints, period) {
  const points = (period ? filterByPeriods(pitchPoints, [period]) : pitchPoints).filter(isInGrid)
  if (points.length === 0) return null
  return { layers: createLayers(points), thirdPercentages: getThirdPercentages(points) }
}
