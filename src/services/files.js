import { Directory, File, FileMode } from 'expo-file-system'

const CHUNK_BYTES = 256 * 1024
// Bounds the memory that a picked file without line breaks can take.
const MAX_LINE_LENGTH = 8 * 1024 * 1024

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

/** Yields the lines without their '\n'. Throws a RangeError for a line over MAX_LINE_LENGTH. */
async function* readLines(uri) {
  const decoder = new TextDecoder()
  let partialLine = ''
  for await (const bytes of readChunks(uri)) {
    const lines = decoder.decode(bytes, { stream: true }).split('\n')
    lines[0] = partialLine + lines[0]
    partialLine = lines.pop()
    yield* lines
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new RangeError(`A line of ${uri} is longer than ${MAX_LINE_LENGTH} characters`)
    }
  }
  partialLine += decoder.decode()
  if (partialLine) yield partialLine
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
