import { buildMatch } from '../../../../test/matchBuilders'
import { tapLabel, tapTestId } from '../../../../test/phoneActions'
import { renderApps } from '../../../../test/renderApps'
import { buildSweep, buildTrack } from '../../../../test/trackBuilders'

const FIRST_HALF = buildSweep()
const SECOND_HALF_AT_LEFT_END = [3600, 3601, 3602].map((t) => ({ t, x: -35, y: 0 }))
const TRACK = buildTrack([...FIRST_HALF, ...SECOND_HALF_AT_LEFT_END])

async function openMapTab(workout = { track: TRACK }) {
  const { phone } = await renderApps({ devices: ['phone'], matches: [buildMatch({ workout })] })
  await tapTestId('match-match-1')
  await tapTestId('tab-Map')
  return phone
}

test('describes the heatmap of the whole match', async () => {
  const phone = await openMapTab()
  expect(phone.getByRole('img', { name: /left third 36%, in the middle 28%/ })).toBeOnTheScreen()
})

test('limits the heatmap to the chosen period', async () => {
  const phone = await openMapTab()
  await tapLabel('2nd half')
  expect(phone.getByLabelText('Left third: 100%')).toBeOnTheScreen()
})

test('swaps the thirds when the pitch is flipped', async () => {
  const phone = await openMapTab()
  await tapLabel('2nd half')
  await tapLabel('Flip the pitch')
  expect(phone.getByLabelText('Right third: 100%')).toBeOnTheScreen()
})

test('reports a period without positions', async () => {
  const phone = await openMapTab({ track: buildTrack(FIRST_HALF) })
  await tapLabel('2nd half')
  expect(phone.getByText('No route recorded in this period')).toBeOnTheScreen()
})

test('shows "No route recorded" for a match without a workout', async () => {
  const phone = await openMapTab(null)
  expect(phone.getByText('No route recorded')).toBeOnTheScreen()
})

test('names the location permission when it was denied', async () => {
  const permissions = { heartRate: 'granted', location: 'denied' }
  const phone = await openMapTab({ track: [], permissions })
  expect(phone.getByText(/Location access is off on your watch/)).toBeOnTheScreen()
})
