const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins')

// The system gesture would close the app during a match. WearActivity detects the swipe instead.
const SWIPE_ITEM = { name: 'android:windowSwipeToDismiss', value: 'false' }

const STYLE_ITEMS = [
  { parent: { name: 'AppTheme' }, name: 'android:windowBackground', value: '@android:color/black' },
  { parent: { name: 'AppTheme' }, ...SWIPE_ITEM },
  // The manifest gives the activity this theme, and the system can read the setting from there.
  { parent: { name: 'Theme.App.SplashScreen' }, ...SWIPE_ITEM },
]

/** Must precede expo-splash-screen in app.json, which replaces its theme: mods run in reverse. */
module.exports = function withWearTheme(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = STYLE_ITEMS.reduce(
      (styles, item) => AndroidConfig.Styles.assignStylesValue(styles, { add: true, ...item }),
      modConfig.modResults,
    )
    return modConfig
  })
}
