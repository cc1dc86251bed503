import { screen } from '@testing-library/react-native'

import { launchPhone, tapTestId } from '../../../test/phoneActions'

test.each([
  ['crownHome', '1 pulse'],
  ['crownAway', '2 pulses'],
  ['periodEnd', '3 pulses'],
])('describes the %s vibration as %s', async (kind, expectedLabel) => {
  await launchPhone()
  await tapTestId('tab-settings')
  await tapTestId('open-watch-guide')
  expect(screen.getByTestId(`vibration-${kind}`)).toHaveAccessibleName(expectedLabel)
})
