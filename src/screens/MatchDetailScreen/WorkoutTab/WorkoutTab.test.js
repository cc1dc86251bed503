import { buildMatch } from '../../../../test/matchBuilders'
import { tapLabel, tapTestId } from '../../../../test/phoneActions'
import { applyLayout, renderApps } from '../../../../test/renderApps'
import { buildRun, buildTrack } from '../../../../test/trackBuilders'

const WORKOUT = {
  track: buildTrack(buildRun([3, 500], [7, 10], [3, 500])),
  hrSamples: [
    { t: 0, bpm: 140 },
    { t: 1, bpm: 160 },
  ],
}
const HEALTH_DENIED_WORKOUT = {
  ...WORKOUT,
  hrSamples: [],
  permissions: { heartRate: 'denied', location: 'granted' },
}

async function openWorkoutTab({ workout = WORKOUT, settings, storageFaults } = {}) {
  const matches = [buildMatch({ workout })]
  const apps = await renderApps({ devices: ['phone'], matches, settings })
  await tapTestId('match-match-1')
  Object.assign(apps.environment.phone.files.faults, storageFaults)
  await tapTestId('tab-Workout')
  await applyLayout()
  return apps
}

test.each([
  'Distance: 3.1 km',
  'Sprints: 1',
  'Top km/h: 25.2',
  'Jog, 7.2–14.4 km/h, 3.0 km',
  'Heart rate during the match. Average 150 beats per minute, maximum 160.',
])('shows "%s"', async (label) => {
  const { phone } = await openWorkoutTab()
  expect(phone.getByLabelText(label)).toBeOnTheScreen()
})

test('marks half-time on the heart-rate chart', async () => {
  const { phone } = await openWorkoutTab()
  expect(phone.getByText('HT')).toBeOnTheScreen()
})

test('converts distances and thresholds to miles', async () => {
  const { phone } = await openWorkoutTab({ settings: { distanceUnit: 'mi' } })
  expect(phone.getByLabelText('Jog, 4.5–8.9 mph, 1.9 mi')).toBeOnTheScreen()
})

test('shows the distance beside "Health access off"', async () => {
  const { phone } = await openWorkoutTab({ workout: HEALTH_DENIED_WORKOUT })
  expect(phone.getByText('Health access off')).toBeOnTheScreen()
  expect(phone.getByLabelText('Distance: 3.1 km')).toBeOnTheScreen()
})

test('links "Health access off" to the settings', async () => {
  const { environment } = await openWorkoutTab({ workout: HEALTH_DENIED_WORKOUT })
  await tapLabel('Open settings')
  expect(environment.phone.system.settingsOpenCount).toBe(1)
})

test('reports a missing heart rate when access was granted', async () => {
  const { phone } = await openWorkoutTab({ workout: { ...WORKOUT, hrSamples: [] } })
  expect(phone.getByText('No heart rate recorded')).toBeOnTheScreen()
})

test('shows the heart rate beside "No route recorded"', async () => {
  const { phone } = await openWorkoutTab({ workout: { ...WORKOUT, track: [] } })
  expect(phone.getByText('No route recorded')).toBeOnTheScreen()
  expect(phone.getByText('avg 150 · max 160 bpm')).toBeOnTheScreen()
})

test('reports a match without a workout', async () => {
  const { phone } = await openWorkoutTab({ workout: null })
  expect(phone.getByText('No workout recorded')).toBeOnTheScreen()
})

test('shows a loading indicator during a slow read', async () => {
  const { phone } = await openWorkoutTab({ storageFaults: { readDelayMs: 5000 } })
  expect(phone.getByLabelText('Loading')).toBeOnTheScreen()
})

test('shows the workout on a retry after a failed read', async () => {
  const { phone, environment } = await openWorkoutTab({ storageFaults: { isReadFailing: true } })
  environment.phone.files.faults.isReadFailing = false
  await tapLabel('Try again')
  expect(phone.getByLabelText('Distance: 3.1 km')).toBeOnTheScreen()
})
