import { advanceTimeAnchor, isTimeAnchorStale } from './timeAnchor'

const ANCHOR = { bootId: 'boot-1', monotonicMs: 1000, wallMs: 50_000, nowMs: 50_000 }

test.each([
  ['ignores wall time within one boot', { bootId: 'boot-1', monotonicMs: 4000, wallMs: 0 }, 53_000],
  ['uses wall time across a reboot', { bootId: 'boot-2', monotonicMs: 5, wallMs: 80_000 }, 80_000],
  ['ignores an earlier wall time', { bootId: 'boot-2', monotonicMs: 5, wallMs: 0 }, 50_005],
  ['ignores a wall time years later', { bootId: 'boot-2', monotonicMs: 5, wallMs: 1e11 }, 50_005],
])('%s', (_description, reading, expectedNowMs) => {
  expect(advanceTimeAnchor(ANCHOR, reading).nowMs).toBe(expectedNowMs)
})

test('is not stale while both clocks advance together', () => {
  expect(isTimeAnchorStale(ANCHOR, { ...ANCHOR, monotonicMs: 9000, wallMs: 58_020 })).toBe(false)
})

test('is stale after a change of the wall clock', () => {
  expect(isTimeAnchorStale(ANCHOR, { ...ANCHOR, monotonicMs: 9000, wallMs: 40_000 })).toBe(true)
})
