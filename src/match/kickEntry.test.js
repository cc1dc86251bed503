import { addEvent, buildMatchInShootout } from '../../test/liveMatchBuilders'
import { getNextKickSide, recordKick, setFirstKickSide, undoKick } from './kickEntry'

function takeKicks(pattern) {
  return [...pattern.replaceAll(' ', '')].reduce(
    (match, result) => recordKick(match, { scored: result === '1' }),
    setFirstKickSide(buildMatchInShootout(), 'away'),
  )
}

test('refuses a kick before the first side is chosen', () => {
  const match = buildMatchInShootout()
  expect(recordKick(match, { scored: true })).toBe(match)
})

test('alternates from the side chosen', () => {
  expect(takeKicks('11 1').kicks.map(({ side }) => side)).toEqual(['away', 'home', 'away'])
})

test('keeps the first side once a kick is taken', () => {
  expect(setFirstKickSide(takeKicks('1'), 'home').firstKickSide).toBe('away')
})

test('accepts no kick after the deciding one', () => {
  expect(takeKicks('10 10 10 1').kicks).toHaveLength(6)
})

test('continues when the deciding kick is undone', () => {
  expect(getNextKickSide(undoKick(takeKicks('10 10 10')))).toBe('home')
})

test('refuses a kicker who was sent off', () => {
  const match = addEvent(takeKicks(''), '110:00', { type: 'red', side: 'away', playerNumber: 5 })
  expect(recordKick(match, { scored: true, playerNumber: 5 })).toBe(match)
})
