import * as z from 'zod/mini'

import { countSchema, createRangeSchema } from '../schemas'
import { getChecksum } from './checksum'
import { parseJson } from './json'

const SCHEMA_VERSION = 1
export const MAX_MESSAGE_LENGTH = 4_000_000

// A chunk and its header fit the channel's limit of 49,152 bytes.
const CHUNK_LENGTH = 48_000
const MAX_PARTIAL_MESSAGES = 4

const headerSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  checksum: countSchema,
  length: createRangeSchema({ min: 1, max: MAX_MESSAGE_LENGTH }),
  index: countSchema,
})

function getChunkCount(messageLength) {
  return Math.ceil(messageLength / CHUNK_LENGTH)
}

/** Splits the ASCII text of a message into frames: a JSON header, a line feed and a chunk. */
export function createFrames(text) {
  const header = { schemaVersion: SCHEMA_VERSION, checksum: getChecksum(text), length: text.length }
  return Array.from({ length: getChunkCount(text.length) }, (_, index) => {
    const chunk = text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)
    return `${JSON.stringify({ ...header, index })}\n${chunk}`
  })
}

function parseFrame(frame) {
  const separatorIndex = frame.indexOf('\n')
  if (separatorIndex === -1) return { error: 'invalid' }

  const headerValue = parseJson(frame.slice(0, separatorIndex))
  const version = headerValue?.schemaVersion
  if (Number.isInteger(version) && version > SCHEMA_VERSION) return { error: 'newerVersion' }

  const { data: header } = headerSchema.safeParse(headerValue)
  if (!header) return { error: 'invalid' }

  const chunk = frame.slice(separatorIndex + 1)
  const expectedLength = Math.min(CHUNK_LENGTH, header.length - header.index * CHUNK_LENGTH)
  if (chunk.length === 0 || chunk.length !== expectedLength) return { error: 'invalid' }
  return { header, chunk }
}

/**
 * Returns readFrame(frame), which accepts frames in any order and never throws. Its result is
 * `{ text }` for the frame that completes a message, `{}` for an earlier frame, or
 * `{ error: 'invalid' | 'newerVersion' }`.
 */
export function createFrameReader() {
  // Keyed by content, so that the chunks of several attempts combine. Least recently used first.
  const partialMessages = new Map()

  return function readFrame(frame) {
    const { error, header, chunk } = parseFrame(frame)
    if (error) return { error }

    const key = `${header.checksum}/${header.length}`
    const chunks = partialMessages.get(key) ?? new Map()
    chunks.set(header.index, chunk)
    partialMessages.delete(key)

    if (chunks.size < getChunkCount(header.length)) {
      partialMessages.set(key, chunks)
      if (partialMessages.size > MAX_PARTIAL_MESSAGES) {
        partialMessages.delete(partialMessages.keys().next().value)
      }
      return {}
    }

    const text = Array.from({ length: chunks.size }, (_, index) => chunks.get(index)).join('')
    return getChecksum(text) === header.checksum ? { text } : { error: 'invalid' }
  }
}
