import { mapSides } from '../match'
import { interpolatePoint } from './geometry'
import { getPlayers } from './players'

function getFraction(timeMs, startMs, durationMs) {
  return Math.min(1, Math.max(0, (timeMs - startMs) / durationMs))
}

function easeInOut(fraction) {
  return fraction * fraction * (3 - 2 * fraction)
}

function getClockSec({ clockSec, endClockSec = clockSec, startMs, endMs }, timeMs) {
  if (clockSec === undefined) return null
  const fraction = getFraction(timeMs, startMs, endMs - startMs)
  return Math.floor(clockSec + (endClockSec - clockSec) * fraction)
}

function interpolatePlayers(previous, keyframe, teamSize, fraction) {
  const startPlayers = getPlayers(previous, teamSize)
  return getPlayers(keyframe, teamSize).map((player, index) => ({
    side: player.side,
    ...interpolatePoint(startPlayers[index], player, fraction),
  }))
}

/**
 * Returns what the replay shows at `timeMs`. With `isMotionReduced`, nothing travels: each pose
 * appears complete, and open play shows the teams standing in their halves.
 *
 * - `scene`, and `clockSec` while the ball is in play (otherwise null).
 * - `goalScenes`, `score` and `kicks`: those that have happened.
 * - `players` and `ball` in metres, and `shotOrigin` from a shot until the end of its scene.
 * - `outcomeFraction`: null before the scene's outcome, then from 0 to 1.
 */
export function getReplayFrame({ script, scenes, keyframes }, timeMs, { isMotionReduced } = {}) {
  const index = Math.max(0, keyframes.filter(({ startMs }) => startMs <= timeMs).length - 1)
  const { scene, startMs, durationMs, isShot, carrier, homeDirection } = keyframes[index]
  const isStill = isMotionReduced && scene.kind === 'play'
  const keyframe = isStill ? { ...keyframes[0], homeDirection } : keyframes[index]
  const previous = keyframes[Math.max(0, index - 1)]
  const fraction = isMotionReduced ? 1 : getFraction(timeMs, startMs, durationMs)
  const easedFraction = easeInOut(fraction)

  const pastScenes = scenes.filter(({ outcomeMs }) => outcomeMs <= timeMs)
  const goalScenes = pastScenes.filter(({ kind }) => kind === 'goal')
  const hasOutcome = scene.outcomeMs <= timeMs

  return {
    scene,
    clockSec: getClockSec(scene, timeMs),
    goalScenes,
    score: mapSides((side) => goalScenes.filter(({ goal }) => goal.scoringSide === side).length),
    kicks: pastScenes.filter(({ kind }) => kind === 'kick').map(({ kick }) => kick),
    players: interpolatePlayers(previous, keyframe, script.preset.teamSize, easedFraction),
    ball: interpolatePoint(previous.ball, keyframe.ball, isShot ? fraction : easedFraction),
    shotOrigin: isShot || previous.isShot ? carrier : null,
    outcomeFraction: hasOutcome ? fraction : null,
  }
}
