import { normalizeDigits } from '../../../squad'

/** Returns the integer that the digits of text form, or null if text has no digit. */
export function parseIntegerInput(text) {
  const digits = normalizeDigits(text).replace(/\D/g, '')
  return digits === '' ? null : Number(digits)
}
