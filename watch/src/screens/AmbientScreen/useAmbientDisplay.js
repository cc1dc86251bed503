import { useCallback, useEffect, useState } from 'react'
import { useSelector, useStore } from 'react-redux'

import { useServices } from '../../../../src/components/ServicesContext'
import { useI18n } from '../../../../src/i18n'
import { readNowMs, selectMatch } from '../../redux'
import { getAmbientDisplay } from './ambientDisplay'
import { getBurnInOffset, OFFSET_INTERVAL_MS } from './burnInOffset'

/**
 * Returns the ambient display with its burn-in `offset`. It asks the device to wake the app only
 * when a value will change.
 */
export function useAmbientDisplay() {
  const { ambient, clock } = useServices()
  const localization = useI18n()
  const store = useStore()
  const match = useSelector(selectMatch)

  const readDisplay = useCallback(() => {
    const time = { nowMs: readNowMs(store.getState(), clock), wallMs: clock.getWallMs() }
    return { ...getAmbientDisplay(match, time, localization), wallMs: time.wallMs }
  }, [clock, localization, match, store])
  const [snapshot, setSnapshot] = useState(readDisplay)

  useEffect(() => {
    let shownText = null
    let shownWallMs = 0
    function updateDisplay() {
      const { display, validMs, wallMs } = readDisplay()
      const text = JSON.stringify(display)
      // The offset changes together with a value, unless no value has changed for a whole interval.
      if (text !== shownText || wallMs - shownWallMs >= OFFSET_INTERVAL_MS) {
        setSnapshot({ display, wallMs })
        shownText = text
        shownWallMs = wallMs
      }
      ambient.setRedrawInterval(validMs)
    }

    const unsubscribe = ambient.onRedraw(updateDisplay)
    updateDisplay()
    return () => {
      unsubscribe()
      ambient.setRedrawInterval(null)
    }
  }, [ambient, readDisplay])

  return { ...snapshot.display, offset: getBurnInOffset(snapshot.wallMs) }
}
