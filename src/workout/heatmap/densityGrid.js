import { FULL_SIZE_PITCH } from '../fitPitch'

// The time to trace the contours is proportional to the cell count, and the blur hides the cells.
const CELL_SIZE_M = 1.75
// The grid extends beyond the lines, so that the contours close outside the drawn area.
const MARGIN_M = 7.5
const BLUR_SIGMA_M = 2.6

export const COLUMN_COUNT = Math.ceil((FULL_SIZE_PITCH.lengthM + 2 * MARGIN_M) / CELL_SIZE_M)
export const ROW_COUNT = Math.ceil((FULL_SIZE_PITCH.widthM + 2 * MARGIN_M) / CELL_SIZE_M)

const KERNEL_RADIUS = Math.ceil((3 * BLUR_SIGMA_M) / CELL_SIZE_M)
const KERNEL = Array.from({ length: 2 * KERNEL_RADIUS + 1 }, (_, index) =>
  Math.exp(-0.5 * (((index - KERNEL_RADIUS) * CELL_SIZE_M) / BLUR_SIGMA_M) ** 2),
)

function getCellIndex(coordinateM) {
  return Math.floor((coordinateM + MARGIN_M) / CELL_SIZE_M)
}

/** Converts a column or row coordinate to pitch metres. */
export function getPitchCoordinateM(gridCoordinate) {
  return gridCoordinate * CELL_SIZE_M - MARGIN_M
}

export function isInGrid({ x, y }) {
  const column = getCellIndex(x)
  const row = getCellIndex(y)
  return column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT
}

/** Blurs along the axis that has `cellCount` cells, `stride` array elements apart. */
function blurAxis(grid, stride, cellCount) {
  const result = new Float64Array(grid.length)
  grid.forEach((value, index) => {
    if (value === 0) return
    const position = Math.floor(index / stride) % cellCount
    const lastOffset = Math.min(KERNEL_RADIUS, cellCount - 1 - position)
    for (let offset = -Math.min(KERNEL_RADIUS, position); offset <= lastOffset; offset += 1) {
      result[index + offset * stride] += value * KERNEL[offset + KERNEL_RADIUS]
    }
  })
  return result
}

/** Returns the time spent in each cell after a Gaussian blur, row by row. Points satisfy isInGrid. */
export function createDensityGrid(points) {
  const grid = new Float64Array(COLUMN_COUNT * ROW_COUNT)
  for (const { x, y, durationSec } of points) {
    grid[getCellIndex(y) * COLUMN_COUNT + getCellIndex(x)] += durationSec
  }
  return blurAxis(blurAxis(grid, 1, COLUMN_COUNT), COLUMN_COUNT, ROW_COUNT)
}
