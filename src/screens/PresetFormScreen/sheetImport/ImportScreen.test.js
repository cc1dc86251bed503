import { screen } from '@testing-library/react-native'

import { readFileAtUri } from '../../../../dev/files.fake'
import { tapLabel, typeText } from '../../../../test/phoneActions'
import { buildPresetWithSquad, getSquadLabels, openHomeTeam } from '../../../../test/presetActions'

let documentPicker

beforeEach(async () => {
  const { environment } = await openHomeTeam(buildPresetWithSquad([[1, 'Ana Costa']]))
  documentPicker = environment.phone.documentPicker
  await tapLabel('Import')
})

async function previewText(text) {
  await typeText('Team sheet', text)
  await tapLabel('Preview')
}

test('adds the players to the squad', async () => {
  await previewText('7 Sam Reid')
  await tapLabel('Import 1 player')
  expect(getSquadLabels()).toEqual(['Number 1, Ana Costa', 'Number 7, Sam Reid'])
})

test('replaces the squad on request', async () => {
  await previewText('7 Sam Reid')
  await tapLabel('Replace squad')
  await tapLabel('Import 1 player')
  expect(getSquadLabels()).toEqual(['Number 7, Sam Reid'])
})

test('names the player whose number is taken over', async () => {
  await previewText('1 Kim Berg')
  expect(screen.getByText('Replaces Ana Costa')).toBeOnTheScreen()
})

test('shows the cause of an error', async () => {
  await previewText('7 Sam Reid\n7 Kim Berg')
  expect(screen.getByText('An earlier player already has number 7.')).toBeOnTheScreen()
})

test('shows a skipped line', async () => {
  await previewText('Riverside U15\n7 Sam Reid')
  expect(screen.getByText('Riverside U15')).toBeOnTheScreen()
})

test('returns from the preview to the text', async () => {
  await previewText('7 Sam Reid')
  await tapLabel('Back')
  expect(screen.getByLabelText('Team sheet')).toHaveDisplayValue('7 Sam Reid')
})

test('asks before discarding pasted text', async () => {
  await typeText('Team sheet', '7 Sam Reid')
  await tapLabel('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('previews a CSV file', async () => {
  documentPicker.setNextFile('team.csv', 'Name,Shirt\r\nSam Reid,7\r\n')
  await tapLabel('Choose a CSV file')
  expect(screen.getByText('Sam Reid')).toBeOnTheScreen()
})

test('deletes the picker’s copy of the file', async () => {
  const pickFile = jest.spyOn(documentPicker, 'pickFile')
  documentPicker.setNextFile('team.csv', '7,Sam Reid')
  await tapLabel('Choose a CSV file')
  const { uri } = await pickFile.mock.results[0].value
  expect(() => readFileAtUri(uri)).toThrow('No file exists')
})

test.each([
  ['its reported size', '7 Sam Reid', 102401],
  ['its content when no size is reported', '7 Sam Reid\n'.repeat(10000), null],
])('refuses a file over 100 KB by %s', async (_, text, size) => {
  documentPicker.setNextFile('team.csv', text, size)
  await tapLabel('Choose a CSV file')
  expect(screen.getByText(/larger than 100 KB/)).toBeOnTheScreen()
})
