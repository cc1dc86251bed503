import { buildEvent, buildMatch } from '../../test/matchBuilders'
import { findIncompleteCards } from './findIncompleteCards'

function findMissingDetails(...events) {
  const cards = findIncompleteCards(buildMatch({ events: events.map(buildEvent) }))
  return cards.map(({ missingDetail }) => missingDetail)
}

test.each([
  [{ type: 'yellow', playerNumber: 7 }, 'offence'],
  [{ type: 'red', offence: 'violentConduct' }, 'player'],
  [{ type: 'sinBin' }, 'playerAndOffence'],
])('%j lacks its %s', (event, expectedDetail) => {
  expect(findMissingDetails(event)).toEqual([expectedDetail])
})

test('a name without a number identifies the recipient', () => {
  expect(findMissingDetails({ type: 'yellow', playerName: 'Holt', offence: 'dissent' })).toEqual([])
})

test('ignores a deleted card', () => {
  expect(findMissingDetails({ type: 'red', deleted: true })).toEqual([])
})

test('ignores a goal without a scorer', () => {
  expect(findMissingDetails({ type: 'goal' })).toEqual([])
})

test('lists a second caution once', () => {
  const firstCard = { type: 'yellow', playerNumber: 7, offence: 'dissent' }
  expect(findMissingDetails(firstCard, { type: 'yellow', playerNumber: 7 })).toEqual(['offence'])
})

test('a yellow card takes the offence of its sin bin', () => {
  const sinBin = { type: 'sinBin', playerNumber: 7, offence: 'dissent' }
  expect(findMissingDetails({ type: 'yellow', playerNumber: 7 }, sinBin)).toEqual([])
})
