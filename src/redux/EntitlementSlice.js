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

/** Counts the store's answers in this launch. It is not persisted. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { answerCount: 0 },
  reducers: {
    storeAnswered(state) {
      state.answerCount += 1
    },
  },
})

const { setEntitlement } = entitlementSlice.actions
const { storeAnswered } = billingSlice.actions

const selectAnswerCount = (state) => state.billing.answerCount

export const selectEntitlement = (state) => state.entitlement
export const selectIsSubscribed = (state) => state.entitlement.active

/** Returns null while this installation has no subscription on record and no answer from the store. */
export function selectKnownEntitlement(state) {
  const entitlement = selectEntitlement(state)
  return entitlement.plan !== null || selectAnswerCount(state) > 0 ? entitlement : null
}

function applyEntitlement(entitlement) {
  return (dispatch, _getState, { clock }) => {
    const active = isEntitlementActive(entitlement, clock.getWallMs())
    dispatch(setEntitlement({ ...entitlement, active }))
  }
}

function applyStoreAnswer(entitlement) {
  return (dispatch) => {
    dispatch(applyEntitlement(entitlement))
    dispatch(storeAnswered())
  }
}

/** Resolves to 'purchased', 'pending' or 'cancelled', and rejects with the store's error. */
export function purchasePlan(plan) {
  return async (dispatch, _getState, { billing }) => {
    const { status, entitlement } = await billing.purchase(plan)
    if (status === 'purchased') dispatch(applyStoreAnswer(entitlement))
    return status
  }
}

/** Resolves to whether the store found a subscription, and rejects with the store's error. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    dispatch(applyStoreAnswer(await billing.restore()))
    return selectIsSubscribed(getState())
  }
}

/** Keeps the entitlement in step with the store and the clock. Returns a stop function. */
export function startBillingSync() {
  return (dispatch, getState, { billing, clock, system }) => {
    let isStopped = false
    let cancelTimeout = () => {}

    function scheduleRefresh() {
      cancelTimeout()
      const { active, expiresAt } = selectEntitlement(getState())
      const remainingMs = active ? Date.parse(expiresAt) - clock.getWallMs() : Infinity
      cancelTimeout = clock.scheduleTimeout(
        refreshEntitlement,
        Math.min(remainingMs, MAX_EXPIRY_TIMEOUT_MS),
      )
    }

    function handleAnswer(entitlement) {
      if (isStopped) return
      dispatch(applyStoreAnswer(entitlement))
      scheduleRefresh()
    }

    async function refreshEntitlement() {
      dispatch(applyEntitlement(selectEntitlement(getState())))
      scheduleRefresh()
      const answerCount = selectAnswerCount(getState())
      // When the store is unreachable or refuses, the last known entitlement stays in force.
      const entitlement = await billing.getEntitlement().catch(() => null)
      // A slow answer can be older than a purchase that completed in the meantime.
      if (entitlement && answerCount === selectAnswerCount(getState())) handleAnswer(entitlement)
    }

    const unsubscribeFunctions = [
      billing.onChange(handleAnswer),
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
