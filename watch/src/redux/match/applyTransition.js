import { vibrate } from './deviceCalls'
import { matchSlice, selectMatch } from './MatchSlice'
import { readTimeAnchor } from './matchTime'

const { matchChanged } = matchSlice.actions

/**
 * Applies `transition(match, nowMs)` to the current match, vibrates, and returns whether the rules
 * accepted it. `getFeedback(previousMatch, match, nowMs)` may return
 * `{ vibrationKinds, secondCautionNotice }` for an accepted transition.
 */
export function applyTransition(transition, getFeedback = () => ({})) {
  return (dispatch, getState, { clock }) => {
    const previousMatch = selectMatch(getState())
    const timeAnchor = readTimeAnchor(getState(), clock)
    const match = previousMatch && transition(previousMatch, timeAnchor.nowMs)
    if (match === previousMatch) {
      dispatch(vibrate('refusal'))
      return false
    }

    const { vibrationKinds = ['confirmation'], secondCautionNotice } = getFeedback(
      previousMatch,
      match,
      timeAnchor.nowMs,
    )
    dispatch(
      matchChanged({
        match,
        // Match time starts at the kickoff, so that it takes the wall time of that instant.
        timeAnchor: match.state === 'pre' ? null : timeAnchor,
        secondCautionNotice,
      }),
    )
    dispatch(vibrate(...vibrationKinds))
    return true
  }
}
