import { getNextSteps } from './breaks'
import { isPeriodInProgress } from './clocks'
import { getRecipientKey, getSanctions } from './discipline'
import { createEvent } from './events'
import { isMatchInProgress } from './liveMatch'
import { findPlayerName, getPlayerStatuses } from './players'

const CROWN_UNDO_WINDOW_MS = 120_000

/** Returns the event types that can be recorded now. Empty without a subscription. */
export function getAvailableEventTypes(match) {
  if (!match.isScoreRecorded || !isMatchInProgress(match)) return []
  const isInPlay = isPeriodInProgress(match)
  const canPlayContinue =
    isInPlay || getNextSteps(match).some((step) => step === 'period' || step === 'extraTime')
  const types = ['yellow', 'red']
  if (isInPlay) types.push('goal')
  if (canPlayContinue) types.push('sub')
  if (canPlayContinue && match.presetSnapshot.sinBinMin > 0) types.push('sinBin')
  return types
}

function addPlayerNames(event, presetSnapshot) {
  const isOfficial = event.recipientType === 'official'
  return {
    ...event,
    playerName: isOfficial ? null : findPlayerName(presetSnapshot, event.side, event.playerNumber),
    playerInName: findPlayerName(presetSnapshot, event.side, event.playerInNumber),
  }
}

function hasValidPlayers(match, event) {
  const { id, type, side, playerNumber, playerInNumber, recipientType } = event
  const isCard = type === 'yellow' || type === 'red'
  if (!isCard && recipientType !== 'player') return false
  if (playerNumber !== null && playerNumber === playerInNumber) return false
  const statuses = getPlayerStatuses(match, side, id)
  return statuses[playerNumber] !== 'sentOff' && statuses[playerInNumber] !== 'sentOff'
}

/**
 * Adds an event. `fields` has id, type, side, the result of getMatchTime and any optional event
 * fields; names come from the squad. Refuses an unavailable type and a player who was sent off.
 */
export function recordEvent(match, fields, nowMs) {
  const event = addPlayerNames(createEvent({ ...fields, matchId: match.id }), match.presetSnapshot)
  if (!getAvailableEventTypes(match).includes(event.type) || !hasValidPlayers(match, event)) {
    return match
  }
  return {
    ...match,
    events: [...match.events, event],
    redoEventIds: [],
    lastEntry: { eventId: event.id, enteredMs: nowMs },
  }
}

export function findEvent(match, eventId) {
  return match.events.find(({ id }) => id === eventId) ?? null
}

function replaceEvent(match, event) {
  return { ...match, events: match.events.map((other) => (other.id === event.id ? event : other)) }
}

/** Changes the players, recipientType or offence of an event. */
export function updateEvent(match, eventId, changes) {
  const event = findEvent(match, eventId)
  if (!event || !isMatchInProgress(match)) return match
  const updatedEvent = addPlayerNames({ ...event, ...changes }, match.presetSnapshot)
  return hasValidPlayers(match, updatedEvent) ? replaceEvent(match, updatedEvent) : match
}

/** Soft-deletes an event, so that redoEvent can restore it. */
export function deleteEvent(match, eventId) {
  const event = findEvent(match, eventId)
  if (!event || event.deleted || !isMatchInProgress(match)) return match
  const redoEventIds = [...match.redoEventIds, eventId]
  return { ...replaceEvent(match, { ...event, deleted: true }), redoEventIds }
}

/** Returns the event that undoEvent would delete, the last one entered, or null. */
export function getUndoableEvent(match) {
  return match.events.filter(({ deleted }) => !deleted).pop() ?? null
}

/** Returns the event that redoEvent would restore, or null. */
export function getRedoableEvent(match) {
  return findEvent(match, match.redoEventIds[match.redoEventIds.length - 1])
}

/** Returns the most recent entry if it is not deleted and at most 2 minutes old, or null. */
export function getCrownUndoableEvent(match, nowMs) {
  if (!match.lastEntry || nowMs - match.lastEntry.enteredMs > CROWN_UNDO_WINDOW_MS) return null
  const event = findEvent(match, match.lastEntry.eventId)
  return event.deleted ? null : event
}

export function undoEvent(match) {
  return deleteEvent(match, getUndoableEvent(match)?.id)
}

export function redoEvent(match) {
  const event = getRedoableEvent(match)
  if (!event || !isMatchInProgress(match)) return match
  const redoEventIds = match.redoEventIds.slice(0, -1)
  return { ...replaceEvent(match, { ...event, deleted: false }), redoEventIds }
}

function getSecondCautions(match) {
  return getSanctions(match).filter(({ type }) => type === 'secondYellowRed')
}

/** Returns the second caution of a player who had none in previousMatch, or null. */
export function findNewSecondCaution(previousMatch, match) {
  const previousKeys = getSecondCautions(previousMatch).map(getRecipientKey)
  return (
    getSecondCautions(match).find((event) => !previousKeys.includes(getRecipientKey(event))) ?? null
  )
}
