import * as z from 'zod/mini'

import {
  countSchema,
  idSchema,
  matchSchema,
  presetSchema,
  settingsSchema,
  squadSchema,
} from '../../schemas'
import { createCodedError } from '../persistence'

const FORMAT_NAME = 'refdial-backup'
const FORMAT_VERSION = 1
const HEADER_PREFIX = `{"format":"${FORMAT_NAME}"`

export const MAX_BACKUP_GB = 2
export const MAX_BACKUP_BYTES = MAX_BACKUP_GB * 1000 ** 3

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().check(z.gte(1)) })

const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('settings'), settings: settingsSchema }),
  z.object({ type: z.literal('preset'), preset: z.extend(presetSchema, { squad: squadSchema }) }),
  // The workout is checked when it is stored: a damaged one must not block its match.
  z.object({
    type: z.literal('match'),
    match: matchSchema,
    encodedWorkout: z.optional(z.unknown()),
  }),
  z.object({ type: z.literal('tombstone'), id: idSchema }),
  z.object({ type: z.literal('end'), recordCount: countSchema }),
])

function parseLine(line, schema) {
  try {
    return schema.parse(JSON.parse(line))
  } catch {
    return null
  }
}

function createLineError(code, lineNumber) {
  return Object.assign(createCodedError(code, `Backup is ${code} at line ${lineNumber}`), {
    lineNumber,
  })
}

function checkHeader(line) {
  const header = parseLine(line, headerSchema)
  if (!header) throw createLineError(line.startsWith(HEADER_PREFIX) ? 'truncated' : 'foreign', 1)
  if (header.version > FORMAT_VERSION) throw createLineError('newer', 1)
}

// trim() also removes a byte order mark and the '\r' of a CRLF line ending.
async function* addLineNumbers(lines) {
  let lineNumber = 0
  try {
    for await (const rawLine of lines) {
      lineNumber += 1
      const line = rawLine.trim()
      if (line) yield { line, lineNumber }
    }
  } catch (error) {
    if (!(error instanceof RangeError)) throw error
    throw createLineError(lineNumber === 0 ? 'foreign' : 'damaged', lineNumber + 1)
  }
}

/** Yields the lines of a backup, each with its '\n', for an async iterable of records. */
export async function* serializeBackup(records, createdAt) {
  const serializeLine = (value) => `${JSON.stringify(value)}\n`
  let recordCount = 0
  yield serializeLine({ format: FORMAT_NAME, version: FORMAT_VERSION, createdAt })
  for await (const record of records) {
    recordCount += 1
    yield serializeLine(record)
  }
  yield serializeLine({ type: 'end', recordCount })
}

/**
 * Yields the validated records of an iterable of lines, holding one line at a time. Throws an Error
 * with `lineNumber` and code 'foreign', 'newer', 'truncated' or 'damaged'. The file is valid only
 * if the iteration finishes.
 */
export async function* parseBackup(lines) {
  let section = 'header'
  let recordCount = 0
  let invalidLineNumber = null
  let lastLineNumber = 1
  for await (const { line, lineNumber } of addLineNumbers(lines)) {
    lastLineNumber = lineNumber
    // An invalid line is the point of truncation only when nothing follows it.
    if (invalidLineNumber) throw createLineError('damaged', invalidLineNumber)
    if (section === 'end') throw createLineError('damaged', lineNumber)
    if (section === 'header') {
      checkHeader(line)
      section = 'records'
      continue
    }
    const record = parseLine(line, recordSchema)
    if (!record) {
      invalidLineNumber = lineNumber
    } else if (record.type === 'end') {
      if (record.recordCount !== recordCount) throw createLineError('damaged', lineNumber)
      section = 'end'
    } else {
      recordCount += 1
      yield record
    }
  }
  if (section === 'header') throw createLineError('foreign', 1)
  if (section === 'records') throw createLineError('truncated', lastLineNumber)
}
