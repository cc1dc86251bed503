import { createCodedError, isDataError } from './errors'

/**
 * @typedef {object} Format
 * @property {number} [version] The current version, 1 by default.
 * @property {{ parse: Function }} [schema] Validates data of the current version.
 * @property {Object<number, Function>} [migrations] `migrations[n]` converts version n - 1 to n.
 */

/** @param {Format} format */
export function serializeVersioned(data, { version = 1 }) {
  return JSON.stringify({ version, data })
}

/**
 * Returns the migrated and validated data, or throws an Error with code 'damaged' or 'newer'.
 * @param {Format} format
 */
export function parseVersioned(text, { version = 1, schema, migrations = {} }) {
  try {
    const stored = JSON.parse(text)
    if (!Number.isInteger(stored.version) || stored.data === undefined) {
      throw new Error('version or data is missing')
    }
    if (stored.version > version) {
      throw createCodedError(
        'newer',
        `version must be at most ${version}, received ${stored.version}`,
      )
    }
    let { data } = stored
    for (let nextVersion = stored.version + 1; nextVersion <= version; nextVersion += 1) {
      data = migrations[nextVersion](data)
    }
    return schema ? schema.parse(data) : data
  } catch (error) {
    if (isDataError(error)) throw error
    throw createCodedError('damaged', `Stored data is invalid: ${error.message}`, error)
  }
}
