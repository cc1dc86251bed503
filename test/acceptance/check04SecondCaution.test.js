import { advanceTime } from '../renderApps'
import { renderWatchMatch } from '../renderWatchMatch'
import {
  confirmSendingOff,
  getWatchElement,
  openControls,
  queryWatchElement,
  recordEvent,
  tapWatch,
} from '../watchActions'

const YELLOW = { side: 'home', type: 'yellow', playerNumber: 7 }

async function showSecondYellow() {
  const apps = await renderWatchMatch()
  await recordEvent(YELLOW)
  await advanceTime(10_000)
  await recordEvent(YELLOW)
  return apps
}

describe('check 4: second caution', () => {
  test('the watch vibrates and tells the referee to send the player off', async () => {
    const { getAlertTimes } = await showSecondYellow()
    expect(getAlertTimes('secondCaution')).toEqual([10])
    expect(getWatchElement('sending-off-screen')).toHaveTextContent(/send off #7/i)
  })

  test('a sending-off is logged', async () => {
    const { watch } = await showSecondYellow()
    await confirmSendingOff()
    await openControls()
    await tapWatch('open-events')
    expect(watch.getAllByRole('button', { name: /second/i })).toHaveLength(1)
  })

  test('the home count drops to 10', async () => {
    await showSecondYellow()
    await confirmSendingOff()
    expect(getWatchElement('player-count-home')).toHaveTextContent(/10/)
    expect(queryWatchElement('player-count-away')).toBeNull()
  })
})
