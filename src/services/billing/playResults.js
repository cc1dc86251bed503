import { DateTime } from 'luxon'

import { createEntitlement, parseDayCount } from './entitlements'
import { findPlan } from './plans'

const PURCHASE_STATE_PURCHASED = 1
const PERIOD_UNITS = { monthly: 'months', yearly: 'years' }

/**
 * Returns the free-trial offer of `product`, or else its base plan, as
 * { offerToken, price, trialDays }. Play lists only the offers that this user is eligible for.
 */
export function selectPlayOffer({ offers }) {
  const trialOffer = offers.find(({ phases }) => phases.length === 2 && phases[0].priceMicros === 0)
  const offer = trialOffer ?? offers.find(({ phases }) => phases.length === 1)
  if (!offer) return null
  return {
    offerToken: offer.offerToken,
    price: offer.phases.at(-1).formattedPrice,
    trialDays: trialOffer ? parseDayCount(trialOffer.phases[0].billingPeriod) : 0,
  }
}

/** False for a pending or suspended purchase, and for a product that is not a plan. */
export function isEntitlingPurchase({ productId, purchaseState, isSuspended }) {
  return purchaseState === PURCHASE_STATE_PURCHASED && !isSuspended && Boolean(findPlan(productId))
}

/** Play reports no expiry date, so this is the first billing date after nowMs. */
function estimatePeriodEndMs(plan, billingStart, nowMs) {
  const unit = PERIOD_UNITS[plan]
  const elapsedPeriodCount = DateTime.fromMillis(nowMs).toUTC().diff(billingStart, unit).as(unit)
  return billingStart.plus({ [unit]: Math.max(Math.floor(elapsedPeriodCount), 0) + 1 }).toMillis()
}

/** `trialRecord` is { purchaseToken, trialDays } or null: a Purchase does not name its offer. */
export function mapPlayPurchases(purchases, trialRecord, nowMs) {
  const subscriptions = purchases.filter(isEntitlingPurchase).map((purchase) => {
    const plan = findPlan(purchase.productId)
    const days = trialRecord?.purchaseToken === purchase.purchaseToken ? trialRecord.trialDays : 0
    const billingStart = DateTime.fromMillis(purchase.purchaseTimeMs).toUTC().plus({ days })
    const trial = days > 0 && nowMs < billingStart.toMillis()
    const periodEndMs = trial
      ? billingStart.toMillis()
      : estimatePeriodEndMs(plan, billingStart, nowMs)
    return { plan, trial, periodEndMs, isAutoRenewing: purchase.isAutoRenewing }
  })
  return createEntitlement(subscriptions)
}
