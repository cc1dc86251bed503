import { advanceTime } from '../renderApps'
import { renderWatchMatch, skipToFullTime } from '../renderWatchMatch'
import {
  finishMatch,
  getWatchElement,
  queryWatchElement,
  recordKicks,
  startShootout,
} from '../watchActions'

async function reachFiveAll() {
  const apps = await renderWatchMatch({ extraTime: false })
  await skipToFullTime()
  await startShootout('home')
  await recordKicks('11 11 11 11 11')
  return apps
}

describe('check 6: sudden death', () => {
  test('the away side still kicks after the home side scores', async () => {
    await reachFiveAll()
    await recordKicks('1')
    expect(getWatchElement('shootout-screen')).toHaveTextContent(/Sudden death.*Oakfield to kick/)
  })

  test("the away side's miss decides it 6–5 for the home side", async () => {
    await reachFiveAll()
    await recordKicks('10')
    expect(getWatchElement('shootout-score-home')).toHaveTextContent('6')
    expect(getWatchElement('shootout-score-away')).toHaveTextContent('5')
    expect(getWatchElement('shootout-screen')).toHaveTextContent(/Riverside win/)
    expect(queryWatchElement('kick-scored')).toBeNull()
  })

  test('the finished match shows 6–5 on the watch and on the phone', async () => {
    const { phone } = await reachFiveAll()
    await recordKicks('10')
    await finishMatch()
    await advanceTime(0)
    expect(getWatchElement('summary-screen')).toHaveTextContent(/6–5/)
    expect(phone.getByTestId('match-list')).toHaveTextContent(/Riverside0 \(6\).*Oakfield0 \(5\)/)
  })
})
