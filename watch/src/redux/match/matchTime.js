import { advanceTimeAnchor, isTimeAnchorStale } from '../../../../src/match'
import { matchSlice, selectTimeAnchor } from './MatchSlice'

const ANCHOR_CHECK_INTERVAL_MS = 30_000

/** Returns the anchor for this instant. Whole milliseconds keep alert ids and ticks exact. */
export function readTimeAnchor(state, clock) {
  return advanceTimeAnchor(selectTimeAnchor(state), {
    bootId: clock.getBootId(),
    monotonicMs: Math.floor(clock.getMonotonicMs()),
    wallMs: Math.floor(clock.getWallMs()),
  })
}

/** Returns the `nowMs` that the functions of src/match take. `clock` is services.clock. */
export function readNowMs(state, clock) {
  return readTimeAnchor(state, clock).nowMs
}

/**
 * Stores a new anchor after a reboot or a change of the system clock, so that a later reboot does not
 * count that change as match time. It dispatches nothing otherwise. Returns a stop function.
 */
export function startTimeAnchorChecks() {
  return (dispatch, getState, { clock }) => {
    function checkTimeAnchor() {
      const storedAnchor = selectTimeAnchor(getState())
      const timeAnchor = readTimeAnchor(getState(), clock)
      if (storedAnchor && isTimeAnchorStale(storedAnchor, timeAnchor)) {
        dispatch(matchSlice.actions.timeAnchorAdvanced(timeAnchor))
      }
    }

    checkTimeAnchor()
    const timer = setInterval(checkTimeAnchor, ANCHOR_CHECK_INTERVAL_MS)
    return () => clearInterval(timer)
  }
}
