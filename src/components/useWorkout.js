import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { loadWorkout } from '../redux'

const LOADING_RESULT = { status: 'loading', workout: null }

/**
 * Reads a match's workout file. Returns `{ status, workout, retryRead }`, where `status` is
 * 'loading', 'ready' or 'error', and `workout` is null unless the match has a readable one.
 */
export function useWorkout(matchId) {
  const dispatch = useDispatch()
  const [attemptIndex, setAttemptIndex] = useState(0)
  const [response, setResponse] = useState(null)
  const requestKey = `${matchId}/${attemptIndex}`

  useEffect(() => {
    let isCurrent = true
    const setResult = (result) => isCurrent && setResponse({ requestKey, result })
    dispatch(loadWorkout(matchId)).then(
      (workout) => setResult({ status: 'ready', workout }),
      () => setResult({ status: 'error', workout: null }),
    )
    return () => {
      isCurrent = false
    }
  }, [dispatch, matchId, requestKey])

  return {
    ...(response?.requestKey === requestKey ? response.result : LOADING_RESULT),
    retryRead: () => setAttemptIndex(attemptIndex + 1),
  }
}
