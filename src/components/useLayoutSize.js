import { useState } from 'react'

/** Returns [{ width, height }, onLayout]. Both are 0 until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 })

  function onLayout({ nativeEvent: { layout } }) {
    // A screen that the navigator hides reports an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
  }

  return [size, onLayout]
}
