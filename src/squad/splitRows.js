import Papa from 'papaparse'

import { normalizeLine } from './cleanText'
import { readNumberCell } from './readTokens'

// Bounding the length of a row bounds the cost of each regular expression, so parsing is linear.
const MAX_ROW_LENGTH = 2000
const MAX_LINES_PER_ROW = 10
const DELIMITERS = ['\t', ';', '|', ',']
const LINE_BREAK = /\r\n|[\n\r\v\u0085\u2028\u2029]/
const OPENING_QUOTE = /(^|[\t;|,])"/
// Chat apps mark a withdrawn player as ~7 Sam~.
const STRUCK_THROUGH_TEXT = /~[^\s~][^~]*~/
const CLOSING_QUOTE = /"([\t;|,]|$)/

function hasUnpairedQuote(text) {
  return text.split('"').length % 2 === 0
}

/** Returns the number of lines in the row at startIndex: a quoted cell can contain line breaks. */
function countRowLines(lines, startIndex) {
  if (!hasUnpairedQuote(lines[startIndex]) || !OPENING_QUOTE.test(lines[startIndex])) return 1
  const nextLines = lines.slice(startIndex + 1, startIndex + MAX_LINES_PER_ROW)
  const closingIndex = nextLines.findIndex(hasUnpairedQuote)
  return closingIndex >= 0 && CLOSING_QUOTE.test(nextLines[closingIndex]) ? closingIndex + 2 : 1
}

/** Returns the trimmed cells of text, or null if a quoted cell is not closed. */
function splitCells(text, delimiter) {
  const { data, errors } = Papa.parse(text.replace(/([;|,]) +"/g, '$1"'), { delimiter })
  if (errors.length > 0 && hasUnpairedQuote(text)) return null
  // Paired quotes that papaparse rejects are a nickname, as in `"Sam" Reid,7`.
  const cells = errors.length > 0 ? text.split(delimiter) : (data[0] ?? [])
  return cells.map((cell) => cell.trim())
}

/** Prefers the delimiter that isolates a number, since names and notes contain delimiters too. */
function splitRow(text) {
  const candidates = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map(
    (delimiter) => ({ delimiter, cells: splitCells(text, delimiter) }),
  )
  return (
    candidates.find(({ cells }) => cells?.some((cell) => readNumberCell(cell) !== null)) ??
    candidates[0] ?? { delimiter: null, cells: [text.trim()] }
  )
}

function createRow(source, lineNumber) {
  const row = { lineNumber, text: source.trim(), delimiter: null, cells: [] }
  if (source.length > MAX_ROW_LENGTH) return { ...row, errorCode: 'lineTooLong' }
  if (STRUCK_THROUGH_TEXT.test(source)) return { ...row, errorCode: 'struckThrough' }
  const { delimiter, cells } = splitRow(normalizeLine(source))
  return cells ? { ...row, delimiter, cells } : { ...row, errorCode: 'unclosedQuote' }
}

/**
 * Returns the non-empty rows of text as `{ lineNumber, text, delimiter, cells, errorCode? }`.
 * The delimiter is chosen per row, because a message mixes prose with lists.
 */
export function splitRows(text) {
  const lines = text.split(LINE_BREAK)
  const rows = []
  let index = 0
  while (index < lines.length) {
    const lineCount = countRowLines(lines, index)
    const source = lines.slice(index, index + lineCount).join(' ')
    if (/[^\s;|,"]/.test(source)) rows.push(createRow(source, index + 1))
    index += lineCount
  }
  return rows
}
