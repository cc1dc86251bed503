const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins')
const path = require('node:path')

const RESOURCE_NAME = 'data_extraction_rules'
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

function withRulesFile(config) {
  const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }
  const xml = {
    'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
  }
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await XML.writeXMLAsync({ path: path.join(directory, `${RESOURCE_NAME}.xml`), xml })
      return modConfig
    },
  ])
}

/** From Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`
    return modConfig
  })
}
