import { FREE_ENTITLEMENT } from '../src/schemas'
import { createEmitter } from './createEmitter'

const DAY_MS = 24 * 60 * 60 * 1000
const SLOW_DELAY_MS = 3000
const TRIAL_DAYS = 7
const PLAN_DAYS = { monthly: 30, yearly: 365 }
const PLAN_PRICES = { monthly: '£2.99', yearly: '£19.99' }

/**
 * The Billing service over one in-memory Entitlement.
 *
 * setSubscription takes 'free', 'trial', 'subscribed' or 'expired'. setStoreBehavior takes
 * 'normal', 'slow', 'refused', 'offline', or the result of the next purchases: 'pending' or
 * 'cancelled'.
 */
export function createFakeBilling(clock, storedValues = new Map()) {
  const changes = createEmitter()
  let storeBehavior = 'normal'

  function getRecord() {
    return storedValues.get('entitlement') ?? FREE_ENTITLEMENT
  }

  function readEntitlement() {
    const record = getRecord()
    return { ...record, active: record.active && clock.getWallMs() < Date.parse(record.expiresAt) }
  }

  function createRecord(plan, trial, remainingDays) {
    const expiresAt = new Date(clock.getWallMs() + remainingDays * DAY_MS).toISOString()
    return { active: remainingDays > 0, plan, trial, expiresAt }
  }

  function setEntitlement(record) {
    storedValues.set('entitlement', record)
    changes.emit(record)
  }

  function isTrialEligible() {
    return getRecord().plan === null
  }

  async function simulateStoreRequest() {
    if (storeBehavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS))
    if (storeBehavior === 'refused' || storeBehavior === 'offline') {
      throw Object.assign(new Error(`storeBehavior is ${storeBehavior}`), { code: storeBehavior })
    }
  }

  async function getEntitlement() {
    await simulateStoreRequest()
    return readEntitlement()
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    onChange: changes.subscribe,
    openManagement: simulateStoreRequest,

    async getPlans() {
      await simulateStoreRequest()
      const trialDays = isTrialEligible() ? TRIAL_DAYS : 0
      return Object.entries(PLAN_PRICES).map(([plan, price]) => ({ plan, price, trialDays }))
    },

    async purchase(plan) {
      await simulateStoreRequest()
      if (storeBehavior === 'pending' || storeBehavior === 'cancelled') {
        return { status: storeBehavior }
      }
      const trial = isTrialEligible()
      setEntitlement(createRecord(plan, trial, trial ? TRIAL_DAYS : PLAN_DAYS[plan]))
      return { status: 'purchased', entitlement: getRecord() }
    },

    setEntitlement,

    getSubscription() {
      const { active, plan, trial } = readEntitlement()
      if (active) return trial ? 'trial' : 'subscribed'
      return plan === null ? 'free' : 'expired'
    },

    setSubscription(subscription) {
      const records = {
        free: FREE_ENTITLEMENT,
        trial: createRecord('yearly', true, TRIAL_DAYS),
        subscribed: createRecord('yearly', false, PLAN_DAYS.yearly),
        expired: createRecord('yearly', false, 0),
      }
      setEntitlement(records[subscription])
    },

    getStoreBehavior: () => storeBehavior,
    setStoreBehavior(behavior) {
      storeBehavior = behavior
    },
  }
}
