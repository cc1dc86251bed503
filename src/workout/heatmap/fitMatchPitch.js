import { fitPitchToSteps, FULL_SIZE_PITCH } from '../fitPitch'
import { rotatePoint } from '../geometry'
import { measureSpeeds } from '../measureSpeeds'
import { projectTrack } from '../projectTrack'
import { filterByPeriods } from '../samples'

// A position says little about where the referee was during a signal gap.
const MAX_POSITION_DURATION_SEC = 5

function getPitchPoint({ x, y }, { center, rotationDeg, lengthM, widthM }) {
  const offset = rotatePoint({ x: x - center.x, y: y - center.y }, (-rotationDeg * Math.PI) / 180)
  return {
    x: (0.5 + offset.x / lengthM) * FULL_SIZE_PITCH.lengthM,
    y: (0.5 - offset.y / widthM) * FULL_SIZE_PITCH.widthM,
  }
}

/**
 * Returns the positions during the match's periods as `{ t, x, y, durationSec }`, scaled from the
 * fitted pitch to FULL_SIZE_PITCH. The origin is the top-left corner, and y points down.
 */
export function fitMatchPitch(track, { periods }) {
  const steps = measureSpeeds(projectTrack(filterByPeriods(track, periods)))
  const pitch = fitPitchToSteps(steps)
  if (pitch === null) return []
  return steps
    .filter(({ isJump }) => !isJump)
    .map(({ start, durationSec }) => ({
      t: start.t,
      ...getPitchPoint(start, pitch),
      durationSec: Math.min(durationSec, MAX_POSITION_DURATION_SEC),
    }))
}
