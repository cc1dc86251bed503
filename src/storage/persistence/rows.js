import { createCodedError } from './errors'
import { parseVersioned, serializeVersioned } from './versioning'

const READ_TIMEOUT_MS = 10_000
// Android writes an AsyncStorage row larger than 2 MB but can never read it again.
const MAX_ROW_BYTES = 2_000_000
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

function exceedsRowLimit(text) {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_ROW_BYTES &&
    new TextEncoder().encode(text).length > MAX_ROW_BYTES
  )
}

/** Settles as `promise` does, or rejects with code 'timeout' after READ_TIMEOUT_MS. */
export function applyReadTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createCodedError('timeout', `Read took longer than ${READ_TIMEOUT_MS} ms`)),
      READ_TIMEOUT_MS,
    )
    promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

/** Resolves to the data under `key`, or to undefined when the key is absent. */
export async function readRow(keyValueStorage, key, format) {
  const text = await applyReadTimeout(keyValueStorage.getItem(key))
  return text === null ? undefined : parseVersioned(text, format)
}

export async function writeRow(keyValueStorage, key, data, format) {
  const text = serializeVersioned(data, format)
  if (exceedsRowLimit(text)) throw new Error(`Row ${key} exceeds ${MAX_ROW_BYTES} bytes`)
  await keyValueStorage.setItem(key, text)
}
