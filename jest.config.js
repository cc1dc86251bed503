// Expected dates are literals, so they must not depend on the machine's time zone.
process.env.TZ = 'UTC'

// These packages publish only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'color',
  'd3-',
  'internmap',
  'immer',
  'make-plural',
  'react-redux',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
    testMatch: ['**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    // The preset transforms only .js files, and d3-contour is .mjs.
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file includes transforming React Native on a cold cache.
  testTimeout: 120_000,
}
