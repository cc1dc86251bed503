import { parseRecording } from './parseRecording'

/**
 * Android revokes a one-time grant, and every grant after months without use. Expo then reports
 * 'denied', although the system would show the dialog again.
 */
function getRequestStatus({ status, canAskAgain }) {
  return status === 'denied' && canAskAgain ? 'undetermined' : status
}

function getRequestStatuses({ heartRate, location }) {
  return { heartRate: getRequestStatus(heartRate), location: getRequestStatus(location) }
}

/** Returns the workoutRecorder service. `nativeModule` is WorkoutRecorder. */
export function createWorkoutRecorder(nativeModule) {
  return {
    getPermissions: () => nativeModule.getPermissions().then(getRequestStatuses),
    requestPermissions: () => nativeModule.requestPermissions().then(getRequestStatuses),
    start: (matchId) => nativeModule.start(matchId),
    discard: (matchId) => nativeModule.discard(matchId),

    async stop(matchId) {
      const recording = parseRecording(await nativeModule.stop(matchId))
      const { heartRate, location } = await nativeModule.getPermissions()
      const permissions = { heartRate: heartRate.status, location: location.status }
      return { ...recording, permissions }
    },
  }
}
