import { createPlayerNumberFieldSchema } from './numberFields'

const schema = createPlayerNumberFieldSchema((key) => key)

test.each(['17', ' 17 ', '017', '#17', '１７', '١٧', '۱۷'])('reads %p as number 17', (text) => {
  expect(schema.parse(text)).toBe(17)
})

test('reads a blank field as no number', () => {
  expect(schema.parse(' ')).toBeNull()
})

test.each(['0', '100', '-7', '7.5', '1e1', 'seven'])('rejects %p', (text) => {
  expect(schema.safeParse(text).success).toBe(false)
})
