const METRES_PER_DEGREE = 111_195

/** Converts points `{ t, x, y, ... }` in metres to samples, turned by `rotationDeg`, at 60° N. */
export function buildTrack(points, rotationDeg = 0) {
  const cos = Math.cos((rotationDeg * Math.PI) / 180)
  const sin = Math.sin((rotationDeg * Math.PI) / 180)
  return points.map(({ x, y, ...fields }) => ({
    ...fields,
    lat: 60 + (x * sin + y * cos) / METRES_PER_DEGREE,
    lon: 10 + (x * cos - y * sin) / (METRES_PER_DEGREE / 2),
  }))
}

/** Returns 1 Hz points along the x axis for legs of `[speedMps, durationSec]`. */
export function buildRun(...legs) {
  const points = [{ t: 0, x: 0, y: 0 }]
  for (const [speedMps, durationSec] of legs) {
    for (let second = 0; second < durationSec; second += 1) {
      points.push({ t: points.length, x: points.at(-1).x + speedMps, y: 0 })
    }
  }
  return points
}

/** Returns 45 minutes of 1 Hz points that sweep an 84 × 48 m rectangle, multiplied by `scale`. */
export function buildSweep(scale = 1) {
  return Array.from({ length: 2701 }, (_, t) => ({
    t,
    x: scale * 42 * Math.sin(t / 11),
    y: scale * 24 * Math.sin(t / 8.3),
  }))
}

/** Adds repeatable receiver noise: 2.5 m of drift with a 60 s time constant, and 0.2 m of jitter. */
export function addNoise(points) {
  let state = 20_270_109
  const getUniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform())
  const decay = Math.exp(-1 / 60)
  const drift = { x: 0, y: 0 }
  const getErrorM = (axis) => {
    drift[axis] = drift[axis] * decay + 2.5 * Math.sqrt(1 - decay ** 2) * getGaussian()
    return drift[axis] + 0.2 * getGaussian()
  }
  return points.map((point) => ({
    ...point,
    x: point.x + getErrorM('x'),
    y: point.y + getErrorM('y'),
  }))
}
