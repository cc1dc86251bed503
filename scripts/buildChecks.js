// `sources` are the paths in a bundle's source map, such as /src/match/index.js.

const DEVELOPMENT_SOURCE_PATTERN = /^(\.{0,2}\/)*(dev|test)\/|\.(fake|test)\.js$/
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/

// react-native-sortables requires it only after it has found the native module.
const OPTIONAL_PACKAGES = ['react-native-haptic-feedback']

function findDevelopmentSources(sources) {
  return sources.filter(
    (source) => !PACKAGE_NAME_PATTERN.test(source) && DEVELOPMENT_SOURCE_PATTERN.test(source),
  )
}

/** Metro bundles any installed package, but autolinking links only the app's own dependencies. */
function findUnlinkedPackages(sources, linkedPackages, hasNativeCode) {
  const packageNames = new Set(sources.map((source) => source.match(PACKAGE_NAME_PATTERN)?.[1]))
  const allowedPackages = [...linkedPackages, ...OPTIONAL_PACKAGES]
  return [...packageNames].filter(
    (packageName) =>
      packageName && !allowedPackages.includes(packageName) && hasNativeCode(packageName),
  )
}

module.exports = { findDevelopmentSources, findUnlinkedPackages }
