import { buildPlayProduct, buildPlayPurchase } from '../../../test/native/storeResults'
import { mapPlayPurchases, selectPlayOffer } from './playResults'

const TRIAL_RECORD = { purchaseToken: 'purchase-token', trialDays: 7 }

function mapPurchase(overrides, { date = '2026-01-12', trialRecord = null } = {}) {
  return mapPlayPurchases([buildPlayPurchase(overrides)], trialRecord, Date.parse(date))
}

describe('selectPlayOffer', () => {
  test('prefers the trial offer and shows the price that follows it', () => {
    expect(selectPlayOffer(buildPlayProduct({ hasTrial: true }))).toEqual({
      offerToken: 'trial-token',
      price: '£2.99',
      trialDays: 7,
    })
  })

  test('selects the base plan for a user who is not eligible for the trial', () => {
    expect(selectPlayOffer(buildPlayProduct({ hasTrial: false }))).toEqual({
      offerToken: 'base-token',
      price: '£2.99',
      trialDays: 0,
    })
  })

  test('returns null for a product without offers', () => {
    expect(selectPlayOffer({ offers: [] })).toBeNull()
  })
})

describe('mapPlayPurchases', () => {
  test('returns the free entitlement without purchases', () => {
    const expected = { active: false, plan: null, trial: false, expiresAt: null }
    expect(mapPlayPurchases([], null, 0)).toEqual(expected)
  })

  test('keeps a cancelled subscription until the end of its period', () => {
    expect(mapPurchase({})).toEqual({
      active: true,
      plan: 'monthly',
      trial: false,
      expiresAt: '2026-02-10T12:00:00.000Z',
    })
  })

  test('adds 35 days while the subscription renews', () => {
    expect(mapPurchase({ isAutoRenewing: true }).expiresAt).toBe('2026-03-17T12:00:00.000Z')
  })

  test('estimates the next billing date after several renewals', () => {
    expect(mapPurchase({}, { date: '2026-06-20' }).expiresAt).toBe('2026-07-10T12:00:00.000Z')
  })

  test('estimates a yearly plan in years', () => {
    const entitlement = mapPurchase({ productId: 'app.refdial.yearly' }, { date: '2027-02-01' })
    expect(entitlement.expiresAt).toBe('2028-01-10T12:00:00.000Z')
  })

  test('grants a full period when the device clock is behind the purchase time', () => {
    expect(mapPurchase({}, { date: '2026-01-09' }).expiresAt).toBe('2026-02-10T12:00:00.000Z')
  })

  test('reports a trial during its 7 days', () => {
    expect(mapPurchase({}, { trialRecord: TRIAL_RECORD })).toMatchObject({
      trial: true,
      expiresAt: '2026-01-17T12:00:00.000Z',
    })
  })

  test('counts billing periods from the end of the trial', () => {
    expect(mapPurchase({}, { trialRecord: TRIAL_RECORD, date: '2026-01-18' })).toMatchObject({
      trial: false,
      expiresAt: '2026-02-17T12:00:00.000Z',
    })
  })

  test('ignores the trial record of another purchase', () => {
    expect(mapPurchase({ purchaseToken: 'other' }, { trialRecord: TRIAL_RECORD }).trial).toBe(false)
  })

  test.each([
    ['pending', { purchaseState: 2 }],
    ['suspended', { isSuspended: true }],
    ['unknown', { productId: 'app.refdial.other' }],
  ])('grants nothing for a purchase that is %s', (_description, overrides) => {
    expect(mapPurchase(overrides).active).toBe(false)
  })

  test('selects the subscription that lasts longest', () => {
    const purchases = [buildPlayPurchase(), buildPlayPurchase({ productId: 'app.refdial.yearly' })]
    expect(mapPlayPurchases(purchases, null, Date.parse('2026-01-12')).plan).toBe('yearly')
  })
})
