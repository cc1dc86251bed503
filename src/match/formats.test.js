import { getFormatChanges, getPeriodCountChanges, getTeamSizeChanges } from './formats'

const PRESET = { periods: 2, periodMin: 45, teamSize: 11, minPlayers: 7 }

test('the 7-a-side shortcut sets the team size, the minimum and the timings', () => {
  expect(getFormatChanges(PRESET, 7)).toEqual({
    teamSize: 7,
    minPlayers: 5,
    periodMin: 25,
    breakMin: 10,
  })
})

test('a shortcut uses the length of a quarter for a match in quarters', () => {
  expect(getFormatChanges({ ...PRESET, periods: 4 }, 7).periodMin).toBe(12)
})

test('changing to quarters shortens the usual period length', () => {
  expect(getPeriodCountChanges(PRESET, 4)).toEqual({ periods: 4, periodMin: 20 })
})

test('changing to quarters keeps a custom period length', () => {
  expect(getPeriodCountChanges({ ...PRESET, periodMin: 10 }, 4)).toEqual({ periods: 4 })
})

test('the usual minimum follows the team size', () => {
  expect(getTeamSizeChanges(PRESET, 6)).toEqual({ teamSize: 6, minPlayers: 4 })
})

test('a custom minimum does not follow the team size', () => {
  expect(getTeamSizeChanges({ ...PRESET, minPlayers: 9 }, 10)).toEqual({ teamSize: 10 })
})
