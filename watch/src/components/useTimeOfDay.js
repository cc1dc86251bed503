import { useEffect, useState } from 'react'

import { useServices } from '../../../src/components/ServicesContext'
import { useI18n } from '../../../src/i18n'

const MS_PER_MINUTE = 60_000

/** Returns the formatted wall time, and renders the component again each minute. */
export function useTimeOfDay() {
  const { clock } = useServices()
  const { format } = useI18n()
  const [wallMs, setWallMs] = useState(() => clock.getWallMs())

  useEffect(
    () =>
      clock.scheduleTimeout(
        () => setWallMs(clock.getWallMs()),
        MS_PER_MINUTE - (wallMs % MS_PER_MINUTE),
      ),
    [clock, wallMs],
  )

  return format.date(wallMs, 'time')
}
