// Latin, Greek and Cyrillic combining accents, then Arabic vowel signs and hamza.
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u0655]/g
const APOSTROPHES = /['’]/g

// Unicode defines no decomposition for these letters.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i' }
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g')

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter])
}

/** Normalizes getText(item) once per item, so that a keystroke costs only substring tests. */
export function createSearchIndex(items, getText) {
  return items.map((item) => ({ item, text: normalizeText(getText(item)) }))
}

/** Returns the items whose text contains every word of query, ignoring case and accents. */
export function searchItems(searchIndex, query) {
  const words = normalizeText(query).split(/\s+/)
  return searchIndex
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ item }) => item)
}
