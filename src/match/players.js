import { getElapsedSec, getRunningSec } from './clocks'
import { SECONDS_PER_MINUTE } from './constants'
import {
  countRecipients,
  getCautions,
  getRecipientKey,
  getSanctions,
  isSanction,
  isSendingOff,
  resolveSecondCautions,
} from './discipline'
import { sortEvents } from './events'
import { mapSides } from './sides'

function getRunningSecSince(match, { periodIndex, clockSec }, nowMs) {
  const totalSec = match.periods
    .slice(periodIndex)
    .reduce((sumSec, period) => sumSec + getRunningSec(period, getElapsedSec(period, nowMs)), 0)
  return totalSec - getRunningSec(match.periods[periodIndex], clockSec)
}

/**
 * Returns the sin bins being served, the first to end first, as
 * `[{ id, side, playerNumber, playerName, remainingSec }]`. `id` is the event's.
 */
export function getActiveSinBins(match, nowMs) {
  if (match.state === 'shootout' || match.state === 'finished') return []
  const sanctions = getSanctions(match)
  const sentOffKeys = new Set(sanctions.filter(isSendingOff).map(getRecipientKey))
  const lengthSec = match.presetSnapshot.sinBinMin * SECONDS_PER_MINUTE

  return sanctions
    .filter((event) => event.type === 'sinBin' && !sentOffKeys.has(getRecipientKey(event)))
    .map((event) => ({
      id: event.id,
      side: event.side,
      playerNumber: event.playerNumber,
      playerName: event.playerName,
      remainingSec: lengthSec - getRunningSecSince(match, event, nowMs),
    }))
    .filter(({ remainingSec }) => remainingSec > 0)
}

/** Returns `{ home, away }` of `{ playerCount, isReduced, isBelowMinimum, sinBins }`. */
export function getTeamStatuses(match, nowMs) {
  const { teamSize, minPlayers } = match.presetSnapshot
  const sendingOffs = getSanctions(match).filter(
    (event) => isSendingOff(event) && event.recipientType === 'player',
  )
  const sinBins = getActiveSinBins(match, nowMs)

  return mapSides((side) => {
    const filterSide = (list) => list.filter((entry) => entry.side === side)
    const absentCount = countRecipients(filterSide([...sendingOffs, ...sinBins]))
    const playerCount = Math.max(0, teamSize - absentCount)
    return {
      playerCount,
      isReduced: playerCount < teamSize,
      isBelowMinimum: playerCount < minPlayers,
      sinBins: filterSide(sinBins),
    }
  })
}

/**
 * Returns `{ [playerNumber]: 'cautioned' | 'sentOff' }` for a side, now or, to edit the event
 * beforeEventId, as it stood before that event.
 */
export function getPlayerStatuses(match, side, beforeEventId = null) {
  const sortedEvents = sortEvents(
    match.events.filter(
      (event) => event.id === beforeEventId || (event.side === side && isSanction(event)),
    ),
  )
  const endIndex = sortedEvents.findIndex(({ id }) => id === beforeEventId)
  const events = endIndex === -1 ? sortedEvents : sortedEvents.slice(0, endIndex)
  const isShootout =
    endIndex === -1 ? match.state === 'shootout' : sortedEvents[endIndex].matchPhase === 'shootout'
  const playerEvents = events.filter(
    (event) => event.playerNumber && event.recipientType !== 'official',
  )

  const statuses = {}
  for (const { playerNumber, matchPhase } of getCautions(playerEvents, match.presetSnapshot)) {
    if ((matchPhase === 'shootout') === isShootout) statuses[playerNumber] = 'cautioned'
  }
  for (const event of resolveSecondCautions(playerEvents, match.presetSnapshot)) {
    if (isSendingOff(event)) statuses[event.playerNumber] = 'sentOff'
  }
  return statuses
}

/** Returns the squad name of a number, or null. */
export function findPlayerName(presetSnapshot, side, playerNumber) {
  const player = presetSnapshot.squad.find(
    (candidate) => candidate.side === side && candidate.number === playerNumber,
  )
  return player?.name || null
}
