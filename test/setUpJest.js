import { Platform, ReactNativeVersion } from 'react-native'
import { setUpTests } from 'react-native-reanimated'

setUpTests()

// The preset reports version 1000.0.0, for which React Navigation calls a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
})

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
