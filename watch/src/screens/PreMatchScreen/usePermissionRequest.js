import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { checkHasUndeterminedPermissions, requestWorkoutPermissions } from '../../redux'

/**
 * Returns { isPending, request, skip }. Call it at launch, so that the answer is known when the
 * pre-match screen opens. Either function settles the question until the next launch.
 */
export function usePermissionRequest() {
  const dispatch = useDispatch()
  const [isPending, setIsPending] = useState(false)

  useEffect(() => {
    dispatch(checkHasUndeterminedPermissions()).then(setIsPending)
  }, [dispatch])

  function request() {
    setIsPending(false)
    dispatch(requestWorkoutPermissions())
  }

  return { isPending, request, skip: () => setIsPending(false) }
}
