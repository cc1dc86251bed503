import { getCautions, sortEvents } from '../match'

function getMissingDetail({ playerNumber, playerName, offence }) {
  if (playerNumber || playerName) return offence ? null : 'offence'
  return offence ? 'player' : 'playerAndOffence'
}

/**
 * Returns `[{ event, missingDetail }]` in match order, one for each caution or direct sending-off
 * that lacks a detail. `missingDetail` is 'player', 'offence' or 'playerAndOffence'.
 */
export function findIncompleteCards({ events, presetSnapshot }) {
  const redCards = events.filter(({ type, deleted }) => type === 'red' && !deleted)
  return sortEvents([...getCautions(events, presetSnapshot), ...redCards])
    .map((event) => ({ event, missingDetail: getMissingDetail(event) }))
    .filter(({ missingDetail }) => missingDetail !== null)
}
