import { normalizeTrack } from './samples'
import { getMedian } from './statistics'

const METRES_PER_DEGREE = 111_195
const MAX_ACCURACY_M = 30

/** Returns the accurate positions of `track` in metres east (x) and north (y) of their median. */
export function projectTrack(track) {
  const samples = normalizeTrack(track).filter(({ accuracy = 0 }) => accuracy <= MAX_ACCURACY_M)
  const originLat = getMedian(samples.map(({ lat }) => lat))
  const originLon = getMedian(samples.map(({ lon }) => lon))
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos((originLat * Math.PI) / 180)
  return samples.map(({ t, lat, lon, speed }) => ({
    t,
    x: (lon - originLon) * metresPerDegreeLon,
    y: (lat - originLat) * METRES_PER_DEGREE,
    speed,
  }))
}
