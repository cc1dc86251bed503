import { advanceTimeAnchor } from '../../../../src/match'
import { selectTimeAnchor } from './MatchSlice'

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
