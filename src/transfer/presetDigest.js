import { getChecksum } from './checksum'
import { stringifyAscii } from './json'

// Key order differs between a preset that was just saved and the same preset read from storage.
function sortKeys(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value
  const sortedKeys = Object.keys(value).sort()
  return Object.fromEntries(sortedKeys.map((key) => [key, value[key]]))
}

/** Returns a short string that identifies the content of a preset and its squad. */
export function getPresetDigest(preset, squad) {
  return getChecksum(stringifyAscii({ preset, squad }, sortKeys)).toString(16)
}
