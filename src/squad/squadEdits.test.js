import { getNextFreeNumber, mergePlayers, movePlayer } from './squadEdits'

const ANA = { number: 1, name: 'Ana' }
const SAM = { number: 7, name: 'Sam' }
const KIM = { number: 9, name: 'Kim' }

test('mergePlayers appends players with new numbers', () => {
  expect(mergePlayers([SAM], [ANA])).toEqual([SAM, ANA])
})

test('mergePlayers replaces the holder of a number at the same index', () => {
  const jo = { number: 1, name: 'Jo' }
  expect(mergePlayers([ANA, SAM], [jo])).toEqual([jo, SAM])
})

test('movePlayer moves a player to toIndex', () => {
  expect(movePlayer([ANA, SAM, KIM], 0, 2)).toEqual([SAM, KIM, ANA])
})

test.each([
  ['starts at 1', [], 1],
  ['follows the last player', [1, 7], 8],
  ['skips a taken number', [8, 7], 9],
  ['wraps after 99', [1, 99], 2],
  ['is null for a full squad', Array.from({ length: 99 }, (_, index) => index + 1), null],
])('getNextFreeNumber %s', (_, numbers, expected) => {
  expect(getNextFreeNumber(numbers.map((number) => ({ number })))).toBe(expected)
})
