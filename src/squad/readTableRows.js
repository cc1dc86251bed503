import { cleanName, hasContent } from './cleanText'
import { isMajority, isRowIndexSequence, isShirtNumber } from './columnValues'
import { readListRows } from './readListRows'
import { readNumberCell } from './readTokens'

function readColumnNumbers(rows, index) {
  return rows
    .map(({ cells }) => readNumberCell(cells[index] ?? ''))
    .filter((number) => number !== null)
}

/** Returns the indexes of the columns that can hold the shirt numbers; several if ambiguous. */
function findNumberIndexes(rows, { numberColumns }) {
  const columns = numberColumns.map((column) => ({
    ...column,
    numbers: readColumnNumbers(rows, column.index),
  }))
  // An empty "Shirt" column stays a candidate, or the row index would be read in its place.
  const plausibleColumns = columns.filter(
    ({ numbers }) => numbers.length === 0 || isMajority(numbers, isShirtNumber),
  )
  const candidates = plausibleColumns.length > 0 ? plausibleColumns : columns
  const topRank = Math.max(...candidates.map(({ rank }) => rank))
  const topColumns = candidates.filter(({ rank }) => rank === topRank)
  const hasRowIndex = topColumns.length === 2 && isRowIndexSequence(topColumns[0].numbers)
  return topColumns.slice(hasRowIndex ? 1 : 0).map(({ index }) => index)
}

/** Without a name label, the names are in the column with the most distinct texts. */
function findNameIndexes(rows, { nameIndexes, numberColumns, columnCount }) {
  if (nameIndexes.length > 0) return nameIndexes
  const textCounts = Array.from({ length: columnCount }, (_, index) => {
    if (numberColumns.some((column) => column.index === index)) return -1
    return new Set(rows.map(({ cells }) => cleanName(cells[index] ?? '')).filter(Boolean)).size
  })
  return [textCounts.indexOf(Math.max(...textCounts))]
}

function readRowWithoutNumberCell(cells, name) {
  // The name cell can hold both values, as in "7 Sam Reid".
  const [reading] = readListRows([{ cells: [name], delimiter: null }])
  // A name with other details is a player, not a heading, even in the first row.
  const isPlayerRow = name !== '' && cells.filter(hasContent).length > 1
  return isPlayerRow && reading.players?.length === 0 ? { errorCode: 'missingNumber' } : reading
}

function readRow(row, header, { numberIndexes, nameIndexes }) {
  const { cells, delimiter } = row
  if (delimiter === null) return readListRows([row])[0]
  if (header.isRepeated || numberIndexes.length > 1) return { errorCode: 'severalNumbers' }
  if (numberIndexes.length === 0 && cells.some((cell) => readNumberCell(cell) !== null)) {
    return { errorCode: 'unknownNumberColumn' }
  }

  const name = cleanName(nameIndexes.map((index) => cells[index] ?? '').join(' '))
  const numberCell = cells[numberIndexes[0]] ?? ''
  const number = readNumberCell(numberCell)
  if (number === null && /\d/.test(numberCell) && name !== '') return { errorCode: 'invalidNumber' }
  if (number === null) return readRowWithoutNumberCell(cells, name)

  const extraCells = cells.slice(header.columnCount).filter(hasContent)
  if (extraCells.some((cell) => cleanName(cell) !== '')) return { errorCode: 'extraCells' }
  return { players: [{ number, name }], isNumberFirst: true }
}

/** Reads the rows under header (see readHeader). Returns one reading per row, as readListRows. */
export function readTableRows(rows, header) {
  const columns = {
    numberIndexes: findNumberIndexes(rows, header),
    nameIndexes: findNameIndexes(rows, header),
  }
  return rows.map((row) => readRow(row, header, columns))
}
