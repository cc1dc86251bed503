const swiftLanguage = require('@ast-grep/lang-swift')
const { parse, registerDynamicLanguage } = require('@ast-grep/napi')
const assert = require('node:assert/strict')
const { spawnSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')
const { test } = require('node:test')

const ROOT_DIRECTORY = path.resolve(__dirname, '..')

registerDynamicLanguage({ swift: swiftLanguage })

function listSourceFiles(extension) {
  return ['modules', 'watch/modules'].flatMap((directory) =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((name) => name.endsWith(extension) && !name.split(path.sep).includes('build'))
      .map((name) => path.join(directory, name)),
  )
}

/** The parser marks an unexpected token with an ERROR node, and a missing one with an empty node. */
function findSwiftErrorLines(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1]
  return node.children().flatMap(findSwiftErrorLines)
}

function parseSwift(source) {
  return parse('swift', source).root()
}

test('ktlint parses and accepts the Kotlin sources', () => {
  const { error, status, stdout, stderr } = spawnSync('ktlint', listSourceFiles('.kt'), {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  })
  assert.equal(error, undefined, 'ktlint must be on PATH; see docs/building.md')
  assert.equal(status, 0, stdout + stderr)
})

test('the Swift parser reports an unclosed parenthesis', () => {
  assert.notDeepEqual(findSwiftErrorLines(parseSwift('func send() { print(1 }')), [])
})

for (const filePath of listSourceFiles('.swift')) {
  test(`${filePath} has no syntax errors`, () => {
    const source = fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')
    assert.deepEqual(findSwiftErrorLines(parseSwift(source)), [])
  })
}
