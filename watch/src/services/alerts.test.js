import { createAlertSchedulerModule } from '../../../test/native/nativeModules'
import { createAlerts } from './alerts'

test('passes the schedule with the fields of the native Alert record', () => {
  const nativeModule = createAlertSchedulerModule()
  const record = { id: 'periodEnd-0', atMonotonicMs: 2_700_000, pattern: [600, 200, 600] }
  createAlerts(nativeModule).setSchedule([{ ...record, kind: 'periodEnd' }])
  expect(nativeModule.setSchedule).toHaveBeenCalledWith([record])
})

test('passes only the pattern of an immediate vibration', () => {
  const nativeModule = createAlertSchedulerModule()
  createAlerts(nativeModule).vibrate({ kind: 'confirmation', pattern: [40] })
  expect(nativeModule.vibrate).toHaveBeenCalledWith([40])
})
