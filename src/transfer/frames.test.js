import * as fc from 'fast-check'

import { createFrameReader, createFrames } from './frames'
import { stringifyAscii } from './json'

const THREE_CHUNK_TEXT = 'a'.repeat(48_000) + 'b'.repeat(48_000) + 'c'

function readFrames(frames) {
  return frames.map(createFrameReader())
}

function createTwoFrames(character) {
  return createFrames(character.repeat(48_001))
}

test('writes a header line and the chunk', () => {
  expect(createFrames('123456789')).toEqual([
    '{"schemaVersion":1,"checksum":3421780262,"length":9,"index":0}\n123456789',
  ])
})

test('keeps every frame of multi-byte text within 48 KB', () => {
  const frames = createFrames(stringifyAscii('⚽審判😀'.repeat(20_000)))
  const byteCounts = frames.map((frame) => new TextEncoder().encode(frame).length)
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(49_152)
})

test('restores any string, including unpaired surrogates', () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code))
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (value) => {
      const [{ text }] = readFrames(createFrames(stringifyAscii(value)))
      expect(JSON.parse(text)).toBe(value)
    }),
    { seed: 1 },
  )
})

test('assembles chunks that arrive in reverse order', () => {
  const frames = createFrames(THREE_CHUNK_TEXT).reverse()
  expect(readFrames(frames)).toEqual([{}, {}, { text: THREE_CHUNK_TEXT }])
})

test('counts a duplicated chunk once', () => {
  const [first, second] = createFrames(THREE_CHUNK_TEXT)
  expect(readFrames([first, first, second])).toEqual([{}, {}, {}])
})

test('keeps the other chunks when one is truncated', () => {
  const [first, second, third] = createFrames(THREE_CHUNK_TEXT)
  expect(readFrames([first, second.slice(0, -1), third, second])).toEqual([
    {},
    { error: 'invalid' },
    {},
    { text: THREE_CHUNK_TEXT },
  ])
})

test('rejects a message with a changed character', () => {
  const [frame] = createFrames('{"homeScore":1}')
  expect(readFrames([frame.replace(':1}', ':2}')])).toEqual([{ error: 'invalid' }])
})

test('keeps four partial messages', () => {
  const messages = [...'abcd'].map(createTwoFrames)
  const results = readFrames([...messages.map(([first]) => first), messages[0][1]])
  expect(results.at(-1).text).toHaveLength(48_001)
})

test('discards the oldest partial message for a fifth', () => {
  const messages = [...'abcde'].map(createTwoFrames)
  const results = readFrames([...messages.map(([first]) => first), messages[0][1]])
  expect(results.at(-1)).toEqual({})
})

test('reports a newer schemaVersion whatever its other fields are', () => {
  expect(readFrames(['{"schemaVersion":2}\n'])).toEqual([{ error: 'newerVersion' }])
})

test.each([
  ['an empty frame', ''],
  ['a null header', 'null\nx'],
  ['a missing schemaVersion', '{"checksum":1,"length":1,"index":0}\nx'],
  ['an index past the end', '{"schemaVersion":1,"checksum":1,"length":48000,"index":1}\n'],
  [
    'a length over 4,000,000',
    `{"schemaVersion":1,"checksum":1,"length":4000001,"index":0}\n${'x'.repeat(48_000)}`,
  ],
])('rejects %s', (_description, frame) => {
  expect(readFrames([frame])).toEqual([{ error: 'invalid' }])
})

test('rejects arbitrary text without throwing', () => {
  const withJsonHeader = fc.tuple(fc.json(), fc.string()).map((parts) => parts.join('\n'))
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), withJsonHeader), (frame) => {
      expect(readFrames([frame])).toEqual([{ error: 'invalid' }])
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('never returns different text when one character of a frame is replaced', () => {
  const text = '{"type":"matchAck","matchId":"match-1"}'
  const [frame] = createFrames(text)
  fc.assert(
    fc.property(fc.nat(frame.length - 1), fc.string({ maxLength: 1 }), (index, replacement) => {
      const [result] = readFrames([frame.slice(0, index) + replacement + frame.slice(index + 1)])
      expect([text, undefined]).toContain(result.text)
    }),
    { seed: 1, numRuns: 1000 },
  )
})
