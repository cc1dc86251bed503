import { tryDeleteFile } from '../storage'

/** Deletes the files in `directory` of the cache. Never rejects: the next launch tries again. */
export function deleteTemporaryFiles(directory) {
  return async (_dispatch, _getState, { temporaryFiles }) => {
    for (const name of await temporaryFiles.listFiles(directory).catch(() => [])) {
      await tryDeleteFile(temporaryFiles, `${directory}/${name}`)
    }
  }
}
