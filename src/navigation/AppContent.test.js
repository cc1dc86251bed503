import { screen } from '@testing-library/react-native'

import { launchPhone, tapLabel, tapTestId } from '../../test/phoneActions'

async function chooseLanguage(languageName) {
  await tapTestId('tab-settings')
  await tapTestId('setting-language')
  await tapLabel(languageName)
}

/** Returns an array that receives the stored language setting at each reload. */
function recordReloads({ phone }) {
  const storedLanguages = []
  phone.layoutDirection.onReload(() => {
    const settings = JSON.parse(phone.keyValueStorage.entries.get('slice:settings')).data
    storedLanguages.push(settings.language)
  })
  return storedLanguages
}

test('uses the language of the device by default', async () => {
  await launchPhone({ languageCode: 'de' })
  expect(screen.getByLabelText('Vorlagen')).toBeOnTheScreen()
})

test('applies a chosen language at once', async () => {
  await launchPhone()
  await chooseLanguage('Deutsch')
  expect(screen.getByLabelText('Vorlagen')).toBeOnTheScreen()
})

test('sends a chosen language to the watch', async () => {
  const { watch } = await launchPhone({ devices: ['phone', 'watch'] })
  await chooseLanguage('Deutsch')
  expect(watch.getByText('Schnellstart')).toBeOnTheScreen()
})

test('does not reload for a language with the same direction', async () => {
  const { environment } = await launchPhone()
  const storedLanguages = recordReloads(environment)
  await chooseLanguage('Deutsch')
  expect(storedLanguages).toEqual([])
})

test('stores a right-to-left language before it reloads', async () => {
  const { environment } = await launchPhone()
  const storedLanguages = recordReloads(environment)
  await chooseLanguage('العربية')
  expect(storedLanguages).toEqual(['ar'])
})

test('does not reload when the language could not be stored', async () => {
  const { environment } = await launchPhone()
  const storedLanguages = recordReloads(environment)
  environment.phone.keyValueStorage.faults.isDiskFull = true
  await chooseLanguage('العربية')
  expect(storedLanguages).toEqual([])
})

test('returns to left-to-right after a right-to-left language', async () => {
  const { environment } = await launchPhone({ settings: { language: 'ar' } })
  await chooseLanguage('English')
  expect(environment.phone.layoutDirection.isRightToLeft()).toBe(false)
})
