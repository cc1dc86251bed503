import { createEntitlement, parseDayCount } from './entitlements'
import { findPlan } from './plans'

/** Returns { price, trialDays }. StoreKit lists an introductory offer for ineligible users too. */
export function selectAppStoreOffer({ displayPrice, introductoryOffer }) {
  const hasTrial = introductoryOffer?.isEligible && introductoryOffer.isFreeTrial
  return { price: displayPrice, trialDays: hasTrial ? parseDayCount(introductoryOffer.period) : 0 }
}

/** `transactions` are StoreKit's current entitlements, which include a billing grace period. */
export function mapAppStoreTransactions(transactions) {
  const subscriptions = transactions
    .filter(({ productId, isRevoked }) => findPlan(productId) && !isRevoked)
    .map((transaction) => ({
      plan: findPlan(transaction.productId),
      trial: transaction.isIntroductoryOffer,
      periodEndMs: Math.max(transaction.expiresAtMs, transaction.graceExpiresAtMs ?? 0),
      // The renewal status can be unavailable offline, which is when the margin matters.
      isAutoRenewing: transaction.willAutoRenew ?? true,
    }))
  return createEntitlement(subscriptions)
}
