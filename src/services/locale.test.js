import { getLocales } from 'expo-localization'

import { locale } from './locale'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))

test('returns the language codes in preference order', () => {
  getLocales.mockReturnValue([{ languageTag: 'zh-Hans-CN' }, { languageTag: 'en-GB' }])
  expect(locale.getLanguageCodes()).toEqual(['zh', 'en'])
})

test('returns id for Indonesian when Android reports the obsolete code', () => {
  getLocales.mockReturnValue([{ languageTag: 'id-ID', languageCode: 'in' }])
  expect(locale.getLanguageCodes()).toEqual(['id'])
})

test('returns null for a locale without a region', () => {
  getLocales.mockReturnValue([{ languageTag: 'de', regionCode: '' }])
  expect(locale.getRegionCode()).toBeNull()
})
