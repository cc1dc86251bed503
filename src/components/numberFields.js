import * as z from 'zod/mini'

import { playerNumberSchema, RANGES } from '../schemas'

// Each of these Unicode digit blocks starts at a multiple of 16.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g

/** Returns text without spaces, and with full-width and Arabic-Indic digits as ASCII digits. */
export function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\s\u061c\u200e\u200f]/g, '')
}

/** Returns the shirt number in text, null if text is blank, or NaN if it is not a number. */
export function parsePlayerNumber(text) {
  const digits = normalizeNumberText(text)
  if (digits === '') return null
  return /^#?\d+$/.test(digits) ? Number(digits.replace('#', '')) : NaN
}

/** Returns the schema of an optional shirt number field, whose output is a number or null. */
export function createPlayerNumberFieldSchema(t) {
  const isValid = (text) =>
    z.nullable(playerNumberSchema).safeParse(parsePlayerNumber(text)).success
  return z.pipe(
    z.string().check(z.refine(isValid, t('eventForm.errors.number', RANGES.playerNumber))),
    z.transform(parsePlayerNumber),
  )
}
