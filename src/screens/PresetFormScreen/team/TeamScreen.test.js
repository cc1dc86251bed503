import { fireEvent, screen } from '@testing-library/react-native'

import {
  buildPresetWithSquad,
  enterText,
  getSquadLabels,
  openHomeTeam,
  pressLabel,
} from '../../../../test/presetActions'
import { advanceTime } from '../../../../test/renderApps'

const ANA = 'Number 1, Ana Costa'
const SAM = 'Number 7, Sam Reid'

beforeEach(() =>
  openHomeTeam(
    buildPresetWithSquad([
      [1, 'Ana Costa'],
      [7, 'Sam Reid'],
    ]),
  ),
)

test('adds a player with the next free number', async () => {
  await pressLabel('Add player')
  await enterText('Name', ' Kim Berg ')
  await pressLabel('Save')
  expect(getSquadLabels()).toEqual([ANA, SAM, 'Number 8, Kim Berg'])
})

test('adds several players without leaving the form', async () => {
  await pressLabel('Add player')
  await enterText('Name', 'Kim Berg')
  await pressLabel('Save and add another')
  await enterText('Name', 'Jo Hale')
  await pressLabel('Save')
  expect(getSquadLabels()).toEqual([ANA, SAM, 'Number 8, Kim Berg', 'Number 9, Jo Hale'])
})

test('edits a player at the same index', async () => {
  await pressLabel(ANA)
  await enterText('Shirt number', '١٣')
  await pressLabel('Save')
  expect(getSquadLabels()).toEqual(['Number 13, Ana Costa', SAM])
})

test.each([
  ['7', 'Sam Reid already has this number'],
  ['100', 'Enter a number from 1 to 99'],
  ['x', 'Enter a number from 1 to 99'],
])('refuses the number %s', async (number, message) => {
  await pressLabel(ANA)
  await enterText('Shirt number', number)
  await pressLabel('Save')
  expect(screen.getByText(message)).toBeOnTheScreen()
})

test('deletes a player after confirmation', async () => {
  await pressLabel('More options for Ana Costa')
  await pressLabel('Delete')
  await pressLabel('Delete')
  expect(getSquadLabels()).toEqual([SAM])
})

test('deletes all players after confirmation', async () => {
  await pressLabel('Delete all players')
  await pressLabel('Delete')
  expect(getSquadLabels()).toEqual([])
})

test('reorders from the menu', async () => {
  await pressLabel('More options for Sam Reid')
  await pressLabel('Move up')
  expect(getSquadLabels()).toEqual([SAM, ANA])
})

test('reorders with an accessibility action', async () => {
  const event = { nativeEvent: { actionName: 'moveDown' } }
  fireEvent(screen.getByLabelText(ANA), 'accessibilityAction', event)
  await advanceTime(0)
  expect(getSquadLabels()).toEqual([SAM, ANA])
})

test('a squad change counts as an unsaved change of the preset', async () => {
  await pressLabel('More options for Sam Reid')
  await pressLabel('Move up')
  await pressLabel('Done')
  await pressLabel('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})
