import { simulateWorkout } from './simulateWorkout'

const MAX_DURATION_SEC = 4 * 60 * 60

/**
 * The workoutRecorder service, with the samples of a simulated referee. A permission is 'granted',
 * 'denied' or 'undetermined'; requestPermissions grants the undetermined ones.
 */
export function createFakeWorkoutRecorder(clock, storedValues = new Map()) {
  function readPermissions() {
    return storedValues.get('permissions') ?? { heartRate: 'granted', location: 'granted' }
  }

  function setPermissions(changes) {
    storedValues.set('permissions', { ...readPermissions(), ...changes })
  }

  function getRecordingKey(matchId) {
    return `recording-${matchId}`
  }

  return {
    getPermissions: async () => readPermissions(),

    async requestPermissions() {
      for (const [name, status] of Object.entries(readPermissions())) {
        if (status === 'undetermined') setPermissions({ [name]: 'granted' })
      }
      return readPermissions()
    },

    async start(matchId) {
      const key = getRecordingKey(matchId)
      if (!storedValues.has(key)) storedValues.set(key, { startMs: clock.getTimeMs() })
    },

    async stop(matchId) {
      const key = getRecordingKey(matchId)
      if (!storedValues.has(key)) throw new Error(`No recording exists for matchId ${matchId}`)
      const { startMs, endMs = clock.getTimeMs() } = storedValues.get(key)
      storedValues.set(key, { startMs, endMs })

      const durationSec = Math.min(Math.floor((endMs - startMs) / 1000), MAX_DURATION_SEC)
      const { hrSamples, track } = simulateWorkout({ durationSec, seed: startMs % 1000 })
      const permissions = readPermissions()
      return {
        hrSamples: permissions.heartRate === 'granted' ? hrSamples : [],
        track: permissions.location === 'granted' ? track : [],
        permissions,
      }
    },

    async discard(matchId) {
      storedValues.delete(getRecordingKey(matchId))
    },

    readPermissions,
    setPermissions,
    isRecording: (matchId) => storedValues.has(getRecordingKey(matchId)),
  }
}
