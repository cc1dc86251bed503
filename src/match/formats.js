import { DEFAULT_MIN_PLAYERS } from './presets'

/** Usual timings by team size. `periodMinByCount` is keyed by the number of periods. */
export const FORMATS = [
  { teamSize: 11, periodMinByCount: { 2: 45, 4: 20 }, breakMin: 15 },
  { teamSize: 9, periodMinByCount: { 2: 30, 4: 15 }, breakMin: 10 },
  { teamSize: 7, periodMinByCount: { 2: 25, 4: 12 }, breakMin: 10 },
  { teamSize: 5, periodMinByCount: { 2: 20, 4: 10 }, breakMin: 5 },
]

function findFormat(teamSize) {
  return FORMATS.find((format) => format.teamSize === teamSize)
}

/** Returns the fields that the shortcut for teamSize sets. Halves or quarters stay as they are. */
export function getFormatChanges(preset, teamSize) {
  const { periodMinByCount, breakMin } = findFormat(teamSize)
  return {
    teamSize,
    minPlayers: DEFAULT_MIN_PLAYERS[teamSize],
    periodMin: periodMinByCount[preset.periods],
    breakMin,
  }
}

/** The period length follows the number of periods, unless the user has changed it. */
export function getPeriodCountChanges(preset, periods) {
  const periodMinByCount = findFormat(preset.teamSize)?.periodMinByCount
  const hasUsualLength = preset.periodMin === periodMinByCount?.[preset.periods]
  return hasUsualLength ? { periods, periodMin: periodMinByCount[periods] } : { periods }
}

/** The minimum follows the team size, unless the user has changed it. */
export function getTeamSizeChanges(preset, teamSize) {
  const hasUsualMinimum = preset.minPlayers === DEFAULT_MIN_PLAYERS[preset.teamSize]
  return hasUsualMinimum && teamSize in DEFAULT_MIN_PLAYERS
    ? { teamSize, minPlayers: DEFAULT_MIN_PLAYERS[teamSize] }
    : { teamSize }
}
