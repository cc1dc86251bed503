import { createPhoneTransfer, createWatchTransfer } from '../src/transfer'
import { createFakeConnection } from '../test/transfer.fake'
import { createFakeAlerts } from './alerts.fake'
import { createFakeBilling } from './billing.fake'
import { createFakeClock } from './clock.fake'
import {
  createFakeDocumentPicker,
  createFakePrint,
  createFakeShare,
  createFakeViewCapture,
} from './exports.fake'
import { createFakeFiles } from './files.fake'
import { createFakeKeyValueStorage } from './keyValueStorage.fake'
import { FakeReportViewer } from './ReportViewer.fake'
import {
  createFakeLayoutDirection,
  createFakeLocale,
  createFakeRandom,
  createFakeSystem,
} from './system.fake'
import { createFakeAmbient, createFakeBackGesture, createFakeCrown } from './wearDevice.fake'
import { createFakeWorkoutRecorder } from './workoutRecorder.fake'

/**
 * Returns a fake phone and a fake watch with a connection between them. `phone` and `watch` hold
 * the fakes, which outlive a restart of either app; each launch takes a new services object.
 *
 * @param {(name: string) => Map} [options.getMap] Supplies the Maps that hold stored data.
 * @param {string} [options.languageCode] The language of both devices.
 * @param {object} [options.phoneOverrides] Replaces some of the phone's fakes.
 */
export function createFakeEnvironment({
  getMap = () => new Map(),
  languageCode,
  phoneOverrides,
} = {}) {
  const storedValues = getMap('devices')
  const clock = createFakeClock(storedValues)
  const connection = createFakeConnection()

  function createDevice(name) {
    return {
      clock,
      random: createFakeRandom(),
      locale: createFakeLocale(languageCode),
      system: createFakeSystem(),
      keyValueStorage: createFakeKeyValueStorage(getMap(`${name}-keys`)),
      files: createFakeFiles(getMap(`${name}-files`)),
    }
  }

  const phone = {
    ...createDevice('phone'),
    temporaryFiles: createFakeFiles(),
    billing: createFakeBilling(clock, storedValues),
    print: createFakePrint(),
    share: createFakeShare(),
    viewCapture: createFakeViewCapture(),
    documentPicker: createFakeDocumentPicker(),
    layoutDirection: createFakeLayoutDirection(),
    ReportViewer: FakeReportViewer,
    ...phoneOverrides,
  }

  const watch = {
    ...createDevice('watch'),
    alerts: createFakeAlerts(clock),
    crown: createFakeCrown(),
    ambient: createFakeAmbient(clock),
    backGesture: createFakeBackGesture(),
    workoutRecorder: createFakeWorkoutRecorder(clock, storedValues),
  }

  return {
    clock,
    connection,
    phone,
    watch,
    createPhoneServices: () => ({
      ...phone,
      transfer: createPhoneTransfer(connection.phoneChannel),
    }),
    createWatchServices: () => ({
      ...watch,
      transfer: createWatchTransfer(connection.watchChannel),
    }),
  }
}
