import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { viewCapture } from './viewCapture'

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const CARD_SIZE = { width: 1080, height: 1920 }

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3)
  captureRef.mockResolvedValue('file:///cache/card.png')
})

afterEach(() => jest.restoreAllMocks())

test.each([
  ['ios', { width: 360, height: 640 }],
  ['android', { width: 1080, height: 1920 }],
])('converts pixels to the unit that the library takes on %s', async (platform, size) => {
  jest.replaceProperty(Platform, 'OS', platform)
  await viewCapture.capturePng('viewRef', CARD_SIZE)
  expect(captureRef).toHaveBeenLastCalledWith('viewRef', expect.objectContaining(size))
})

test.each(['/cache/card.png', 'file:///cache/card.png'])('returns a URI for %s', async (result) => {
  captureRef.mockResolvedValue(result)
  expect(await viewCapture.capturePng('viewRef', CARD_SIZE)).toBe('file:///cache/card.png')
})
