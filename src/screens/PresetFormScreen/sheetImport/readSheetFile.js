import { MAX_SQUAD_TEXT_BYTES } from '../../../squad'
import { tryDeleteFile } from '../../../storage'

const SHEET_PATH = 'team-sheet.txt'

async function readLimitedText(lines) {
  let text = ''
  // Some document providers report no size, so the length is checked while reading too.
  for await (const line of lines) {
    if (text.length + line.length > MAX_SQUAD_TEXT_BYTES) return null
    text += `${line}\n`
  }
  return text.trimEnd()
}

/**
 * Returns the text of a picked file, or null if it is larger than MAX_SQUAD_TEXT_BYTES. The picker's
 * copy is deleted, since a team sheet can hold phone numbers and dates of birth.
 */
export async function readSheetFile(temporaryFiles, { uri, size }) {
  try {
    await temporaryFiles.importFile(uri, SHEET_PATH)
    if (size > MAX_SQUAD_TEXT_BYTES) return null
    return await readLimitedText(temporaryFiles.readLines(temporaryFiles.getUri(SHEET_PATH)))
  } finally {
    await tryDeleteFile(temporaryFiles, SHEET_PATH)
  }
}
