/** Returns JSON with one byte per character, so that it can be measured and split at any index. */
export function stringifyAscii(value, replacer) {
  return JSON.stringify(value, replacer).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )
}

/** Returns undefined when text is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
