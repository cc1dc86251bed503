import { MAX_LENGTHS } from '../schemas'
import { hasContent } from './cleanText'
import { isShirtNumber } from './columnValues'
import { readHeader } from './readHeader'
import { readListRows } from './readListRows'
import { readTableRows } from './readTableRows'
import { splitRows } from './splitRows'
import { NAME_LIKE_MONTHS } from './vocabulary'

export const MAX_SQUAD_TEXT_BYTES = 100 * 1024

const REPLACEMENT_CHARACTER = '\ufffd'

function findTextErrorCode(text) {
  const isTooLong =
    text.length > MAX_SQUAD_TEXT_BYTES ||
    new TextEncoder().encode(text).length > MAX_SQUAD_TEXT_BYTES
  if (isTooLong) return 'textTooLong'
  return text.includes('\0') ? 'notText' : null
}

/** Groups rows into `{ headerRow?, header?, rows }`; each header row starts a section. */
function splitSections(rows) {
  const sections = [{ rows: [] }]
  let hasRowWithDigit = false
  for (const row of rows) {
    const header = readHeader(row.cells)
    // One label is too little evidence further down: "Kim Berg,No" is a player without a number.
    const isHeaderRow = header?.isComplete || (header && sections.length === 1 && !hasRowWithDigit)
    if (isHeaderRow) {
      sections.push({ headerRow: row, header, rows: [] })
    } else {
      sections[sections.length - 1].rows.push(row)
      hasRowWithDigit ||= row.cells.some((cell) => /^\d+(\s|$)/.test(cell))
    }
  }
  return sections
}

function readSection({ headerRow, header, rows }) {
  const readings = header ? readTableRows(rows, header) : readListRows(rows)
  const entries = rows.map((row, index) => ({ players: [], ...readings[index], ...row }))
  return header ? [{ ...headerRow, players: [], isHeading: true }, ...entries] : entries
}

/** "9 Jan" is a date when the player after it has a lower number. */
function isDate({ number, name }, nextPlayer) {
  return NAME_LIKE_MONTHS.has(name.toLowerCase()) && nextPlayer?.number < number
}

/** Marks "Schalke 04" as a heading when it opens a list whose numbers all precede the names. */
function markNumberedTitles(entries) {
  const playerEntries = entries.filter(({ players }) => players.length > 0)
  const titleCount = playerEntries.findIndex(
    ({ mayBeTitle, players }, index) =>
      !mayBeTitle && !isDate(players[0], playerEntries[index + 1]?.players[0]),
  )
  const listEntries = playerEntries.slice(titleCount)
  const hasTitles =
    titleCount > 0 &&
    listEntries.length > titleCount &&
    listEntries.every(({ isNumberFirst }) => isNumberFirst)
  const titles = new Set(hasTitles ? playerEntries.slice(0, titleCount) : [])
  return entries.map((entry) => (titles.has(entry) ? { ...entry, isHeading: true } : entry))
}

function isSkipped({ isHeading, errorCode, players, cells }, isBeforeFirstPlayer) {
  if (isHeading) return true
  if (errorCode || players.some(({ name }) => name !== '')) return false
  const text = cells.filter(Boolean).join(' ')
  return !hasContent(text) || text.endsWith(':') || (isBeforeFirstPlayer && players.length === 0)
}

function findPlayerErrorCode({ number, name }, playersByNumber) {
  if (!isShirtNumber(number)) return 'invalidNumber'
  if (name === '') return 'missingName'
  if (name.includes(REPLACEMENT_CHARACTER)) return 'unreadableName'
  if (name.length > MAX_LENGTHS.name) return 'nameTooLong'
  return playersByNumber.has(number) ? 'duplicateNumber' : null
}

/**
 * Reads a team sheet pasted from a message or a spreadsheet, or the text of a CSV file.
 *
 * Every non-empty line gives a player, an error or a skipped line. Numbers are unique and between
 * 1 and 99, so there are at most 99 players. An error about the whole text has a null lineNumber.
 *
 * @returns {{
 *   players: { number: number, name: string }[],
 *   errors: { lineNumber: number | null, text: string, code: string, number?: number }[],
 *   skippedLines: { lineNumber: number, text: string }[],
 * }}
 */
export function parseSquadText(text) {
  const textErrorCode = findTextErrorCode(text)
  if (textErrorCode) {
    const error = { lineNumber: null, text: '', code: textErrorCode }
    return { players: [], errors: [error], skippedLines: [] }
  }

  const playersByNumber = new Map()
  const errors = []
  const skippedLines = []
  let isBeforeFirstPlayer = true
  for (const entry of markNumberedTitles(splitSections(splitRows(text)).flatMap(readSection))) {
    const line = { lineNumber: entry.lineNumber, text: entry.text }
    if (isSkipped(entry, isBeforeFirstPlayer)) {
      skippedLines.push(line)
    } else if (entry.players.length === 0) {
      const code = entry.errorCode ?? (entry.isText ? 'notAPlayer' : 'missingNumber')
      errors.push({ ...line, code })
    } else {
      isBeforeFirstPlayer = false
      for (const { number, name } of entry.players) {
        const code = findPlayerErrorCode({ number, name }, playersByNumber)
        if (code) errors.push({ ...line, code, number })
        else playersByNumber.set(number, { number, name })
      }
    }
  }
  return { players: [...playersByNumber.values()], errors, skippedLines }
}
