import { applyReadFaults, applyWriteFaults, createStorageFaults } from './storageFaults'

const MAX_ROW_BYTES = 2 * 1024 * 1024
const MAX_DATABASE_BYTES = 6 * 1024 * 1024

function getByteLength(text) {
  return new TextEncoder().encode(text).length
}

/**
 * An AsyncStorage with Android's limits: a row over 2 MB is written but cannot be read, and a write
 * that takes the database over 6 MB fails. `faults` is described in storageFaults.js.
 */
export function createFakeKeyValueStorage(entries = new Map(), faults = createStorageFaults()) {
  const counts = { read: 0, write: 0 }
  const measuredRows = new Map()

  // Cached, so that the time of a write does not depend on the size of the other rows.
  function getRowBytes(key) {
    const value = entries.get(key)
    if (measuredRows.get(key)?.value !== value) {
      measuredRows.set(key, { value, byteLength: getByteLength(value) })
    }
    return measuredRows.get(key).byteLength
  }

  function getBytesExcept(excludedKey) {
    const keys = [...entries.keys()].filter((key) => key !== excludedKey)
    return keys.reduce((total, key) => total + getRowBytes(key), 0)
  }

  return {
    entries,
    faults,
    counts,

    async getItem(key) {
      counts.read += 1
      await applyReadFaults(faults)
      if (!entries.has(key)) return null
      if (getRowBytes(key) > MAX_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow')
      return entries.get(key)
    },

    async getAllKeys() {
      await applyReadFaults(faults)
      return [...entries.keys()]
    },

    async setItem(key, value) {
      counts.write += 1
      applyWriteFaults(faults)
      const byteLength = getByteLength(value)
      if (faults.isDiskFull || getBytesExcept(key) + byteLength > MAX_DATABASE_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)')
      }
      entries.set(key, value)
      measuredRows.set(key, { value, byteLength })
    },

    async removeItem(key) {
      counts.write += 1
      applyWriteFaults(faults)
      entries.delete(key)
    },
  }
}
