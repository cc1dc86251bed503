import { formatGoalMinute, getScorerName, getTeamName } from '../../components'
import { formatEventMinute, getPeriodKey } from '../../match'

function joinParts(parts) {
  return parts.filter(Boolean).join(' · ')
}

function getGoalCaption(goal, preset, t) {
  const goalHeadline = goal.isPenalty ? t('replay.penaltyGoal') : t('replay.goal')
  return {
    headline: goal.isOwnGoal ? t('replay.ownGoal') : goalHeadline,
    detail: joinParts([
      getScorerName(goal, t) ?? getTeamName(preset, goal.scoringSide, t),
      t('replay.minute', { minute: formatEventMinute(goal, preset) }),
    ]),
    side: goal.scoringSide,
  }
}

function getKickCaption(kick, preset, t) {
  return {
    headline: kick.scored ? t('replay.kickScored') : t('replay.kickMissed'),
    detail: joinParts([getTeamName(preset, kick.side, t), getScorerName(kick, t)]),
    side: kick.scored ? kick.side : null,
  }
}

function describeResult({ preset, winner, kicks, goals, isScoreRecorded }, t) {
  if (!isScoreRecorded) return t('replay.result.unrecorded')
  if (!winner) return goals.length > 0 ? t('replay.result.draw') : t('replay.result.goalless')
  const team = getTeamName(preset, winner, t)
  return kicks.length > 0
    ? t('replay.result.shootoutWin', { team })
    : t('replay.result.win', { team })
}

function getResultCaption(script, t) {
  if (!script.abandonment) {
    return { headline: t('matchDetail.events.fullTime'), detail: describeResult(script, t) }
  }
  const minute = formatEventMinute(script.abandonment, script.preset)
  return { headline: t('matchDetail.events.abandonedAt', { minute }) }
}

/**
 * Returns `{ headline, detail?, side?, isClock? }` for a frame. `side` is the team that has just
 * scored. While the ball is in play the headline is the minute.
 */
export function getCaption({ scene, clockSec, outcomeFraction }, script, t) {
  const { preset } = script
  const hasOutcome = outcomeFraction !== null
  if (scene.kind === 'goal' && hasOutcome) return getGoalCaption(scene.goal, preset, t)
  if (scene.kind === 'kick' && hasOutcome) return getKickCaption(scene.kick, preset, t)

  switch (scene.kind) {
    case 'kickoff':
      return { headline: t('replay.kickoff') }
    case 'break':
      return { headline: t(`matchDetail.breaks.${getPeriodKey(scene.periodIndex, preset)}`) }
    case 'shootout':
    case 'kick':
      return { headline: t('replay.shootout') }
    case 'result':
      return getResultCaption(script, t)
    default:
      return {
        headline: formatEventMinute({ periodIndex: scene.periodIndex, clockSec }, preset),
        detail: t(`common.periods.${getPeriodKey(scene.periodIndex, preset)}`),
        isClock: true,
      }
  }
}

/** Returns "Okafor 33′ (pen)", or "No. 9 · 33′" so that the two numbers stay apart. */
export function describeGoal(goal, preset, t) {
  const parts = [getScorerName(goal, t), formatGoalMinute(goal, preset, t)]
  return goal.playerName ? parts.join(' ') : joinParts(parts)
}
