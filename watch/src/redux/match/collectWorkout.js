import { createWorkoutSummary, encodeWorkout } from '../../../../src/workout'
import { tryDeviceCall } from './deviceCalls'

const RECORDER_STOP_TIMEOUT_MS = 15_000

function stopRecording(workoutRecorder, matchId) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), RECORDER_STOP_TIMEOUT_MS)
    tryDeviceCall(() => workoutRecorder.stop(matchId)).then((recording) => {
      clearTimeout(timer)
      resolve(recording)
    })
  })
}

const NO_WORKOUT = { encodedWorkout: null, workoutTotals: null }

/**
 * Stops the recorder and resolves to `{ encodedWorkout, workoutTotals }` for a match record. Both
 * are null if the recorder fails, times out or returns samples that cannot be analysed.
 */
export async function collectWorkout(workoutRecorder, { id, periods }) {
  const recording = await stopRecording(workoutRecorder, id)
  if (!recording) return NO_WORKOUT
  try {
    const summary = createWorkoutSummary({ ...recording, matchId: id }, periods)
    const { distanceM, sprints, track } = summary
    return {
      encodedWorkout: encodeWorkout(summary),
      workoutTotals: track.length > 0 ? { distanceM, sprints } : null,
    }
  } catch {
    return NO_WORKOUT
  }
}
