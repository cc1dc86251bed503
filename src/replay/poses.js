import { getOppositeSide, SIDES } from '../match'
import { CENTER, getAttackDirection, getPointFromGoal } from './geometry'

/**
 * @typedef {object} Pose The state of the pitch that the animation reaches after `durationMs`.
 * @property {'kickoff'|'open'|'penalty'|'shootout'} layout
 * @property {1|-1} homeDirection
 * @property {{ x: number, y: number }} ball In metres.
 * @property {string} [side] The team of the player who stands at `carrier`.
 * @property {number} [goalkeeperY] The position of the goalkeeper who faces a shot.
 * @property {boolean} [isShot] The ball travels from `carrier` to `ball`.
 */

const PASS_MS = 450
const SHOT_MS = 350
const GOAL_HOLD_MS = 1900
const KICK_HOLD_MS = 800

// Goals have no recorded position. Each pair is [distance from the goal line, y] in metres, spaced
// so that the minute labels of the final picture do not overlap.
const SHOT_ORIGINS = [
  [21, 24],
  [21, 44],
  [9, 16],
  [9, 52],
  [27, 34],
  [25, 14],
  [25, 54],
  [37, 24],
  [37, 44],
  [43, 34],
  [41, 14],
  [41, 54],
]
const PENALTY_MARK = [11, CENTER.y]
const OWN_GOAL_ORIGIN = [6, 43]
const NET_DEPTH_M = -1
const SHOT_OFFSET_M = 2.4
const MISS_OFFSET_M = 8

export function createKickoffPose(homeDirection, durationMs) {
  return { layout: 'kickoff', homeDirection, ball: CENTER, durationMs }
}

function createPassPose(homeDirection, side, ball) {
  return { layout: 'open', homeDirection, side, ball, carrier: ball, durationMs: PASS_MS }
}

/** Returns a pass to a midfield position that depends only on `seed`, so a replay never varies. */
export function createMidfieldPose(homeDirection, seed) {
  const ball = { x: CENTER.x + 24 * Math.sin(seed * 0.9), y: CENTER.y + 22 * Math.sin(seed * 2.3) }
  return createPassPose(homeDirection, SIDES[Math.floor(seed / 3) % 2], ball)
}

/** The goalkeeper dives away from the side of the goal that `offsetM` aims at. */
function createShotPoses(setupPose, direction, offsetM, holdMs) {
  const shotPose = {
    ...setupPose,
    ball: getPointFromGoal(direction, [NET_DEPTH_M, CENTER.y + offsetM]),
    goalkeeperY: CENTER.y - Math.sign(offsetM) * SHOT_OFFSET_M,
  }
  return [
    setupPose,
    { ...shotPose, isShot: true, durationMs: SHOT_MS },
    { ...shotPose, durationMs: holdMs },
  ]
}

function getFixedOrigin({ isOwnGoal, isPenalty }) {
  if (isOwnGoal) return OWN_GOAL_ORIGIN
  return isPenalty ? PENALTY_MARK : null
}

/**
 * Returns `{ poses, mark }` for a goal. The last pose holds the ball in the net. `mark` has the
 * points of its `label` and its `target` in the final picture.
 *
 * @param {object[]} earlierGoals The earlier goals at the same end.
 */
export function createGoalMove(goal, homeDirection, earlierGoals) {
  const direction = getAttackDirection(goal.scoringSide, homeDirection)
  const freeOrigin = SHOT_ORIGINS[earlierGoals.length % SHOT_ORIGINS.length]
  const fixedOrigin = getFixedOrigin(goal)
  const [depthM, y] = fixedOrigin ?? freeOrigin
  const origin = getPointFromGoal(direction, [depthM, y])
  const playerSide = goal.isOwnGoal ? getOppositeSide(goal.scoringSide) : goal.scoringSide
  const assist = getPointFromGoal(direction, [depthM + 14, y < CENTER.y ? 56 : 12])

  const setupPose = {
    ...createPassPose(homeDirection, playerSide, origin),
    ...(fixedOrigin === PENALTY_MARK && { layout: 'penalty', durationMs: 2 * PASS_MS }),
  }
  const offsetM = y < CENTER.y ? SHOT_OFFSET_M : -SHOT_OFFSET_M
  const shotPoses = createShotPoses(setupPose, direction, offsetM, GOAL_HOLD_MS)
  const isOriginTaken = earlierGoals.some((earlier) => getFixedOrigin(earlier) === fixedOrigin)

  return {
    poses: [createPassPose(homeDirection, goal.scoringSide, assist), ...shotPoses],
    mark: {
      label: isOriginTaken ? getPointFromGoal(direction, freeOrigin) : origin,
      target: shotPoses.at(-1).ball,
    },
  }
}

/** All kicks are taken at the right goal. A miss goes wide, since saves are not recorded. */
export function createKickPoses({ side, scored }, kickIndex) {
  const setupPose = {
    ...createPassPose(1, side, getPointFromGoal(1, PENALTY_MARK)),
    layout: 'shootout',
    goalkeeperY: CENTER.y,
  }
  const offsetM = (scored ? SHOT_OFFSET_M : MISS_OFFSET_M) * (kickIndex % 3 === 0 ? 1 : -1)
  return createShotPoses(setupPose, 1, offsetM, KICK_HOLD_MS)
}
