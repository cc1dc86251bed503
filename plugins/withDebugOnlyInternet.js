const { AndroidConfig, withDangerousMod } = require('expo/config-plugins')
const path = require('node:path')

const { Manifest, Permissions } = AndroidConfig
const INTERNET_PERMISSION = 'android.permission.INTERNET'
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized']

async function addInternetPermission(manifestPath) {
  const manifest = await Manifest.readAndroidManifestAsync(manifestPath)
  Permissions.ensurePermission(manifest, INTERNET_PERMISSION)
  await Manifest.writeAndroidManifestAsync(manifestPath, manifest)
}

/** Removes network access from Android release builds. Debug builds need it to reach Metro. */
module.exports = function withDebugOnlyInternet(config) {
  return withDangerousMod(Permissions.withBlockedPermissions(config, [INTERNET_PERMISSION]), [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src')
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'))
      }
      return modConfig
    },
  ])
}
