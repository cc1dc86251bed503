import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { LoadingState, useServices } from '../components'
import { useI18n } from '../i18n'
import { selectSettings, selectStorageStatus } from '../redux'
import { OnboardingScreen, StorageErrorScreen } from '../screens'
import { useThemedStyles } from '../theme'
import { RootNavigator } from './RootNavigator'

/** Changing the layout direction reloads the app, so the language setting is stored first. */
function useLayoutDirection(isStorageReady, flushStorage) {
  const { layoutDirection } = useServices()
  const { isRightToLeft } = useI18n()

  useEffect(() => {
    if (!isStorageReady || layoutDirection.isRightToLeft() === isRightToLeft) return
    // After a failed flush, which the match list reports, a reload would lose the unsaved state.
    flushStorage().then(
      () => layoutDirection.setRightToLeft(isRightToLeft),
      () => {},
    )
  }, [isStorageReady, isRightToLeft, layoutDirection, flushStorage])
}

/** Shows the loading state, the storage error, the onboarding or the navigators. */
export function AppContent({ onRetry, flushStorage }) {
  const { system } = useServices()
  const styles = useThemedStyles(createStyles)
  const storageStatus = useSelector(selectStorageStatus)
  const isOnboardingComplete = useSelector((state) => selectSettings(state).isOnboardingComplete)
  const isStorageReady = storageStatus === 'ready'

  useLayoutDirection(isStorageReady, flushStorage)
  useEffect(() => {
    if (storageStatus !== 'loading') system.hideSplashScreen()
  }, [storageStatus, system])

  return (
    <View style={styles.content}>
      {storageStatus === 'loading' && <LoadingState />}
      {storageStatus === 'failed' && <StorageErrorScreen onRetry={onRetry} />}
      {isStorageReady && (isOnboardingComplete ? <RootNavigator /> : <OnboardingScreen />)}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({ content: { flex: 1, backgroundColor: colors.background } })
