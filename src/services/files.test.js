// Runs on the in-memory native module that expo-file-system publishes for Jest.
import { Directory, Paths } from 'expo-file-system'

import { createFiles } from './files'

let directoryCount = 0
let files

beforeEach(() => {
  directoryCount += 1
  files = createFiles(new Directory(Paths.document, `test-${directoryCount}`))
})

async function readAllLines(text) {
  await files.writeText('lines.txt', text)
  const lines = []
  for await (const line of files.readLines(files.getUri('lines.txt'))) lines.push(line)
  return lines
}

test('creates the parent directories of a written file', async () => {
  await files.writeText('a/b/c.json', 'Zoë')
  expect(await files.readText('a/b/c.json')).toBe('Zoë')
})

test('lists no files in a missing directory', async () => {
  expect(await files.listFiles('missing')).toEqual([])
})

test('lists a moved file under its new name only', async () => {
  await files.writeText('a/old.tmp', 'text')
  await files.moveFile('a/old.tmp', 'a/new.json')
  expect(await files.listFiles('a')).toEqual(['new.json'])
})

test('imports a uri over an existing file', async () => {
  await files.writeText('source.txt', 'new')
  await files.writeText('a/destination.txt', 'old')
  await files.importFile(files.getUri('source.txt'), 'a/destination.txt')
  expect(await files.readText('a/destination.txt')).toBe('new')
})

test('appends to a missing and then an existing file', async () => {
  await files.appendText('a/log.txt', 'one ')
  await files.appendText('a/log.txt', 'two')
  expect(await files.readText('a/log.txt')).toBe('one two')
})

test('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.txt')).resolves.toBeUndefined()
})

test('reads a last line that has no line break', async () => {
  expect(await readAllLines('one\ntwo')).toEqual(['one', 'two'])
})

test('decodes a character that spans two chunks', async () => {
  const longLine = '語'.repeat(100_000)
  expect(await readAllLines(`${longLine}\nend\n`)).toEqual([longLine, 'end'])
})

test('stops reading a file without line breaks', async () => {
  await expect(readAllLines('x'.repeat(8 * 1024 * 1024 + 1))).rejects.toThrow(RangeError)
})
