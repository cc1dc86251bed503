import { cleanName, removeOtherValues } from './cleanText'
import { BOOLEAN_WORDS } from './vocabulary'

const NUMBER_PREFIX =
  /(?<!\p{L})(?:(?:shirt|jersey) )?(?:#|no|nr|n°|num|number|n[uú]mero|nummer|shirt|jersey|dorsal|رقم|背番号|등번호)[.:]? ?(?=\d)/giu
const NUMBER_SUFFIX = /\b(\d+) ?[番号번]/g
const ZERO_FRACTION = /(?<=\d)\.0(?!\d)/g
// "7Sam", "7SAM", "Sam7" and "山田10" have an implied space; "1st", "7v7" and "U15" have none.
const IMPLIED_SPACE = /(?<=\d)(?=\p{Lo}|\p{Lu}\p{Ll}|\p{Lu}{3})|(?<=\p{Lo}|\p{Ll}{2})(?=\d)/gu
const NUMBER_TOKEN = /(#\d+(?![\p{L}\d])|(?<![\p{L}\d])\d+(?![\p{L}\d]))/u
const NUMBER_CELL = /^(?:'|="|\()?#?(\d+)(?:[.,]0+)?[.):"]?$/
const WRITTEN_DATE = /^\W*\d{1,2}\.? (?:de )?\p{L}+\.?,? (?:de )?20[2-9]\d\b/u

/** Rewrites "No. 7" and "7番" as "#7". */
function markNumbers(text) {
  return text.replace(NUMBER_PREFIX, '#').replace(NUMBER_SUFFIX, '#$1 ').trim()
}

/** Returns the integer in a cell that contains nothing else, or null. */
export function readNumberCell(cell) {
  const match = NUMBER_CELL.exec(markNumbers(cell))
  return match && Number(match[1])
}

/**
 * Splits text into `{ number, isMarked }` and `{ name }` tokens, in order. `isMarked` is true for
 * "#7" and "No. 7". Positions, dates and punctuation give no token.
 */
export function readTokens(text) {
  if (WRITTEN_DATE.test(text)) return []
  return markNumbers(removeOtherValues(text))
    .replace(ZERO_FRACTION, '')
    .replace(IMPLIED_SPACE, ' ')
    .split(NUMBER_TOKEN)
    .map((part, index) =>
      index % 2 === 1
        ? { number: Number(part.replace('#', '')), isMarked: part.startsWith('#') }
        : { name: cleanName(part) },
    )
    .filter(({ name }) => name !== '')
}

/** Returns at most one token for a table cell. */
export function readCellTokens(cell) {
  const value = removeOtherValues(cell).trim()
  const number = readNumberCell(value || (/^\d\d?\.00$/.test(cell) ? cell : ''))
  if (number !== null) return [{ number, isMarked: markNumbers(cell).startsWith('#') }]
  const name = cleanName(value)
  return name === '' || /\d/.test(name) || BOOLEAN_WORDS.has(name.toLowerCase()) ? [] : [{ name }]
}
