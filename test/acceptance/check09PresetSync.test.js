import { act, screen, within } from '@testing-library/react-native'

import { buildPreset } from '../matchBuilders'
import { tapElement, tapLabel, typeText } from '../phoneActions'
import { openPresetList } from '../presetActions'

const devices = ['phone', 'watch']

async function addSecondColor(teamLabel, colorName) {
  await tapLabel(teamLabel)
  await tapLabel(/^Kit/)
  await tapElement(within(screen.getByTestId('second-color')).getByLabelText(colorName))
  await tapLabel('Done')
  await tapLabel('Done')
}

async function createPresetWithTwoColorKits() {
  await tapLabel('New preset')
  await typeText('Preset name', 'County Cup')
  await addSecondColor(/^Home team/, 'White')
  await addSecondColor(/^Away team/, 'Yellow')
  await tapLabel('Save')
}

test('a saved preset with two-colour kits appears on the watch start list', async () => {
  const { watch } = await openPresetList({ devices, subscription: 'free' })
  await createPresetWithTwoColorKits()
  expect(watch.getByText('County Cup')).toBeOnTheScreen()
})

test('the watch draws both colours of both kits', async () => {
  const { watch } = await openPresetList({ devices })
  await createPresetWithTwoColorKits()
  const kits = watch.getByTestId(/^watch-preset-/).findAll(({ props }) => props.colors)
  expect(kits.map(({ props }) => props.colors)).toEqual([
    ['#C8202F', '#FFFFFF'],
    ['#1D4ED8', '#FFD60A'],
  ])
})

test('a preset saved while the watch is out of reach arrives on reconnection', async () => {
  const { environment, watch } = await openPresetList({ devices })
  await act(async () => environment.connection.setConnected(false))
  await tapLabel('New preset')
  await typeText('Preset name', 'County Cup')
  await tapLabel('Save')
  await act(async () => environment.connection.setConnected(true))
  expect(watch.getByText('County Cup')).toBeOnTheScreen()
})

test('a deleted preset leaves the watch start list', async () => {
  const { watch } = await openPresetList({ devices, presets: [buildPreset()] })
  await tapLabel('More options for County Cup')
  await tapLabel('Delete')
  await tapLabel('Delete')
  expect(watch.queryByText('County Cup')).toBeNull()
})

test('the phone shows that the watch has the preset', async () => {
  const { phone } = await openPresetList({ devices, presets: [buildPreset()] })
  expect(phone.getByText('On your watch')).toBeOnTheScreen()
})
