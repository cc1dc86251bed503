import { useEffect, useState } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as ReduxProvider, useSelector } from 'react-redux'

import { ServicesContext, ToastHost, useServices } from './src/components'
import { I18nProvider } from './src/i18n'
import { translations } from './src/i18n/translations'
import { AppContent } from './src/navigation'
import { createStore, selectSettings } from './src/redux'
import { darkTheme, lightTheme, useAreFontsReady } from './src/theme'

function SettingsProviders({ children }) {
  const { locale, system } = useServices()
  const languageSetting = useSelector((state) => selectSettings(state).language)
  const themeSetting = useSelector((state) => selectSettings(state).theme)
  const deviceScheme = useColorScheme()
  const isDark = (themeSetting === 'system' ? deviceScheme : themeSetting) === 'dark'
  const theme = isDark ? darkTheme : lightTheme

  useEffect(() => {
    system.setBarStyle({ isDark: theme.dark, backgroundColor: theme.colors.background })
  }, [system, theme])

  return (
    <I18nProvider
      translations={translations}
      languageSetting={languageSetting}
      localeService={locale}
    >
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </I18nProvider>
  )
}

export default function App({ services }) {
  const [{ store, start, stop, flush }] = useState(() => createStore(services))
  const areFontsReady = useAreFontsReady()

  useEffect(() => {
    start()
    return stop
  }, [start, stop])

  if (!areFontsReady) return null
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ReduxProvider store={store}>
              <SettingsProviders>
                <AppContent onRetry={start} flushStorage={flush} />
                <ToastHost />
              </SettingsProviders>
            </ReduxProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
