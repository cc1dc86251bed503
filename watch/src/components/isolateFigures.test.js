import { isolateFigures } from './isolateFigures'

test.each([
  ['a minute in added time', 'ضيف · 45+2′', 'ضيف · \u206645+2′\u2069'],
  ['a shirt number', 'هدف · #7', 'هدف · \u2066#7\u2069'],
  ['a signed clock', 'استراحة · +0:35', 'استراحة · \u2066+0:35\u2069'],
])('isolates %s', (_description, text, expectedText) => {
  expect(isolateFigures(text)).toBe(expectedText)
})

test('leaves a score in the direction of its teams', () => {
  expect(isolateFigures('2–1')).toBe('2–1')
})
