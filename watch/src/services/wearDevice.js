import * as SplashScreen from 'expo-splash-screen'

import { clock } from '../../../src/services/clock'
import { subscribeToEvent } from '../../../src/services/subscribeToEvent'

/** Returns the clock, crown, ambient and system services. `nativeModule` is WearDevice. */
export function createDeviceServices(nativeModule) {
  const bootId = String(nativeModule.getBootCount())

  return {
    clock: {
      ...clock,
      getMonotonicMs: () => nativeModule.getMonotonicMs(),
      getBootId: () => bootId,
    },
    crown: {
      // AXIS_SCROLL is negative for a clockwise turn, which is upward on a crown.
      onRotate: (listener) =>
        subscribeToEvent(nativeModule, 'onRotate', (event) => listener(-event.axisScroll)),
    },
    ambient: {
      isAmbient: () => nativeModule.isAmbient(),
      onChange: (listener) =>
        subscribeToEvent(nativeModule, 'onAmbientChange', (event) => listener(event.isAmbient)),
      onRedraw: (listener) => subscribeToEvent(nativeModule, 'onRedraw', () => listener()),
      setRedrawInterval: (intervalMs) => nativeModule.setRedrawInterval(intervalMs),
    },
    system: {
      isScreenRound: nativeModule.isScreenRound(),
      hideSplashScreen: () => SplashScreen.hide(),
    },
  }
}
