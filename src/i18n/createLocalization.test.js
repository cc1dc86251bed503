import { createLocalization } from './createLocalization'
import { resolveLanguage } from './languages'

const UNITS = { common: { units: { km: '%{value} km', mi: '%{value} mi' } } }

function createTestLocalization(language, messages = UNITS, regionCode = null) {
  return createLocalization({ translations: { [language]: messages }, language, regionCode })
}

test.each([
  [1, 'mecz'],
  [3, 'mecze'],
  [5, 'meczów'],
  [22, 'mecze'],
])('selects the Polish plural form of %i', (count, expected) => {
  const { t } = createTestLocalization('pl', {
    matches: { one: 'mecz', few: 'mecze', many: 'meczów' },
  })
  expect(t('matches', { count })).toBe(expected)
})

test('formats a distance with the decimal separator of the language', () => {
  expect(createTestLocalization('de').format.distance(9840, 'km')).toBe('9,8 km')
})

test('converts a distance to miles', () => {
  expect(createTestLocalization('en').format.distance(9840, 'mi')).toBe('6.1 mi')
})

test('orders a date as the region does', () => {
  const { format } = createTestLocalization('en', UNITS, 'GB')
  expect(format.date(new Date(2027, 0, 9, 12))).toBe('9 January 2027')
})

test('uses Western digits in Arabic', () => {
  expect(createTestLocalization('ar', UNITS, 'EG').format.number(45)).toBe('45')
})

test('isolates an Arabic score as right-to-left, so the home score is on the right', () => {
  expect(createTestLocalization('ar').format.score(3, 1)).toBe('\u20673–1\u2069')
})

test('prefers the language setting to the device languages', () => {
  expect(resolveLanguage('fr', ['de'])).toBe('fr')
})

test('follows the first supported device language', () => {
  expect(resolveLanguage(null, ['cy', 'de', 'en'])).toBe('de')
})

test('falls back to English when no device language is supported', () => {
  expect(resolveLanguage(null, ['cy'])).toBe('en')
})
