import { useCallback, useEffect, useState } from 'react'
import { useSelector, useStore } from 'react-redux'

import { useServices } from '../../../../src/components/ServicesContext'
import { useI18n } from '../../../../src/i18n'
import { readNowMs, selectMatch } from '../../redux'
import { getAmbientDisplay } from './ambientDisplay'

/** Returns the ambient display. It asks the device to wake the app only when a value will change. */
export function useAmbientDisplay() {
  const { ambient, clock } = useServices()
  const localization = useI18n()
  const store = useStore()
  const match = useSelector(selectMatch)

  const readDisplay = useCallback(() => {
    const time = { nowMs: readNowMs(store.getState(), clock), wallMs: clock.getWallMs() }
    return getAmbientDisplay(match, time, localization)
  }, [clock, localization, match, store])
  const [display, setDisplay] = useState(() => readDisplay().display)

  useEffect(() => {
    let shownText = null
    function redraw() {
      const { display: nextDisplay, validMs } = readDisplay()
      const nextText = JSON.stringify(nextDisplay)
      if (nextText !== shownText) setDisplay(nextDisplay)
      shownText = nextText
      ambient.setRedrawInterval(validMs)
    }

    const unsubscribe = ambient.onRedraw(redraw)
    redraw()
    return () => {
      unsubscribe()
      ambient.setRedrawInterval(null)
    }
  }, [ambient, readDisplay])

  return display
}
