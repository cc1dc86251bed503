import { KIT_COLORS } from '../../theme'
import { hasKitClash } from './kits'

test.each([
  [['red'], ['red'], true],
  [['navy'], ['black'], true],
  [['red', 'white'], ['white'], true],
  [['red'], ['blue'], false],
  [['red', 'white'], ['blue', 'white'], false],
])('hasKitClash for %j and %j is %s', (home, away, expected) => {
  const getColors = (names) => names.map((name) => KIT_COLORS[name])
  expect(hasKitClash(getColors(home), getColors(away))).toBe(expected)
})
