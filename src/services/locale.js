import { getLocales } from 'expo-localization'

export const locale = {
  // Before Android 15, `languageCode` can be an obsolete code, such as 'in' for Indonesian.
  getLanguageCodes: () => getLocales().map(({ languageTag }) => languageTag.split('-')[0]),
  getRegionCode: () => getLocales()[0].regionCode || null,
}
