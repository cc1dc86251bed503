import { getWatchState } from './watchState'

const CONNECTED = { isSupported: true, isPaired: true, isInstalled: true, isReachable: true }

test('is checking until the status is known', () => {
  expect(getWatchState(null, false)).toBe('checking')
})

test('asks for an update although the watch is connected', () => {
  expect(getWatchState(CONNECTED, true)).toBe('updateRequired')
})
