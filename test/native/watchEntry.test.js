import { getWatchElement, startQuickMatch } from '../watchActions'
import {
  createAlertSchedulerModule,
  createWatchConnectionModule,
  createWearDeviceModule,
  createWorkoutRecorderModule,
} from './nativeModules'
import { launchApp, loadEntry } from './productionEntry'

const nativeModules = {
  AlertScheduler: createAlertSchedulerModule(),
  WatchConnection: createWatchConnectionModule(),
  WearDevice: createWearDeviceModule(),
  WorkoutRecorder: createWorkoutRecorderModule(),
}

const Root = loadEntry(() => require('../../watch'), nativeModules)

beforeEach(() => launchApp(Root))

test('a new installation opens the start list', () => {
  expect(getWatchElement('start-screen')).toBeOnTheScreen()
})

describe('kickoff with every permission denied', () => {
  beforeEach(() => startQuickMatch())

  test('starts the foreground service with translated texts', () => {
    expect(nativeModules.AlertScheduler.startSession).toHaveBeenLastCalledWith({
      title: expect.any(String),
      text: expect.any(String),
      channelName: expect.any(String),
    })
  })

  test('schedules the end of the half 45 minutes after the monotonic time of 60 minutes', () => {
    const [alerts] = nativeModules.AlertScheduler.setSchedule.mock.lastCall
    expect(alerts.map(({ atMonotonicMs }) => atMonotonicMs)).toContain(6_300_000)
  })
})
