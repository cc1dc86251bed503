import { VIBRATION_PATTERNS } from './vibrations'

test('gives each kind its own pattern', () => {
  const patterns = Object.values(VIBRATION_PATTERNS).map(String)
  expect([...new Set(patterns)]).toEqual(patterns)
})
