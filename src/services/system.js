import Constants from 'expo-constants'
import { NavigationBar } from 'expo-navigation-bar'
import * as SplashScreen from 'expo-splash-screen'
import { setStatusBarStyle } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { AppState, Linking, Platform } from 'react-native'

export const system = {
  appVersion: Constants.expoConfig?.version,
  openAppSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),

  setBarStyle({ isDark, backgroundColor }) {
    // The style names the colour of the icons. The app bar is dark in both themes.
    setStatusBarStyle('light')
    if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark')
    return setBackgroundColorAsync(backgroundColor)
  },

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener()
    })
    return () => subscription.remove()
  },
}
