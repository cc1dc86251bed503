import { useEffect, useRef, useState } from 'react'

import { useFeedback } from './FeedbackProvider'

export const HOLD_DURATION_MS = 800
/** `onPress` follows `onPressOut` at once. A later one is a screen reader's click. */
const RELEASE_WINDOW_MS = 100

function isReleaseAfterHold(press) {
  if (!press?.endMs) return false
  return (
    press.endMs - press.startMs >= HOLD_DURATION_MS && Date.now() - press.endMs < RELEASE_WINDOW_MS
  )
}

/**
 * Returns { isHolding, holdProps } for a control that acts only on a long press. A short tap shows
 * `hint`, or calls `onTap` if there is one. The progress is drawn on the screen edge, where the
 * finger does not cover it, unless the control draws its own (`hasOwnProgress`).
 */
export function useHoldPress({ hint, onHold, onTap, hasOwnProgress = false }) {
  const { showNotice, hideNotice, showProgressRing, hideProgressRing } = useFeedback()
  const [isHolding, setIsHolding] = useState(false)
  const pressRef = useRef(null)

  useEffect(() => {
    if (!isHolding || hasOwnProgress) return undefined
    showProgressRing(HOLD_DURATION_MS)
    return hideProgressRing
  }, [isHolding, hasOwnProgress, showProgressRing, hideProgressRing])

  function startPress() {
    pressRef.current = { startMs: Date.now(), endMs: null }
    setIsHolding(true)
  }

  function endPress() {
    if (pressRef.current) pressRef.current.endMs = Date.now()
    setIsHolding(false)
  }

  // Pressable drops a long press when the finger drifts by 10 dp, as a running referee's does, and
  // reports a tap on release. The progress was shown as complete, so it counts as a long press.
  function handleTap() {
    if (isReleaseAfterHold(pressRef.current)) completeHold()
    else if (onTap) onTap()
    else showNotice({ text: hint, isNarrow: true })
  }

  function completeHold() {
    pressRef.current = null
    setIsHolding(false)
    hideNotice()
    onHold()
  }

  const holdProps = {
    delayLongPress: HOLD_DURATION_MS,
    onPressIn: startPress,
    onPressOut: endPress,
    onPress: handleTap,
    onLongPress: completeHold,
    accessibilityActions: [{ name: 'longpress', label: hint }],
    onAccessibilityAction: completeHold,
  }
  return { isHolding, holdProps }
}
