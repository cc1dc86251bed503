import { getAttackDirection, getHomeDirection } from './geometry'
import { createGoalMove, createKickoffPose, createKickPoses, createMidfieldPose } from './poses'

const KICKOFF_MS = 1200
const RESTART_MS = 500
const LINE_UP_MS = 900
const BREAK_HOLD_MS = 700
const RESULT_MS = 900
const MATCH_SEC_PER_PASS = 360

function createPlayScene({ periodIndex, clockSec, endClockSec, homeDirection, isAfterGoal }) {
  const passCount = Math.max(1, Math.round((endClockSec - clockSec) / MATCH_SEC_PER_PASS))
  const firstSeed = 1 + 11 * periodIndex + Math.floor(clockSec / MATCH_SEC_PER_PASS)
  const passes = Array.from({ length: passCount }, (_, index) =>
    createMidfieldPose(homeDirection, firstSeed + index),
  )
  const poses = isAfterGoal ? [createKickoffPose(homeDirection, RESTART_MS), ...passes] : passes
  return { kind: 'play', periodIndex, clockSec, endClockSec, poses }
}

function getGoalDirection({ scoringSide, periodIndex }, preset) {
  return getAttackDirection(scoringSide, getHomeDirection(periodIndex, preset))
}

function createGoalScene(goal, { goals, preset }) {
  const { periodIndex, clockSec } = goal
  const earlierGoals = goals
    .slice(0, goals.indexOf(goal))
    .filter((earlier) => getGoalDirection(earlier, preset) === getGoalDirection(goal, preset))
  const move = createGoalMove(goal, getHomeDirection(periodIndex, preset), earlierGoals)
  return { kind: 'goal', periodIndex, clockSec, goal, ...move }
}

function createPeriodScenes(script, periodIndex) {
  const homeDirection = getHomeDirection(periodIndex, script.preset)
  const scenes = []
  let clockSec = 0

  function addPlayScene(endClockSec) {
    const isAfterGoal = scenes.length > 0
    scenes.push(createPlayScene({ periodIndex, clockSec, endClockSec, homeDirection, isAfterGoal }))
    clockSec = endClockSec
  }

  for (const goal of script.goals.filter((each) => each.periodIndex === periodIndex)) {
    addPlayScene(goal.clockSec)
    scenes.push(createGoalScene(goal, script))
  }
  // The last second keeps the minute at 45′. A goal entered on the phone can be later than that.
  addPlayScene(Math.max(clockSec, script.periodDurationsSec[periodIndex] - 1))
  return scenes
}

function createLineUpPoses(homeDirection) {
  return [LINE_UP_MS, BREAK_HOLD_MS].map((ms) => createKickoffPose(homeDirection, ms))
}

function createScenes(script) {
  const { preset, periodDurationsSec, kicks } = script
  const lastIndex = periodDurationsSec.length - 1
  const scenes = [{ kind: 'kickoff', periodIndex: 0, poses: [createKickoffPose(1, KICKOFF_MS)] }]

  for (const periodIndex of periodDurationsSec.keys()) {
    scenes.push(...createPeriodScenes(script, periodIndex))
    if (periodIndex < lastIndex) {
      const poses = createLineUpPoses(getHomeDirection(periodIndex + 1, preset))
      scenes.push({ kind: 'break', periodIndex, poses })
    }
  }
  if (kicks.length > 0) scenes.push({ kind: 'shootout', poses: createLineUpPoses(1) })
  scenes.push(
    ...kicks.map((kick, index) => ({ kind: 'kick', kick, poses: createKickPoses(kick, index) })),
  )
  scenes.push({ kind: 'result', poses: [createKickoffPose(1, RESULT_MS)] })
  return scenes
}

/**
 * Expands a script into `{ script, scenes, keyframes, durationMs }`. A scene's `kind` is 'kickoff',
 * 'play', 'goal', 'break', 'shootout', 'kick' or 'result'. It lasts from `startMs` to `endMs`, and
 * its goal or kick counts from `outcomeMs`. A keyframe is a pose with `startMs` and its `scene`.
 */
export function createTimeline(script) {
  const scenes = []
  const keyframes = []
  let timeMs = 0

  for (const { poses, ...fields } of createScenes(script)) {
    const endMs = poses.reduce((totalMs, { durationMs }) => totalMs + durationMs, timeMs)
    const scene = { ...fields, startMs: timeMs, outcomeMs: endMs - poses.at(-1).durationMs, endMs }
    scenes.push(scene)
    for (const pose of poses) {
      keyframes.push({ ...pose, startMs: timeMs, scene })
      timeMs += pose.durationMs
    }
  }
  return { script, scenes, keyframes, durationMs: timeMs }
}
