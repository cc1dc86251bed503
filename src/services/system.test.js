import { AppState } from 'react-native'

import { system } from './system'

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('the app state %s causes %i foreground events', (state, eventCount) => {
  const listener = jest.fn()
  system.onForeground(listener)
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  handleChange(state)
  expect(listener).toHaveBeenCalledTimes(eventCount)
})
