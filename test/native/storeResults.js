// Builders for the values that PlaySerializer.kt and AppStoreSerializer.swift return.

export function buildPlayPurchase(overrides) {
  return {
    productId: 'app.refdial.monthly',
    purchaseToken: 'purchase-token',
    purchaseTimeMs: Date.parse('2026-01-10T12:00:00Z'),
    purchaseState: 1,
    isAcknowledged: true,
    isAutoRenewing: false,
    isSuspended: false,
    ...overrides,
  }
}

export function buildPlayProduct({ hasTrial }) {
  const paidPhase = { formattedPrice: '£2.99', priceMicros: 2_990_000, billingPeriod: 'P1M' }
  const freePhase = { formattedPrice: 'Free', priceMicros: 0, billingPeriod: 'P1W' }
  const offers = [{ offerToken: 'base-token', phases: [paidPhase] }]
  if (hasTrial) offers.push({ offerToken: 'trial-token', phases: [freePhase, paidPhase] })
  return { productId: 'app.refdial.monthly', offers }
}

export function buildAppStoreTransaction(overrides) {
  return {
    productId: 'app.refdial.yearly',
    isIntroductoryOffer: false,
    isRevoked: false,
    expiresAtMs: Date.parse('2026-03-01T12:00:00Z'),
    willAutoRenew: false,
    ...overrides,
  }
}

export function buildAppStoreProduct(offerOverrides) {
  return {
    productId: 'app.refdial.yearly',
    displayPrice: '£19.99',
    introductoryOffer: { isEligible: true, isFreeTrial: true, period: 'P1W', ...offerOverrides },
  }
}
