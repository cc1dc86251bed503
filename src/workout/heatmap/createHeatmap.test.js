import { buildPeriod } from '../../../test/matchBuilders'
import { createHeatmap } from './createHeatmap'

function buildPoint(overrides) {
  return { t: 0, x: 52.5, y: 34, durationSec: 1, ...overrides }
}

function getPathCenter(path) {
  const vertices = path.match(/[\d.-]+,[\d.-]+/g).map((pair) => pair.split(',').map(Number))
  return [0, 1].map((axis) => {
    const values = vertices.map((vertex) => vertex[axis])
    return Math.round((Math.min(...values) + Math.max(...values)) / 2)
  })
}

test('returns null without points', () => {
  expect(createHeatmap([])).toBeNull()
})

test('centres the densest layer on the position with the most time', () => {
  const points = [buildPoint({ x: 18, y: 48, durationSec: 5 }), buildPoint({ x: 80, y: 20 })]
  expect(getPathCenter(createHeatmap(points).layers.at(-1).path)).toEqual([18, 48])
})

test('divides the time into thirds that add up to 100%', () => {
  const points = [10, 50, 90].map((x) => buildPoint({ x }))
  expect(createHeatmap(points).thirdPercentages).toEqual([33, 34, 33])
})

test('ignores positions far from the pitch', () => {
  const points = [buildPoint({ x: 50 }), buildPoint({ x: -40 })]
  expect(createHeatmap(points).thirdPercentages).toEqual([0, 100, 0])
})

test('includes only the given period', () => {
  const points = [buildPoint({ t: 10, x: 10 }), buildPoint({ t: 3700, x: 90 })]
  expect(createHeatmap(points, buildPeriod(1)).thirdPercentages).toEqual([0, 0, 100])
})
