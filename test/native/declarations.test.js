// Compares each adapter's calls with the Kotlin and Swift definitions. Adapters name the module
// `nativeModule`.
import { parseSync, traverse } from '@babel/core'
import fs from 'node:fs'
import path from 'node:path'

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

// Module name, adapter, module directory, platform.
const BINDINGS = [
  ['WatchConnection', 'src/services/channel.js', 'modules/watch-connection', 'android'],
  ['WatchConnection', 'src/services/channel.js', 'modules/watch-connection', 'apple'],
  ['PlayBilling', 'src/services/billing/playStore.js', 'modules/store-billing', 'android'],
  ['AppStoreBilling', 'src/services/billing/appStore.js', 'modules/store-billing', 'apple'],
  ['AlertScheduler', 'watch/src/services/alerts.js', 'watch/modules/alert-scheduler', 'android'],
  ['WearDevice', 'watch/src/services/wearDevice.js', 'watch/modules/wear-device', 'android'],
  [
    'WorkoutRecorder',
    'watch/src/services/workoutRecorder.js',
    'watch/modules/workout-recorder',
    'android',
  ],
].map(([name, adapterPath, directory, platform]) => ({ name, adapterPath, directory, platform }))

// Captures the name and the typed parameters, in Kotlin or Swift.
const FUNCTION_PATTERN =
  /Function(?:<.+>)?\("(\w+)"\)(?: Coroutine)? \{ ?\(?((?:\w+: [^\s,)]+,? ?)*)/g

function readFile(filePath) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')
}

function findMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort()
}

/** Reads the class that expo-module.config.json registers for the platform. */
function readModuleSource({ directory, platform }) {
  const [className] = JSON.parse(readFile(`${directory}/expo-module.config.json`))[platform].modules
  if (platform === 'apple') return readFile(`${directory}/ios/${className}.swift`)
  return readFile(`${directory}/android/src/main/java/${className.replaceAll('.', '/')}.kt`)
}

/** Returns sorted signatures of the form name/parameterCount. */
function findDeclaredFunctions(source) {
  const signatures = [...source.matchAll(FUNCTION_PATTERN)].map(([, name, parameters]) => {
    const parameterCount = parameters.match(/: (?!Promise)/g)?.length ?? 0
    return `${name}/${parameterCount}`
  })
  return signatures.sort()
}

function findCalledFunctions(source) {
  const signatures = new Set()
  traverse(parseSync(source, { configFile: false }), {
    CallExpression({ node: { callee, arguments: callArguments } }) {
      if (callee.object?.name === 'nativeModule') {
        signatures.add(`${callee.property.name}/${callArguments.length}`)
      }
    },
  })
  return [...signatures].sort()
}

describe.each(BINDINGS)('$name on $platform', (binding) => {
  const moduleSource = readModuleSource(binding)
  const adapterSource = readFile(binding.adapterPath)
  const declaredEvents = findMatches(moduleSource.match(/ Events\(.*\)/)?.[0] ?? '', /"(\w+)"/g)

  test('has the name that JavaScript requires', () => {
    expect(moduleSource).toContain(`Name("${binding.name}")`)
  })

  test('declares exactly the functions that JavaScript calls', () => {
    expect(findDeclaredFunctions(moduleSource)).toEqual(findCalledFunctions(adapterSource))
  })

  test('declares exactly the events that JavaScript subscribes to', () => {
    const pattern = /subscribeToEvent\(\s*nativeModule,\s*'(\w+)'/g
    expect(declaredEvents).toEqual(findMatches(adapterSource, pattern))
  })

  test('sends exactly the events that it declares', () => {
    expect(findMatches(moduleSource, /sendEvent\("(\w+)"/g)).toEqual(declaredEvents)
  })
})

test('every native module that an app requires has a binding in this file', () => {
  const source = ['src', 'watch/src']
    .map((directory) => readFile(`${directory}/services/createServices.js`))
    .join('\n')
  const boundNames = [...new Set(BINDINGS.map(({ name }) => name))].sort()
  expect(findMatches(source, /requireNativeModule\('(\w+)'\)/g)).toEqual(boundNames)
})
