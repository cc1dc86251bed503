import { Duration } from 'luxon'

import { FREE_ENTITLEMENT } from '../../schemas'

// Only the phone can query the store. Without a margin, the watch would lock on renewal day.
const OFFLINE_MARGIN_MS = Duration.fromObject({ days: 35 }).toMillis()

/** Returns the Entitlement of the subscription that lasts longest, or the free one. */
export function createEntitlement(subscriptions) {
  const [longest] = subscriptions
    .map(({ plan, trial, periodEndMs, isAutoRenewing }) => ({
      plan,
      trial,
      expiresAtMs: periodEndMs + (isAutoRenewing ? OFFLINE_MARGIN_MS : 0),
    }))
    .sort((first, second) => second.expiresAtMs - first.expiresAtMs)
  if (!longest) return FREE_ENTITLEMENT
  const { plan, trial, expiresAtMs } = longest
  return { active: true, plan, trial, expiresAt: new Date(expiresAtMs).toISOString() }
}

/** `isoDuration` is an ISO 8601 duration, such as 'P1W'. */
export function parseDayCount(isoDuration) {
  return Duration.fromISO(isoDuration).as('days')
}
