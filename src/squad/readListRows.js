import { hasContent } from './cleanText'
import { isMajority, isRowIndexSequence, isShirtNumber } from './columnValues'
import { readCellTokens, readTokens } from './readTokens'
import { TITLE_MARKER_WORDS, TITLE_WORDS } from './vocabulary'
import { splitWords } from './words'

const NO_PLAYERS = { players: [] }
const PUNCTUATED_LAST_NUMBER = /[([\-–—] ?\d+[)\]]?$/

const isNumberToken = (token) => token?.number !== undefined
const getNames = (tokens) => tokens.flatMap(({ name }) => name ?? [])

function isTitle(name) {
  const words = splitWords(name)
  return (
    name.includes(':') ||
    words.every((word) => TITLE_WORDS.has(word)) ||
    words.some((word) => TITLE_MARKER_WORDS.has(word))
  )
}

/** Returns the players of a line such as "1 Ana, 7 Sam", or null for any other line. */
function readInlinePlayers(cells, delimiter) {
  if (cells.length < 2 || ![',', ';'].includes(delimiter)) return null
  const players = cells.map(readTokens).map((tokens) => {
    // Two cells with the number last may be "Sam 7, Age 14".
    const isOrderClear = isNumberToken(tokens[0]) || cells.length > 2
    return tokens.length === 2 && isOrderClear ? { ...tokens[0], ...tokens[1] } : {}
  })
  const isPlayer = ({ number, name }) =>
    number !== undefined && name !== undefined && !/^\p{Ll}/u.test(name) && !isTitle(name)
  return players.every(isPlayer) ? players : null
}

function tokenizeRow({ cells, delimiter }) {
  const filledCells = cells.filter(hasContent)
  const cellTokens = filledCells.length > 1 ? filledCells.flatMap(readCellTokens) : []
  if (cellTokens.some(isNumberToken)) return { tokens: cellTokens, isTabular: true }

  const text = filledCells.join(', ')
  return {
    text,
    tokens: readTokens(text),
    isTabular: false,
    inlinePlayers: readInlinePlayers(filledCells, delimiter),
  }
}

/** Detects "1. 7 Sam": a count directly before numbers that are all different. */
function hasRowIndexes(tokenRows) {
  const pairs = tokenRows.filter(([first, second]) => isNumberToken(first) && isNumberToken(second))
  return (
    pairs.length > 1 &&
    isRowIndexSequence(pairs.map(([first]) => first.number)) &&
    new Set(pairs.map(([, second]) => second.number)).size === pairs.length
  )
}

/** Detects "7,Sam,Reid", as opposed to "7,Sam Reid,Riverside" and "7,Sam,Riverside". */
function hasSplitNames(tokenRows) {
  const nameRows = tokenRows.map(getNames).filter((names) => names.length > 1)
  const secondNameCount = new Set(nameRows.map((names) => names[1])).size
  const isSecondCellRepeated = nameRows.length > 2 && secondNameCount <= nameRows.length / 2
  return !isMajority(nameRows, ([first]) => first.includes(' ')) && !isSecondCellRepeated
}

function findNumberCandidates(tokens, layout) {
  const numbers = tokens.filter(isNumberToken)
  const markedNumbers = numbers.filter(({ isMarked }) => isMarked)
  if (markedNumbers.length > 0) return markedNumbers
  if (layout.hasRowIndexes && isNumberToken(tokens[0]) && isNumberToken(tokens[1])) {
    return [tokens[1]]
  }
  // Values of three or more digits after the shirt number are registration numbers or heights.
  return isShirtNumber(numbers[0]?.number) ? numbers.filter(({ number }) => number < 100) : numbers
}

function readRow({ text, tokens, isTabular, inlinePlayers }, layout) {
  if (inlinePlayers) return { players: inlinePlayers }

  const names = getNames(tokens)
  const candidates = findNumberCandidates(tokens, layout)
  if (candidates.length === 0 || (names.length > 0 && isTitle(names[0]))) return NO_PLAYERS

  const [{ number, isMarked }] = candidates
  const isNumberFirst = isNumberToken(tokens[0])
  const isNumberLast = isNumberToken(tokens[tokens.length - 1])
  // In "Saturday 9 January" the number is part of a sentence.
  if (!isTabular && !isNumberFirst && !isNumberLast && !isMarked) return NO_PLAYERS
  if (candidates.length > 1) return { errorCode: 'severalNumbers' }

  return {
    players: [
      { number, name: names.slice(0, isTabular && layout.hasSplitNames ? 2 : 1).join(' ') },
    ],
    isNumberFirst,
    mayBeTitle: !isNumberFirst && !isMarked && (isTabular || !PUNCTUATED_LAST_NUMBER.test(text)),
  }
}

/**
 * Reads rows that have no header. Returns one reading per row: `{ errorCode }`, or
 * `{ players, isNumberFirst?, mayBeTitle? }` with no players if the row has no shirt number.
 */
export function readListRows(rows) {
  const tokenizedRows = rows.map(tokenizeRow)
  const layout = {
    hasRowIndexes: hasRowIndexes(tokenizedRows.map(({ tokens }) => tokens)),
    hasSplitNames: hasSplitNames(
      tokenizedRows.filter(({ isTabular }) => isTabular).map(({ tokens }) => tokens),
    ),
  }
  return tokenizedRows.map((row) => readRow(row, layout))
}
