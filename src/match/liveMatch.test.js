import { buildPreMatch, buildRunningMatch } from '../../test/liveMatchBuilders'
import { applySubscription, changeSetup, setTossOutcome, swapColors, tossCoin } from './liveMatch'

test('keeps the squad in display order', () => {
  const squad = [
    { id: 'player-1', side: 'home', number: 9, name: 'Okafor', order: 1 },
    { id: 'player-2', side: 'home', number: 4, name: 'Reid', order: 0 },
  ]
  expect(buildPreMatch({ squad }).presetSnapshot.squad).toEqual([
    { side: 'home', number: 4, name: 'Reid' },
    { side: 'home', number: 9, name: 'Okafor' },
  ])
})

test('sets the usual minimum for a new team size', () => {
  expect(changeSetup(buildPreMatch(), { teamSize: 7 }).presetSnapshot.minPlayers).toBe(5)
})

test("keeps the preset's minimum when another field changes", () => {
  const match = changeSetup(buildPreMatch({ minPlayers: 9 }), { periodMin: 30 })
  expect(match.presetSnapshot.minPlayers).toBe(9)
})

test('refuses a change of format after the kickoff', () => {
  const match = buildRunningMatch()
  expect(changeSetup(match, { periods: 4 })).toBe(match)
})

test('swaps the colours and keeps the names', () => {
  expect(swapColors(buildPreMatch()).presetSnapshot).toMatchObject({
    homeName: 'Riverside',
    homeColors: ['#1D4ED8'],
    awayColors: ['#C8202F', '#FFFFFF'],
  })
})

test.each([
  [0.49, 'heads'],
  [0.5, 'tails'],
])('tosses %d as %s', (fraction, expected) => {
  expect(tossCoin(buildPreMatch(), fraction).coinToss).toBe(expected)
})

test('clears the outcome when the coin is tossed again', () => {
  const match = setTossOutcome(buildPreMatch(), { tossWinner: 'home', kickoffSide: 'away' })
  expect(tossCoin(match, 0)).toMatchObject({ tossWinner: null, kickoffSide: null })
})

test('applies a lapse before the kickoff', () => {
  expect(applySubscription(buildPreMatch(), false).isScoreRecorded).toBe(false)
})

test('holds a subscription that lapses after the kickoff', () => {
  expect(applySubscription(buildRunningMatch(), false).isScoreRecorded).toBe(true)
})
