import { projectTrack } from './projectTrack'

export function analyzeTrack(track) {
  const points = projectTrack(track)
  const zoneDistanceM = { walk: 0, jog: 0, run: 0, sprint: 0 }
  let topSpeedKmh = 0
  let sprints = 0
  let previousZone = 'walk'
  points.slice(1).forEach((point, index) => {
    const previous = points[index]
    const stepM = Math.hypot(point.x - previous.x, point.y - previous.y)
    const speedKmh = (3.6 * stepM) / (point.t - previous.t)
    const zone =
      speedKmh < 7.2 ? 'walk' : speedKmh < 14.4 ? 'jog' : speedKmh < 19.8 ? 'run' : 'sprint'
    zoneDistanceM[zone] += stepM
    if (zone === 'sprint' && previousZone !== 'sprint') sprints += 1
    previousZone = zone
    topSpeedKmh = Math.max(topSpeedKmh, speedKmh)
  })
  const distanceM = Math.round(Object.values(zoneDistanceM).reduce((a, b) => a + b))
  return { distanceM, sprints, topSpeedKmh, zoneDistanceM }
}
