import AsyncStorage from '@react-native-async-storage/async-storage'
import { requireNativeModule } from 'expo'
import { Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import { createPhoneTransfer } from '../transfer'
import { createAppStore, createBilling, createPlayStore } from './billing'
import { createChannel } from './channel'
import { clock } from './clock'
import { documentPicker } from './documentPicker'
import { createFiles } from './files'
import { layoutDirection } from './layoutDirection'
import { locale } from './locale'
import { print } from './print'
import { random } from './random'
import { ReportViewer } from './ReportViewer'
import { share } from './share'
import { system } from './system'
import { viewCapture } from './viewCapture'

function createPlatformStore() {
  if (Platform.OS === 'ios') return createAppStore(requireNativeModule('AppStoreBilling'))
  return createPlayStore(requireNativeModule('PlayBilling'), {
    clock,
    keyValueStorage: AsyncStorage,
  })
}

export function createServices() {
  return {
    billing: createBilling(createPlatformStore()),
    clock,
    documentPicker,
    files: createFiles(Paths.document),
    keyValueStorage: AsyncStorage,
    layoutDirection,
    locale,
    print,
    random,
    ReportViewer,
    share,
    system,
    temporaryFiles: createFiles(Paths.cache),
    transfer: createPhoneTransfer(createChannel(requireNativeModule('WatchConnection'))),
    viewCapture,
  }
}
