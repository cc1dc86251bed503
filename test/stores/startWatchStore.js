import { createFakeEnvironment } from '../../dev/createFakeEnvironment'
import { FREE_ENTITLEMENT } from '../../src/schemas'
import { createStore, phoneSlice, readNowMs, selectMatch } from '../../watch/src/redux'
import { createQueueFiles } from '../../watch/src/redux/createQueueFiles'
import { advanceTime, createDevice, installFakeTimers } from './createDevice'

export const ACTIVE_ENTITLEMENT = {
  active: true,
  plan: 'yearly',
  trial: false,
  expiresAt: '2028-01-09T14:00:00.000Z',
}

/** Starts the watch's store without a phone. The result has the watch's fakes and its controls. */
export async function startWatchStore({ isSubscribed = true } = {}) {
  installFakeTimers()
  const { clock, connection, watch: fakes, createWatchServices } = createFakeEnvironment()
  const device = createDevice(fakes, createWatchServices, createStore)
  connection.setConnected(false)

  /** Resolves to `[{ match, encodedWorkout }]`, as the files hold them. */
  async function readQueue() {
    const queueFiles = createQueueFiles(fakes.files)
    return Promise.all((await queueFiles.scan()).storedIds.map(queueFiles.readMatch))
  }

  const setEntitlement = (entitlement) =>
    device.dispatch(phoneSlice.actions.entitlementReceived(entitlement))

  await device.launch()
  await setEntitlement(isSubscribed ? ACTIVE_ENTITLEMENT : FREE_ENTITLEMENT)

  return {
    ...fakes,
    ...device,
    advanceTime,
    readQueue,
    setEntitlement,
    getState: () => device.select((state) => state),
    getMatch: () => device.select(selectMatch),
    getNowMs: () => device.select(readNowMs, clock),
    getVibrationKinds: () => fakes.alerts.vibrations.map(({ kind }) => kind),
  }
}
