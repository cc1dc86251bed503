import { addNoise, buildRun, buildTrack } from '../../test/trackBuilders'
import { analyzeTrack } from './analyzeTrack'

function analyzePoints(points) {
  return analyzeTrack(buildTrack(points))
}

function changePoints(points, isChanged, changes) {
  return points.map((point) => (isChanged(point.t) ? { ...point, ...changes } : point))
}

describe('distance', () => {
  test('is 0 for an empty track', () => {
    expect(analyzeTrack([])).toEqual({
      distanceM: 0,
      sprints: 0,
      topSpeedKmh: 0,
      zoneDistanceM: { walk: 0, jog: 0, run: 0, sprint: 0 },
    })
  })

  test('is 300 m for 100 s at 3 m/s', () => {
    expect(analyzePoints(buildRun([3, 100])).distanceM).toBe(300)
  })

  test('is within 3% for a walk with receiver noise', () => {
    const { distanceM } = analyzePoints(addNoise(buildRun([1.5, 2000])))
    expect(Math.abs(distanceM - 3000)).toBeLessThan(90)
  })

  test('is under 40 m for 10 minutes of drift while standing', () => {
    expect(analyzePoints(addNoise(buildRun([0, 600]))).distanceM).toBeLessThan(40)
  })

  test('includes a slow walk that is recorded for only 4 s at a time', () => {
    const points = buildRun([0.25, 400]).filter(({ t }) => t % 100 <= 4)
    expect(analyzePoints(points).distanceM).toBe(4)
  })

  test('does not depend on the sampling interval', () => {
    const points = buildRun([3, 100]).filter(({ t }) => t % 5 === 0 || t % 7 === 0)
    expect(analyzePoints(points).distanceM).toBe(300)
  })

  test('does not depend on the order of the samples', () => {
    expect(analyzePoints(buildRun([3, 100]).reverse()).distanceM).toBe(300)
  })

  test('ignores a second sample with the same timestamp', () => {
    expect(analyzePoints([...buildRun([3, 100]), { t: 50, x: 152, y: 3 }]).distanceM).toBe(300)
  })

  test('counts a 20 s gap as a straight line', () => {
    const points = buildRun([3, 100]).filter(({ t }) => t <= 40 || t >= 60)
    expect(analyzePoints(points).distanceM).toBe(300)
  })

  test('excludes a 100 s gap', () => {
    const points = buildRun([3, 200]).filter(({ t }) => t <= 50 || t >= 150)
    expect(analyzePoints(points).distanceM).toBe(300)
  })

  test.each([
    ['one position 8 m off', (t) => t === 50, 8],
    ['a first position 5 km off', (t) => t === 0, 5000],
    ['a lasting shift of 30 m', (t) => t >= 50, 30],
  ])('ignores %s', (_, isChanged, y) => {
    expect(analyzePoints(changePoints(buildRun([3, 100]), isChanged, { y })).distanceM).toBe(300)
  })
})

describe('receiver data', () => {
  test('takes precedence over the speed between positions', () => {
    const points = buildRun([3, 100]).map((point) => ({ ...point, speed: 2.5 }))
    expect(analyzePoints(points).distanceM).toBe(250)
  })

  test('counts a speed of 0.2 m/s as standing', () => {
    const points = buildRun([0, 100]).map((point) => ({ ...point, speed: 0.2 }))
    expect(analyzePoints(points).distanceM).toBe(0)
  })

  test('is ignored when its speed is impossible on foot', () => {
    const points = buildRun([3, 100]).map((point) => ({ ...point, speed: point.t === 50 ? 40 : 3 }))
    expect(analyzePoints(points).topSpeedKmh).toBe(10.8)
  })

  test('excludes positions with an accuracy of 50 m', () => {
    const isChanged = (t) => t % 10 === 5
    const points = changePoints(buildRun([3, 100]), isChanged, { y: 4, accuracy: 50 })
    expect(analyzePoints(points).distanceM).toBe(300)
  })
})

describe('speed zones', () => {
  test.each([
    [1.9, 'walk', 190],
    [2.1, 'jog', 210],
    [3.9, 'jog', 390],
    [4.1, 'run', 410],
    [5.4, 'run', 540],
    [5.6, 'sprint', 560],
  ])('count %s m/s as %s', (speedMps, zone, distanceM) => {
    expect(analyzePoints(buildRun([speedMps, 100])).zoneDistanceM[zone]).toBe(distanceM)
  })
})

describe('sprints', () => {
  test('are counted separately when a jog separates them', () => {
    expect(analyzePoints(buildRun([3, 10], [7, 4], [3, 10], [7, 4], [3, 10])).sprints).toBe(2)
  })

  test('are not split by a brief dip below the threshold', () => {
    expect(analyzePoints(buildRun([3, 10], [6, 3], [5.2, 2], [6, 3], [3, 10])).sprints).toBe(1)
  })

  test('do not result from receiver noise during a jog', () => {
    expect(analyzePoints(addNoise(buildRun([3.9, 1000]))).sprints).toBe(0)
  })

  test('set the top speed', () => {
    expect(analyzePoints(buildRun([3, 10], [7, 4], [3, 10])).topSpeedKmh).toBe(25.2)
  })
})
