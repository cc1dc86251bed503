import { fireEvent, screen } from '@testing-library/react-native'

import { buildMatch, buildPreset } from '../../../test/matchBuilders'
import { tapLabel } from '../../../test/phoneActions'
import { openPresetList } from '../../../test/presetActions'

const presets = [buildPreset()]

async function requestDeletion() {
  await tapLabel('More options for County Cup')
  await tapLabel('Delete')
}

test('shows an empty state without presets', async () => {
  await openPresetList()
  expect(screen.getByText('No presets yet')).toBeOnTheScreen()
})

test('shows that a preset is waiting while the watch is out of reach', async () => {
  await openPresetList({ presets, prepare: ({ connection }) => connection.setConnected(false) })
  expect(screen.getByText('Waiting for your watch')).toBeOnTheScreen()
})

test('opens the menu on a long press', async () => {
  await openPresetList({ presets })
  fireEvent(screen.getByTestId('preset-card'), 'longPress')
  expect(screen.getByLabelText('Duplicate')).toBeOnTheScreen()
})

test('opens a duplicate for editing', async () => {
  await openPresetList({ presets })
  await tapLabel('More options for County Cup')
  await tapLabel('Duplicate')
  expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('County Cup (copy)')
})

test('keeps the preset when the deletion is cancelled', async () => {
  await openPresetList({ presets })
  await requestDeletion()
  await tapLabel('Cancel')
  expect(screen.getByTestId('preset-card')).toBeOnTheScreen()
})

test('leaves past matches unchanged when their preset is deleted', async () => {
  await openPresetList({ presets, matches: [buildMatch()] })
  await requestDeletion()
  await tapLabel('Delete')
  await tapLabel('Matches')
  expect(screen.getByText('Riverside')).toBeOnTheScreen()
})
