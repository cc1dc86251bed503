import { SIDES } from './constants'
import { getOppositeSide, mapSides } from './sides'

export const SHOOTOUT_ROUND_COUNT = 5

function countGoals(kicks) {
  return kicks.filter(({ scored }) => scored).length
}

/** Returns `{ homeScore, awayScore, isSuddenDeath, winner }`. `winner` is null until decided. */
export function getShootoutStatus(kicks) {
  const kicksBySide = mapSides((side) => kicks.filter((kick) => kick.side === side))
  const scores = mapSides((side) => countGoals(kicksBySide[side]))
  // Each round of sudden death adds one kick for both sides, so one rule decides both stages.
  const roundCount = Math.max(
    SHOOTOUT_ROUND_COUNT,
    kicksBySide.home.length,
    kicksBySide.away.length,
  )
  const winner = SIDES.find((side) => {
    const opponent = getOppositeSide(side)
    return scores[side] - scores[opponent] > roundCount - kicksBySide[opponent].length
  })
  const initialKicks = mapSides((side) => kicksBySide[side].slice(0, SHOOTOUT_ROUND_COUNT))

  return {
    homeScore: scores.home,
    awayScore: scores.away,
    isSuddenDeath:
      SIDES.every((side) => initialKicks[side].length === SHOOTOUT_ROUND_COUNT) &&
      countGoals(initialKicks.home) === countGoals(initialKicks.away),
    winner: winner ?? null,
  }
}
