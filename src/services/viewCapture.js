import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

export const viewCapture = {
  /** `width` and `height` are in pixels. Resolves to a file URI. */
  async capturePng(viewRef, { width, height }) {
    // react-native-view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1
    const location = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    })
    // It returns a path on iOS and a URI on Android.
    return location.startsWith('/') ? `file://${location}` : location
  },
}
