import { buildPreset } from '../../../test/matchBuilders'
import { buildPresetWithSquad } from '../../../test/presetActions'
import { createDraft, createDraftSchema, createPresetFromDraft } from './presetDraft'

function getInvalidFields(overrides) {
  const draft = createDraft(buildPreset({ squad: [], ...overrides }))
  const { error } = createDraftSchema((key) => key).safeParse(draft)
  return error?.issues.map(({ path }) => path[0]) ?? []
}

test('a preset survives conversion to a draft and back', () => {
  const preset = buildPresetWithSquad([
    [7, 'Sam Reid'],
    [1, 'Ana Costa'],
  ])
  expect(createPresetFromDraft(createDraft(preset), Date.parse(preset.updatedAt))).toEqual(preset)
})

test.each([
  ['name', '  '],
  ['periodMin', 0],
  ['periodMin', 61],
  ['periodMin', null],
  ['breakMin', 31],
  ['shortBreakMin', 31],
  ['etPeriodMin', 0],
  ['sinBinMin', 21],
  ['teamSize', 12],
  ['minPlayers', 0],
])('rejects %s = %j', (name, value) => {
  expect(getInvalidFields({ [name]: value })).toEqual([name])
})

test('accepts minPlayers equal to teamSize', () => {
  expect(getInvalidFields({ teamSize: 7, minPlayers: 7 })).toEqual([])
})
