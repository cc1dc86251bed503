import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import {
  createAppStoreBillingModule,
  createPlayBillingModule,
  createWatchConnectionModule,
} from './nativeModules'
import { launchApp, loadEntry } from './productionEntry'

// jest-expo has no mock of this library's native module.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

const billingModules = Platform.select({
  ios: { AppStoreBilling: createAppStoreBillingModule() },
  android: { PlayBilling: createPlayBillingModule() },
})
const nativeModules = { ...billingModules, WatchConnection: createWatchConnectionModule() }

const Root = loadEntry(() => require('../../index'), nativeModules)

beforeEach(() => launchApp(Root))

test('a new installation opens the onboarding', () => {
  expect(screen.getByText('Run the match from your wrist')).toBeOnTheScreen()
})

test('reads the entitlement from the store of this platform', () => {
  const { AppStoreBilling, PlayBilling } = billingModules
  expect(AppStoreBilling?.getTransactions ?? PlayBilling.getPurchases).toHaveBeenCalled()
})

test('reads the messages that arrived while the app was closed', () => {
  expect(nativeModules.WatchConnection.listMessageIds).toHaveBeenCalled()
})
