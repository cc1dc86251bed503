import { addNoise, buildSweep, buildTrack } from '../../test/trackBuilders'
import { fitPitch } from './fitPitch'

/** Returns a straight path from the touchline to 60 m beyond it, after the sweep. */
function buildExit(speedMps) {
  return Array.from({ length: Math.round(60 / speedMps) }, (_, index) => ({
    t: 2820 + index,
    x: 20,
    y: 24 + index * speedMps,
  }))
}

function getRoundedFit(points, rotationDeg) {
  const pitch = fitPitch(buildTrack(points, rotationDeg))
  return {
    rotationDeg: Math.round(pitch.rotationDeg),
    lengthM: Math.round(pitch.lengthM),
    widthM: Math.round(pitch.widthM),
  }
}

test('returns null for a single position', () => {
  expect(fitPitch([{ t: 0, lat: 60, lon: 10 }])).toBeNull()
})

test.each([-30, 10, 70, 120])('finds a long axis at %s°', (rotationDeg) => {
  expect(getRoundedFit(buildSweep(), rotationDeg).rotationDeg).toBe(rotationDeg)
})

test('finds the long axis within 3° with receiver noise', () => {
  expect(Math.abs(getRoundedFit(addNoise(buildSweep()), 70).rotationDeg - 70)).toBeLessThan(3)
})

test('follows the touchline within 8° when most running is on the diagonal', () => {
  const diagonal = buildSweep().map(({ t, x }) => ({ t: t + 3600, x, y: x * 0.55 }))
  const { rotationDeg } = getRoundedFit([...buildSweep(), ...diagonal], 0)
  expect(Math.abs(rotationDeg)).toBeLessThan(8)
})

test('fits a full-size pitch to movement over 84 × 48 m', () => {
  expect(getRoundedFit(buildSweep(), 10)).toEqual({ rotationDeg: 10, lengthM: 105, widthM: 68 })
})

test('fits a small-sided pitch to movement over 48 × 27 m', () => {
  expect(getRoundedFit(buildSweep(4 / 7), 10)).toMatchObject({ lengthM: 60, widthM: 39 })
})

test.each([
  ['a stray position', [{ t: 2701, x: 900, y: -400 }]],
  ['a walk to the changing room', buildExit(1.3)],
  ['a jog to the changing room', buildExit(3)],
])('is not changed by %s', (_, extraPoints) => {
  expect(getRoundedFit([...buildSweep(), ...extraPoints], 10)).toEqual({
    rotationDeg: 10,
    lengthM: 105,
    widthM: 68,
  })
})

test('returns the smallest pitch for a referee who never moves', () => {
  expect(getRoundedFit(buildSweep(0), 0).lengthM).toBe(25)
})
