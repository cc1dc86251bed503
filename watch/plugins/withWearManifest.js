const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const { Manifest } = AndroidConfig

/** Declares a Wear OS app. It is standalone because the timer works without the phone. */
module.exports = function withWearManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const androidManifest = modConfig.modResults
    const application = Manifest.getMainApplicationOrThrow(androidManifest)

    androidManifest.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ]
    Manifest.addUsesLibraryItemToMainApplication(application, {
      name: 'com.google.android.wearable',
      required: true,
    })
    Manifest.addMetaDataItemToMainApplication(
      application,
      'com.google.android.wearable.standalone',
      'true',
    )
    return modConfig
  })
}
