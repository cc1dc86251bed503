const { AndroidConfig } = require('expo/config-plugins')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const EXPO_CLI = require.resolve('expo/bin/cli')
const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking')
const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins'].flatMap((name) => [
  name,
  `watch/${name}`,
])

/** Prebuild rewrites package.json and generates directories, so it runs in a temporary copy. */
function createTemporaryCopy() {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'refdial-prebuild-')))
  for (const name of [...PREBUILD_INPUTS, 'assets']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true })
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules')
  fs.symlinkSync(modulesDirectory, path.join(directory, 'node_modules'), 'junction')
  return directory
}

function runScript(directory, ...commandLine) {
  return execFileSync(process.execPath, commandLine, {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  })
}

function resolveLinkedPackages(directory, platform) {
  function runAutolinking(command, platformName) {
    const output = runScript(directory, AUTOLINKING_CLI, command, '-p', platformName, '--json')
    return JSON.parse(output)
  }

  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform)
  const { dependencies } = runAutolinking('react-native-config', platform)
  const reactNativePackages = Object.keys(dependencies).map((packageName) => ({ packageName }))
  return [...modules, ...reactNativePackages]
}

/** Generates the native project of the app in `directory` and returns its readers. */
function prebuildProject(directory, platform) {
  runScript(directory, EXPO_CLI, 'prebuild', '--no-install', '--platform', platform)
  const projectDirectory = path.join(directory, platform)
  const linkedPackages = resolveLinkedPackages(directory, platform)

  return {
    linkedPackages,
    linkedNames: linkedPackages.map(({ packageName }) => packageName),
    readFile: (name) => fs.readFileSync(path.join(projectDirectory, name), 'utf8'),
    readManifest: (sourceSet = 'main') =>
      readManifest(path.join(projectDirectory, 'app/src', sourceSet, 'AndroidManifest.xml')),
  }
}

async function readManifest(filePath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest
}

function listPermissions(manifest, mergeRule) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
}

/** Merges the permissions of the app and its Expo modules. Maven dependencies are not included. */
async function listReleasePermissions(project) {
  const moduleManifests = await Promise.all(
    project.linkedPackages
      .flatMap(({ projects = [] }) => projects)
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(fs.existsSync)
      .map(readManifest),
  )
  const appManifest = await project.readManifest()
  const removedNames = listPermissions(appManifest, 'remove')
  const names = [appManifest, ...moduleManifests].flatMap((manifest) => listPermissions(manifest))
  return [...new Set(names)].filter((name) => !removedNames.includes(name)).sort()
}

module.exports = { createTemporaryCopy, listPermissions, listReleasePermissions, prebuildProject }
