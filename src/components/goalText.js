import { formatEventMinute } from '../match'

/** Returns the player's name, or else "No. 9", or null when neither was recorded. */
export function getScorerName({ playerName, playerNumber }, t) {
  return (
    playerName || (playerNumber && t('matchDetail.events.playerNumber', { number: playerNumber }))
  )
}

/** Returns "33′", "33′ (pen)" or "33′ (og)". Arabic isolates it, or "45+2′" would be reversed. */
export function formatGoalMinute(goal, preset, t) {
  const minute = formatEventMinute(goal, preset)
  if (goal.isOwnGoal) return t('replay.ownGoalMinute', { minute })
  return goal.isPenalty ? t('replay.penaltyMinute', { minute }) : t('replay.minute', { minute })
}
