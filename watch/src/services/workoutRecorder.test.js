import { createWorkoutRecorderModule } from '../../../test/native/nativeModules'
import { createWorkoutRecorder } from './workoutRecorder'

test('returns the permissions with an empty recording, so that the phone can explain it', async () => {
  const recorder = createWorkoutRecorder(createWorkoutRecorderModule())
  expect(await recorder.stop('match-1')).toEqual({
    hrSamples: [],
    track: [],
    permissions: { heartRate: 'denied', location: 'denied' },
  })
})

test('returns the recorded samples', async () => {
  const nativeModule = createWorkoutRecorderModule()
  nativeModule.stop.mockResolvedValue(`
    {"type":"start","monotonicMs":1000,"wallMs":0,"bootCount":1}
    {"type":"heartRate","monotonicMs":3000,"bpm":152}`)
  const { hrSamples } = await createWorkoutRecorder(nativeModule).stop('match-1')
  expect(hrSamples).toEqual([{ t: 2, bpm: 152 }])
})

test('reports a permission that the system will not ask for again as denied', async () => {
  const recorder = createWorkoutRecorder(createWorkoutRecorderModule())
  expect(await recorder.getPermissions()).toEqual({ heartRate: 'denied', location: 'denied' })
})

describe('after the system revoked the location permission', () => {
  function createRecorder() {
    const nativeModule = createWorkoutRecorderModule()
    nativeModule.getPermissions.mockResolvedValue({
      heartRate: { status: 'granted', canAskAgain: true },
      location: { status: 'denied', canAskAgain: true },
    })
    return createWorkoutRecorder(nativeModule)
  }

  test('reports it as undetermined, so that the app asks again', async () => {
    const permissions = await createRecorder().getPermissions()
    expect(permissions).toEqual({ heartRate: 'granted', location: 'undetermined' })
  })

  test('records it as denied in the workout', async () => {
    const { permissions } = await createRecorder().stop('match-1')
    expect(permissions).toEqual({ heartRate: 'granted', location: 'denied' })
  })
})
