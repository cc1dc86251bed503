const TURN_DETENT_COUNT = 3
const TURN_REST_MS = 300
// Fractional detents accumulate rounding errors: thirty steps of 0.1 need not sum to exactly 3.
const DETENT_TOLERANCE = 1e-6

/**
 * Groups signed detent counts into turns and calls `onTurn('up' | 'back')` once for each. A turn
 * ends with a reversal or with TURN_REST_MS of rest.
 */
export function createTurnDetector(onTurn) {
  let detentTotal = 0
  let isTurnReported = false
  let isIgnoring = false
  let restTimer = null

  function reset() {
    clearTimeout(restTimer)
    restTimer = null
    detentTotal = 0
    isTurnReported = false
    isIgnoring = false
  }

  function addRotation(detentCount) {
    clearTimeout(restTimer)
    restTimer = setTimeout(reset, TURN_REST_MS)
    if (isIgnoring) return

    if (detentCount * detentTotal < 0) {
      detentTotal = 0
      isTurnReported = false
    }
    detentTotal += detentCount
    if (!isTurnReported && Math.abs(detentTotal) >= TURN_DETENT_COUNT - DETENT_TOLERANCE) {
      isTurnReported = true
      onTurn(detentTotal > 0 ? 'up' : 'back')
    }
  }

  /** Ignores the rotation in progress, if there is one, until the crown rests. */
  function ignoreCurrentRotation() {
    isIgnoring = restTimer !== null
  }

  return { addRotation, ignoreCurrentRotation, reset }
}
