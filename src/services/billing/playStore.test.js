import { createFakeKeyValueStorage } from '../../../dev/keyValueStorage.fake'
import {
  createNativeError,
  createPlayBillingModule,
  flushPromises,
} from '../../../test/native/nativeModules'
import { buildPlayProduct, buildPlayPurchase } from '../../../test/native/storeResults'
import { createBilling } from './createBilling'
import { createPlayStore } from './playStore'

let nativeModule
let keyValueStorage
let billing

function setPurchase(overrides) {
  nativeModule.getPurchases.mockResolvedValue([buildPlayPurchase(overrides)])
}

function setPurchaseAfterSheet(overrides) {
  nativeModule.purchase.mockImplementation(async () => setPurchase(overrides))
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  nativeModule = createPlayBillingModule()
  nativeModule.getProducts.mockResolvedValue([buildPlayProduct({ hasTrial: true })])
  keyValueStorage = createFakeKeyValueStorage()
  const clock = { getWallMs: () => Date.parse('2026-01-10T12:00:05Z') }
  billing = createBilling(createPlayStore(nativeModule, { clock, keyValueStorage }))
})

afterEach(() => jest.restoreAllMocks())

test('lists the plans that the store offers', async () => {
  expect(await billing.getPlans()).toEqual([{ plan: 'monthly', price: '£2.99', trialDays: 7 }])
})

test('rejects as refused when the store offers no plan', async () => {
  nativeModule.getProducts.mockResolvedValue([])
  await expect(billing.getPlans()).rejects.toMatchObject({ code: 'refused' })
})

test.each([
  ['PLAY_-1', 'offline'],
  ['PLAY_2', 'offline'],
  ['PLAY_12', 'offline'],
  ['PLAY_3', 'refused'],
  ['PLAY_6', 'refused'],
])('maps the error %s to %s', async (nativeCode, code) => {
  nativeModule.getPurchases.mockRejectedValue(createNativeError(nativeCode))
  await expect(billing.getEntitlement()).rejects.toMatchObject({ code })
})

describe('purchase', () => {
  test('opens the purchase sheet with the trial offer', async () => {
    await billing.purchase('monthly')
    expect(nativeModule.purchase).toHaveBeenCalledWith('app.refdial.monthly', 'trial-token')
  })

  test('resolves to a trial entitlement', async () => {
    setPurchaseAfterSheet({})
    expect(await billing.purchase('monthly')).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, plan: 'monthly', trial: true },
    })
  })

  test('succeeds when the trial record cannot be stored', async () => {
    keyValueStorage.faults.isDiskFull = true
    setPurchaseAfterSheet({})
    expect((await billing.purchase('monthly')).status).toBe('purchased')
  })

  test('reports a pending payment', async () => {
    setPurchaseAfterSheet({ purchaseState: 2 })
    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' })
  })

  test('reports a closed sheet as cancelled', async () => {
    nativeModule.purchase.mockRejectedValue(createNativeError('PLAY_1'))
    expect(await billing.purchase('monthly')).toEqual({ status: 'cancelled' })
  })

  test('treats a product that is already owned as purchased', async () => {
    nativeModule.purchase.mockImplementation(async () => {
      setPurchase({})
      throw createNativeError('PLAY_7')
    })
    expect((await billing.purchase('monthly')).status).toBe('purchased')
  })

  test('does not sell a second plan to a subscriber', async () => {
    setPurchase({ productId: 'app.refdial.yearly' })
    await billing.purchase('monthly')
    expect(nativeModule.purchase).not.toHaveBeenCalled()
  })
})

describe('acknowledgement', () => {
  test('acknowledges a new purchase', async () => {
    setPurchaseAfterSheet({ isAcknowledged: false })
    await billing.purchase('monthly')
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token')
  })

  test('acknowledges a purchase that completed while the app was closed', async () => {
    setPurchase({ isAcknowledged: false })
    await billing.getEntitlement()
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token')
  })

  test('does not acknowledge a pending purchase', async () => {
    setPurchase({ isAcknowledged: false, purchaseState: 2 })
    await billing.getEntitlement()
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled()
  })

  test('grants the entitlement when the acknowledgement fails', async () => {
    setPurchase({ isAcknowledged: false })
    nativeModule.acknowledgePurchase.mockRejectedValue(createNativeError('PLAY_12'))
    expect((await billing.getEntitlement()).active).toBe(true)
  })
})

test('leaves the user free when restore finds nothing', async () => {
  expect((await billing.restore()).active).toBe(false)
})

test('reports a pending purchase that completes later', async () => {
  const listener = jest.fn()
  billing.onChange(listener)
  setPurchase({})
  nativeModule.emit('onPurchasesChange')
  await flushPromises()
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ active: true }))
})
