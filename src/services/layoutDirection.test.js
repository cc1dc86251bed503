import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'

import { layoutDirection } from './layoutDirection'

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }))

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(I18nManager, 'allowRTL')
  jest.spyOn(I18nManager, 'forceRTL')
})

test('forces right-to-left on a left-to-right device', () => {
  layoutDirection.setRightToLeft(true)
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true)
})

test('disallows right-to-left, so that a right-to-left device can show English', () => {
  layoutDirection.setRightToLeft(false)
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false)
})

test('reloads the app', () => {
  layoutDirection.setRightToLeft(true)
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})
