import { buildPreset } from '../../../test/matchBuilders'
import { tapLabel } from '../phoneSteps'

const PLAYER_NAMES = [
  'Ana Costa',
  'Tom Hale',
  'Priya Nair',
  'Jo Whitfield',
  'Kim Berg',
  'Leo Marchetti',
  'Sam Reid',
  'Noor Haddad',
  'Maximiliane Alexandra von Hohenzollern-Sigmaringen',
  'Yuki Tanaka',
  'Ben Okoro',
]
const TEAM_SHEET =
  'Riverside U15\n1 Ana Costa (GK)\n7 Dani Ortega (C)\n12 Ali Demir\nKit Lowe\nSubs:\n14 Mo Farouk\n14 Eli Stone'

function buildSquad(names) {
  return names.map((name, order) => ({
    id: `player-${order}`,
    presetId: 'preset-1',
    side: 'home',
    number: order + 1,
    name,
    order,
  }))
}

const CUP = buildPreset({ squad: buildSquad(PLAYER_NAMES) })
const JUNIORS = buildPreset({
  id: 'preset-2',
  name: 'Saturday Juniors',
  periods: 4,
  periodMin: 12,
  teamSize: 7,
  minPlayers: 5,
  homeName: '',
  awayName: '',
  homeColors: ['#FFD60A', '#111111'],
  awayColors: ['#15803D'],
})
const LONGEST = buildPreset({
  id: 'preset-3',
  name: 'North Gloucestershire and District Sunday Morning Football League, Division Two',
  periods: 4,
  homeName: 'Borussia Mönchengladbach Altherrenmannschaft Zweite Auswahl',
  awayName: 'Wolverhampton Wanderers Community Foundation Development XI',
  homeColors: ['#14234B'],
  awayColors: ['#111111', '#FFFFFF'],
})

const tapTestId = ({ phone }, testId) => phone.getByTestId(testId).first().click()
const getField = ({ phone, t }, key) =>
  phone.getByRole('textbox', { name: t(key), exact: true }).last()

const openList = (preview) => tapTestId(preview, 'tab-presets')
const openMenu = (preview) => tapTestId(preview, 'preset-menu')
const typeText = (key, text) => (preview) => getField(preview, key).fill(text)
const openNewForm = (preview) => tapTestId(preview, 'new-preset')
const openForm = (preview) => tapTestId(preview, 'preset-card')
const openHomeTeam = (preview) => tapTestId(preview, 'team-tile-home')
const openKit = (preview) => tapTestId(preview, 'team-kit')
const openPlayerMenu = ({ phone }) => phone.getByTestId('player-menu').nth(1).click()
const scrollToEnd = ({ phone }) => phone.getByRole('switch').last().scrollIntoViewIfNeeded()

async function duplicateWhileDisconnected(preview) {
  await preview.evaluateEnvironment(({ connection }) => connection.setConnected(false))
  await openMenu(preview)
  await preview.tapPhone(preview.t('presets.list.duplicate'))
  await preview.tapPhone(preview.t('common.actions.back'))
}

const chooseBinaryFile = (preview) =>
  preview.evaluateEnvironment(({ phone }) => phone.documentPicker.setNextFile('team.xlsx', 'PK\0'))

const TO_SQUAD = [openForm, openHomeTeam]
const TO_IMPORT = [...TO_SQUAD, tapLabel('squad.importSheet')]
const previewSheet = (text) => [
  typeText('squad.import.label', text),
  tapLabel('squad.import.preview'),
]

function createScene(name, presets, steps) {
  return {
    name: `presets-${name}`,
    device: 'phone',
    setup: { presets },
    async run(preview) {
      for (const step of [openList, ...steps]) await step(preview)
    },
  }
}

export const scenes = [
  createScene('list-empty', [], []),
  createScene('list', [CUP, JUNIORS, LONGEST], [duplicateWhileDisconnected]),
  createScene('list-menu', [CUP], [openMenu]),
  createScene('list-delete', [CUP], [openMenu, tapLabel('common.actions.delete')]),
  createScene('form', [CUP], [openForm]),
  createScene('form-end', [CUP], [openForm, scrollToEnd]),
  createScene('form-longest', [LONGEST], [openForm]),
  createScene(
    'form-errors',
    [],
    [openNewForm, typeText('presets.form.halfLength', '90'), tapLabel('common.actions.save')],
  ),
  createScene('team-empty', [JUNIORS], TO_SQUAD),
  createScene('team', [CUP], TO_SQUAD),
  createScene('team-player-menu', [CUP], [...TO_SQUAD, openPlayerMenu]),
  createScene('team-kit', [CUP], [...TO_SQUAD, openKit]),
  createScene('team-kit-clash', [LONGEST], [...TO_SQUAD, openKit]),
  createScene(
    'team-player-errors',
    [CUP],
    [
      ...TO_SQUAD,
      tapLabel('squad.addPlayer'),
      typeText('squad.player.number', '7'),
      tapLabel('squad.player.addAnother'),
    ],
  ),
  createScene('import', [CUP], [...TO_IMPORT, typeText('squad.import.label', TEAM_SHEET)]),
  createScene(
    'import-file-error',
    [CUP],
    [...TO_IMPORT, chooseBinaryFile, tapLabel('squad.import.chooseFile')],
  ),
  createScene('import-preview', [CUP], [...TO_IMPORT, ...previewSheet(TEAM_SHEET)]),
  createScene('import-no-players', [CUP], [...TO_IMPORT, ...previewSheet('Ana Costa\nSam Reid')]),
]
