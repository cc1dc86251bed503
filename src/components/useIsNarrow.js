import { PixelRatio } from 'react-native'

import { useLayoutSize } from './useLayoutSize'

/** Returns [isNarrow, onLayout]: whether the view is below minWidth times the font scale. */
export function useIsNarrow(minWidth) {
  const [{ width }, onLayout] = useLayoutSize()
  return [width > 0 && width < minWidth * PixelRatio.getFontScale(), onLayout]
}
