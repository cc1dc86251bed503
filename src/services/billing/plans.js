/** The same product ids exist in App Store Connect and in Play Console. */
export const PRODUCT_IDS = { monthly: 'app.refdial.monthly', yearly: 'app.refdial.yearly' }

export const PLANS = Object.keys(PRODUCT_IDS)

/** Returns undefined for a product that is not a plan. */
export function findPlan(productId) {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId)
}
