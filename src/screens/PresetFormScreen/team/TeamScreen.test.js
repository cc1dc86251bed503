import { fireEvent, screen } from '@testing-library/react-native'

import { tapLabel, typeText } from '../../../../test/phoneActions'
import { buildPresetWithSquad, getSquadLabels, openHomeTeam } from '../../../../test/presetActions'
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
  await tapLabel('Add player')
  await typeText('Name', ' Kim Berg ')
  await tapLabel('Save')
  expect(getSquadLabels()).toEqual([ANA, SAM, 'Number 8, Kim Berg'])
})

test('adds several players without leaving the form', async () => {
  await tapLabel('Add player')
  await typeText('Name', 'Kim Berg')
  await tapLabel('Save and add another')
  await typeText('Name', 'Jo Hale')
  await tapLabel('Save')
  expect(getSquadLabels()).toEqual([ANA, SAM, 'Number 8, Kim Berg', 'Number 9, Jo Hale'])
})

test('edits a player at the same index', async () => {
  await tapLabel(ANA)
  await typeText('Shirt number', '١٣')
  await tapLabel('Save')
  expect(getSquadLabels()).toEqual(['Number 13, Ana Costa', SAM])
})

test.each([
  ['7', 'Sam Reid already has this number'],
  ['100', 'Enter a number from 1 to 99'],
  ['x', 'Enter a number from 1 to 99'],
])('refuses the number %s', async (number, message) => {
  await tapLabel(ANA)
  await typeText('Shirt number', number)
  await tapLabel('Save')
  expect(screen.getByText(message)).toBeOnTheScreen()
})

test('deletes a player after confirmation', async () => {
  await tapLabel('More options for Ana Costa')
  await tapLabel('Delete')
  await tapLabel('Delete')
  expect(getSquadLabels()).toEqual([SAM])
})

test('deletes all players after confirmation', async () => {
  await tapLabel('Delete all players')
  await tapLabel('Delete')
  expect(getSquadLabels()).toEqual([])
})

test('reorders from the menu', async () => {
  await tapLabel('More options for Sam Reid')
  await tapLabel('Move up')
  expect(getSquadLabels()).toEqual([SAM, ANA])
})

test('reorders with an accessibility action', async () => {
  const event = { nativeEvent: { actionName: 'moveDown' } }
  fireEvent(screen.getByLabelText(ANA), 'accessibilityAction', event)
  await advanceTime(0)
  expect(getSquadLabels()).toEqual([SAM, ANA])
})

test('a squad change counts as an unsaved change of the preset', async () => {
  await tapLabel('More options for Sam Reid')
  await tapLabel('Move up')
  await tapLabel('Done')
  await tapLabel('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})
