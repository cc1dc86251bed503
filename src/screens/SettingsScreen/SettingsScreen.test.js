import { fireEvent, screen } from '@testing-library/react-native'

import { tapElement, tapLabel, tapTestId } from '../../../test/phoneActions'
import { advanceTime, renderApps } from '../../../test/renderApps'
import { getWatchElement, startQuickMatch } from '../../../test/watchActions'

const openSettings = () => tapTestId('tab-settings')

async function chooseOption(settingName, optionLabel) {
  await openSettings()
  await tapTestId(`setting-${settingName}`)
  await tapElement(screen.getByRole('radio', { name: optionLabel }))
}

test('keeps the trimmed referee name after a restart', async () => {
  const { restartApp } = await renderApps({ devices: ['phone'] })
  await openSettings()
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Ana Costa ')
  await restartApp('phone')
  await openSettings()
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana Costa')
})

test('applies the dark theme to the system bars', async () => {
  const { environment } = await renderApps({ devices: ['phone'] })
  const setBarStyle = jest.spyOn(environment.phone.system, 'setBarStyle')
  await chooseOption('theme', 'Dark')
  expect(setBarStyle).toHaveBeenLastCalledWith({ isDark: true, backgroundColor: '#0A1210' })
})

test('makes the watch count down', async () => {
  await renderApps()
  await chooseOption('clockDirection', 'Counts down')
  await startQuickMatch()
  await advanceTime(10_000)
  expect(getWatchElement('main-clock')).toHaveTextContent('44:50')
})

test('opens the store’s subscription page', async () => {
  const { environment } = await renderApps({ devices: ['phone'] })
  const openManagement = jest.spyOn(environment.phone.billing, 'openManagement')
  await openSettings()
  await tapLabel(/^Manage subscription/)
  expect(openManagement).toHaveBeenCalledTimes(1)
})
