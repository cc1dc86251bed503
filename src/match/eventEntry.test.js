import {
  addEvent,
  buildMatchInBreak,
  buildMatchInShootout,
  buildRunningMatch,
  parseTimeMs,
} from '../../test/liveMatchBuilders'
import {
  getAvailableEventTypes,
  getCrownUndoableEvent,
  redoEvent,
  undoEvent,
  updateEvent,
} from './eventEntry'

const GOAL = { type: 'goal' }
const SQUAD = [{ side: 'home', number: 9, name: 'Okafor', order: 0 }]

const buildTwoGoalMatch = () => addEvent(addEvent(buildRunningMatch(), '1:00', GOAL), '2:00', GOAL)
const buildRedCardMatch = (match = buildRunningMatch()) =>
  addEvent(match, '5:00', { type: 'red', playerNumber: 7 })
const getDeletedFlags = ({ events }) => events.map(({ deleted }) => deleted)

test.each([
  ['in play', buildRunningMatch(), ['yellow', 'red', 'goal', 'sub', 'sinBin']],
  ['with sinBinMin 0', buildRunningMatch({ sinBinMin: 0 }), ['yellow', 'red', 'goal', 'sub']],
  ['at half-time', buildMatchInBreak(1), ['yellow', 'red', 'sub', 'sinBin']],
  ['after extra time', buildMatchInBreak(4), ['yellow', 'red']],
  ['in the shoot-out', buildMatchInShootout(), ['yellow', 'red']],
  ['for a free user', buildRunningMatch({ isScoreRecorded: false }), []],
])('lists the event types available %s', (_description, match, expected) => {
  expect(getAvailableEventTypes(match)).toEqual(expected)
})

describe('recordEvent', () => {
  test("takes the name from that side's squad", () => {
    const match = addEvent(buildRunningMatch({ squad: SQUAD }), '1:00', {
      ...GOAL,
      playerNumber: 9,
    })
    expect(match.events[0].playerName).toBe('Okafor')
  })

  test.each([
    ['a goal by', { type: 'goal', playerNumber: 7 }],
    ['bringing on', { type: 'sub', playerNumber: 8, playerInNumber: 7 }],
  ])('refuses %s a player who was sent off', (_description, fields) => {
    const match = buildRedCardMatch()
    expect(addEvent(match, '6:00', fields)).toBe(match)
  })

  test('refuses to substitute a player for the same player', () => {
    const match = buildRunningMatch()
    expect(addEvent(match, '6:00', { type: 'sub', playerNumber: 8, playerInNumber: 8 })).toBe(match)
  })

  test('allows a return substitution', () => {
    const sub = { type: 'sub', playerNumber: 8, playerInNumber: 12 }
    const returnSub = { type: 'sub', playerNumber: 12, playerInNumber: 8 }
    const match = addEvent(addEvent(buildRunningMatch(), '5:00', sub), '9:00', returnSub)
    expect(match.events).toHaveLength(2)
  })
})

test('credits an earlier goal to a player who was sent off later', () => {
  const match = updateEvent(buildRedCardMatch(buildTwoGoalMatch()), 'event-1', { playerNumber: 7 })
  expect(match.events[0].playerNumber).toBe(7)
})

describe('undo and redo', () => {
  test('undo soft-deletes the last event', () => {
    expect(getDeletedFlags(undoEvent(buildTwoGoalMatch()))).toEqual([false, true])
  })

  test('redo restores the event undone last', () => {
    const match = redoEvent(undoEvent(undoEvent(buildTwoGoalMatch())))
    expect(getDeletedFlags(match)).toEqual([false, true])
  })

  test('a new event ends redo', () => {
    const match = addEvent(undoEvent(buildTwoGoalMatch()), '3:00', GOAL)
    expect(redoEvent(match)).toBe(match)
  })
})

describe('getCrownUndoableEvent', () => {
  test('returns an event entered 2 minutes ago', () => {
    expect(getCrownUndoableEvent(buildTwoGoalMatch(), parseTimeMs('4:00')).id).toBe('event-2')
  })

  test('returns null after 2 minutes', () => {
    expect(getCrownUndoableEvent(buildTwoGoalMatch(), parseTimeMs('4:01'))).toBeNull()
  })

  test('does not reach the event before the one undone', () => {
    expect(getCrownUndoableEvent(undoEvent(buildTwoGoalMatch()), parseTimeMs('2:10'))).toBeNull()
  })
})
