import { Directory, File, FileMode } from 'expo-file-system'

const CHUNK_BYTES = 256 * 1024
// Bounds the memory that a picked file without line breaks can take.
const MAX_LINE_BYTES = 8 * 1024 * 1024
const LINE_FEED = 0x0a

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function* readChunks(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly)
  try {
    let bytes = handle.readBytes(CHUNK_BYTES)
    while (bytes.length > 0) {
      yield bytes
      // readBytes is synchronous, so rendering and touches need a turn of the event loop.
      await new Promise((resolve) => setTimeout(resolve, 0))
      bytes = handle.readBytes(CHUNK_BYTES)
    }
  } finally {
    handle.close()
  }
}

function concatBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length)
  bytes.set(first)
  bytes.set(second, first.length)
  return bytes
}

/** Yields the lines without their '\n'. Throws a RangeError for a line over MAX_LINE_BYTES. */
async function* readLines(uri) {
  const decoder = new TextDecoder()
  let partialLine = new Uint8Array()
  for await (const chunk of readChunks(uri)) {
    // Only whole lines are decoded, because Expo's TextDecoder is much slower with `stream: true`.
    const bytes = concatBytes(partialLine, chunk)
    const endIndex = bytes.lastIndexOf(LINE_FEED)
    if (endIndex !== -1) yield* decoder.decode(bytes.subarray(0, endIndex)).split('\n')
    partialLine = bytes.subarray(endIndex + 1)
    if (partialLine.length > MAX_LINE_BYTES) {
      throw new RangeError(`A line of ${uri} is longer than ${MAX_LINE_BYTES} bytes`)
    }
  }
  if (partialLine.length > 0) yield decoder.decode(partialLine)
}

/** Returns the `files` service. Paths are relative to `rootDirectory`, such as Paths.document. */
export function createFiles(rootDirectory) {
  const getFile = (path) => new File(rootDirectory, path)
  const getWritableFile = (path) => createParentDirectory(getFile(path))

  return {
    readLines,
    getUri: (path) => getFile(path).uri,
    writeText: async (path, text) => getWritableFile(path).write(text),

    async readText(path) {
      const file = getFile(path)
      // On iOS, text() rejects for invalid UTF-8, so a damaged file would look like an I/O error.
      return file.text().catch(async () => new TextDecoder().decode(await file.bytes()))
    },

    async listFiles(path) {
      const directory = new Directory(rootDirectory, path)
      // list() would create one native object for each of thousands of files.
      return directory.exists ? directory.info().files : []
    },

    async appendText(path, text) {
      const file = getWritableFile(path)
      if (!file.exists) file.create()
      // On iOS, write() with `append` raises an Objective-C exception when the disk is full.
      const handle = file.open(FileMode.Append)
      try {
        handle.writeBytes(new TextEncoder().encode(text))
      } finally {
        handle.close()
      }
    },

    async moveFile(source, destination) {
      await getFile(source).move(getWritableFile(destination), { overwrite: true })
    },

    async importFile(uri, path) {
      await new File(uri).move(getWritableFile(path), { overwrite: true })
    },

    async deleteFile(path) {
      const file = getFile(path)
      if (file.exists) file.delete()
    },
  }
}
