import { buildPreset } from '../../../test/matchBuilders'
import { duplicatePreset } from './duplicatePreset'

function createCopy(overrides) {
  const ids = ['new-1', 'new-2']
  return duplicatePreset(buildPreset({ squad: [], ...overrides }), {
    formatName: (name) => `${name} (copy)`,
    createId: () => ids.shift(),
    wallMs: 0,
  })
}

test('gives the players new identifiers under the new preset', () => {
  const squad = [{ id: 'player-1', presetId: 'preset-1', number: 7 }]
  expect(createCopy({ squad }).squad).toEqual([{ id: 'new-2', presetId: 'new-1', number: 7 }])
})

test('shortens a name that would exceed 80 characters', () => {
  expect(createCopy({ name: 'a'.repeat(80) }).name).toBe(`${'a'.repeat(73)} (copy)`)
})
