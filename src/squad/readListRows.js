import { hasContent } from './cleanText'
import { isMajority, isRowIndexSequence, isShirtNumber } from './columnValues'
import { hasLowerCaseInitial, isNameLikeTitle, isSentence, isTitle } from './detectTitles'
import { findNameCells } from './findNameCells'
import { readCellTokens, readTokens } from './readTokens'

const NO_PLAYERS = { players: [] }
const NOT_A_PLAYER = { players: [], isText: true }
const MIN_UNDELIMITED_PLAYER_COUNT = 3
const TRAILING_CONJUNCTION = / (and|&)$/
const NOTE_AFTER_NUMBER = /\d \([^()\d]*\)$/
const PUNCTUATED_LAST_NUMBER = /[([\-–—] ?\d+[)\]]?$/

const isNumberToken = (token) => token?.number !== undefined
const getNames = (tokens) => tokens.flatMap(({ name }) => name ?? [])

function isInlinePlayer({ number, name }) {
  return number !== undefined && name !== undefined && !hasLowerCaseInitial(name) && !isTitle(name)
}

/** Returns the players of a line such as "1 Ana, 7 Sam", or null for any other line. */
function readDelimitedPlayers(cells, delimiter) {
  if (cells.length < 2 || ![',', ';'].includes(delimiter)) return null
  const players = cells.map(readTokens).map((tokens) => {
    // Two cells with the number last may be "Sam 7, Age 14".
    const isOrderClear = isNumberToken(tokens[0]) || cells.length > 2
    return tokens.length === 2 && isOrderClear ? { ...tokens[0], ...tokens[1] } : {}
  })
  return players.every(isInlinePlayer) ? players : null
}

/** Returns the players of "1 Ana 7 Sam and 9 Kim", or null. Two may be two teams side by side. */
function readUndelimitedPlayers(tokens) {
  if (tokens.length < 2 * MIN_UNDELIMITED_PLAYER_COUNT) return null
  const players = Array.from({ length: Math.ceil(tokens.length / 2) }, (_, index) => ({
    number: tokens[2 * index].number,
    name: tokens[2 * index + 1]?.name?.replace(TRAILING_CONJUNCTION, ''),
  }))
  return players.every(isInlinePlayer) ? players : null
}

function tokenizeRow({ cells, delimiter }) {
  const filledCells = cells.filter(hasContent)
  const cellTokens = filledCells.length > 1 ? filledCells.flatMap(readCellTokens) : []
  if (cellTokens.some(isNumberToken)) return { tokens: cellTokens, isTabular: true }

  const text = filledCells.join(', ')
  const tokens = readTokens(text)
  const inlinePlayers =
    readDelimitedPlayers(filledCells, delimiter) ?? readUndelimitedPlayers(tokens)
  return { text, tokens, isTabular: false, inlinePlayers }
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

/** Returns true if name, the text beside a number, is a title or a sentence. */
function isOtherText(name, isNumberFirst, rowIndex, layout) {
  if (isNameLikeTitle(name)) {
    // "7 Field" is a player. "Field 7" is one only inside a list of the form "Reid 9".
    return !isNumberFirst && !(layout.hasSurnamesFirst && rowIndex > layout.firstPlayerIndex)
  }
  return isTitle(name, isNumberFirst) || (layout.isCapitalized && isSentence(name, isNumberFirst))
}

function readRow({ text, tokens, isTabular, inlinePlayers }, rowIndex, layout) {
  if (inlinePlayers) return { players: inlinePlayers }

  const candidates = findNumberCandidates(tokens, layout)
  if (candidates.length === 0) return NO_PLAYERS

  const names = getNames(tokens)
  const name = (
    names.length > 1 && isTabular ? names.slice(...layout.nameCells) : names.slice(0, 1)
  ).join(' ')
  const [{ number, isMarked }] = candidates
  const isNumberFirst = isNumberToken(tokens[0])
  const isNumberLast = isNumberToken(tokens[tokens.length - 1]) || NOTE_AFTER_NUMBER.test(text)
  // In "Saturday 9 January" the number is part of a sentence.
  if (!isTabular && !isNumberFirst && !isNumberLast && !isMarked) return NOT_A_PLAYER
  // "#7 Sam League" is always a player, so that any name can be imported.
  const isExplicit = isNumberFirst && isMarked
  if (name !== '' && !isExplicit && isOtherText(name, isNumberFirst, rowIndex, layout))
    return NOT_A_PLAYER
  if (candidates.length > 1) return { errorCode: 'severalNumbers' }

  return {
    players: [{ number, name }],
    isNumberFirst,
    mayBeTitle: !isNumberFirst && !isMarked && (isTabular || !PUNCTUATED_LAST_NUMBER.test(text)),
  }
}

function detectLayout(tokenizedRows) {
  const tokenRows = tokenizedRows.map(({ tokens }) => tokens)
  const numberedRows = tokenRows.filter((tokens) => tokens.some(isNumberToken))
  const playerRows = numberedRows.filter((tokens) => !getNames(tokens).some(isNameLikeTitle))
  const hasLowerCaseWord = (tokens) =>
    getNames(tokens).join(' ').split(' ').some(hasLowerCaseInitial)
  return {
    hasRowIndexes: hasRowIndexes(tokenRows),
    nameCells: findNameCells(
      tokenizedRows.filter(({ isTabular }) => isTabular).map(({ tokens }) => getNames(tokens)),
    ),
    isCapitalized: !isMajority(numberedRows, hasLowerCaseWord),
    hasSurnamesFirst: isMajority(playerRows, ([{ name }]) => name?.includes(' ') === false),
    firstPlayerIndex: tokenRows.indexOf(playerRows[0]),
  }
}

/**
 * Reads rows that have no header. Returns one reading per row: `{ errorCode }`, or
 * `{ players, isNumberFirst?, mayBeTitle?, isText? }` with no players if the row has no shirt
 * number. `isText` marks a row whose number is part of a title or a sentence.
 */
export function readListRows(rows) {
  const tokenizedRows = rows.map(tokenizeRow)
  const layout = detectLayout(tokenizedRows)
  return tokenizedRows.map((row, index) => readRow(row, index, layout))
}
