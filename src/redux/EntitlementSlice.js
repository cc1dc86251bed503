import { createSlice } from '@reduxjs/toolkit'

import { FREE_ENTITLEMENT, isEntitlementActive } from '../schemas'

// setTimeout overflows at 2^31 ms, about 25 days.
const MAX_EXPIRY_TIMEOUT_MS = 24 * 60 * 60 * 1000

/** The last known Entitlement. `active` becomes false when `expiresAt` passes. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    setEntitlement(state, { payload: { active, plan, trial, expiresAt } }) {
      Object.assign(state, { active, plan, trial, expiresAt })
    },
  },
})

const { setEntitlement } = entitlementSlice.actions

export const selectEntitlement = (state) => state.entitlement
export const selectIsSubscribed = (state) => state.entitlement.active

function applyEntitlement(entitlement) {
  return (dispatch, _getState, { clock }) => {
    const active = isEntitlementActive(entitlement, clock.getWallMs())
    dispatch(setEntitlement({ ...entitlement, active }))
  }
}

/** Resolves to 'purchased', 'pending' or 'cancelled', and rejects with the store's error. */
export function purchasePlan(plan) {
  return async (dispatch, _getState, { billing }) => {
    const { status, entitlement } = await billing.purchase(plan)
    if (status === 'purchased') dispatch(applyEntitlement(entitlement))
    return status
  }
}

/** Resolves to whether the store found a subscription, and rejects with the store's error. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    dispatch(applyEntitlement(await billing.restore()))
    return selectIsSubscribed(getState())
  }
}

/** Keeps the entitlement in step with the store and the clock. Returns a stop function. */
export function startBillingSync() {
  return (dispatch, getState, { billing, clock, system }) => {
    let isStopped = false
    let cancelTimeout = () => {}

    function updateEntitlement(entitlement) {
      if (isStopped) return
      dispatch(applyEntitlement(entitlement))
      cancelTimeout()
      const { active, expiresAt } = selectEntitlement(getState())
      const remainingMs = active ? Date.parse(expiresAt) - clock.getWallMs() : Infinity
      cancelTimeout = clock.scheduleTimeout(
        refreshEntitlement,
        Math.min(remainingMs, MAX_EXPIRY_TIMEOUT_MS),
      )
    }

    function refreshEntitlement() {
      updateEntitlement(selectEntitlement(getState()))
      // When the store is unreachable or refuses, the last known entitlement stays in force.
      billing.getEntitlement().then(updateEntitlement, () => {})
    }

    const unsubscribeFunctions = [
      billing.onChange(updateEntitlement),
      system.onForeground(refreshEntitlement),
    ]
    refreshEntitlement()

    return () => {
      isStopped = true
      cancelTimeout()
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    }
  }
}
