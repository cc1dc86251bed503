import { createPresetSnapshot, DEFAULT_MIN_PLAYERS } from './presets'

/**
 * A match while it is on the watch. Every transition is a pure function that returns a new match,
 * or the same object when the rules refuse it.
 *
 * @typedef {object} LiveMatch
 * @property {string} id
 * @property {object} presetSnapshot
 * @property {'pre'|'running'|'paused'|'break'|'shootout'|'finished'} state `break` also follows
 *   the last period.
 * @property {boolean} isScoreRecorded True once a subscription was active during this match.
 * @property {boolean} isUnlockedAfterKickoff
 * @property {LivePeriod[]} periods
 * @property {object[]} events In order of entry, deleted events included.
 * @property {string[]} redoEventIds Deleted events, the next to restore last.
 * @property {{ eventId: string, enteredMs: number } | null} lastEntry
 * @property {object[]} kicks
 * @property {'home'|'away'|null} firstKickSide
 * @property {number | null} workoutStartMs The origin of the workout samples' `t` axis.
 * @property {number | null} endedMs
 *
 * @typedef {object} LivePeriod
 * @property {number} index
 * @property {number} kickoffMs
 * @property {number | null} endedMs
 * @property {{ startSec: number, endSec: number | null }[]} pauses
 * @property {number} addedAdjustmentMin
 */

/** @returns {LiveMatch} */
export function createLiveMatch({ id, preset, isScoreRecorded }) {
  return {
    id,
    presetSnapshot: createPresetSnapshot(preset),
    state: 'pre',
    isScoreRecorded,
    isUnlockedAfterKickoff: false,
    coinToss: null,
    tossWinner: null,
    kickoffSide: null,
    periods: [],
    events: [],
    redoEventIds: [],
    lastEntry: null,
    kicks: [],
    firstKickSide: null,
    abandonment: null,
    workoutStartMs: null,
    endedMs: null,
  }
}

/** Returns whether the match has kicked off and is not finished. */
export function isMatchInProgress(match) {
  return match.state !== 'pre' && match.state !== 'finished'
}

/** Changes preset fields for this match only. A new `teamSize` brings its usual minimum. */
export function changeSetup(match, changes) {
  if (match.state !== 'pre') return match
  const presetSnapshot = { ...match.presetSnapshot, ...changes }
  if (presetSnapshot.teamSize !== match.presetSnapshot.teamSize) {
    presetSnapshot.minPlayers = DEFAULT_MIN_PLAYERS[presetSnapshot.teamSize]
  }
  return { ...match, presetSnapshot }
}

export function swapColors(match) {
  const { homeColors, awayColors } = match.presetSnapshot
  return changeSetup(match, { homeColors: awayColors, awayColors: homeColors })
}

/** Records a toss from a random fraction in [0, 1) and clears the outcome of an earlier toss. */
export function tossCoin(match, fraction) {
  if (match.state !== 'pre') return match
  const coinToss = fraction < 0.5 ? 'heads' : 'tails'
  return { ...match, coinToss, tossWinner: null, kickoffSide: null }
}

export function setTossOutcome(
  match,
  { tossWinner = match.tossWinner, kickoffSide = match.kickoffSide },
) {
  return match.state === 'pre' ? { ...match, tossWinner, kickoffSide } : match
}

/** Follows the subscription before the kickoff. After it, a subscription is held to the end. */
export function applySubscription(match, isSubscribed) {
  if (match.isScoreRecorded === isSubscribed) return match
  if (match.state === 'pre') return { ...match, isScoreRecorded: isSubscribed }
  if (!isSubscribed || match.state === 'finished') return match
  return { ...match, isScoreRecorded: true, isUnlockedAfterKickoff: true }
}
