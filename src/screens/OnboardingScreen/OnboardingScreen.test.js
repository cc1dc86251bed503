import { screen } from '@testing-library/react-native'

import { launchPhone, tapLabel } from '../../../test/phoneActions'

function renderNewInstall() {
  return launchPhone({ settings: { isOnboardingComplete: false } })
}

test('leads through four slides to the match list', async () => {
  await renderNewInstall()
  for (const label of ['Next', 'Next', 'Next', 'Get started']) await tapLabel(label)
  expect(screen.getByTestId('tab-matches')).toBeOnTheScreen()
})

test('does not show the slides again after Skip and a restart', async () => {
  const { restartApp } = await renderNewInstall()
  await tapLabel('Skip')
  await restartApp('phone')
  expect(screen.getByTestId('tab-matches')).toBeOnTheScreen()
})
