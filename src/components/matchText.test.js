import { joinDetails } from './matchText'

test('omits empty details', () => {
  expect(joinDetails(['Reid', '', false, 'Riverside'], false)).toBe('Reid · Riverside')
})

test('separates two Latin names with right-to-left marks in a right-to-left layout', () => {
  expect(joinDetails(['Reid', 'Riverside'], true)).toBe('Reid\u200f · \u200fRiverside')
})
