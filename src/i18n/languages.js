/** Each language's own name for itself, in the order of the language dialog. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
  ar: 'العربية',
}

const DEFAULT_LANGUAGE = 'en'

/** Returns languageSetting or, when it is null, the first supported device language. */
export function resolveLanguage(languageSetting, deviceLanguageCodes) {
  return (
    languageSetting ??
    deviceLanguageCodes.find((code) => code in LANGUAGE_NAMES) ??
    DEFAULT_LANGUAGE
  )
}

export function isRightToLeftLanguage(language) {
  return language === 'ar'
}
