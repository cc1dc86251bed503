import { useEffect, useState } from 'react'
import { useSelector, useStore } from 'react-redux'

import { useServices } from '../../../src/components/ServicesContext'
import { getMsUntilNextSecond, MS_PER_SECOND } from '../../../src/match'
import { readNowMs, selectMatch, selectTimeAnchor } from '../redux'

/**
 * Returns the match time, and renders the component again when the match's clocks reach their next
 * second. Each call has its own timer, so a screen calls it once. Requires a match in progress.
 */
export function useNowMs() {
  const { clock } = useServices()
  const store = useStore()
  const match = useSelector(selectMatch)
  const lastActionMs = useSelector(selectTimeAnchor).nowMs
  const [tickMs, setTickMs] = useState(() => readNowMs(store.getState(), clock))

  useEffect(() => {
    let cancelTimeout

    // Every delay is measured from the clock, so a late timer cannot accumulate into a skipped second.
    function scheduleTick() {
      const nowMs = readNowMs(store.getState(), clock)
      const delayMs = getMsUntilNextSecond(match, nowMs)
      const secondStartMs = nowMs + delayMs - MS_PER_SECOND
      setTickMs((previousMs) => Math.max(previousMs, secondStartMs))
      cancelTimeout = clock.scheduleTimeout(scheduleTick, delayMs)
    }

    scheduleTick()
    return () => cancelTimeout()
  }, [clock, store, match])

  return Math.max(tickMs, lastActionMs)
}
