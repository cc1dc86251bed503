import { analyzeTrack } from './analyzeTrack'
import { filterByPeriods, normalizeHeartRate, normalizeTrack } from './samples'

function addZoneDistances(a, b) {
  return Object.fromEntries(Object.keys(a).map((zone) => [zone, a[zone] + b[zone]]))
}

function addTotals(a, b) {
  return {
    distanceM: a.distanceM + b.distanceM,
    sprints: a.sprints + b.sprints,
    topSpeedKmh: Math.max(a.topSpeedKmh, b.topSpeedKmh),
    zoneDistanceM: addZoneDistances(a.zoneDistanceM, b.zoneDistanceM),
  }
}

/** Returns the valid samples of a recording with its totals. The totals exclude the breaks. */
export function createWorkoutSummary({ matchId, hrSamples, track, permissions }, periods) {
  const validTrack = normalizeTrack(track)
  // Each period is analysed separately, so that a short break is not bridged as a signal gap.
  const totals = periods
    .map((period) => analyzeTrack(filterByPeriods(validTrack, [period])))
    .reduce(addTotals, analyzeTrack([]))
  return {
    matchId,
    hrSamples: normalizeHeartRate(hrSamples),
    track: validTrack,
    permissions,
    ...totals,
  }
}
