import {
  createStore,
  dismissArrivedMatch,
  receiveMatch,
  updateSettings,
  upsertPreset,
} from '../src/redux'
import { createWorkoutSummary, encodeWorkout } from '../src/workout'
import { simulateWorkout } from './simulateWorkout'

const GRANTED_PERMISSIONS = { heartRate: 'granted', location: 'granted' }

function simulateMatchSamples({ periods, startedAt }) {
  const getEndSec = (period) => period.workoutOffsetSec + period.durationSec
  return simulateWorkout({
    durationSec: getEndSec(periods.at(-1)),
    seed: Math.floor(Date.parse(startedAt) / 60_000) % 9973,
    breaks: periods.slice(1).map((period, index) => ({
      startSec: getEndSec(periods[index]),
      endSec: period.workoutOffsetSec,
    })),
  })
}

function createTransferredMatch({ workout: workoutOverrides, ...match }) {
  if (!workoutOverrides) return { match, encodedWorkout: null }
  const samples = {
    permissions: GRANTED_PERMISSIONS,
    ...simulateMatchSamples(match),
    ...workoutOverrides,
  }
  const workout = createWorkoutSummary({ matchId: match.id, ...samples }, match.periods)
  const { distanceM, sprints, track } = workout
  return {
    match: { ...match, workoutTotals: track.length > 0 ? { distanceM, sprints } : null },
    encodedWorkout: encodeWorkout(workout),
  }
}

/**
 * Writes data to the phone's storage through the real store. The phone app must not be running.
 * A match with `workout: {}` gets a simulated workout; the object's `hrSamples`, `track` and
 * `permissions` replace the simulated ones. A preset may have a `squad`.
 */
export async function seedPhone(environment, { matches = [], presets = [], settings = {} }) {
  const { store, start, stop, flush } = createStore(environment.createPhoneServices())
  await start()
  store.dispatch(updateSettings(settings))
  for (const preset of presets) store.dispatch(upsertPreset({ squad: [], ...preset }))
  for (const match of matches) await store.dispatch(receiveMatch(createTransferredMatch(match)))
  store.dispatch(dismissArrivedMatch())
  await flush()
  stop()
}
