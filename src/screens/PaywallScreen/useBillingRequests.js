import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch } from 'react-redux'

import { useServices } from '../../components'
import { purchasePlan, restorePurchases } from '../../redux'

const SLOW_THRESHOLD_MS = 1500

/**
 * Runs the paywall's store requests. `request` is the one in progress ('plans', 'purchase' or
 * 'restore') or null. `notice` is a key of `paywall.notices` or null.
 */
export function useBillingRequests() {
  const { billing } = useServices()
  const dispatch = useDispatch()
  const [plans, setPlans] = useState(null)
  const [{ request, notice }, setStatus] = useState({ request: 'plans', notice: null })

  function endRequest(finalNotice = null) {
    setStatus({ request: null, notice: finalNotice })
  }

  function showFailure(error) {
    endRequest(error.code === 'offline' ? 'offline' : 'refused')
  }

  function loadPlans() {
    billing.getPlans().then((loadedPlans) => {
      setPlans(loadedPlans)
      endRequest()
    }, showFailure)
  }

  function reloadPlans() {
    setStatus({ request: 'plans', notice: null })
    loadPlans()
  }

  function purchase(plan) {
    setStatus({ request: 'purchase', notice: null })
    dispatch(purchasePlan(plan)).then(
      (status) => endRequest(status === 'purchased' ? null : status),
      showFailure,
    )
  }

  function restore() {
    setStatus({ request: 'restore', notice: null })
    dispatch(restorePurchases()).then(
      (isFound) => endRequest(isFound ? null : 'nothingToRestore'),
      showFailure,
    )
  }

  const loadPlansOnMount = useEffectEvent(loadPlans)
  useEffect(() => loadPlansOnMount(), [])

  useEffect(() => {
    if (request === null) return undefined
    const timerId = setTimeout(() => setStatus({ request, notice: 'slow' }), SLOW_THRESHOLD_MS)
    return () => clearTimeout(timerId)
  }, [request])

  return { plans, request, notice, reloadPlans, purchase, restore }
}
