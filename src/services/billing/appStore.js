import { subscribeToEvent } from '../subscribeToEvent'
import { mapAppStoreTransactions, selectAppStoreOffer } from './appStoreResults'
import { PRODUCT_IDS } from './plans'

/** Returns the App Store `store` for createBilling. `nativeModule` is AppStoreBilling. */
export function createAppStore(nativeModule) {
  async function getOffers() {
    const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS))
    return new Map(products.map((product) => [product.productId, selectAppStoreOffer(product)]))
  }

  async function getEntitlement() {
    const entitlement = mapAppStoreTransactions(await nativeModule.getTransactions())
    // StoreKit answers from a cache, which lacks a renewal that happened while offline. The
    // product request rejects when offline, so that the last known entitlement stays in force.
    if (!entitlement.active) await getOffers()
    return entitlement
  }

  async function purchase(productId) {
    try {
      return (await nativeModule.purchase(productId)) === 'cancelled' ? 'cancelled' : 'submitted'
    } catch (error) {
      if (error.code === 'USER_CANCELLED') return 'cancelled'
      throw error
    }
  }

  async function restore() {
    try {
      await nativeModule.sync()
    } catch (error) {
      if (error.code !== 'USER_CANCELLED') throw error
    }
    return getEntitlement()
  }

  return {
    offlineCodes: ['NETWORK_ERROR'],
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,
    getOffers,
    purchase,
    restore,
    onChange: (listener) => subscribeToEvent(nativeModule, 'onTransactionsChange', listener),
  }
}
