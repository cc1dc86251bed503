const assert = require('node:assert/strict')
const fs = require('node:fs')
const path = require('node:path')
const { after, describe, test } = require('node:test')

const {
  createTemporaryCopy,
  listPermissions,
  listReleasePermissions,
  prebuildProject,
} = require('./checkNativePrebuild')

const LANGUAGE_COUNT = 15
const LOCAL_MODULES = [
  'alert-scheduler',
  'backup-exclusion',
  'store-billing',
  'watch-connection',
  'wear-device',
  'workout-recorder',
]

const directory = createTemporaryCopy()
after(() => fs.rmSync(directory, { recursive: true }))

const iPhone = prebuildProject(directory, 'ios')
const androidPhone = prebuildProject(directory, 'android')
const watch = prebuildProject(path.join(directory, 'watch'), 'android')

function listLocalModules(project) {
  return LOCAL_MODULES.filter((name) => project.linkedNames.includes(name))
}

async function readApplication(project) {
  return (await project.readManifest()).application[0]
}

function findByName(elements, name) {
  return elements.find(({ $ }) => $['android:name'] === name)?.$
}

describe('iPhone', () => {
  const infoPlist = iPhone.readFile('Refdial/Info.plist')

  test('has the application id', () => {
    const project = iPhone.readFile('Refdial.xcodeproj/project.pbxproj')
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.refdial"?;/)
  })

  test('links its local modules', () => {
    const expected = ['backup-exclusion', 'store-billing', 'watch-connection']
    assert.deepEqual(listLocalModules(iPhone), expected)
  })

  test('declares every language', () => {
    const [localizations] = infoPlist.match(/<key>CFBundleLocalizations<\/key>.*?<\/array>/s)
    assert.equal(localizations.match(/<string>/g).length, LANGUAGE_COUNT)
  })

  test('does not let expo-localization reset the layout direction at launch', () => {
    assert.doesNotMatch(infoPlist, /ExpoLocalization_(supports|forces)RTL/)
  })

  test('excludes AsyncStorage from backup', () => {
    assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/)
  })

  test('asks for no permission', () => {
    assert.doesNotMatch(infoPlist, /UsageDescription/)
  })
})

for (const [name, project] of Object.entries({ 'Android phone': androidPhone, watch })) {
  describe(`${name}, shared configuration`, () => {
    test('has the application id', () => {
      assert.match(project.readFile('app/build.gradle'), /applicationId 'app\.refdial'/)
    })

    test('disables backup', async () => {
      assert.equal((await readApplication(project)).$['android:allowBackup'], 'false')
    })

    test('excludes its data from cloud backup and device transfer', async () => {
      const resource = (await readApplication(project)).$['android:dataExtractionRules']
      const rules = project.readFile(`app/src/main/res/${resource.slice(1)}.xml`)
      assert.match(rules, /<cloud-backup>\s*<exclude domain="root" path="\."/)
      assert.match(rules, /<device-transfer>\s*<exclude domain="root" path="\."/)
    })

    test('declares every language', () => {
      const locales = project.readFile('app/src/main/res/xml/locales_config.xml')
      assert.equal(locales.match(/<locale /g).length, LANGUAGE_COUNT)
    })

    test('supports right-to-left layout', async () => {
      assert.equal((await readApplication(project)).$['android:supportsRtl'], 'true')
    })

    test('can reach Metro in a debug build', async () => {
      assert.ok(listPermissions(await project.readManifest('debug')).includes('INTERNET'))
    })
  })
}

describe('Android phone', () => {
  test('links its local modules', () => {
    assert.deepEqual(listLocalModules(androidPhone), ['store-billing', 'watch-connection'])
  })

  test('declares no permission in a release build', async () => {
    assert.deepEqual(await listReleasePermissions(androidPhone), [])
  })

  test('raises the AsyncStorage limit', () => {
    assert.match(androidPhone.readFile('gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m)
  })
})

describe('watch', () => {
  test('links its local modules', () => {
    const expected = ['alert-scheduler', 'watch-connection', 'wear-device', 'workout-recorder']
    assert.deepEqual(listLocalModules(watch), expected)
  })

  test('does not link WebView, which Wear OS lacks', () => {
    assert.ok(!watch.linkedNames.includes('react-native-webview'))
  })

  test('registers the listener that continues a recording after a restart', () => {
    const recorder = watch.linkedPackages.find((entry) => entry.packageName === 'workout-recorder')
    const expected = ['app.refdial.workoutrecorder.WorkoutRecorderPackage']
    assert.deepEqual(recorder.projects[0].packages, expected)
  })

  test('declares only the permissions of alerts and workouts in a release build', async () => {
    assert.deepEqual(await listReleasePermissions(watch), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'BODY_SENSORS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_HEALTH',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'health.READ_HEART_RATE',
    ])
  })

  test('requires a watch', async () => {
    const features = (await watch.readManifest())['uses-feature']
    assert.ok(findByName(features, 'android.hardware.type.watch'))
  })

  test('uses the wearable library', async () => {
    const libraries = (await readApplication(watch))['uses-library']
    assert.ok(findByName(libraries, 'com.google.android.wearable'))
  })

  test('is standalone', async () => {
    const metadata = (await readApplication(watch))['meta-data']
    const entry = findByName(metadata, 'com.google.android.wearable.standalone')
    assert.equal(entry['android:value'], 'true')
  })

  test('extends WearActivity', () => {
    const source = watch.readFile('app/src/main/java/app/refdial/MainActivity.kt')
    assert.match(source, /class MainActivity : app\.refdial\.weardevice\.WearActivity\(\)/)
  })

  test('disables swipe-to-dismiss in the app and splash themes', () => {
    const styles = watch.readFile('app/src/main/res/values/styles.xml')
    assert.equal(styles.match(/"android:windowSwipeToDismiss">false</g).length, 2)
  })

  test('builds for 32-bit and 64-bit Arm', () => {
    const properties = watch.readFile('gradle.properties')
    assert.match(properties, /^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m)
  })

  test('requires Wear OS 3', () => {
    assert.match(watch.readFile('gradle.properties'), /^android\.minSdkVersion=30$/m)
  })

  test('has a version code that differs from the phone', () => {
    const readVersionCode = (project) =>
      project.readFile('app/build.gradle').match(/versionCode (\d+)/)[1]
    assert.notEqual(readVersionCode(watch), readVersionCode(androidPhone))
  })
})
