import { DateTime } from 'luxon'

import { SIDES } from '../match'
import { deleteTemporaryFiles } from './temporaryFileThunks'

const EXPORT_DIRECTORY = 'exports'
// A file name holds at most 255 bytes, and a code point takes up to 4.
const MAX_TEAM_CODE_POINTS = 28
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu

/** Returns only the letters and digits of `text`, with a hyphen between words. */
function createSlug(text) {
  const slug = (text.match(WORD_PATTERN) ?? []).join('-')
  return [...slug].slice(0, MAX_TEAM_CODE_POINTS).join('').replace(/-$/, '')
}

function createFileStem({ startedAt, presetSnapshot }, t) {
  const teamSlugs = SIDES.map(
    (side) => createSlug(presetSnapshot[`${side}Name`]) || createSlug(t(`common.sides.${side}`)),
  )
  return [DateTime.fromISO(startedAt).toISODate(), ...teamSlugs].join('_')
}

export function deleteTemporaryExports() {
  return deleteTemporaryFiles(EXPORT_DIRECTORY)
}

/**
 * Moves the file at `uri` to a name such as "2027-01-09_Riverside_Oakfield.pdf" and opens the share
 * sheet. Rejects on a failure; a dismissed sheet resolves. A shared file stays until the next export
 * or launch, because on Android the receiving app reads it after the share sheet has closed.
 */
export function shareMatchFile({ match, uri, extension, mimeType, dialogTitle, t }) {
  return async (dispatch, _getState, { share, temporaryFiles }) => {
    const path = `${EXPORT_DIRECTORY}/${createFileStem(match, t)}.${extension}`
    await dispatch(deleteTemporaryExports())
    try {
      await temporaryFiles.importFile(uri, path)
      await share.shareFile(temporaryFiles.getUri(path), { mimeType, dialogTitle })
    } catch (error) {
      await dispatch(deleteTemporaryExports())
      throw error
    }
  }
}
