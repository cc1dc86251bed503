const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier')
const jestPlugin = require('eslint-plugin-jest')
const globals = require('globals')

const DOMAIN_DIRECTORIES = [
  'match',
  'workout',
  'squad',
  'stats',
  'report',
  'replay',
  'schemas',
  'transfer',
].map((name) => `src/${name}`)
const WATCH_IMPORTS_FROM_SRC = [
  './match',
  './workout',
  './transfer',
  './schemas',
  './i18n',
  './theme/tokens.js',
  './theme/fonts.js',
  './theme/kitColors.js',
  './components/Kit.js',
  './components/ServicesContext.js',
  './storage/persistence',
  './storage/versionedFiles.js',
  './services',
]
const UI_DIRECTORIES = ['./src/screens', './src/components', './src/navigation']

const IMPORT_ZONES = [
  { target: ['./src', './watch', './App.js', './index.js'], from: ['./dev', './test'] },
  { target: ['./src', './App.js', './index.js'], from: './watch' },
  { target: './watch', from: './src', except: WATCH_IMPORTS_FROM_SRC },
  {
    target: ['./App.js', './watch/App.js', './src/!(services)/**', './watch/src/!(services)/**'],
    from: ['./src/services', './watch/src/services'],
    message: 'Only entry points import services.',
  },
  {
    target: DOMAIN_DIRECTORIES.map((directory) => `./${directory}`),
    from: [...UI_DIRECTORIES, './src/redux', './src/storage', './src/i18n'],
  },
  { target: ['./src/redux', './src/storage'], from: UI_DIRECTORIES },
  { target: './src/components', from: './src/screens' },
  { target: ['./watch/src/components', './watch/src/redux'], from: './watch/src/screens' },
]

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'watch/android']),
  expoConfig,
  prettierConfig,
  { rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['App.js', 'index.js', 'src/**/*.js', 'watch/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: DOMAIN_DIRECTORIES.map((directory) => `${directory}/**/*.js`),
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@reduxjs/*', 'redux*'] },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'watch/plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/benchmark/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.test.js', 'test/**/*.js'],
    ignores: ['test/e2e/**'],
    ...jestPlugin.configs['flat/recommended'],
  },
])
