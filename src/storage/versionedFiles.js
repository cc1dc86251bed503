import { parseVersioned, serializeVersioned, applyReadTimeout } from './persistence'

const FILE_NAME_PATTERN = /^([^.]+)\.(\d+)\.json$/
const TEMPORARY_SUFFIX = '.tmp'

/**
 * A directory of JSON files named `<id>.<revision>.json`. A file appears under that name only when
 * it is complete. An entry is `{ id, revision }`; `revision` defaults to 0. A slow read rejects with
 * code 'timeout'.
 *
 * @param {object} files The `files` service.
 * @param {string} directory
 * @param {import('./persistence/versioning').Format} [format]
 */
export function createVersionedFiles(files, directory, format = {}) {
  function getPath({ id, revision = 0 }) {
    return `${directory}/${id}.${revision}.json`
  }

  return {
    getPath,

    /** Resolves to the entries. Deletes what interrupted writes left, so no write may be running. */
    async scan() {
      const entries = []
      for (const name of await applyReadTimeout(files.listFiles(directory))) {
        const parts = FILE_NAME_PATTERN.exec(name)
        if (parts) entries.push({ id: parts[1], revision: Number(parts[2]) })
        else if (name.endsWith(TEMPORARY_SUFFIX)) await tryDeleteFile(files, `${directory}/${name}`)
      }
      return entries
    },

    /** Resolves to the data. Rejects with code 'damaged' or 'newer' when the content is unusable. */
    async read(entry) {
      return parseVersioned(await applyReadTimeout(files.readText(getPath(entry))), format)
    },

    /** A move onto an existing file is not atomic, so changed data needs a new revision. */
    async write(entry, data) {
      const path = getPath(entry)
      const temporaryPath = path + TEMPORARY_SUFFIX
      try {
        await files.writeText(temporaryPath, serializeVersioned(data, format))
        await files.moveFile(temporaryPath, path)
      } catch (error) {
        await tryDeleteFile(files, temporaryPath)
        throw error
      }
    },

    delete: (entry) => files.deleteFile(getPath(entry)),
  }
}

/** Deletes a file that nothing reads. A failure is ignored, because the next scan tries again. */
export function tryDeleteFile(files, path) {
  return files.deleteFile(path).catch(() => {})
}
