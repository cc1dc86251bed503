const MAX_WALL_DRIFT_MS = 1000
const MAX_DOWNTIME_MS = 24 * 60 * 60 * 1000

/**
 * Match time (`nowMs`, `kickoffMs`, `endedMs`) equals wall time at the kickoff and then advances
 * with the monotonic clock. An anchor pairs one match time with a reading of the device's clocks.
 *
 * @typedef {{ bootId: string | number, monotonicMs: number, wallMs: number }} ClockReading
 * @typedef {ClockReading & { nowMs: number }} TimeAnchor
 */

/**
 * Returns the wall time between `anchor` and the boot of `reading`, or null if it is implausible. A
 * watch can boot with its wall clock in the wrong year.
 */
function getDowntimeMs(anchor, reading) {
  const downtimeMs = reading.wallMs - reading.monotonicMs - anchor.wallMs
  return downtimeMs >= 0 && downtimeMs <= MAX_DOWNTIME_MS ? downtimeMs : null
}

/** Returns the anchor for `reading`. A null previousAnchor starts match time at wall time. */
export function advanceTimeAnchor(previousAnchor, reading) {
  if (!previousAnchor) return { ...reading, nowMs: reading.wallMs }
  // The monotonic clock restarts at a reboot, so only wall time can measure the time before it.
  const intervalMs =
    reading.bootId === previousAnchor.bootId
      ? reading.monotonicMs - previousAnchor.monotonicMs
      : (getDowntimeMs(previousAnchor, reading) ?? 0) + reading.monotonicMs
  return { ...reading, nowMs: previousAnchor.nowMs + Math.max(0, intervalMs) }
}

/**
 * Returns whether the device rebooted, or its wall clock was changed, between the two readings. An
 * anchor stays valid after a reboot with an implausible wall clock, so that the match time recovers
 * when that clock is set.
 */
export function isTimeAnchorStale(anchor, reading) {
  if (reading.bootId !== anchor.bootId) return getDowntimeMs(anchor, reading) !== null
  const driftMs = reading.wallMs - anchor.wallMs - (reading.monotonicMs - anchor.monotonicMs)
  return Math.abs(driftMs) > MAX_WALL_DRIFT_MS
}
