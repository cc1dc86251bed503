import {
  createAppStoreBillingModule,
  createNativeError,
  flushPromises,
} from '../../../test/native/nativeModules'
import { buildAppStoreProduct, buildAppStoreTransaction } from '../../../test/native/storeResults'
import { createAppStore } from './appStore'
import { createBilling } from './createBilling'

let nativeModule
let billing

function addTransaction() {
  nativeModule.getTransactions.mockResolvedValue([buildAppStoreTransaction()])
}

beforeEach(() => {
  nativeModule = createAppStoreBillingModule()
  nativeModule.getProducts.mockResolvedValue([buildAppStoreProduct()])
  billing = createBilling(createAppStore(nativeModule))
})

test('lists the plans that the store offers', async () => {
  expect(await billing.getPlans()).toEqual([{ plan: 'yearly', price: '£19.99', trialDays: 7 }])
})

describe('while offline', () => {
  beforeEach(() => nativeModule.getProducts.mockRejectedValue(createNativeError('NETWORK_ERROR')))

  test('returns the cached entitlement', async () => {
    addTransaction()
    expect((await billing.getEntitlement()).active).toBe(true)
  })

  test('rejects instead of reporting an empty cache as free', async () => {
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' })
  })
})

describe('purchase', () => {
  test('resolves to the new entitlement', async () => {
    nativeModule.purchase.mockImplementation(async () => {
      addTransaction()
      return 'purchased'
    })
    expect(await billing.purchase('yearly')).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, plan: 'yearly' },
    })
  })

  test.each(['pending', 'cancelled'])('reports the result %s', async (status) => {
    nativeModule.purchase.mockResolvedValue(status)
    expect(await billing.purchase('yearly')).toEqual({ status })
  })

  test('reports a cancelled sign-in as cancelled', async () => {
    nativeModule.purchase.mockRejectedValue(createNativeError('USER_CANCELLED'))
    expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' })
  })

  test('rejects as refused after a store error', async () => {
    nativeModule.purchase.mockRejectedValue(createNativeError('STORE_ERROR'))
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'refused' })
  })
})

describe('restore', () => {
  test('returns the subscription that the synchronization finds', async () => {
    nativeModule.sync.mockImplementation(async () => addTransaction())
    expect((await billing.restore()).active).toBe(true)
  })

  test('leaves the user free after a cancelled sign-in', async () => {
    nativeModule.sync.mockRejectedValue(createNativeError('USER_CANCELLED'))
    expect((await billing.restore()).active).toBe(false)
  })
})

test('does not prompt for a sign-in to read the entitlement', async () => {
  await billing.getEntitlement()
  expect(nativeModule.sync).not.toHaveBeenCalled()
})

test('reports a transaction that arrives later', async () => {
  const listener = jest.fn()
  billing.onChange(listener)
  addTransaction()
  nativeModule.emit('onTransactionsChange')
  await flushPromises()
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ active: true }))
})
