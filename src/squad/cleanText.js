import {
  POSITION_CODES,
  ROLE_BASE_WORDS,
  ROLE_QUALIFIER_WORDS,
  ROLE_WORDS,
  UNAMBIGUOUS_ROLE_WORDS,
} from './vocabulary'
import { getLookupKey, splitWords } from './words'

const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const EMOJI =
  /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]\u200d?/gu
const EMOJI_MODIFIERS = /\ufe0f|\u20e3/g
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g
// The exports of iOS ("[09/01/2027, 10:15] Coach: ") and Android ("09/01/2027, 10:15 - Coach: ").
const CHAT_MESSAGE_PREFIX =
  /^(?:\[\d[^\]]{4,30}\]|[\d./]{6,10},? \d\d?:\d\d(?: [ap]m)? -) [^:]{1,40}: /i

/** Values that contain digits and are never a shirt number. */
const OTHER_VALUES = new RegExp(
  [
    /(?<!\S)[^\s@]+@\S+/, // Email address
    /\+?\d(?:[ -]?\d{3,}){2}\d*/, // Phone number
    /\b\d{1,4}[./-]\d{1,2}[./-]\d{1,4}\b/, // Date
    /(?<!^)\b\d{1,2} (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) (?:19|20)\d\d\b/, // Date after a name
    /\b\d{1,2}\/\d{1,2}\b/, // Date without a year
    /\d{1,4} ?[年月日년월일](?=[\d\s(]|$)/, // Chinese, Japanese or Korean date
    /\b\d{1,2}[:.h]\d\d(?: ?[ap]m)?\b/, // Time
    /\b(?:19|20)\d\d(?:[/-]\d{2,4})?\b/, // Year or season
    /\b(?:u-?|under[ -]?|sub-)\d{1,2}s?\b/, // Age group
    /\b[jm]o\d{1,2}-\d\b/, // Dutch youth team
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
)

const BRACKETED_TEXT = /[([]([^()[\]]*)[)\]]/g
const PART_SEPARATOR = /(, ?| [-–—/] |: | {2,})/
const LEADING_PUNCTUATION = /^[^\p{L}\d\ufffd"“]+/u
const TRAILING_PUNCTUATION = /(?<=[^\s,;:#([/=|\-–—])[\s,;:#([/=|\-–—]+$/
// A dotted leader or the end of a sentence. "Jr." and an initial keep their full stop.
const TRAILING_DOTS = / ?\.{2,}$|(?<=\p{Ll}{2})\.$/u

/** Converts Arabic-Indic and full-width digits, whose zeros are code points divisible by 16. */
export function normalizeDigits(text) {
  return text.replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
}

/** Returns line with ASCII digits, spaces and delimiters, and without emoji or chat markup. */
export function normalizeLine(line) {
  return normalizeDigits(line)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/🔟/gu, '10')
    .replace(EMOJI_MODIFIERS, '')
    .replace(EMOJI, ' ')
    .replace(/´/g, '’') // NFKC would split this apostrophe into a space and an accent.
    .normalize('NFKC')
    .replace(/[،、]/g, ',')
    .replace(/؛/g, ';')
    .replace(/\*|(?<![\p{L}\d])_|_(?![\p{L}\d])/gu, '')
    .replace(CHAT_MESSAGE_PREFIX, '')
}

function hasLetter(text) {
  return /\p{L}/u.test(text)
}

export function hasContent(text) {
  return /[\p{L}\d]/u.test(text)
}

/** Returns text without dates, times, age groups, phone numbers and email addresses. */
export function removeOtherValues(text) {
  return text.replace(OTHER_VALUES, ' ')
}

function isQualifiedRole(text) {
  const [qualifier, ...words] = splitWords(text)
  return (
    ROLE_QUALIFIER_WORDS.has(qualifier) &&
    words.length > 0 &&
    words.every((word) => ROLE_BASE_WORDS.has(word))
  )
}

function isRole(text) {
  return text.split(/[/,&]/).every((part) => {
    const key = getLookupKey(part)
    return ROLE_WORDS.has(key) || POSITION_CODES.has(key) || isQualifiedRole(part)
  })
}

function isPositionCode(word) {
  return /^[A-Z]{2,3}$/.test(word) && POSITION_CODES.has(word.toLowerCase())
}

/** Unlike isRole, rejects what may be a name or an initial: "Cam", "C". */
function isStandaloneRole(text) {
  const key = getLookupKey(text)
  return key.length > 1 && (ROLE_WORDS.has(key) || (key !== 'cam' && isRole(text)))
}

function trimPunctuation(text) {
  return text
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '')
    .replace(TRAILING_DOTS, '')
}

function removeRoleParts(text) {
  // split() returns each separator before the part that it introduces.
  const segments = text.split(PART_SEPARATOR)
  return segments
    .map((segment, index) =>
      index % 2 === 1 || isStandaloneRole(segment) ? '' : (segments[index - 1] ?? '') + segment,
    )
    .join('')
}

function removeRoleWords(text) {
  const words = text.split(' ')
  // In an upper-case name such as "CAM ST JOHN", a code cannot be told from a word.
  const isMixedCase = words.some((word) => hasLetter(word) && !/^[A-Z]+$/.test(word))
  const isRoleWord = (word) =>
    UNAMBIGUOUS_ROLE_WORDS.has(word.toLowerCase()) || (isMixedCase && isPositionCode(word))
  return words.filter((word) => !isRoleWord(word)).join(' ')
}

/** Returns text without bullets, positions and captain marks; '' if no name remains. */
export function cleanName(text) {
  const withoutBrackets = text.replace(BRACKETED_TEXT, (match, content) =>
    !hasContent(content) || isRole(content) ? ' ' : match,
  )
  const withoutRoles = removeRoleParts(withoutBrackets).replace(/\s+/g, ' ')
  const name = trimPunctuation(removeRoleWords(withoutRoles))
  return hasLetter(name) ? name.replace(/^["“]([^"“”]*)["”]$/, '$1') : ''
}
