import { buildPreset } from '../../test/matchBuilders'
import { getPresetDigest } from './presetDigest'

const PLAYER = {
  id: 'player-1',
  presetId: 'preset-1',
  side: 'home',
  number: 7,
  name: 'Li',
  order: 0,
}

test('does not depend on key order', () => {
  const reversedPreset = Object.fromEntries(Object.entries(buildPreset()).reverse())
  expect(getPresetDigest(reversedPreset, [])).toBe(getPresetDigest(buildPreset(), []))
})

test('changes with the squad when updatedAt is the same', () => {
  expect(getPresetDigest(buildPreset(), [PLAYER])).not.toBe(getPresetDigest(buildPreset(), []))
})
