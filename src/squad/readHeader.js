import { hasContent } from './cleanText'
import {
  FULL_NAME_HEADERS,
  LEADING_NAME_HEADERS,
  MIDDLE_NAME_HEADERS,
  NUMBER_QUALIFIER_WORDS,
  NUMBER_WORDS,
  SHIRT_WORDS,
  TRAILING_NAME_HEADERS,
} from './vocabulary'
import { getLookupKey, splitWords } from './words'

const NUMBER_RANKS = { none: 0, unlabelled: 1, number: 2, shirt: 3 }

/** Returns how certainly the header cell at index labels the shirt numbers. */
function getNumberRank(cell, index) {
  if (cell === '') return index === 0 ? NUMBER_RANKS.unlabelled : NUMBER_RANKS.none
  const words = splitWords(cell.replace('#', ' no ')).filter(
    (word) => !NUMBER_QUALIFIER_WORDS.has(word),
  )
  const isNumberLabel =
    words.length > 0 && words.every((word) => SHIRT_WORDS.has(word) || NUMBER_WORDS.has(word))
  if (!isNumberLabel) return NUMBER_RANKS.none
  return words.some((word) => SHIRT_WORDS.has(word)) ? NUMBER_RANKS.shirt : NUMBER_RANKS.number
}

/** "Name" is the missing part beside "Surname" or "Vorname", and otherwise the full name. */
function findNameIndexes(keys) {
  const findColumn = (headers) => keys.findIndex((key) => headers.has(key))
  const fullIndex = findColumn(FULL_NAME_HEADERS)
  const [leadingIndex, trailingIndex] = [LEADING_NAME_HEADERS, TRAILING_NAME_HEADERS]
    .map(findColumn)
    .map((index) => (index >= 0 ? index : fullIndex))
  const indexes = new Set([leadingIndex, findColumn(MIDDLE_NAME_HEADERS), trailingIndex])
  return [...indexes].filter((index) => index >= 0)
}

/**
 * Returns the columns that a header row names, or null if cells is not a header row.
 * `isComplete` is true when it labels both the numbers and the names. `isRepeated` is true when a
 * name label occurs twice, as it does for two teams side by side.
 */
export function readHeader(cells) {
  const labelCount = cells.filter((cell) => hasContent(cell) || cell === '#').length
  if (labelCount < 2 || cells.some((cell) => /^\d+$/.test(cell))) return null

  const keys = cells.map(getLookupKey)
  const nameIndexes = findNameIndexes(keys)
  const numberColumns = cells
    .map((cell, index) => ({ index, rank: getNumberRank(cell, index) }))
    .filter(({ rank }) => rank > NUMBER_RANKS.none)
  const hasNumberLabel = numberColumns.some(({ rank }) => rank > NUMBER_RANKS.unlabelled)
  if (!hasNumberLabel && nameIndexes.length === 0) return null

  return {
    columnCount: cells.length,
    nameIndexes,
    numberColumns,
    isComplete: hasNumberLabel && nameIndexes.length > 0,
    isRepeated: nameIndexes.some((index) => keys.lastIndexOf(keys[index]) !== index),
  }
}
