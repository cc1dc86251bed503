import { tapTestId } from '../phoneActions'
import { advanceTime, renderApps } from '../renderApps'
import { buildRun, buildTrack } from '../trackBuilders'
import { endPeriod, finishMatch, startNextPeriod, startQuickMatch } from '../watchActions'

const MATCH_CARD_TEST_ID = /^match-\w+-\w+$/

// A jog in the first half, a sprint at half-time and a run in the second half, 60 s each.
const TRACK = buildTrack(buildRun([3, 60], [7, 60], [5, 60]))
const HR_SAMPLES = [
  { t: 30, bpm: 150 },
  { t: 90, bpm: 190 },
  { t: 150, bpm: 150 },
]

function replaceRecordedSamples({ watch: { workoutRecorder } }) {
  const { stop } = workoutRecorder
  workoutRecorder.stop = async (matchId) => ({
    ...(await stop(matchId)),
    hrSamples: HR_SAMPLES,
    track: TRACK,
  })
}

async function playMatch() {
  await startQuickMatch({ periodMin: 1 })
  await advanceTime(60_000)
  await endPeriod()
  await advanceTime(60_000)
  await startNextPeriod()
  await advanceTime(60_000)
  await endPeriod()
  await finishMatch()
  await advanceTime(1000)
}

async function openWorkoutTab() {
  await tapTestId(MATCH_CARD_TEST_ID)
  await tapTestId('tab-Workout')
}

test('the phone shows the samples that the watch recorded during the two halves', async () => {
  const { phone } = await renderApps({ prepare: replaceRecordedSamples })

  await playMatch()
  await openWorkoutTab()

  expect(phone.getByLabelText('Distance: 0.5 km')).toBeOnTheScreen()
  expect(phone.getByLabelText('Sprints: 0')).toBeOnTheScreen()
  expect(phone.getByText('avg 150 · max 150 bpm')).toBeOnTheScreen()
})

test('the phone shows "Health access off" when the permission is denied on the watch', async () => {
  const { phone } = await renderApps({
    prepare: ({ watch }) => watch.workoutRecorder.setPermissions({ heartRate: 'denied' }),
  })

  await playMatch()
  await openWorkoutTab()

  expect(phone.getByText('Health access off')).toBeOnTheScreen()
})
