import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, render } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

/**
 * Runs a production entry point and returns the component that it registers. `nativeModules` maps
 * each local module's name to its mock; jest-expo mocks the native side of the libraries.
 */
export function loadEntry(requireEntry, nativeModules) {
  const modulesCore = require('expo-modules-core')
  const requireLibraryModule = modulesCore.requireNativeModule
  modulesCore.requireNativeModule = (name) => nativeModules[name] ?? requireLibraryModule(name)

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  requireEntry()
  const [, getRootComponent] = registerComponent.mock.lastCall
  return getRootComponent()
}

/** Renders `Root` as a new installation. */
export async function launchApp(Root) {
  jest.useFakeTimers()
  jest.clearAllMocks()
  await AsyncStorage.clear()
  render(<Root />)
  await act(() => jest.advanceTimersByTimeAsync(1000))
}
