import { useEffect, useEffectEvent, useRef } from 'react'

import { useServices } from '../../../../src/components/ServicesContext'

/**
 * Calls `onIdle` after `timeoutMs` without crown rotation or a call of the returned function. It is
 * also called on entering ambient mode, in which timers stop and the screen is closed.
 */
export function useIdleTimeout(timeoutMs, onIdle) {
  const { ambient, crown } = useServices()
  const handleIdle = useEffectEvent(onIdle)
  const restartRef = useRef(null)

  useEffect(() => {
    let timeoutId
    function restartTimeout() {
      clearTimeout(timeoutId)
      timeoutId = setTimeout(() => handleIdle(), timeoutMs)
    }

    restartRef.current = restartTimeout
    restartTimeout()
    const unsubscribeCrown = crown.onRotate(restartTimeout)
    const unsubscribeAmbient = ambient.onChange((isAmbient) => isAmbient && handleIdle())
    return () => {
      clearTimeout(timeoutId)
      unsubscribeCrown()
      unsubscribeAmbient()
    }
  }, [ambient, crown, timeoutMs])

  return () => restartRef.current()
}
