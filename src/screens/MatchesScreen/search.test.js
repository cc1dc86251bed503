import { createSearchIndex, searchItems } from './search'

function searchTexts(texts, query) {
  return searchItems(
    createSearchIndex(texts, (text) => text),
    query,
  )
}

test.each([
  ['RIVER', 'Riverside'],
  ['atletico', 'Atlético'],
  ['Atlético', 'Atletico'],
  ['lodz', 'ŁKS Łódź'],
  ['kasimpasa', 'Kasımpaşa'],
  ['istanbul', 'İstanbulspor'],
  ['bodo', 'Bodø'],
  ['weiss', 'Rot-Weiß'],
  ["john's", 'St John’s'],
  ['fc', 'ＦＣ東京'],
  ['الاهلي', 'الأهلي'],
])('finds the query %s in %s', (query, text) => {
  expect(searchTexts([text, 'Oakfield'], query)).toEqual([text])
})

test('requires every word of the query, in any order', () => {
  expect(searchTexts(['Riverside Cup', 'Riverside League'], 'cup river')).toEqual(['Riverside Cup'])
})

test('returns every item for a blank query', () => {
  expect(searchTexts(['Riverside', 'Oakfield'], '  ')).toEqual(['Riverside', 'Oakfield'])
})

test('treats regular expression characters as text', () => {
  expect(searchTexts(['Riverside (B)', 'Oakfield'], '(b')).toEqual(['Riverside (B)'])
})
