import { MAX_SQUAD_TEXT_BYTES } from '../../../squad'

/** Returns the text of a picked file, or null if it is larger than MAX_SQUAD_TEXT_BYTES. */
export async function readSheetFile(files, { uri, size }) {
  if (size > MAX_SQUAD_TEXT_BYTES) return null
  let text = ''
  // Some document providers report no size, so the length is checked while reading too.
  for await (const line of files.readLines(uri)) {
    if (text.length + line.length > MAX_SQUAD_TEXT_BYTES) return null
    text += `${line}\n`
  }
  return text.trimEnd()
}
