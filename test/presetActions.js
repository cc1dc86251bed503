import { screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { buildPreset } from './matchBuilders'
import { tapLabel, tapTestId } from './phoneActions'
import { renderApps } from './renderApps'

// The squad list follows its scroll view by native tag, which the preset's mock does not have.
ScrollView.prototype.getScrollableNode.mockReturnValue(1)

/** Returns a preset whose home squad is `players`, given as [number, name] pairs. */
export function buildPresetWithSquad(players) {
  const squad = players.map(([number, name], order) => ({
    id: `player-${number}`,
    presetId: 'preset-1',
    side: 'home',
    number,
    name,
    order,
  }))
  return buildPreset({ squad })
}

/** Renders the apps, as renderApps does, with the Presets tab open. */
export async function openPresetList(options) {
  const apps = await renderApps({ devices: ['phone'], ...options })
  await tapLabel('Presets')
  return apps
}

/** Renders the phone with the form of `preset` open. */
export async function openPresetForm(preset = buildPreset()) {
  const apps = await openPresetList({ presets: [preset] })
  await tapTestId('preset-card')
  return apps
}

export async function openHomeTeam(preset) {
  const apps = await openPresetForm(preset)
  await tapLabel(/^Home team/)
  return apps
}

export function getSquadLabels() {
  return screen
    .queryAllByTestId('player-row')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
}
