import { buildEvent } from '../../test/matchBuilders'
import { createEvent, getScore, sortEvents } from './events'

const getSortedIds = (events) => sortEvents(events).map(({ id }) => id)

test('counts an own goal for the other side', () => {
  expect(getScore([buildEvent({ side: 'home', isOwnGoal: true })])).toEqual({ home: 0, away: 1 })
})

test('does not count a deleted goal', () => {
  expect(getScore([buildEvent(), buildEvent({ deleted: true })])).toEqual({ home: 1, away: 0 })
})

test('sorts first-half added time before the start of the second half', () => {
  const events = [
    buildEvent({ id: 'second', periodIndex: 1, clockSec: 5 }),
    buildEvent({ id: 'first', periodIndex: 0, clockSec: 2900 }),
  ]
  expect(getSortedIds(events)).toEqual(['first', 'second'])
})

test('sorts play before the break and the break before the shoot-out', () => {
  const events = ['shootout', 'break', 'play'].map((id) => buildEvent({ id, matchPhase: id }))
  expect(getSortedIds(events)).toEqual(['play', 'break', 'shootout'])
})

test('keeps the order of entry within one second', () => {
  expect(getSortedIds([buildEvent({ id: 'b' }), buildEvent({ id: 'a' })])).toEqual(['b', 'a'])
})

test('gives an undefined field its default', () => {
  expect(createEvent({ type: 'goal', playerNumber: undefined }).playerNumber).toBeNull()
})
