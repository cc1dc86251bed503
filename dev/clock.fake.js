const INITIAL_UPTIME_MS = 3_600_000

/**
 * The clock service on a simulated timeline, which follows Date.now() at an adjustable speed.
 * `storedValues` is the Map that keeps the timeline across a reload.
 */
export function createFakeClock(storedValues = new Map()) {
  const timeouts = new Set()
  let timeline = storedValues.get('clock') ?? {
    realAnchorMs: Date.now(),
    anchorMs: Date.now(),
    speed: 1,
    bootMs: Date.now() - INITIAL_UPTIME_MS,
    bootCount: 1,
    wallOffsetMs: 0,
  }
  storedValues.set('clock', timeline)

  function getTimeMs() {
    return Math.floor(timeline.anchorMs + (Date.now() - timeline.realAnchorMs) * timeline.speed)
  }

  function setTimeMs(anchorMs) {
    timeline = { ...timeline, anchorMs, realAnchorMs: Date.now() }
  }

  function cancelTimeout(timeout) {
    clearTimeout(timeout.timerId)
    timeouts.delete(timeout)
  }

  function runTimeout(timeout) {
    cancelTimeout(timeout)
    timeout.callback()
  }

  function startTimer(timeout) {
    clearTimeout(timeout.timerId)
    const realDelayMs = Math.ceil((timeout.dueMs - getTimeMs()) / timeline.speed)
    timeout.timerId = setTimeout(() => runTimeout(timeout), realDelayMs)
  }

  function updateTimeline(changes) {
    setTimeMs(getTimeMs())
    timeline = { ...timeline, ...changes }
    storedValues.set('clock', timeline)
    timeouts.forEach(startTimer)
  }

  function findNextTimeout(endMs) {
    return [...timeouts].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0]
  }

  return {
    getWallMs: () => getTimeMs() + timeline.wallOffsetMs,
    getMonotonicMs: () => getTimeMs() - timeline.bootMs,
    getBootId: () => `boot-${timeline.bootCount}`,

    scheduleTimeout(callback, delayMs) {
      const timeout = { callback, dueMs: getTimeMs() + delayMs }
      timeouts.add(timeout)
      startTimer(timeout)
      return () => cancelTimeout(timeout)
    },

    /** The simulated time, which neither a reboot nor shiftWallClock affects. */
    getTimeMs,
    getSpeed: () => timeline.speed,
    setSpeed: (speed) => updateTimeline({ speed }),

    /** Advances by durationMs and runs each timeout at its own due time. */
    skip(durationMs) {
      const endMs = getTimeMs() + durationMs
      for (let next = findNextTimeout(endMs); next; next = findNextTimeout(endMs)) {
        setTimeMs(Math.max(next.dueMs, timeline.anchorMs))
        runTimeout(next)
      }
      setTimeMs(endMs)
      updateTimeline({})
    },

    /** Changes the wall clock only, as a user or a time server does. */
    shiftWallClock: (shiftMs) => updateTimeline({ wallOffsetMs: timeline.wallOffsetMs + shiftMs }),

    /** Restarts the monotonic clock from 0 under a new boot identifier. */
    reboot: () => updateTimeline({ bootMs: getTimeMs(), bootCount: timeline.bootCount + 1 }),
  }
}
