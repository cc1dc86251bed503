import { createContext, useContext, useMemo } from 'react'

import { createLocalization } from './createLocalization'
import { resolveLanguage } from './languages'

const I18nContext = createContext(null)

/** `localeService` is services.locale. A null `languageSetting` follows the device. */
export function I18nProvider({ translations, languageSetting, localeService, children }) {
  const language = resolveLanguage(languageSetting, localeService.getLanguageCodes())
  const regionCode = localeService.getRegionCode()
  const localization = useMemo(
    () => createLocalization({ translations, language, regionCode }),
    [translations, language, regionCode],
  )
  return <I18nContext value={localization}>{children}</I18nContext>
}

/** Returns { t, format, language, isRightToLeft }. */
export function useI18n() {
  return useContext(I18nContext)
}
