import { buildKicks } from '../../test/matchBuilders'
import { getShootoutStatus } from './shootout'

test.each([
  ['', null],
  ['10 10 1', null],
  ['10 10 10', 'home'],
  ['01 01 11 0', 'away'],
  ['11 11 11 11 1', null],
  ['11 11 11 11 10', 'home'],
  ['11 11 11 11 11 1', null],
  ['11 11 11 11 11 0', null],
  ['11 11 11 11 11 00 01', 'away'],
])('the winner after "%s" is %s', (pattern, expected) => {
  expect(getShootoutStatus(buildKicks(pattern)).winner).toBe(expected)
})

test.each([
  ['11 11 11 11 0', false],
  ['11 11 11 11 10', false],
  ['11 11 11 11 00', true],
  ['11 11 11 11 11 10', true],
])('isSuddenDeath after "%s" is %s', (pattern, expected) => {
  expect(getShootoutStatus(buildKicks(pattern)).isSuddenDeath).toBe(expected)
})

test('tallies the scored kicks of each side', () => {
  expect(getShootoutStatus(buildKicks('10 11 0'))).toMatchObject({ homeScore: 2, awayScore: 1 })
})
