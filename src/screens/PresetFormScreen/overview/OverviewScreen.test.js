import { screen } from '@testing-library/react-native'

import { buildPreset } from '../../../../test/matchBuilders'
import { tapLabel, typeText } from '../../../../test/phoneActions'
import { openPresetForm } from '../../../../test/presetActions'

test('a saved change is listed after a restart', async () => {
  const { restartApp } = await openPresetForm()
  await tapLabel('Decrease Each half')
  await tapLabel('Save')
  await restartApp('phone')
  await tapLabel('Presets')
  expect(screen.getByText('2 × 44 min')).toBeOnTheScreen()
})

test('a shortcut fills in the period length', async () => {
  await openPresetForm()
  await tapLabel('9 v 9')
  expect(screen.getByLabelText('Each half')).toHaveDisplayValue('30')
})

test('a length outside its range is refused beside the field', async () => {
  await openPresetForm()
  await typeText('Each half', '61')
  await tapLabel('Save')
  expect(screen.getByText('Choose between 1 and 60 minutes')).toBeOnTheScreen()
})

test('a minimum above the team size is refused', async () => {
  await openPresetForm(buildPreset({ minPlayers: 11 }))
  await tapLabel('Decrease Players a side')
  expect(screen.getByText(/cannot be more than the 10 players/)).toBeOnTheScreen()
})

test('an invalid field of a disabled option is shown on saving', async () => {
  await openPresetForm()
  await typeText('Each extra period', '')
  await tapLabel('Extra time')
  await tapLabel('Save')
  expect(screen.getByText('Choose between 1 and 30 minutes')).toBeOnTheScreen()
})

test('similar kits show a notice', async () => {
  await openPresetForm(buildPreset({ awayColors: ['#C8202F'] }))
  expect(screen.getByText(/These kits clash/)).toBeOnTheScreen()
})

test('leaving an edited form asks first', async () => {
  await openPresetForm()
  await tapLabel('Penalty shoot-out')
  await tapLabel('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('discarding leaves the preset unchanged', async () => {
  await openPresetForm()
  await tapLabel('5 v 5')
  await tapLabel('Back')
  await tapLabel('Discard')
  expect(screen.getByText('11-a-side')).toBeOnTheScreen()
})

test('a failed save keeps the form open with its values', async () => {
  const { environment } = await openPresetForm()
  await typeText('Preset name', 'League')
  environment.phone.keyValueStorage.faults.isDiskFull = true
  await tapLabel('Save')
  expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('League')
})
