import { Linking } from 'react-native'

import { PLANS, PRODUCT_IDS } from './plans'

/**
 * Returns the Billing service. `store` comes from createPlayStore or createAppStore; its purchase
 * resolves to 'submitted' or 'cancelled'. Each rejection has the code 'offline' or 'refused'.
 */
export function createBilling(store) {
  function addErrorCodes(operation) {
    return (...parameters) =>
      operation(...parameters).catch((cause) => {
        const code = store.offlineCodes.includes(cause.code) ? 'offline' : 'refused'
        throw Object.assign(new Error(cause.message, { cause }), { code })
      })
  }

  async function getPlans() {
    const offers = await store.getOffers()
    const plans = PLANS.filter((plan) => offers.get(PRODUCT_IDS[plan])).map((plan) => {
      const { price, trialDays } = offers.get(PRODUCT_IDS[plan])
      return { plan, price, trialDays }
    })
    if (plans.length === 0) {
      throw new Error(`The store offers none of the products ${Object.values(PRODUCT_IDS)}`)
    }
    return plans
  }

  async function purchase(plan) {
    // Google Play would sell the second plan to a user who already has the first.
    const existingEntitlement = await store.getEntitlement()
    if (existingEntitlement.active) return { status: 'purchased', entitlement: existingEntitlement }

    if ((await store.purchase(PRODUCT_IDS[plan])) === 'cancelled') return { status: 'cancelled' }
    const entitlement = await store.getEntitlement()
    return entitlement.active ? { status: 'purchased', entitlement } : { status: 'pending' }
  }

  function onChange(listener) {
    return store.onChange(() =>
      store
        .getEntitlement()
        .then(listener, (error) => console.warn('Cannot read the changed entitlement', error)),
    )
  }

  return {
    getEntitlement: addErrorCodes(store.getEntitlement),
    getPlans: addErrorCodes(getPlans),
    purchase: addErrorCodes(purchase),
    restore: addErrorCodes(store.restore),
    openManagement: addErrorCodes(() => Linking.openURL(store.managementUrl)),
    onChange,
  }
}
