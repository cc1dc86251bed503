export const KMH_PER_MPS = 3.6

/** The zones in ascending order. `minKmh` is inclusive and `maxKmh` is exclusive. */
export const SPEED_ZONES = [
  { zone: 'walk', minKmh: 0, maxKmh: 7.2 },
  { zone: 'jog', minKmh: 7.2, maxKmh: 14.4 },
  { zone: 'run', minKmh: 14.4, maxKmh: 19.8 },
  { zone: 'sprint', minKmh: 19.8, maxKmh: Infinity },
]

export function getSpeedZone(speedMps) {
  return SPEED_ZONES.find(({ maxKmh }) => speedMps * KMH_PER_MPS < maxKmh).zone
}
