import { SIDES } from '../match'
import { CENTER, getAttackDirection, getPointFromGoal, WIDTH_M } from './geometry'

/** The number of outfield players in each line, from the defence forwards, by team size. */
const FORMATIONS = {
  3: [1, 1],
  4: [2, 1],
  5: [2, 2],
  6: [2, 2, 1],
  7: [2, 3, 1],
  8: [3, 3, 1],
  9: [3, 3, 2],
  10: [4, 3, 2],
  11: [4, 4, 2],
}
const GOALKEEPER_DEPTH_M = 3
/** The distances of a team's first and last lines from its own goal line. */
const LINE_DEPTHS_M = { kickoff: [19, 44], open: [29, 67] }
/** The fractions of the ball's offset from the centre by which the teams follow it. */
const FOLLOW_FRACTIONS = { x: 0.5, y: 0.2 }
const PENALTY_DEPTHS_M = [21, 27]
const CARRIER_OFFSET_M = 2.4

function getFormationPoints(teamSize, direction, [firstDepthM, lastDepthM]) {
  const lines = FORMATIONS[teamSize]
  return lines.flatMap((playerCount, lineIndex) => {
    const depthM = firstDepthM + ((lastDepthM - firstDepthM) * lineIndex) / (lines.length - 1)
    return Array.from({ length: playerCount }, (_, index) =>
      getPointFromGoal(-direction, [depthM, (WIDTH_M * (index + 1)) / (playerCount + 1)]),
    )
  })
}

function getOutfieldPoints(pose, side, teamSize) {
  const direction = getAttackDirection(side, pose.homeDirection)
  const depthsM = pose.layout === 'open' ? LINE_DEPTHS_M.open : LINE_DEPTHS_M.kickoff
  const points = getFormationPoints(teamSize, direction, depthsM)
  const isInPossession = side === pose.side

  switch (pose.layout) {
    case 'open':
      // The vertical stagger keeps the lines of the two teams from coinciding.
      return points.map(({ x, y }) => ({
        x: x + (pose.carrier.x - CENTER.x) * FOLLOW_FRACTIONS.x,
        y: y + (pose.carrier.y - CENTER.y) * FOLLOW_FRACTIONS.y + 2 * direction,
      }))
    case 'penalty':
      return points.map((_, index) =>
        getPointFromGoal(getAttackDirection(pose.side, pose.homeDirection), [
          PENALTY_DEPTHS_M[(index + Number(isInPossession)) % 2] + (isInPossession ? 2 : 0),
          (WIDTH_M * (index + 1)) / (points.length + 1),
        ]),
      )
    case 'shootout':
      return points.map((_, index) => ({
        x: CENTER.x - 2.6 * direction,
        y: CENTER.y + 4.6 * (index - (points.length - 1) / 2),
      }))
    default:
      return points
  }
}

function getGoalkeeperPoint(pose, side) {
  if (pose.layout === 'shootout') {
    // Law 10: the kicker's goalkeeper waits where the goal line meets the penalty area.
    return getPointFromGoal(1, side === pose.side ? [0, 14] : [0.5, pose.goalkeeperY])
  }
  const direction = getAttackDirection(side, pose.homeDirection)
  const isFacingShot = pose.goalkeeperY && Math.sign(pose.ball.x - CENTER.x) === -direction
  return getPointFromGoal(-direction, [
    GOALKEEPER_DEPTH_M,
    isFacingShot ? pose.goalkeeperY : CENTER.y,
  ])
}

function moveNearestToCarrier(points, { carrier, layout, side, homeDirection }) {
  const distances = points.map(({ x, y }) => Math.hypot(x - carrier.x, y - carrier.y))
  const nearestIndex = distances.indexOf(Math.min(...distances))
  const direction = layout === 'shootout' ? 1 : getAttackDirection(side, homeDirection)
  const behindBall = { x: carrier.x - CARRIER_OFFSET_M * direction, y: carrier.y }
  return points.map((point, index) => (index === nearestIndex ? behindBall : point))
}

/** Returns `[{ side, x, y }]` in metres for a pose, in the same order for every pose. */
export function getPlayers(pose, teamSize) {
  return SIDES.flatMap((side) => {
    const points = getOutfieldPoints(pose, side, teamSize)
    const outfieldPoints = side === pose.side ? moveNearestToCarrier(points, pose) : points
    return [getGoalkeeperPoint(pose, side), ...outfieldPoints].map((point) => ({ side, ...point }))
  })
}

/** Returns both teams in their own halves. `homeDirection` is 1 when the home team is on the left. */
export function getKickoffPlayers(teamSize, homeDirection) {
  return getPlayers({ layout: 'kickoff', homeDirection }, teamSize)
}
