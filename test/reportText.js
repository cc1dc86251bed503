/** Returns the visible text of report markup, with single spaces and no direction marks. */
export function getVisibleText(markup) {
  return markup
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Returns the text of the element with `id`, which must not contain its own tag. */
export function getElementText(markup, id) {
  return getVisibleText(findElement(markup, id))
}

/** Returns the text of each row that a section of the team table has in the column of `side`. */
export function getColumnRows(markup, sectionName, side) {
  const cellPattern = new RegExp(`<td data-side="${side}">.*?</td>`, 'gs')
  return findElement(markup, sectionName).match(cellPattern).map(getVisibleText).filter(Boolean)
}

function findElement(markup, id) {
  return new RegExp(`<(\\w+) id="${id}".*?</\\1>`, 's').exec(markup)?.[0] ?? ''
}
