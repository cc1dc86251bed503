import { parseRecording } from './parseRecording'

/** Returns the workoutRecorder service. `nativeModule` is WorkoutRecorder. */
export function createWorkoutRecorder(nativeModule) {
  return {
    getPermissions: () => nativeModule.getPermissions(),
    requestPermissions: () => nativeModule.requestPermissions(),
    start: (matchId) => nativeModule.start(matchId),
    discard: (matchId) => nativeModule.discard(matchId),

    async stop(matchId) {
      const recording = parseRecording(await nativeModule.stop(matchId))
      return { ...recording, permissions: await nativeModule.getPermissions() }
    },
  }
}
