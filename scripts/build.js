// Exports the release bundles of both apps, prints their sizes and checks their contents.
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')

const { findDevelopmentSources, findUnlinkedPackages } = require('./buildChecks')

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const EXPO_CLI = require.resolve('expo/bin/cli')
const APPS = [
  { name: 'phone', directory: ROOT_DIRECTORY, platforms: ['ios', 'android'] },
  { name: 'watch', directory: path.join(ROOT_DIRECTORY, 'watch'), platforms: ['android'] },
]

function readJson(...segments) {
  return JSON.parse(fs.readFileSync(path.join(...segments), 'utf8'))
}

function exportApp({ directory, platforms }) {
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform])
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--source-maps', ...platformOptions], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

function formatSize(filePaths) {
  const byteCount = filePaths.reduce((sum, filePath) => sum + fs.statSync(filePath).size, 0)
  return `${(byteCount / 1e6).toFixed(2)} MB`
}

function hasNativeCode(packageName) {
  return fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName, 'android'))
}

/** Prints the bundle's size and returns its problems. */
function inspectBundle({ name, directory }, platform) {
  const outputDirectory = path.join(directory, 'dist')
  const { bundle, assets } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform]
  const bundleSize = formatSize([path.join(outputDirectory, bundle)])
  const assetSize = formatSize(assets.map((asset) => path.join(outputDirectory, asset.path)))
  console.log(`${name} (${platform}): ${bundleSize} of bytecode, ${assetSize} of assets`)

  const { sources } = readJson(outputDirectory, `${bundle}.map`)
  const linkedPackages = Object.keys({
    ...readJson(directory, 'package.json').dependencies,
    ...require('expo/package.json').dependencies,
  })
  return [
    ...findDevelopmentSources(sources).map((source) => `contains ${source}`),
    ...findUnlinkedPackages(sources, linkedPackages, hasNativeCode).map(
      (packageName) => `imports the native package ${packageName}, which its package.json omits`,
    ),
  ].map((problem) => `The ${name} bundle for ${platform} ${problem}`)
}

for (const app of APPS) {
  console.log(`Exporting the ${app.name} app`)
  exportApp(app)
  for (const problem of app.platforms.flatMap((platform) => inspectBundle(app, platform))) {
    console.error(problem)
    process.exitCode = 1
  }
}
