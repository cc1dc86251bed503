import { formatEventMinute } from '../../../src/match'

const SEPARATOR = ' · '

/** Joins independent facts, such as a team and a minute, and omits the empty ones. */
export function joinFacts(...facts) {
  return facts.filter(Boolean).join(SEPARATOR)
}

/** Returns "#7 Silva", "#7" or an empty string. */
export function formatPlayer(playerNumber, playerName) {
  if (!playerNumber) return ''
  return playerName ? `#${playerNumber} ${playerName}` : `#${playerNumber}`
}

/** Returns the minute of an event or a match time or, outside play, the name of its phase. */
export function formatEventTime(matchTime, preset, t) {
  const { matchPhase } = matchTime
  return matchPhase === 'play'
    ? formatEventMinute(matchTime, preset)
    : t(`events.phases.${matchPhase}`)
}

export function formatEventType(event, t) {
  return event.isOwnGoal ? t('entry.ownGoal') : t(`events.types.${event.type}`)
}

/** Returns a description that fits into a notice: "Caution · RIV · #7". The team is the player's. */
export function formatEventSummary(event, teams, t) {
  return joinFacts(
    formatEventType(event, t),
    teams[event.side].code,
    formatEventPlayers({ ...event, playerName: null, playerInName: null }, t),
  )
}

/** Returns the person or the two players of an event, or an empty string. */
export function formatEventPlayers(event, t) {
  if (event.recipientType === 'official') return t('entry.official')
  const player = formatPlayer(event.playerNumber, event.playerName)
  if (event.type !== 'sub') return player
  const playerIn = formatPlayer(event.playerInNumber, event.playerInName)
  if (!player && !playerIn) return ''
  return t('events.substitution', { playerOff: player || '?', playerOn: playerIn || '?' })
}
