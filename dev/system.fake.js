import { createEmitter } from './createEmitter'

export function createFakeRandom() {
  return {
    getFraction: Math.random,
    createId: () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2) || '0'}`,
  }
}

export function createFakeLocale(languageCode = 'en') {
  return {
    getLanguageCodes: () => [languageCode],
    getRegionCode: () => (languageCode === 'en' ? 'GB' : null),
  }
}

export function createFakeLayoutDirection() {
  const reloads = createEmitter()
  let isRightToLeft = false
  return {
    isRightToLeft: () => isRightToLeft,
    setRightToLeft(value) {
      isRightToLeft = value
      reloads.emit()
    },
    onReload: reloads.subscribe,
  }
}

/** The system service of both apps. */
export function createFakeSystem() {
  const foregroundEvents = createEmitter()
  const system = {
    appVersion: '1.0.0',
    isScreenRound: true,
    settingsOpenCount: 0,
    openAppSettings() {
      system.settingsOpenCount += 1
    },
    setBarStyle() {},
    hideSplashScreen() {},
    onForeground: foregroundEvents.subscribe,
    enterForeground: foregroundEvents.emit,
  }
  return system
}
