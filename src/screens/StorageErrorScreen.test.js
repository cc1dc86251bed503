import { screen } from '@testing-library/react-native'

import { buildMatch } from '../../test/matchBuilders'
import { tapButton } from '../../test/phoneActions'
import { advanceTime, renderApps } from '../../test/renderApps'

function renderPhone(preparePhone) {
  const prepare = ({ phone }) => preparePhone(phone)
  return renderApps({ devices: ['phone'], matches: [buildMatch()], prepare })
}

const renderWithCorruptPresets = () =>
  renderPhone(({ keyValueStorage }) => keyValueStorage.entries.set('slice:presets', '{"ver'))

test('opens the matches on a retry after a failed read', async () => {
  const { environment } = await renderPhone(({ keyValueStorage }) => {
    keyValueStorage.faults.isReadFailing = true
  })
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen()
  environment.phone.keyValueStorage.faults.isReadFailing = false
  await tapButton('Try again')
  expect(screen.getByTestId('match-match-1')).toBeOnTheScreen()
})

test('offers no reset after a slow read', async () => {
  await renderPhone(({ keyValueStorage }) => {
    keyValueStorage.faults.readDelayMs = 60_000
  })
  await advanceTime(10_000)
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen()
  expect(screen.queryByText('Continue without them')).toBeNull()
})

test('names the corrupt slice', async () => {
  await renderWithCorruptPresets()
  expect(screen.getByText('Presets and squads')).toBeOnTheScreen()
})

test('opens the matches after continuing without a corrupt slice', async () => {
  await renderWithCorruptPresets()
  await tapButton('Continue without them')
  await tapButton('Continue')
  expect(screen.getByTestId('match-match-1')).toBeOnTheScreen()
})

test('asks for space when the corrupt slice cannot be copied', async () => {
  const { environment } = await renderWithCorruptPresets()
  environment.phone.files.faults.isDiskFull = true
  await tapButton('Continue without them')
  await tapButton('Continue')
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
})
