import { createEmitter } from './createEmitter'

/**
 * The alerts service. Like the device, it keeps running while the app restarts. Each entry of
 * `vibrations` is { kind, pattern, monotonicMs, wallMs }, with `id` for a scheduled alert.
 */
export function createFakeAlerts(clock) {
  const vibrationEvents = createEmitter()
  const vibrations = []
  const firedIds = new Set()
  let cancelFunctions = []
  let session = null

  function vibrate({ id, kind, pattern }) {
    const monotonicMs = clock.getMonotonicMs()
    vibrations.push({ id, kind, pattern, monotonicMs, wallMs: clock.getWallMs() })
    vibrationEvents.emit()
  }

  function fireAlert(alert) {
    if (firedIds.has(alert.id)) return
    firedIds.add(alert.id)
    vibrate(alert)
  }

  function setSchedule(schedule) {
    cancelFunctions.forEach((cancel) => cancel())
    cancelFunctions = []
    for (const alert of schedule) {
      const delayMs = alert.atMonotonicMs - clock.getMonotonicMs()
      if (delayMs <= 0) fireAlert(alert)
      else cancelFunctions.push(clock.scheduleTimeout(() => fireAlert(alert), delayMs))
    }
  }

  return {
    setSchedule,
    vibrate,
    startSession(texts) {
      session = texts
    },
    stopSession() {
      session = null
      setSchedule([])
    },

    vibrations,
    onVibration: vibrationEvents.subscribe,
    getSession: () => session,
  }
}
