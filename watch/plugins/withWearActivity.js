const { withMainActivity } = require('expo/config-plugins')

const TEMPLATE_DECLARATION = 'class MainActivity : ReactActivity()'
const WEAR_DECLARATION = 'class MainActivity : app.refdial.weardevice.WearActivity()'

/** Makes MainActivity extend WearActivity, which handles the crown, swipes and ambient mode. */
module.exports = function withWearActivity(config) {
  return withMainActivity(config, (modConfig) => {
    const source = modConfig.modResults
    source.contents = source.contents.replace(TEMPLATE_DECLARATION, WEAR_DECLARATION)
    if (!source.contents.includes(WEAR_DECLARATION)) {
      throw new Error(`${source.path} does not contain "${TEMPLATE_DECLARATION}"`)
    }
    return modConfig
  })
}
