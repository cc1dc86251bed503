import { buildMatch } from '../../../test/matchBuilders'
import { buildSweep, buildTrack } from '../../../test/trackBuilders'
import { fitMatchPitch } from './fitMatchPitch'

function getRoundedPoint(track, time) {
  const { x, y } = fitMatchPitch(track, buildMatch()).find(({ t }) => t === time)
  return { x: Math.round(x), y: Math.round(y) }
}

test('returns no points for an empty track', () => {
  expect(fitMatchPitch([], buildMatch())).toEqual([])
})

// At t = 15 the sweep is 41 m east and 23 m north of its middle, before the rotation.
test('aligns a rotated track with the pitch, with y pointing down', () => {
  expect(getRoundedPoint(buildTrack(buildSweep(), 30), 15)).toEqual({ x: 94, y: 11 })
})

test('scales a small-sided pitch up to full size', () => {
  expect(getRoundedPoint(buildTrack(buildSweep(0.5), 30), 15)).toEqual({ x: 94, y: 11 })
})

test('excludes positions recorded at half-time', () => {
  const points = buildSweep().map((point) => ({ ...point, t: point.t + 2701 }))
  const times = fitMatchPitch(buildTrack(points), buildMatch()).map(({ t }) => t)
  expect(Math.min(...times)).toBe(3600)
})
