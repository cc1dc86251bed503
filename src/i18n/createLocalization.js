import { I18n } from 'i18n-js'
import * as pluralRules from 'make-plural/cardinals'

import { createFormatter } from './createFormatter'
import { isRightToLeftLanguage } from './languages'

/** Returns { t, format, language, isRightToLeft } for one language, with its own I18n instance. */
export function createLocalization({ translations, language, regionCode }) {
  const i18n = new I18n({ [language]: translations[language] }, { locale: language })
  // Hermes has no Intl.PluralRules.
  const getPluralCategory = pluralRules[language] // eslint-disable-line import/namespace
  i18n.pluralization.register(language, (_i18n, count) => [getPluralCategory(count), 'other'])

  // A lookup in i18n-js takes about as long as rendering the text, and most texts have no values.
  const fixedTexts = {}
  const t = (key, values) => (values ? i18n.t(key, values) : (fixedTexts[key] ??= i18n.t(key)))
  const isRightToLeft = isRightToLeftLanguage(language)
  // Western digits in every language, to match the clocks and the shirt numbers.
  const locale = [language, regionCode, 'u-ca-gregory-nu-latn'].filter(Boolean).join('-')
  return { t, language, isRightToLeft, format: createFormatter({ locale, isRightToLeft, t }) }
}
