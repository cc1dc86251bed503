import { createFakeEnvironment } from '../../dev/createFakeEnvironment'
import { simulateWorkout } from '../../dev/simulateWorkout'
import { createStore as createPhoneStore } from '../../src/redux'
import { createWorkoutSummary, encodeWorkout } from '../../src/workout'
import { createStore as createWatchStore } from '../../watch/src/redux'
import { buildPeriod } from '../matchBuilders'
import { advanceTime, createDevice, installFakeTimers } from './createDevice'

export { advanceTime }

/** Longer than the longest interval between two attempts to send a message. */
export const ALL_RETRIES_MS = 30 * 60 * 1000

export function buildEncodedWorkout(durationSec = 10) {
  const recording = {
    matchId: 'match-1',
    permissions: { heartRate: 'granted', location: 'granted' },
    ...simulateWorkout({ durationSec, seed: 1 }),
  }
  return encodeWorkout(createWorkoutSummary(recording, [buildPeriod(0)]))
}

/** Starts the stores of both apps, without screens, on fakes and on Jest's fake timers. */
export async function startStores({ subscription = 'subscribed' } = {}) {
  installFakeTimers()
  const environment = createFakeEnvironment()
  environment.phone.billing.setSubscription(subscription)
  const phone = createDevice(environment.phone, environment.createPhoneServices, createPhoneStore)
  const watch = createDevice(environment.watch, environment.createWatchServices, createWatchStore)
  await phone.launch()
  await watch.launch()
  await advanceTime(1000)
  return { phone, watch, connection: environment.connection, environment }
}
