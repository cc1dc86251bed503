import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, renderApps } from '../../../test/renderApps'

function renderNewInstall() {
  return renderApps({ devices: ['phone'], settings: { isOnboardingComplete: false } })
}

async function pressLabels(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label))
    await advanceTime(0)
  }
}

test('leads through four slides to the match list', async () => {
  await renderNewInstall()
  await pressLabels('Next', 'Next', 'Next', 'Get started')
  expect(screen.getByTestId('tab-matches')).toBeOnTheScreen()
})

test('does not show the slides again after Skip and a restart', async () => {
  const { restartApp } = await renderNewInstall()
  await pressLabels('Skip')
  await restartApp('phone')
  expect(screen.getByTestId('tab-matches')).toBeOnTheScreen()
})
