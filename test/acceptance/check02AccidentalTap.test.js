import { advanceTime } from '../renderApps'
import { renderWatchMatch } from '../renderWatchMatch'
import { getWatchElement, longPressWatch, tapWatch } from '../watchActions'

describe('check 2: accidental tap', () => {
  test('a short tap on Pause does not stop the clock', async () => {
    await renderWatchMatch()
    await advanceTime(10_000)
    await tapWatch('pause')
    await advanceTime(5000)
    expect(getWatchElement('main-clock')).toHaveTextContent('0:15')
  })

  test('a long press stops the main clock and starts the stoppage clock', async () => {
    await renderWatchMatch()
    await advanceTime(10_000)
    await longPressWatch('pause')
    await advanceTime(5000)
    expect(getWatchElement('main-clock')).toHaveTextContent('0:10')
    expect(getWatchElement('stoppage-clock')).toHaveTextContent('+0:05')
  })
})
