const MAX_WALL_DRIFT_MS = 1000

/**
 * Match time (`nowMs`, `kickoffMs`, `endedMs`) equals wall time at the kickoff and then advances
 * with the monotonic clock. An anchor pairs one match time with a reading of the device's clocks.
 *
 * @typedef {{ bootId: string | number, monotonicMs: number, wallMs: number }} ClockReading
 * @typedef {ClockReading & { nowMs: number }} TimeAnchor
 */

/** Returns the anchor for `reading`. A null previousAnchor starts match time at wall time. */
export function advanceTimeAnchor(previousAnchor, reading) {
  if (!previousAnchor) return { ...reading, nowMs: reading.wallMs }
  // The monotonic clock restarts at a reboot, so only wall time can measure that interval.
  const intervalMs =
    reading.bootId === previousAnchor.bootId
      ? reading.monotonicMs - previousAnchor.monotonicMs
      : reading.wallMs - previousAnchor.wallMs
  return { ...reading, nowMs: previousAnchor.nowMs + Math.max(0, intervalMs) }
}

/** Returns whether the device rebooted, or its wall clock was changed, between the two readings. */
export function isTimeAnchorStale(anchor, reading) {
  const driftMs = reading.wallMs - anchor.wallMs - (reading.monotonicMs - anchor.monotonicMs)
  return reading.bootId !== anchor.bootId || Math.abs(driftMs) > MAX_WALL_DRIFT_MS
}
