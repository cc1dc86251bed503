import { act } from '@testing-library/react-native'

import { buildPreset } from './matchBuilders'
import { advanceTime, renderApps } from './renderApps'
import { endPeriod, startNextPeriod, startPresetMatch, togglePause } from './watchActions'

export const SECOND_MS = 1000
export const MINUTE_MS = 60_000

/**
 * Renders both apps and kicks off a match from a preset with `presetOverrides`. The result adds to
 * that of renderApps:
 *
 * - `getAlertTimes(kind)`: the seconds since the kickoff at which the watch vibrated for `kind`.
 * - `rotateCrown(...detentCounts)`: one rotation per count, 50 ms apart.
 */
export async function renderWatchMatch({ subscription, ...presetOverrides } = {}) {
  const apps = await renderApps({ subscription, presets: [buildPreset(presetOverrides)] })
  const { clock, watch } = apps.environment
  await startPresetMatch('preset-1')
  const kickoffMs = clock.getWallMs()

  function getAlertTimes(expectedKind) {
    return watch.alerts.vibrations
      .filter(({ kind }) => kind === expectedKind)
      .map(({ wallMs }) => (wallMs - kickoffMs) / SECOND_MS)
  }

  async function rotateCrown(...detentCounts) {
    for (const detentCount of detentCounts) {
      await act(async () => watch.crown.rotate(detentCount))
      await advanceTime(50)
    }
  }

  return { ...apps, getAlertTimes, rotateCrown }
}

export async function pauseFor(durationMs) {
  await togglePause()
  await advanceTime(durationMs)
  await togglePause()
}

/** Ends the current period and the next one at once. */
export async function skipToFullTime() {
  await endPeriod()
  await startNextPeriod()
  await endPeriod()
}
