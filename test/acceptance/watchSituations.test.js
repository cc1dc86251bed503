import { advanceTime } from '../renderApps'
import { MINUTE_MS, pauseFor, renderWatchMatch } from '../renderWatchMatch'
import {
  endPeriod,
  getWatchElement,
  openControls,
  queryWatchElement,
  recordEvent,
  startNextPeriod,
  tapWatch,
  togglePause,
} from '../watchActions'

const HOUR_MS = 60 * MINUTE_MS

const recordSinBin = (playerNumber) => recordEvent({ side: 'home', type: 'sinBin', playerNumber })

async function openLatestEvent() {
  await openControls()
  await tapWatch('open-events')
  return getWatchElement('event-0')
}

test('the second half starts at 45:00 after a first half that ended at 47:26', async () => {
  await renderWatchMatch()
  await advanceTime(47 * MINUTE_MS + 26_000)
  await endPeriod()
  await startNextPeriod()
  expect(getWatchElement('main-clock')).toHaveTextContent('45:00')
})

test('a card shown while paused gets the elapsed minute', async () => {
  await renderWatchMatch()
  await advanceTime(50_000)
  await togglePause()
  await advanceTime(2 * MINUTE_MS)
  await recordEvent({ side: 'home', type: 'yellow', playerNumber: 4 })
  expect(await openLatestEvent()).toHaveTextContent(/(?<!\d)3′/)
})

test('a goal 90 s into the third 12-minute quarter is in minute 26', async () => {
  await renderWatchMatch({ periods: 4, periodMin: 12 })
  for (let quarterCount = 0; quarterCount < 2; quarterCount += 1) {
    await endPeriod()
    await startNextPeriod()
  }
  await advanceTime(90_000)
  await recordEvent({ side: 'away', type: 'goal' })
  expect(await openLatestEvent()).toHaveTextContent(/26′/)
})

test('three sin bins that end in the same second vibrate once each', async () => {
  const { getAlertTimes } = await renderWatchMatch({ sinBinMin: 1 })
  for (const playerNumber of [2, 3, 4]) await recordSinBin(playerNumber)
  await advanceTime(MINUTE_MS)
  expect(getAlertTimes('sinBinEnd')).toEqual([60, 60, 60])
  expect(queryWatchElement('player-count-home')).toBeNull()
})

test('a sin bin that spans half-time continues in the second half', async () => {
  const { getAlertTimes } = await renderWatchMatch({ periodMin: 1, sinBinMin: 1 })
  await advanceTime(20_000)
  await recordSinBin(7)
  await advanceTime(40_000)
  await endPeriod()
  await advanceTime(2 * MINUTE_MS)
  await startNextPeriod()
  expect(getWatchElement('sin-bins-home')).toHaveTextContent(/0:20/)
  await advanceTime(20_000)
  expect(getAlertTimes('sinBinEnd')).toEqual([200])
})

test('a player who is sent off from the sin bin counts once and never returns', async () => {
  const { getAlertTimes } = await renderWatchMatch({ sinBinMin: 1 })
  await recordSinBin(7)
  await recordEvent({ side: 'home', type: 'red', playerNumber: 7 })
  expect(getWatchElement('player-count-home')).toHaveTextContent('10')
  await advanceTime(2 * MINUTE_MS)
  expect(getWatchElement('player-count-home')).toHaveTextContent('10')
  expect(getAlertTimes('sinBinEnd')).toEqual([])
})

test('a referee who forgot to resume for ten minutes recovers the true time', async () => {
  await renderWatchMatch()
  await advanceTime(MINUTE_MS)
  await togglePause()
  await advanceTime(10 * MINUTE_MS + 40_000)
  await openControls()
  await tapWatch('open-shorten-pause')
  await tapWatch('increase')
  await tapWatch('confirm-value')
  await advanceTime(1000)
  expect(getWatchElement('main-clock')).toHaveTextContent('11:01')
  expect(getWatchElement('stoppage-clock')).toHaveTextContent('+0:40')
})

test('a reboot in added time keeps the clock and the alert that is still to come', async () => {
  const { environment, closeApp, launchApp, getAlertTimes } = await renderWatchMatch({
    periodMin: 1,
  })
  await pauseFor(10_000)
  await advanceTime(55_000)
  await closeApp('watch')
  environment.watch.alerts.stopSession()
  environment.clock.reboot()
  await advanceTime(35_000)
  await launchApp('watch')
  expect(getWatchElement('added-clock')).toHaveTextContent('+0:40')
  await advanceTime(20_000)
  expect(getAlertTimes('periodEnd')).toEqual([60])
  expect(getAlertTimes('addedTimeEnd')).toEqual([120])
})

test('the clocks going back an hour do not affect the match', async () => {
  const { environment } = await renderWatchMatch()
  await advanceTime(MINUTE_MS)
  environment.clock.shiftWallClock(-HOUR_MS)
  await advanceTime(MINUTE_MS)
  expect(getWatchElement('main-clock')).toHaveTextContent('2:00')
})
