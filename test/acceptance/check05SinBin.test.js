import { advanceTime } from '../renderApps'
import { pauseFor, renderWatchMatch } from '../renderWatchMatch'
import { getWatchElement, queryWatchElement, recordEvent } from '../watchActions'

/** Returns after 40 s of running time and a 20 s pause. */
async function startSinBinWithPause() {
  const apps = await renderWatchMatch({ sinBinMin: 1 })
  await recordEvent({ side: 'home', type: 'sinBin', playerNumber: 7 })
  await advanceTime(10_000)
  await pauseFor(20_000)
  await advanceTime(30_000)
  return apps
}

describe('check 5: sin bin', () => {
  test('the player is still off at 40 s of running time', async () => {
    const { getAlertTimes } = await startSinBinWithPause()
    expect(getAlertTimes('sinBinEnd')).toEqual([])
    expect(getWatchElement('sin-bins-home')).toHaveTextContent(/7.*0:20/)
  })

  test('the return vibration fires at 60 s of running time', async () => {
    const { getAlertTimes } = await startSinBinWithPause()
    await advanceTime(20_000)
    expect(getWatchElement('main-clock')).toHaveTextContent('1:00')
    expect(getAlertTimes('sinBinEnd')).toEqual([80])
  })

  test('the team is at full strength after it', async () => {
    await startSinBinWithPause()
    await advanceTime(20_000)
    expect(queryWatchElement('player-count-home')).toBeNull()
  })
})
