import * as z from 'zod/mini'

/** Returns the schema of a form's text field: trimmed, with a translated message past maxLength. */
export function createTextFieldSchema(maxLength, t) {
  return z
    .string()
    .check(z.trim(), z.maxLength(maxLength, t('common.form.tooLong', { max: maxLength })))
}
