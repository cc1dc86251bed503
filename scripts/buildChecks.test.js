import { findDevelopmentSources, findUnlinkedPackages } from './buildChecks'

test.each([
  '/dev/seedPhone.js',
  '/../dev/seedPhone.js',
  '/test/matchBuilders.js',
  '/src/services/clock.fake.js',
])('reports %s as a development source', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source])
})

test.each(['/src/match/index.js', '/node_modules/library/dev/index.js'])('accepts %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([])
})

test('reports a bundled native package that is not linked', () => {
  const sources = ['/../node_modules/@scope/maps/index.js', '/../node_modules/expo/index.js']
  expect(findUnlinkedPackages(sources, ['expo'], () => true)).toEqual(['@scope/maps'])
})

test('accepts an unlinked package without native code', () => {
  expect(findUnlinkedPackages(['/node_modules/luxon/index.js'], [], () => false)).toEqual([])
})
