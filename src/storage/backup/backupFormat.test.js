import * as fc from 'fast-check'

import { buildMatch } from '../../../test/matchBuilders'
import { parseBackup } from './backupFormat'

const HEADER = '{"format":"refdial-backup","version":1}'
const MATCH = JSON.stringify({ type: 'match', match: buildMatch(), encodedWorkout: null })
const END = '{"type":"end","recordCount":1}'
const BACKUP = [HEADER, MATCH, END].join('\n')
const ERROR_CODES = ['foreign', 'newer', 'truncated', 'damaged']
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 }

async function parseLines(lines) {
  const types = []
  try {
    for await (const { type } of parseBackup(lines)) types.push(type)
    return { types }
  } catch ({ code, lineNumber }) {
    return { code, lineNumber }
  }
}

const parseText = (text) => parseLines(text.split('\n'))

test('accepts a byte order mark, CRLF and blank lines', async () => {
  const text = `\uFEFF${BACKUP.replaceAll('\n', '\r\n\r\n')}\r\n`
  expect(await parseText(text)).toEqual({ types: ['match'] })
})

test.each([
  ['an empty file', [''], 'foreign', 1],
  ['JSON of another app', ['{"format":"other","version":1}'], 'foreign', 1],
  ['a newer version', ['{"format":"refdial-backup","version":2}'], 'newer', 1],
  ['a missing end record', [HEADER, MATCH], 'truncated', 2],
  ['an invalid line before the end', [HEADER, '{"type":"match"}', END], 'damaged', 2],
  ['a missing line', [HEADER, END], 'damaged', 2],
  ['a line after the end', [HEADER, MATCH, END, MATCH], 'damaged', 4],
  ['an entitlement record', [HEADER, '{"type":"entitlement","active":true}', END], 'damaged', 2],
  ['an id that is a path', [HEADER, '{"type":"tombstone","id":"../a-b"}', END], 'damaged', 2],
])('rejects %s', async (_description, lines, code, lineNumber) => {
  expect(await parseLines(lines)).toEqual({ code, lineNumber })
})

test('reports a first line that is too long to read as foreign', async () => {
  const lines = {
    [Symbol.iterator]: () => ({
      next() {
        throw new RangeError('Line too long')
      },
    }),
  }
  expect(await parseLines(lines)).toEqual({ code: 'foreign', lineNumber: 1 })
})

test('reports a cut at any index after the format name as truncated', async () => {
  const lengthArbitrary = fc.integer({ min: 26, max: BACKUP.length - 1 })
  const property = fc.asyncProperty(lengthArbitrary, async (length) => {
    expect((await parseText(BACKUP.slice(0, length))).code).toBe('truncated')
  })
  await fc.assert(property, PROPERTY_OPTIONS)
})

test('returns a known error for arbitrary lines, with or without a header', async () => {
  const recordArbitrary = fc.record({
    type: fc.constantFrom('settings', 'preset', 'match', 'tombstone', 'end'),
    match: fc.jsonValue(),
  })
  const lineArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    recordArbitrary.map((record) => JSON.stringify(record)),
    fc.constant(HEADER),
  )
  const property = fc.asyncProperty(fc.array(lineArbitrary), async (lines) => {
    expect(ERROR_CODES).toContain((await parseLines(lines)).code)
    expect(ERROR_CODES).toContain((await parseLines([HEADER, ...lines])).code)
  })
  await fc.assert(property, PROPERTY_OPTIONS)
})
