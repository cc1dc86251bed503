import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../../src/components/ServicesContext'
import { selectCanRecordEvents, selectMatchState } from '../redux'
import { createGestureRecognizer } from './createGestureRecognizer'
import { announceGesture, performAction } from './crownThunks'

/**
 * @typedef {object} CrownOverlay
 * @property {'pause' | 'resume' | 'undo' | 'undoRefused' | 'goal'} type
 * @property {'home' | 'away' | 'cancel'} [selection] The goal picker's selection.
 * @property {object} [event] The event that 'undo' will delete.
 * @property {number} commitDelayMs The rest after which the gesture commits.
 * @property {number} restartCount Increases whenever rotation restarts that delay.
 */

/**
 * Runs the crown gestures for a subscriber during a period, with their vibrations. Call it in a
 * component that stays mounted on every screen, so that it sees where a rotation began.
 *
 * @param {object} options
 * @param {boolean} options.isEnabled Whether the running screen is the one shown.
 * @param {(change: { type: 'goal' | 'undo', event: object }) => void} options.onEventChange
 * @returns {CrownOverlay | null} The pending gesture.
 */
export function useCrownGestures({ isEnabled, onEventChange }) {
  const { crown } = useServices()
  const dispatch = useDispatch()
  const isAvailable = useSelector(selectAreGesturesAvailable)
  const matchState = useSelector(selectMatchState)
  const [overlay, setOverlay] = useState(null)
  const recognizerRef = useRef(null)
  const reportEventChange = useEffectEvent((change) => onEventChange(change))

  useEffect(() => {
    let action = null
    let restartCount = 0
    const recognizer = createGestureRecognizer({
      onChange(gesture) {
        if (gesture === null) setOverlay(null)
        else action = dispatch(announceGesture(gesture))
      },
      onDelayRestart() {
        restartCount += 1
        setOverlay(action && { ...action, restartCount })
      },
      onCommit() {
        const event = action && dispatch(performAction(action))
        if (event) reportEventChange({ type: action.type, event })
      },
    })
    recognizerRef.current = recognizer
    const unsubscribe = crown.onRotate(recognizer.addRotation)
    return () => {
      unsubscribe()
      recognizer.stop()
    }
  }, [crown, dispatch])

  // A pause or resume by touch also drops the pending gesture, which would otherwise revert it.
  useEffect(() => {
    const recognizer = recognizerRef.current
    recognizer.setEnabled(isEnabled && isAvailable)
    return () => recognizer.setEnabled(false)
  }, [isEnabled, isAvailable, matchState])

  return overlay
}

function selectAreGesturesAvailable(state) {
  return selectCanRecordEvents(state) && ['running', 'paused'].includes(selectMatchState(state))
}
