import { advanceTime, renderApps } from '../renderApps'
import { renderWatchMatch, skipToFullTime } from '../renderWatchMatch'
import {
  endPeriod,
  finishMatch,
  getWatchElement,
  openQuickMatch,
  recordEvent,
  recordKicks,
  startNextPeriod,
  startShootout,
  togglePause,
} from '../watchActions'

async function restartAfter({ closeApp, launchApp }, closedMs) {
  await closeApp('watch')
  await advanceTime(closedMs)
  await launchApp('watch')
}

describe('a restart of the watch app', () => {
  test('before the kickoff returns to the pre-match screen', async () => {
    const apps = await renderApps()
    await openQuickMatch()
    await restartAfter(apps, 0)
    expect(getWatchElement('pre-match-screen')).toBeOnTheScreen()
  })

  test('during play keeps the time and the events', async () => {
    const apps = await renderWatchMatch()
    await recordEvent({ side: 'away', type: 'goal' })
    await recordEvent({ side: 'home', type: 'sinBin', playerNumber: 4 })
    await restartAfter(apps, 90_000)
    expect(getWatchElement('main-clock')).toHaveTextContent('1:30')
    expect(getWatchElement('score-away')).toHaveTextContent('1')
    expect(getWatchElement('sin-bins-home')).toHaveTextContent(/4.*8:30/)
  })

  test('during a pause counts the interval as stoppage', async () => {
    const apps = await renderWatchMatch()
    await advanceTime(10_000)
    await togglePause()
    await restartAfter(apps, 30_000)
    expect(getWatchElement('main-clock')).toHaveTextContent('0:10')
    expect(getWatchElement('stoppage-clock')).toHaveTextContent('+0:30')
  })

  test('during a break continues the countdown', async () => {
    const apps = await renderWatchMatch()
    await endPeriod()
    await restartAfter(apps, 90_000)
    expect(getWatchElement('break-screen')).toHaveTextContent(/13:30/)
  })

  test('during extra time keeps the period', async () => {
    const apps = await renderWatchMatch()
    await skipToFullTime()
    await startNextPeriod()
    await restartAfter(apps, 20_000)
    expect(getWatchElement('main-clock')).toHaveTextContent('90:20')
  })

  test('during the shoot-out keeps the kicks and the order', async () => {
    const apps = await renderWatchMatch({ extraTime: false })
    await skipToFullTime()
    await startShootout('away')
    await recordKicks('10 1')
    await restartAfter(apps, 0)
    expect(getWatchElement('shootout-score-away')).toHaveTextContent('2')
    expect(getWatchElement('shootout-screen')).toHaveTextContent(/Riverside to kick/)
  })

  test('on the summary shows it again and sends no second copy', async () => {
    const apps = await renderWatchMatch()
    await recordEvent({ side: 'home', type: 'goal' })
    await skipToFullTime()
    await finishMatch()
    await restartAfter(apps, 0)
    expect(getWatchElement('summary-score')).toHaveTextContent(/1.*0/)
    expect(apps.phone.getAllByTestId(/^match-(?!list)/)).toHaveLength(1)
  })
})
