import { mapSides } from '../../../src/match'

const CODE_LENGTH = 3
/** In Latin characters. An East Asian character is twice as wide. */
const MAX_SHORT_NAME_WIDTH = 12
const FIRST_WIDE_CODE_POINT = 0x2e80

function getCharacterWidth(character) {
  return character.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? 2 : 1
}

function truncateToWidth(text, maxWidth) {
  let width = 0
  return [...text]
    .filter((character) => (width += getCharacterWidth(character)) <= maxWidth)
    .join('')
}

function shortenName(name) {
  if (truncateToWidth(name, MAX_SHORT_NAME_WIDTH) === name) return name
  return `${truncateToWidth(name, MAX_SHORT_NAME_WIDTH - 1).trimEnd()}…`
}

function createCode(text) {
  return [...truncateToWidth(text.toUpperCase(), CODE_LENGTH + 1)].slice(0, CODE_LENGTH).join('')
}

const getPrefixCode = (name) => createCode(name.replace(/[\s.]/g, ''))
const getInitialsCode = (name) => createCode(name.replace(/(\S)\S*\s*/gu, '$1'))

/** Returns the first kind of code that tells the teams apart. An unnamed team has an empty code. */
function createCodes(names) {
  const candidates = [getPrefixCode, getInitialsCode].map((getCode) =>
    mapSides((side) => getCode(names[side])),
  )
  return candidates.find(({ home, away }) => home !== away) ?? { home: '', away: '' }
}

/**
 * Returns `{ home, away }` of `{ side, name, shortName, code, colors }`. `shortName` fits into a
 * sentence, and `code` ("RIV") into a team pane.
 */
export function describeTeams(preset, t) {
  const names = mapSides((side) => preset[`${side}Name`].trim())
  const codes = createCodes(names)
  return mapSides((side) => {
    const name = names[side] || t(`sides.${side}`)
    return {
      side,
      name,
      shortName: shortenName(name),
      code: codes[side] || t(`shortSides.${side}`),
      colors: preset[`${side}Colors`],
    }
  })
}
