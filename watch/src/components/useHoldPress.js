import { useEffect, useState } from 'react'

import { useFeedback } from './FeedbackProvider'

export const HOLD_DURATION_MS = 800

/**
 * Returns { isHolding, holdProps } for a control that acts only on a long press. A short tap shows
 * `hint`, or calls `onTap` if there is one. The progress is drawn on the screen edge, where the
 * finger does not cover it, unless the control draws its own (`hasOwnProgress`).
 */
export function useHoldPress({ hint, onHold, onTap, hasOwnProgress = false }) {
  const { showNotice, hideNotice, showProgressRing, hideProgressRing } = useFeedback()
  const [isHolding, setIsHolding] = useState(false)

  useEffect(() => {
    if (!isHolding || hasOwnProgress) return undefined
    showProgressRing(HOLD_DURATION_MS)
    return hideProgressRing
  }, [isHolding, hasOwnProgress, showProgressRing, hideProgressRing])

  function completeHold() {
    setIsHolding(false)
    hideNotice()
    onHold()
  }

  const holdProps = {
    delayLongPress: HOLD_DURATION_MS,
    onPressIn: () => setIsHolding(true),
    onPressOut: () => setIsHolding(false),
    onPress: onTap ?? (() => showNotice({ text: hint })),
    onLongPress: completeHold,
    accessibilityActions: [{ name: 'longpress', label: hint }],
    onAccessibilityAction: completeHold,
  }
  return { isHolding, holdProps }
}
