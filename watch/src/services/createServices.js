import AsyncStorage from '@react-native-async-storage/async-storage'
import { requireNativeModule } from 'expo'
import { Paths } from 'expo-file-system'

import { createChannel } from '../../../src/services/channel'
import { createFiles } from '../../../src/services/files'
import { locale } from '../../../src/services/locale'
import { random } from '../../../src/services/random'
import { createWatchTransfer } from '../../../src/transfer'
import { createAlerts } from './alerts'
import { backGesture } from './backGesture'
import { createDeviceServices } from './wearDevice'
import { createWorkoutRecorder } from './workoutRecorder'

export function createServices() {
  return {
    ...createDeviceServices(requireNativeModule('WearDevice')),
    alerts: createAlerts(requireNativeModule('AlertScheduler')),
    backGesture,
    files: createFiles(Paths.document),
    keyValueStorage: AsyncStorage,
    locale,
    random,
    transfer: createWatchTransfer(createChannel(requireNativeModule('WatchConnection'))),
    workoutRecorder: createWorkoutRecorder(requireNativeModule('WorkoutRecorder')),
  }
}
