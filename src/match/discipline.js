import { sortEvents } from './events'
import { mapSides } from './sides'

const SAME_CAUTION_WINDOW_SEC = 60

export function isSendingOff({ type }) {
  return type === 'red' || type === 'secondYellowRed'
}

/** Identifies the person of an event. An event without a number matches no other event. */
export function getRecipientKey({ id, side, playerNumber, recipientType }) {
  if (!playerNumber) return `event:${id}`
  return `${side}:${recipientType === 'official' ? 'official' : 'player'}:${playerNumber}`
}

export function isSanction({ type }) {
  return type !== 'goal' && type !== 'sub'
}

function isCautionType({ type }, preset) {
  return type === 'yellow' || (type === 'sinBin' && preset.sinBinCountsAsCaution)
}

/** A yellow card and a sin bin, in either order, are one caution if they are 60 s apart at most. */
function isSameCaution(event, caution) {
  const [firstEvent] = caution
  return (
    caution.length === 1 &&
    firstEvent.type !== event.type &&
    firstEvent.periodIndex === event.periodIndex &&
    Math.abs(event.clockSec - firstEvent.clockSec) <= SAME_CAUTION_WINDOW_SEC
  )
}

/** Returns the resolved events, and the cautions, each as the array of its one or two events. */
function resolveDiscipline(events, preset) {
  const cautionsByKey = new Map()
  const sentOffKeys = new Set()

  /** Adds the event to its recipient's cautions and returns whether it opens the second one. */
  function addCaution(event) {
    // Law 10: cautions from the match are not carried into the shoot-out.
    const key = `${getRecipientKey(event)}:${event.matchPhase === 'shootout'}`
    const cautions = cautionsByKey.get(key) ?? []
    cautionsByKey.set(key, cautions)
    const lastCaution = cautions[cautions.length - 1]
    if (lastCaution && isSameCaution(event, lastCaution)) {
      lastCaution.push(event)
      return false
    }
    cautions.push([event])
    return cautions.length === 2
  }

  const resolvedEvents = sortEvents(events.filter(({ deleted }) => !deleted)).map((event) => {
    const recipientKey = getRecipientKey(event)
    const isSecondCaution =
      isCautionType(event, preset) && addCaution(event) && !sentOffKeys.has(recipientKey)
    if (isSecondCaution || event.type === 'red') sentOffKeys.add(recipientKey)
    return isSecondCaution ? { ...event, type: 'secondYellowRed' } : event
  })
  return { resolvedEvents, cautions: [...cautionsByKey.values()].flat() }
}

/** Returns the events that are not deleted, in match order, with second cautions retyped. */
export function resolveSecondCautions(events, preset) {
  return resolveDiscipline(events, preset).resolvedEvents
}

// The watch needs a match's sanctions several times for each tap, and once for each tick.
const sanctionsByMatch = new WeakMap()

/** Returns the cards and sin bins of resolveSecondCautions, as a frozen array. */
export function getSanctions(match) {
  if (!sanctionsByMatch.has(match)) {
    const sanctions = resolveSecondCautions(match.events.filter(isSanction), match.presetSnapshot)
    sanctionsByMatch.set(match, Object.freeze(sanctions))
  }
  return sanctionsByMatch.get(match)
}

/** Returns one event per caution: a yellow card with its sin bin appears once. */
export function getCautions(events, preset) {
  return resolveDiscipline(events, preset).cautions.map(([firstEvent, secondEvent]) => ({
    ...firstEvent,
    offence: firstEvent.offence ?? secondEvent?.offence ?? null,
  }))
}

/**
 * Returns `{ home, away }` of counts. The first three cover players and substitutes. A second
 * caution is one more caution and one sending-off.
 */
export function getDisciplineTotals(events, preset) {
  const { resolvedEvents, cautions } = resolveDiscipline(events, preset)
  const cautionEvents = cautions.map(([firstEvent]) => firstEvent)
  const sendingOffs = resolvedEvents.filter(isSendingOff)
  const sinBins = resolvedEvents.filter(({ type }) => type === 'sinBin')

  return mapSides((side) => {
    const filterPlayers = (list) =>
      list.filter((event) => event.side === side && event.recipientType !== 'official')
    const filterOfficials = (list) =>
      list.filter((event) => event.side === side && event.recipientType === 'official')
    return {
      cautionCount: filterPlayers(cautionEvents).length,
      sendingOffCount: countRecipients(filterPlayers(sendingOffs)),
      sinBinCount: filterPlayers(sinBins).length,
      officialCautionCount: filterOfficials(cautionEvents).length,
      officialSendingOffCount: countRecipients(filterOfficials(sendingOffs)),
    }
  })
}

/** Returns the number of distinct people in events. */
export function countRecipients(events) {
  return new Set(events.map(getRecipientKey)).size
}
