import * as rules from '../../../../src/match'
import { applyTransition } from './applyTransition'

export const startShootout = () => applyTransition(rules.startShootout)

/** Returns to the break. Refused once a kick is recorded. */
export const cancelShootout = () => applyTransition(rules.cancelShootout)

export const setFirstKickSide = (side) =>
  applyTransition((match) => rules.setFirstKickSide(match, side))

/** `kick` is `{ scored, playerNumber? }`. Its side is getNextKickSide. */
export const recordKick = (kick) => applyTransition((match) => rules.recordKick(match, kick))

export const undoKick = () => applyTransition(rules.undoKick)
