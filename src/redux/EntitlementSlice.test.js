import { createFakeEnvironment } from '../../dev/createFakeEnvironment'
import { FREE_ENTITLEMENT } from '../schemas'
import { createStore } from './createStore'
import { purchasePlan, selectIsSubscribed } from './EntitlementSlice'

const DAY_MS = 24 * 60 * 60 * 1000

async function launchStore(environment) {
  const app = createStore(environment.createPhoneServices())
  await app.start()
  await jest.advanceTimersByTimeAsync(0)
  return app
}

/** Starts a 7-day trial, then launches the app again with the store in storeBehavior. */
async function relaunchInTrial(storeBehavior) {
  const environment = createFakeEnvironment()
  environment.phone.billing.setSubscription('trial')
  const firstLaunch = await launchStore(environment)
  firstLaunch.stop()
  environment.phone.billing.setStoreBehavior(storeBehavior)
  const { store } = await launchStore(environment)
  return { environment, isSubscribed: () => selectIsSubscribed(store.getState()) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test.each(['offline', 'refused'])(
  'keeps the last known entitlement when the store is %s',
  async (behavior) => {
    const { environment, isSubscribed } = await relaunchInTrial(behavior)
    environment.clock.skip(6 * DAY_MS)
    expect(isSubscribed()).toBe(true)
  },
)

test('ends the entitlement at expiresAt without the store', async () => {
  const { environment, isSubscribed } = await relaunchInTrial('offline')
  environment.clock.skip(7 * DAY_MS)
  expect(isSubscribed()).toBe(false)
})

test('ends the entitlement on return to the foreground after expiresAt', async () => {
  const { environment, isSubscribed } = await relaunchInTrial('offline')
  environment.clock.shiftWallClock(8 * DAY_MS)
  environment.phone.system.enterForeground()
  expect(isSubscribed()).toBe(false)
})

test('treats the user as free when the store is offline and nothing is known', async () => {
  const environment = createFakeEnvironment()
  environment.phone.billing.setSubscription('subscribed')
  environment.phone.billing.setStoreBehavior('offline')
  const { store } = await launchStore(environment)
  expect(selectIsSubscribed(store.getState())).toBe(false)
})

test('keeps a purchase that overtakes a slow query of the entitlement', async () => {
  const environment = createFakeEnvironment()
  environment.phone.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 3000, FREE_ENTITLEMENT))
  const { store } = await launchStore(environment)
  await store.dispatch(purchasePlan('yearly'))
  await jest.advanceTimersByTimeAsync(3000)
  expect(selectIsSubscribed(store.getState())).toBe(true)
})
