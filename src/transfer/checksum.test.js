import { getChecksum } from './checksum'

test('returns the standard CRC-32 check value', () => {
  expect(getChecksum('123456789')).toBe(0xcbf43926)
})
