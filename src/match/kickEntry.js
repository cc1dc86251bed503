import { getPlayerStatuses } from './players'
import { getShootoutStatus } from './shootout'
import { getOppositeSide } from './sides'

/** Chooses who kicks first. It can change until the first kick. */
export function setFirstKickSide(match, firstKickSide) {
  if (match.state !== 'shootout' || match.kicks.length > 0) return match
  return { ...match, firstKickSide }
}

/** Returns the side to kick; null before the first side is chosen and once there is a winner. */
export function getNextKickSide({ state, kicks, firstKickSide }) {
  if (state !== 'shootout' || !firstKickSide || getShootoutStatus(kicks).winner) return null
  return kicks.length % 2 === 0 ? firstKickSide : getOppositeSide(firstKickSide)
}

export function recordKick(match, { scored, playerNumber = null }) {
  const side = getNextKickSide(match)
  if (!side || getPlayerStatuses(match, side)[playerNumber] === 'sentOff') return match
  const kick = { matchId: match.id, order: match.kicks.length, side, playerNumber, scored }
  return { ...match, kicks: [...match.kicks, kick] }
}

export function undoKick(match) {
  if (match.state !== 'shootout' || match.kicks.length === 0) return match
  return { ...match, kicks: match.kicks.slice(0, -1) }
}
