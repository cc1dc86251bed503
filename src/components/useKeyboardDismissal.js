import { useEffect } from 'react'
import { Keyboard } from 'react-native'

/** Closes the keyboard when an overlay opens. Paper's modals are views that it would cover. */
export function useKeyboardDismissal(isOverlayVisible) {
  useEffect(() => {
    if (isOverlayVisible) Keyboard.dismiss()
  }, [isOverlayVisible])
}
