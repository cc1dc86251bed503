import { act } from '@testing-library/react-native'

import { buildPreset } from '../../../../test/matchBuilders'
import { advanceTime, renderApps } from '../../../../test/renderApps'
import {
  endPeriod,
  getWatchElement,
  openControls,
  queryWatchElement,
  recordEvent,
  startPresetMatch,
  tapWatch,
} from '../../../../test/watchActions'

const SQUAD = [
  { id: 'player-1', presetId: 'preset-1', side: 'away', number: 5, name: 'Kim Berg', order: 0 },
]

let environment

beforeEach(async () => {
  ;({ environment } = await renderApps({ presets: [buildPreset({ squad: SQUAD })] }))
  await startPresetMatch('preset-1')
})

async function openEventList() {
  await openControls()
  await tapWatch('open-events')
}

async function getLatestEventRow() {
  await openEventList()
  return getWatchElement('event-0')
}

test('a caution with a shirt number takes three taps', async () => {
  await tapWatch('team-home', 'event-type-yellow', 'player-7')
  expect(await getLatestEventRow()).toHaveAccessibleName('RIV · 1′, Caution · #7')
})

test('the time is that of the tap on the team', async () => {
  await advanceTime(55_000)
  await tapWatch('team-home', 'event-type-goal')
  await advanceTime(10_000)
  await tapWatch('player-9')
  expect(await getLatestEventRow()).toHaveAccessibleName('RIV · 1′, Goal · #9')
})

test('an own goal counts for the tapped team', async () => {
  await tapWatch('team-home', 'event-type-goal', 'own-goal', 'player-5')
  expect(getWatchElement('score-home')).toHaveTextContent('1')
})

test.each([
  [
    'the team of an own goal’s player',
    ['event-type-goal', 'own-goal', 'player-5'],
    'Own goal · OAK · #5',
  ],
  [
    'a team official',
    ['event-type-red', 'bench', 'recipient-official'],
    'Sending-off · RIV · Team official',
  ],
  [
    'both players of a substitution',
    ['event-type-sub', 'player-9', 'player-unknown'],
    'Substitution · RIV · #9 off, ? on',
  ],
])('the notice names %s', async (_description, ids, expectedText) => {
  await tapWatch('team-home', ...ids)
  expect(getWatchElement('notice')).toHaveTextContent(expectedText)
})

test('an own goal is listed under its player, who is an opponent', async () => {
  await tapWatch('team-home', 'event-type-goal', 'own-goal', 'player-5')
  expect(await getLatestEventRow()).toHaveAccessibleName('OAK · 1′, Own goal · #5 Kim Berg')
})

test('a substitution asks for the player leaving, then the player entering', async () => {
  await recordEvent({ side: 'home', type: 'sub', playerNumber: 9, playerInNumber: 44 })
  expect(await getLatestEventRow()).toHaveAccessibleName('RIV · 1′, Substitution · #9 off, #44 on')
})

test.each([
  ['a substitute', ['recipient-substitute', 'player-14']],
  ['an official', ['recipient-official']],
])('a red card for %s leaves the player count unchanged', async (_recipient, ids) => {
  await tapWatch('team-home', 'event-type-red', 'bench', ...ids)
  expect(getWatchElement('team-home')).toHaveTextContent('RIV0')
})

test('a break offers no goal', async () => {
  await endPeriod()
  await tapWatch('team-home')
  expect(queryWatchElement('event-type-goal')).toBeNull()
})

test('a card in a break is listed under the break', async () => {
  await endPeriod()
  await recordEvent({ side: 'home', type: 'yellow', playerNumber: 3 })
  expect(await getLatestEventRow()).toHaveAccessibleName('RIV · Break, Caution · #3')
})

describe('an unfinished entry', () => {
  test('closes after 20 s without a type', async () => {
    await tapWatch('team-home')
    await advanceTime(20_000)
    await openEventList()
    expect(queryWatchElement('event-0')).toBeNull()
  })

  test('is saved without a player 20 s after its type', async () => {
    await tapWatch('team-home', 'event-type-goal')
    await advanceTime(20_000)
    expect(getWatchElement('score-home')).toHaveTextContent('1')
  })

  test('stays open while the crown scrolls', async () => {
    await tapWatch('team-home', 'event-type-goal')
    await advanceTime(15_000)
    await act(async () => environment.watch.crown.rotate(-1))
    await advanceTime(15_000)
    expect(getWatchElement('player-screen')).toBeOnTheScreen()
  })

  test('is saved when the wrist is lowered', async () => {
    await tapWatch('team-home', 'event-type-goal')
    await act(async () => environment.watch.ambient.setAmbient(true))
    expect(getWatchElement('ambient-score-home')).toHaveTextContent('1')
  })

  test('loses its type on the back gesture', async () => {
    await tapWatch('team-home', 'event-type-goal')
    await act(async () => environment.watch.backGesture.goBack())
    await advanceTime(20_000)
    expect(getWatchElement('score-home')).toHaveTextContent('0')
  })
})

describe('the player picker', () => {
  test('marks a cautioned player', async () => {
    await recordEvent({ side: 'away', type: 'yellow', playerNumber: 5 })
    await tapWatch('team-away', 'event-type-goal')
    expect(getWatchElement('player-5')).toHaveAccessibleName('5 · Kim Berg · Cautioned')
  })

  test('refuses a player who was sent off', async () => {
    await recordEvent({ side: 'home', type: 'red', playerNumber: 4 })
    await tapWatch('team-home', 'event-type-goal')
    expect(getWatchElement('player-4')).toBeDisabled()
  })

  test('says on the keypad that a player was sent off', async () => {
    await recordEvent({ side: 'home', type: 'red', playerNumber: 4 })
    await tapWatch('team-home', 'event-type-goal', 'open-keypad', 'key-4')
    expect(getWatchElement('keypad-error')).toHaveTextContent('Sent off')
  })

  test('lists a high number once it has been used', async () => {
    await recordEvent({ side: 'home', type: 'yellow', playerNumber: 77 })
    await tapWatch('team-home', 'event-type-goal')
    expect(getWatchElement('player-77')).toBeOnTheScreen()
  })
})

test('Undo on the second-caution screen keeps the player on', async () => {
  await recordEvent({ side: 'home', type: 'yellow', playerNumber: 7 })
  await recordEvent({ side: 'home', type: 'yellow', playerNumber: 7 })
  await tapWatch('sending-off-undo')
  expect(getWatchElement('team-home')).toHaveTextContent('RIV0')
})

describe('the event list', () => {
  beforeEach(async () => {
    await recordEvent({ side: 'home', type: 'yellow' })
    await openEventList()
    await tapWatch('event-0')
  })

  test('sets the player afterwards', async () => {
    await tapWatch('edit-player', 'player-8', 'back')
    expect(getWatchElement('event-0')).toHaveAccessibleName('RIV · 1′, Caution · #8')
  })

  test('sets the offence of a card', async () => {
    await tapWatch('edit-offence', 'offence-dissent')
    expect(getWatchElement('edit-offence')).toHaveAccessibleName('Offence, Dissent')
  })

  test('says what it deleted', async () => {
    await tapWatch('delete-event')
    expect(getWatchElement('notice')).toHaveTextContent('Removed: Caution · RIV')
  })
})
