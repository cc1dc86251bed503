/** Returns the alerts service. `nativeModule` is AlertScheduler. */
export function createAlerts(nativeModule) {
  return {
    setSchedule: (alerts) =>
      nativeModule.setSchedule(
        alerts.map(({ id, atMonotonicMs, pattern }) => ({ id, atMonotonicMs, pattern })),
      ),
    vibrate: ({ pattern }) => nativeModule.vibrate(pattern),
    startSession: ({ title, text, channelName }) =>
      nativeModule.startSession({ title, text, channelName }),
    stopSession: () => nativeModule.stopSession(),
  }
}
