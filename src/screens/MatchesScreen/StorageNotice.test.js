import { screen } from '@testing-library/react-native'

import { buildMatch } from '../../../test/matchBuilders'
import { tapButton, tapTestId } from '../../../test/phoneActions'
import { renderApps } from '../../../test/renderApps'

function renderPhone(preparePhone) {
  const prepare = ({ phone }) => preparePhone(phone)
  return renderApps({ devices: ['phone'], matches: [buildMatch()], prepare })
}

// The launch has to write the missing summaries.
const renderWithFullDisk = () =>
  renderPhone(({ keyValueStorage }) => {
    keyValueStorage.entries.delete('summaries:2027')
    keyValueStorage.faults.isDiskFull = true
  })

const renderWithCorruptMatch = () =>
  renderPhone(({ files }) => files.entries.set('matches/records/match-2.0.json', '{"ver'))

test('says that the phone is full and still lists the matches', async () => {
  await renderWithFullDisk()
  expect(screen.getByText(/The phone is full/)).toBeOnTheScreen()
  expect(screen.getByTestId('match-match-1')).toBeOnTheScreen()
})

test('disappears after a successful retry', async () => {
  const { environment } = await renderWithFullDisk()
  environment.phone.keyValueStorage.faults.isDiskFull = false
  await tapButton('Try again')
  expect(screen.queryByText(/The phone is full/)).toBeNull()
})

test('says how to restore a damaged match', async () => {
  await renderWithCorruptMatch()
  expect(screen.getByText(/1 match is damaged.*Import a backup/)).toBeOnTheScreen()
})

test('disappears permanently once the damaged match is removed', async () => {
  const { restartApp } = await renderWithCorruptMatch()
  await tapButton('Remove from list')
  await tapTestId('dialog-confirm')
  await restartApp('phone')
  expect(screen.queryByText(/is damaged/)).toBeNull()
})
