import { act, render, screen, within } from '@testing-library/react-native'
import { View } from 'react-native'

import PhoneApp from '../App'
import { createFakeEnvironment } from '../dev/createFakeEnvironment'
import { seedPhone } from '../dev/seedPhone'
import WatchApp from '../watch/App'

/** Saturday afternoon, after the kickoff of the match that buildMatch returns. */
const START_TIME = '2027-01-09T17:00:00.000Z'

const LAYOUTS = {
  phone: { x: 0, y: 0, width: 390, height: 844 },
  watch: { x: 0, y: 0, width: 227, height: 227 },
}

/** Advances Jest's timers, and with them the fake clock, and runs what becomes due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Jest has no layout engine, so this gives each onLayout handler its device's full size. */
export async function applyLayout() {
  for (const [device, layout] of Object.entries(LAYOUTS)) {
    const views = screen.getByTestId(`${device}-device`).findAll(({ type, props }) => {
      return type === 'View' && props.onLayout
    })
    const event = { nativeEvent: { layout }, persist() {} }
    await act(async () => views.forEach(({ props }) => props.onLayout(event)))
  }
}

/**
 * Mounts the phone and watch apps on fakes and on Jest's fake timers.
 *
 * @param {string[]} [options.devices] The apps to launch; both by default.
 * @param {string} [options.subscription] 'free', 'trial', 'subscribed' (default) or 'expired'.
 * @param {object[]} [options.matches] With `presets` and `settings`, as in seedPhone.
 * @param {Function} [options.prepare] Receives the environment just before the apps launch.
 * @returns `environment`; the queries `phone` and `watch`; and closeApp, launchApp and restartApp,
 *   which take 'phone' or 'watch'.
 */
export async function renderApps({
  devices = ['phone', 'watch'],
  subscription = 'subscribed',
  languageCode,
  matches,
  presets,
  settings,
  prepare,
} = {}) {
  jest.useFakeTimers({ now: Date.parse(START_TIME) })
  jest.clearAllTimers()
  const environment = createFakeEnvironment({ languageCode })
  environment.phone.billing.setSubscription(subscription)
  await seedPhone(environment, {
    matches,
    presets,
    settings: { isOnboardingComplete: true, ...settings },
  })
  await prepare?.(environment)

  const runningApps = { phone: null, watch: null }
  const createApp = {
    phone: () => <PhoneApp services={environment.createPhoneServices()} />,
    watch: () => <WatchApp services={environment.createWatchServices()} />,
  }
  const createDevices = () => (
    <View>
      <View testID="phone-device">{runningApps.phone}</View>
      <View testID="watch-device">{runningApps.watch}</View>
    </View>
  )

  async function setApp(device, app) {
    runningApps[device] = app
    screen.rerender(createDevices())
    await advanceTime(0)
    await applyLayout()
    await advanceTime(0)
  }

  const closeApp = (device) => setApp(device, null)
  const launchApp = (device) => setApp(device, createApp[device]())

  async function restartApp(device) {
    await closeApp(device)
    await launchApp(device)
  }

  render(createDevices())
  for (const device of devices) await launchApp(device)

  return {
    environment,
    phone: within(screen.getByTestId('phone-device')),
    watch: within(screen.getByTestId('watch-device')),
    closeApp,
    launchApp,
    restartApp,
  }
}
