import { createTurnDetector } from './createTurnDetector'
import { getCommitDelayMs, getNextGesture } from './gestures'

/**
 * Recognises crown gestures. It takes every rotation, also while disabled, so that it can ignore one
 * that began on another screen. It starts disabled.
 *
 * @param {object} handlers
 * @param {(gesture: string | null) => void} handlers.onChange The pending gesture changed.
 * @param {() => void} handlers.onDelayRestart Rotation postponed the commit.
 * @param {(gesture: string) => void} handlers.onCommit
 */
export function createGestureRecognizer({ onChange, onDelayRestart, onCommit }) {
  let isEnabled = false
  let gesture = null
  let commitTimer = null

  function setGesture(nextGesture) {
    if (nextGesture === gesture) return
    gesture = nextGesture
    onChange(gesture)
  }

  const turnDetector = createTurnDetector((direction) => {
    if (isEnabled) setGesture(getNextGesture(gesture, direction))
  })

  function commitGesture() {
    const committedGesture = gesture
    setGesture(null)
    onCommit(committedGesture)
  }

  function addRotation(detentCount) {
    turnDetector.addRotation(detentCount)
    if (gesture === null) return
    clearTimeout(commitTimer)
    commitTimer = setTimeout(commitGesture, getCommitDelayMs(gesture))
    onDelayRestart()
  }

  /** Disabling drops a pending gesture. */
  function setEnabled(nextIsEnabled) {
    if (nextIsEnabled === isEnabled) return
    isEnabled = nextIsEnabled
    turnDetector.ignoreCurrentRotation()
    clearTimeout(commitTimer)
    setGesture(null)
  }

  function stop() {
    clearTimeout(commitTimer)
    turnDetector.reset()
  }

  return { addRotation, setEnabled, stop }
}
