const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' }

function serializeValue(value) {
  if (Array.isArray(value)) return value.map(serializeValue).join('')
  if (value === null || value === undefined || value === false) return ''
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character])
}

/**
 * Template tag that returns a fragment, `{ markup }`. Every value is escaped unless it is a
 * fragment. Arrays are concatenated; null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return { markup: strings.map((text, index) => text + serializeValue(values[index])).join('') }
}

/** Joins the texts that are not empty or false, each with its own writing direction. */
export function renderTextList(texts) {
  return texts.filter(Boolean).map((text, index) => html`${index > 0 && ' · '}<bdi>${text}</bdi>`)
}
