import { act } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { advanceTime } from '../../../../test/renderApps'
import { MINUTE_MS, renderWatchMatch, skipToFullTime } from '../../../../test/renderWatchMatch'
import { getWatchElement, startShootout } from '../../../../test/watchActions'

const getTransform = () =>
  StyleSheet.flatten(getWatchElement('ambient-screen').props.style).transform

test('the screen shifts after a minute although no value has changed', async () => {
  const { environment } = await renderWatchMatch()
  await skipToFullTime()
  await startShootout()
  await act(async () => environment.watch.ambient.setAmbient(true))
  const firstTransform = getTransform()
  await advanceTime(MINUTE_MS)
  expect(getTransform()).not.toEqual(firstTransform)
})
