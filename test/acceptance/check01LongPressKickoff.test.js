import { advanceTime, renderApps } from '../renderApps'
import { MINUTE_MS } from '../renderWatchMatch'
import { getWatchElement, kickOff, openQuickMatch, tapWatch } from '../watchActions'

async function openQuickMatchOnNewInstall() {
  await renderApps({ subscription: 'free' })
  await openQuickMatch()
}

describe('check 1: long-press kickoff', () => {
  test('a short tap does not kick off', async () => {
    await openQuickMatchOnNewInstall()
    await tapWatch('kickoff')
    expect(getWatchElement('pre-match-screen')).toBeOnTheScreen()
  })

  test('a long press starts the clock', async () => {
    await openQuickMatchOnNewInstall()
    await kickOff()
    expect(getWatchElement('main-clock')).toHaveTextContent('0:00')
    await advanceTime(5000)
    expect(getWatchElement('main-clock')).toHaveTextContent('0:05')
  })

  test('the ring fills with the elapsed time', async () => {
    await openQuickMatchOnNewInstall()
    await kickOff()
    expect(getWatchElement('period-ring')).toHaveAccessibilityValue({ now: 0 })
    await advanceTime(9 * MINUTE_MS)
    expect(getWatchElement('period-ring')).toHaveAccessibilityValue({ now: 20 })
  })
})
