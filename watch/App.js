import { useEffect, useState } from 'react'
import { Provider, useSelector } from 'react-redux'

import { ServicesContext, useServices } from '../src/components/ServicesContext'
import { I18nProvider } from '../src/i18n'
import { useAreFontsReady } from '../src/theme/fonts'
import { Dial, FeedbackProvider } from './src/components'
import { createStore, selectStorageStatus, selectWatchSettings } from './src/redux'
import { CurrentScreen, StorageErrorScreen } from './src/screens'
import { translations } from './src/translations'

function Root({ onRetryLoad }) {
  const { locale, system } = useServices()
  const { language } = useSelector(selectWatchSettings)
  const storageStatus = useSelector(selectStorageStatus)
  const isLoaded = useAreFontsReady() && storageStatus !== 'loading'

  useEffect(() => {
    if (isLoaded) system.hideSplashScreen()
  }, [isLoaded, system])

  return (
    <I18nProvider translations={translations} languageSetting={language} localeService={locale}>
      <Dial>
        <FeedbackProvider>
          {isLoaded && storageStatus === 'ready' && <CurrentScreen />}
          {isLoaded && storageStatus === 'failed' && <StorageErrorScreen onRetry={onRetryLoad} />}
        </FeedbackProvider>
      </Dial>
    </I18nProvider>
  )
}

export default function App({ services }) {
  const [{ store, start, stop }] = useState(() => createStore(services))

  useEffect(() => {
    start()
    return stop
  }, [start, stop])

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <Root onRetryLoad={() => start()} />
      </Provider>
    </ServicesContext>
  )
}
