import { PixelRatio } from 'react-native'

import { createEmitter } from '../createEmitter'
import { createFakeEnvironment } from '../createFakeEnvironment'
import { createSampleSeason } from '../sampleSeason'
import { seedPhone } from '../seedPhone'
import { createPreviewServices } from './previewServices'
import { clearPreviewStorage, openPreviewStorage } from './previewStorage'

const UNDETERMINED_PERMISSIONS = { heartRate: 'undetermined', location: 'undetermined' }

function waitForRender() {
  return new Promise((resolve) => setTimeout(resolve, 20))
}

/** Holds the preview's fake devices and the two running apps, outside React. */
export function createPreviewController() {
  const changes = createEmitter()
  let storedControls = new Map()
  let state = {
    environment: null,
    phoneServices: null,
    watchServices: null,
    phoneSize: { width: 390, height: 800 },
    watchSize: 227,
    isWatchRound: true,
    sharedFile: null,
  }

  /** Without `stateChanges`, only renders again, to show a change within a fake. */
  function update(stateChanges) {
    state = { ...state, ...stateChanges }
    changes.emit()
  }

  async function restartPhone(whileClosed) {
    update({ phoneServices: null })
    await waitForRender()
    await whileClosed?.()
    update({ phoneServices: state.environment.createPhoneServices() })
  }

  async function restartWatch() {
    update({ watchServices: null })
    await waitForRender()
    state.environment.watch.system.isScreenRound = state.isWatchRound
    update({ watchServices: state.environment.createWatchServices() })
  }

  function createEnvironment(getMap, languageCode) {
    const phoneOverrides = createPreviewServices()
    const environment = createFakeEnvironment({ getMap, languageCode, phoneOverrides })
    storedControls = getMap('controls')
    environment.connection.setConnected(storedControls.get('isConnected') ?? true)
    environment.phone.layoutDirection.onReload(() => restartPhone())
    environment.phone.share.onShare((sharedFile) => update({ sharedFile }))
    environment.phone.billing.onChange(() => update())
    environment.watch.alerts.onVibration(() => update())

    const { workoutRecorder } = environment.watch
    const { requestPermissions } = workoutRecorder
    workoutRecorder.requestPermissions = () => requestPermissions().finally(update)
    return environment
  }

  async function launchApps(environment) {
    update({ environment })
    await Promise.all([restartPhone(), restartWatch()])
  }

  /**
   * Erases both devices. `setup` holds seedPhone's data, and optionally `subscription`,
   * `permissions`, `languageCode`, `wallTime` (ISO) and `sampleMatchCount`.
   */
  async function reset(setup = {}) {
    const { subscription = 'trial', permissions, languageCode, wallTime, sampleMatchCount } = setup
    state.environment?.watch.alerts.stopSession()
    update({ phoneServices: null, watchServices: null, sharedFile: null })
    await waitForRender()
    await clearPreviewStorage()

    const environment = createEnvironment((await openPreviewStorage()).getMap, languageCode)
    const { clock, phone, watch } = environment
    if (wallTime) clock.shiftWallClock(Date.parse(wallTime) - clock.getWallMs())
    phone.billing.setSubscription(subscription)
    watch.workoutRecorder.setPermissions(permissions)
    await seedPhone(environment, {
      ...(sampleMatchCount && createSampleSeason(clock.getWallMs(), sampleMatchCount)),
      ...setup,
      settings: { isOnboardingComplete: true, ...setup.settings },
    })
    await launchApps(environment)
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    update,
    reset,
    restartPhone,
    restartWatch,

    async start() {
      const { isEmpty, getMap } = await openPreviewStorage()
      await (isEmpty ? reset() : launchApps(createEnvironment(getMap)))
    },

    resetToFreeUser() {
      return reset({
        subscription: 'free',
        permissions: UNDETERMINED_PERMISSIONS,
        settings: { isOnboardingComplete: false },
      })
    },

    loadSampleSeason() {
      const { environment } = state
      return restartPhone(() =>
        seedPhone(environment, createSampleSeason(environment.clock.getWallMs())),
      )
    },

    /** Stores `isConnected`, so that a reload does not deliver the watch's queued matches. */
    setConnected(isConnected) {
      storedControls.set('isConnected', isConnected)
      state.environment.connection.setConnected(isConnected)
      update()
    },

    /** In a browser the font scale is always 1. This changes only the value that layouts read. */
    setFontScale(fontScale) {
      PixelRatio.getFontScale = () => fontScale
    },

    setWatchScreen(watchSize, isWatchRound) {
      const isShapeChanged = isWatchRound !== state.isWatchRound
      update({ watchSize, isWatchRound })
      return isShapeChanged ? restartWatch() : undefined
    },
  }
}
