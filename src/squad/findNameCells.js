import { isMajority } from './columnValues'

const POSITION_LETTER = /^[GDMF]$/

const isFullName = (name) => name.includes(' ')

/** Detects "Riverside,7,Sam Reid" and "7,M,Sam Reid": a team or a position before a full name. */
function hasLeadingLabel(nameRows) {
  const firstCells = nameRows.map(([first]) => first)
  const isLabelColumn =
    new Set(firstCells).size === 1 || firstCells.every((cell) => POSITION_LETTER.test(cell))
  return (
    nameRows.length > 1 && isLabelColumn && isMajority(nameRows, ([, second]) => isFullName(second))
  )
}

/** Detects "7,Sam,Reid", as opposed to "7,Sam Reid,Riverside", "7,Sam,Riverside" and "7,Sam,M". */
function hasSplitNames(nameRows) {
  const secondCells = nameRows.map(([, second]) => second)
  const isDetailColumn =
    nameRows.length > 2 &&
    (new Set(secondCells).size <= nameRows.length / 2 ||
      secondCells.every((cell) => POSITION_LETTER.test(cell)))
  return !isDetailColumn && !isMajority(nameRows, ([first]) => isFullName(first))
}

/**
 * `textRows` holds the text cells of each row of a table without a header. Returns the slice
 * `[start, end]` of those cells that forms a name, for a row that has more than one.
 */
export function findNameCells(textRows) {
  const nameRows = textRows.filter((cells) => cells.length > 1)
  if (hasLeadingLabel(nameRows)) return [1, 2]
  return hasSplitNames(nameRows) ? [0, 2] : [0, 1]
}
