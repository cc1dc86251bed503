import { screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { buildPreset } from '../../test/matchBuilders'
import { launchPhone, tapTestId } from '../../test/phoneActions'

afterEach(() => jest.restoreAllMocks())

test.each([
  ['a dialog', 'tab-settings', 'setting-theme'],
  ['a menu', 'tab-presets', 'preset-menu'],
])('%s closes the keyboard, which would cover it', async (_, tabTestId, controlTestId) => {
  await launchPhone({ presets: [buildPreset()] })
  await tapTestId(tabTestId)
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
  await tapTestId(controlTestId)
  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test('the backdrop of a dialog has a translated label', async () => {
  await launchPhone({ languageCode: 'de' })
  await tapTestId('tab-settings')
  await tapTestId('setting-theme')
  expect(screen.getByLabelText('Schließen', { includeHiddenElements: true })).toBeOnTheScreen()
})
