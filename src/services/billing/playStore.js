import { subscribeToEvent } from '../subscribeToEvent'
import { PRODUCT_IDS } from './plans'
import { isEntitlingPurchase, mapPlayPurchases, selectPlayOffer } from './playResults'

const TRIAL_RECORD_KEY = 'billing-play-trial'

// PLAY_ followed by a BillingResponseCode.
const USER_CANCELED = 'PLAY_1'
const ITEM_ALREADY_OWNED = 'PLAY_7'
const SERVICE_TIMEOUT = 'PLAY_-3'
const SERVICE_DISCONNECTED = 'PLAY_-1'
const SERVICE_UNAVAILABLE = 'PLAY_2'
const NETWORK_ERROR = 'PLAY_12'

/** Returns the Google Play `store` for createBilling. `nativeModule` is PlayBilling. */
export function createPlayStore(nativeModule, { clock, keyValueStorage }) {
  // The record affects only the trial label and the estimate, so a storage failure is not fatal.
  function readTrialRecord() {
    return keyValueStorage
      .getItem(TRIAL_RECORD_KEY)
      .then(JSON.parse)
      .catch(() => null)
  }

  function writeTrialRecord(record) {
    return keyValueStorage
      .setItem(TRIAL_RECORD_KEY, JSON.stringify(record))
      .catch((error) => console.warn(`Cannot write ${TRIAL_RECORD_KEY}`, error))
  }

  // Play refunds a purchase that is not acknowledged within three days. Each query retries.
  async function acknowledgePurchases(purchases) {
    for (const purchase of purchases.filter(isEntitlingPurchase)) {
      if (purchase.isAcknowledged) continue
      await nativeModule
        .acknowledgePurchase(purchase.purchaseToken)
        .catch((error) => console.warn(`Cannot acknowledge ${purchase.productId}`, error))
    }
  }

  async function getEntitlement() {
    const purchases = await nativeModule.getPurchases()
    await acknowledgePurchases(purchases)
    return mapPlayPurchases(purchases, await readTrialRecord(), clock.getWallMs())
  }

  async function getOffers() {
    const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS))
    return new Map(products.map((product) => [product.productId, selectPlayOffer(product)]))
  }

  async function purchase(productId) {
    const offer = (await getOffers()).get(productId)
    if (!offer) throw new Error(`Google Play has no offer for productId ${productId}`)
    try {
      await nativeModule.purchase(productId, offer.offerToken)
    } catch (error) {
      if (error.code === USER_CANCELED) return 'cancelled'
      if (error.code === ITEM_ALREADY_OWNED) return 'submitted'
      throw error
    }
    const purchases = await nativeModule.getPurchases()
    const purchaseToken = purchases.find((entry) => entry.productId === productId)?.purchaseToken
    await writeTrialRecord({ purchaseToken, trialDays: offer.trialDays })
    return 'submitted'
  }

  return {
    offlineCodes: [SERVICE_TIMEOUT, SERVICE_DISCONNECTED, SERVICE_UNAVAILABLE, NETWORK_ERROR],
    managementUrl: 'https://play.google.com/store/account/subscriptions?package=app.refdial',
    getEntitlement,
    getOffers,
    purchase,
    restore: getEntitlement,
    onChange: (listener) => subscribeToEvent(nativeModule, 'onPurchasesChange', listener),
  }
}
