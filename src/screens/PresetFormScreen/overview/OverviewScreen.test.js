import { screen } from '@testing-library/react-native'

import { buildPreset } from '../../../../test/matchBuilders'
import { enterText, openPresetForm, pressLabel } from '../../../../test/presetActions'

test('a saved change is listed after a restart', async () => {
  const { restartApp } = await openPresetForm()
  await pressLabel('Decrease Each half')
  await pressLabel('Save')
  await restartApp('phone')
  await pressLabel('Presets')
  expect(screen.getByText('2 × 44 min')).toBeOnTheScreen()
})

test('a shortcut fills in the period length', async () => {
  await openPresetForm()
  await pressLabel('9 v 9')
  expect(screen.getByLabelText('Each half')).toHaveDisplayValue('30')
})

test('a length outside its range is refused beside the field', async () => {
  await openPresetForm()
  await enterText('Each half', '61')
  await pressLabel('Save')
  expect(screen.getByText('Choose between 1 and 60 minutes')).toBeOnTheScreen()
})

test('a minimum above the team size is refused', async () => {
  await openPresetForm(buildPreset({ minPlayers: 11 }))
  await pressLabel('Decrease Players a side')
  expect(screen.getByText(/cannot be more than the 10 players/)).toBeOnTheScreen()
})

test('an invalid field of a disabled option is shown on saving', async () => {
  await openPresetForm()
  await enterText('Each extra period', '')
  await pressLabel('Extra time')
  await pressLabel('Save')
  expect(screen.getByText('Choose between 1 and 30 minutes')).toBeOnTheScreen()
})

test('similar kits show a notice', async () => {
  await openPresetForm(buildPreset({ awayColors: ['#C8202F'] }))
  expect(screen.getByText(/These kits clash/)).toBeOnTheScreen()
})

test('leaving an edited form asks first', async () => {
  await openPresetForm()
  await pressLabel('Penalty shoot-out')
  await pressLabel('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('discarding leaves the preset unchanged', async () => {
  await openPresetForm()
  await pressLabel('5 v 5')
  await pressLabel('Back')
  await pressLabel('Discard')
  expect(screen.getByText('11-a-side')).toBeOnTheScreen()
})

test('a failed save keeps the form open with its values', async () => {
  const { environment } = await openPresetForm()
  await enterText('Preset name', 'League')
  environment.phone.keyValueStorage.faults.isDiskFull = true
  await pressLabel('Save')
  expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('League')
})
