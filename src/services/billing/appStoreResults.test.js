import { buildAppStoreProduct, buildAppStoreTransaction } from '../../../test/native/storeResults'
import { mapAppStoreTransactions, selectAppStoreOffer } from './appStoreResults'

function mapTransaction(overrides) {
  return mapAppStoreTransactions([buildAppStoreTransaction(overrides)])
}

describe('selectAppStoreOffer', () => {
  test('offers the trial to an eligible user', () => {
    expect(selectAppStoreOffer(buildAppStoreProduct())).toEqual({ price: '£19.99', trialDays: 7 })
  })

  test('offers no trial to a user who has had one', () => {
    expect(selectAppStoreOffer(buildAppStoreProduct({ isEligible: false })).trialDays).toBe(0)
  })

  test('does not call a paid introductory offer a trial', () => {
    expect(selectAppStoreOffer(buildAppStoreProduct({ isFreeTrial: false })).trialDays).toBe(0)
  })

  test('offers no trial without an introductory offer', () => {
    expect(selectAppStoreOffer({ displayPrice: '£2.99' }).trialDays).toBe(0)
  })
})

describe('mapAppStoreTransactions', () => {
  test('returns the free entitlement without transactions', () => {
    const expected = { active: false, plan: null, trial: false, expiresAt: null }
    expect(mapAppStoreTransactions([])).toEqual(expected)
  })

  test('keeps a cancelled subscription until its expiration date', () => {
    expect(mapTransaction({})).toEqual({
      active: true,
      plan: 'yearly',
      trial: false,
      expiresAt: '2026-03-01T12:00:00.000Z',
    })
  })

  test('adds 35 days while the subscription renews', () => {
    expect(mapTransaction({ willAutoRenew: true }).expiresAt).toBe('2026-04-05T12:00:00.000Z')
  })

  test('adds 35 days when the renewal status is unknown', () => {
    expect(mapTransaction({ willAutoRenew: undefined }).expiresAt).toBe('2026-04-05T12:00:00.000Z')
  })

  test('lasts through a billing grace period', () => {
    const graceExpiresAtMs = Date.parse('2026-03-17T12:00:00Z')
    expect(mapTransaction({ graceExpiresAtMs }).expiresAt).toBe('2026-03-17T12:00:00.000Z')
  })

  test('reports an introductory offer as a trial', () => {
    expect(mapTransaction({ isIntroductoryOffer: true }).trial).toBe(true)
  })

  test.each([
    ['revoked', { isRevoked: true }],
    ['unknown', { productId: 'app.refdial.other' }],
  ])('grants nothing for a transaction that is %s', (_description, overrides) => {
    expect(mapTransaction(overrides).active).toBe(false)
  })
})
