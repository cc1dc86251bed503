/** Returns the words of text in lower case, without diacritics. */
export function splitWords(text) {
  return text
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .split(/[^\p{L}\p{M}]+/u)
    .filter(Boolean)
}

/** Returns text in the form used for lookups: "First_Name" and "first name" give "firstname". */
export function getLookupKey(text) {
  return splitWords(text).join('')
}

/** Returns the lookup keys of a whitespace-separated list. */
export function createKeySet(list) {
  return new Set(list.trim().split(/\s+/).map(getLookupKey))
}
