import * as pluralRules from 'make-plural'
import fs from 'node:fs'
import path from 'node:path'

import { LANGUAGE_NAMES } from '../src/i18n/languages'
import { translations as phoneTranslations } from '../src/i18n/translations'
import { LANGUAGE_CODES } from '../src/schemas'
import { translations as watchTranslations } from '../watch/src/translations'

const ROOT_DIRECTORY = path.join(__dirname, '..')
const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other']

function readSources(...directories) {
  return directories
    .flatMap((directory) =>
      fs
        .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
        .map((name) => path.join(directory, name)),
    )
    .filter((file) => file.endsWith('.js') && !/\.test\.js$|translations/.test(file))
    .map((file) => fs.readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8'))
    .join('\n')
}

function isPlural(message) {
  return (
    'other' in Object(message) &&
    Object.keys(message).every((key) => PLURAL_CATEGORIES.includes(key))
  )
}

/** Returns [key, message] pairs. A message is a string or an object of plural forms. */
function listMessages(node, keyPath = []) {
  if (typeof node === 'string' || isPlural(node)) return [[keyPath.join('.'), node]]
  return Object.entries(node).flatMap(([name, child]) => listMessages(child, [...keyPath, name]))
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort()
}

/** A form for one or two may spell the number out, so `count` is optional there. */
function hasSamePlaceholders(message, englishMessage) {
  const expected = listPlaceholders(englishMessage.other ?? englishMessage)
  const forms = isPlural(message) ? Object.entries(message) : [['other', message]]
  return forms.every(([category, text]) => {
    const isRequired = (name) => name !== '%{count}' || !['zero', 'one', 'two'].includes(category)
    const actual = listPlaceholders(text)
    return (
      actual.every((name) => expected.includes(name)) &&
      expected.filter(isRequired).every((name) => actual.includes(name))
    )
  })
}

function listIntegerPluralCategories(language) {
  const getCategory = pluralRules[language] // eslint-disable-line import/namespace
  const categories = Array.from({ length: 200 }, (_, count) => getCategory(count))
  return [...new Set([...categories, 'other'])].sort()
}

/** A key is used if it is a literal, or if it fits a template whose variable parts are in the source. */
function listUnusedKeys(keys, source) {
  const words = new Set(source.match(/\w+/g))
  const templatePatterns = [...source.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '(\\w+)')}$`),
  )
  // Period keys such as `half1` are built from a word and a number.
  const isInSource = (segment) => words.has(segment) || words.has(segment.replace(/\d$/, ''))
  const matchesTemplate = (key) =>
    templatePatterns.some((pattern) => pattern.exec(key)?.slice(1).every(isInSource))
  return keys.filter((key) => !source.includes(`'${key}'`) && !matchesTemplate(key))
}

test('the language dialog names each language code', () => {
  expect(Object.keys(LANGUAGE_NAMES)).toEqual(LANGUAGE_CODES)
})

describe.each([
  ['phone', phoneTranslations, readSources('src')],
  [
    'watch',
    watchTranslations,
    readSources('watch/src', 'src/match', 'src/i18n', 'src/theme', 'src/storage/persistence'),
  ],
])('the %s', (_app, translations, source) => {
  const englishMessages = new Map(listMessages(translations.en))
  const englishKeys = [...englishMessages.keys()]

  test('has every key that its source names', () => {
    const literalKeys = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key)
    expect(literalKeys.filter((key) => !englishMessages.has(key))).toEqual([])
  })

  test('has no unused key', () => {
    expect(listUnusedKeys(englishKeys, source)).toEqual([])
  })

  describe.each(LANGUAGE_CODES)('in language %s', (language) => {
    const messages = listMessages(translations[language] ?? {})

    test('has no missing or extra key', () => {
      expect(messages.map(([key]) => key).sort()).toEqual([...englishKeys].sort())
    })

    test('has the placeholders of the English text', () => {
      const mismatches = messages.filter(
        ([key, message]) => !hasSamePlaceholders(message, englishMessages.get(key) ?? ''),
      )
      expect(mismatches).toEqual([])
    })

    test('has the plural forms of the language', () => {
      const expected = listIntegerPluralCategories(language).join()
      const mismatches = messages.filter(
        ([key, message]) =>
          isPlural(englishMessages.get(key)) && Object.keys(message).sort().join() !== expected,
      )
      expect(mismatches).toEqual([])
    })
  })
})
