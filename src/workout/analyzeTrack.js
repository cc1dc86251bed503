import { measureSpeeds } from './measureSpeeds'
import { projectTrack } from './projectTrack'
import { getSpeedZone, KMH_PER_MPS, SPEED_ZONES } from './speedZones'
import { getSum } from './statistics'

// Lower than the sprint threshold, so that a brief dip does not split one sprint into two.
const SPRINT_END_MPS = 5

function countSprints(steps) {
  let sprintCount = 0
  let isSprinting = false
  steps.forEach((step, index) => {
    const followsGap = steps[index - 1]?.end !== step.start
    if (followsGap || step.speedMps < SPRINT_END_MPS) isSprinting = false
    if (!isSprinting && getSpeedZone(step.speedMps) === 'sprint') {
      isSprinting = true
      sprintCount += 1
    }
  })
  return sprintCount
}

function getZoneDistanceM(steps, zone) {
  const zoneSteps = steps.filter(({ speedMps }) => getSpeedZone(speedMps) === zone)
  return Math.round(getSum(zoneSteps.map(({ distanceM }) => distanceM)))
}

/**
 * Returns `{ distanceM, sprints, topSpeedKmh, zoneDistanceM }` for samples
 * `{ t, lat, lon, speed?, accuracy? }` in any order. Distances are whole metres.
 */
export function analyzeTrack(track) {
  const steps = measureSpeeds(projectTrack(track))
  const zoneDistanceM = Object.fromEntries(
    SPEED_ZONES.map(({ zone }) => [zone, getZoneDistanceM(steps, zone)]),
  )
  const topSpeedMps = steps.reduce((max, { speedMps }) => Math.max(max, speedMps), 0)
  return {
    distanceM: getSum(Object.values(zoneDistanceM)),
    sprints: countSprints(steps),
    topSpeedKmh: Math.round(topSpeedMps * KMH_PER_MPS * 10) / 10,
    zoneDistanceM,
  }
}
