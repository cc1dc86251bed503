import { applyReadFaults, applyWriteFaults, createStorageFaults } from './storageFaults'

const URI_PATTERN = /^fake-file:\/\/(\d+)\/(.+)$/

// As on a device, a uri is valid across instances. Index 0 holds the files that libraries wrote.
const volumes = [new Map()]
let externalFileCount = 0

function resolveUri(uri) {
  const [, volumeIndex, path] = URI_PATTERN.exec(uri) ?? []
  const volume = volumes[volumeIndex]
  if (!volume?.has(path)) throw new Error(`No file exists at uri ${uri}`)
  return { volume, path }
}

/** Stores `text` outside every instance, as a print or picker library does. Returns its uri. */
export function createExternalFile(name, text) {
  externalFileCount += 1
  const path = `${externalFileCount}/${name}`
  volumes[0].set(path, text)
  return `fake-file://0/${path}`
}

/** Returns the text at a uri from createExternalFile or from any instance's getUri. */
export function readFileAtUri(uri) {
  const { volume, path } = resolveUri(uri)
  return volume.get(path)
}

/** The `files` service over a Map of path to text. `faults` is described in storageFaults.js. */
export function createFakeFiles(entries = new Map(), faults = createStorageFaults()) {
  const volumeIndex = volumes.push(entries) - 1
  const counts = { list: 0, read: 0, write: 0 }

  function getUri(path) {
    return `fake-file://${volumeIndex}/${path}`
  }

  function startWrite() {
    counts.write += 1
    applyWriteFaults(faults)
  }

  // A write to a full disk is not atomic: it leaves a truncated file.
  function storeText(path, existingText, text) {
    startWrite()
    if (faults.isDiskFull) {
      entries.set(path, existingText + text.slice(0, text.length / 2))
      throw new Error('Write failed: ENOSPC (No space left on device)')
    }
    entries.set(path, existingText + text)
  }

  async function importFile(uri, path) {
    startWrite()
    const source = resolveUri(uri)
    const text = source.volume.get(source.path)
    source.volume.delete(source.path)
    entries.set(path, text)
  }

  async function readUri(uri) {
    counts.read += 1
    await applyReadFaults(faults)
    return readFileAtUri(uri)
  }

  return {
    entries,
    faults,
    counts,
    getUri,
    importFile,
    readText: (path) => readUri(getUri(path)),
    writeText: async (path, text) => storeText(path, '', text),
    appendText: async (path, text) => storeText(path, entries.get(path) ?? '', text),
    moveFile: (source, destination) => importFile(getUri(source), destination),

    async listFiles(directory) {
      counts.list += 1
      await applyReadFaults(faults)
      const prefix = `${directory}/`
      return [...entries.keys()]
        .filter((path) => path.startsWith(prefix) && !path.includes('/', prefix.length))
        .map((path) => path.slice(prefix.length))
    },

    async deleteFile(path) {
      startWrite()
      entries.delete(path)
    },

    async *readLines(uri) {
      const lines = (await readUri(uri)).split('\n')
      if (lines.at(-1) === '') lines.pop()
      yield* lines
    },
  }
}
