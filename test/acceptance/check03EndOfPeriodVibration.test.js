import { advanceTime } from '../renderApps'
import { pauseFor, renderWatchMatch } from '../renderWatchMatch'
import { getWatchElement } from '../watchActions'

/** Plays a free user's 1-minute period, with 10 s of stoppage, to its regulation end. */
async function playOneMinutePeriod() {
  const apps = await renderWatchMatch({ subscription: 'free', periodMin: 1 })
  await advanceTime(20_000)
  await pauseFor(10_000)
  await advanceTime(30_000)
  return apps
}

describe('check 3: end-of-period vibration', () => {
  test('the watch vibrates at the end of the period', async () => {
    const { getAlertTimes } = await playOneMinutePeriod()
    expect(getAlertTimes('periodEnd')).toEqual([60])
  })

  test('the added time is the stoppage rounded up', async () => {
    await playOneMinutePeriod()
    expect(getWatchElement('status-line')).toHaveTextContent('Added 1 min')
  })

  test('the watch vibrates 30 s before the added time runs out, and when it does', async () => {
    const { getAlertTimes } = await playOneMinutePeriod()
    await advanceTime(60_000)
    expect(getAlertTimes('addedTimeWarning')).toEqual([90])
    expect(getAlertTimes('addedTimeEnd')).toEqual([120])
  })
})
