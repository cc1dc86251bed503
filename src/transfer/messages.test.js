import * as fc from 'fast-check'

import { buildMatch } from '../../test/matchBuilders'
import { parseMessage } from './messages'

test('accepts a match whose workout is not valid', () => {
  const message = { type: 'match', match: buildMatch(), workout: 'damaged' }
  expect(parseMessage(JSON.stringify(message))).toEqual(message)
})

test('ignores a field that it does not know', () => {
  expect(parseMessage('{"type":"matchAck","matchId":"match-1","extra":1}')).toEqual({
    type: 'matchAck',
    matchId: 'match-1',
  })
})

test.each([
  ['an unknown type', '{"type":"reset"}'],
  ['a match id that is a path', '{"type":"matchAck","matchId":"../match-1"}'],
  ['a missing sequence', '{"type":"inventoryRequest","sessionId":"session-1"}'],
  ['100,000 nested arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['an id of 1,000,000 characters', `{"type":"matchAck","matchId":"${'a-'.repeat(500_000)}"}`],
])('returns null for %s', (_description, text) => {
  expect(parseMessage(text)).toBeNull()
})

test('returns null for arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(parseMessage(text)).toBeNull()
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('does not throw when any field of a match has an arbitrary value', () => {
  const fieldName = fc.constantFrom(...Object.keys(buildMatch()))
  fc.assert(
    fc.property(fieldName, fc.jsonValue(), (name, value) => {
      const text = JSON.stringify({ type: 'match', match: { ...buildMatch(), [name]: value } })
      expect(() => parseMessage(text)).not.toThrow()
    }),
    { seed: 1, numRuns: 1000 },
  )
})
