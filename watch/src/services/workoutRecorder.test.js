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
