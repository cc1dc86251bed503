import { act, fireEvent, userEvent } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { buildPreset } from '../../../../test/matchBuilders'
import { advanceTime, renderApps } from '../../../../test/renderApps'
import {
  getWatchElement,
  longPressWatch,
  openControls,
  queryWatchElement,
  recordEvent,
  startPresetMatch,
  tapWatch,
  togglePause,
} from '../../../../test/watchActions'

let environment

async function startMatch(presetOverrides, options) {
  ;({ environment } = await renderApps({ presets: [buildPreset(presetOverrides)], ...options }))
  await startPresetMatch('preset-1')
}

const skipSeconds = (seconds) => act(async () => environment.clock.skip(seconds * 1000))
const turnCrown = (...detentCounts) =>
  act(async () => detentCounts.forEach((count) => environment.watch.crown.rotate(count)))

function pressPauseFor(duration) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime })
  return user.longPress(getWatchElement('pause'), { duration })
}

describe('the long press', () => {
  beforeEach(() => startMatch())

  test('of 700 ms only shows the hint', async () => {
    await pressPauseFor(700)
    expect(getWatchElement('notice')).toHaveTextContent('Hold to pause')
  })

  test('of 850 ms pauses', async () => {
    await pressPauseFor(850)
    expect(getWatchElement('status-line')).toHaveTextContent(/^Paused/)
  })

  test('pauses on release when Pressable dropped it because the finger drifted', async () => {
    await act(async () => fireEvent(getWatchElement('pause'), 'pressIn'))
    await advanceTime(900)
    await act(async () => fireEvent(getWatchElement('pause'), 'pressOut'))
    await tapWatch('pause')
    expect(getWatchElement('status-line')).toHaveTextContent(/^Paused/)
  })

  test('is available as an accessibility action', async () => {
    const event = { nativeEvent: { actionName: 'longpress' } }
    await act(async () => fireEvent(getWatchElement('pause'), 'accessibilityAction', event))
    expect(getWatchElement('status-line')).toHaveTextContent(/^Paused/)
  })

  test('on the flag ends the period in added time', async () => {
    await skipSeconds(2700)
    await longPressWatch('open-controls')
    expect(getWatchElement('break-title')).toHaveTextContent('Half-time')
  })

  test('on the Controls button ends nothing in regulation time', async () => {
    await longPressWatch('open-controls')
    expect(queryWatchElement('break-screen')).toBeNull()
  })
})

describe('the clocks', () => {
  test('count down when the referee has chosen so', async () => {
    await startMatch({}, { settings: { clockDirection: 'down' } })
    await skipSeconds(65)
    expect(getWatchElement('main-clock')).toHaveTextContent('43:55')
  })

  test('say how much to add at the regulation end', async () => {
    await startMatch()
    await togglePause()
    await skipSeconds(190)
    await togglePause()
    await skipSeconds(2510)
    expect(getWatchElement('notice')).toHaveTextContent('45:00 · add 4 min')
  })

  test('show the main and stoppage clocks while paused in added time', async () => {
    await startMatch()
    await skipSeconds(2730)
    await togglePause()
    await skipSeconds(12)
    expect(getWatchElement('pause')).toHaveTextContent(/Paused · 45:42.*45:30.*\+0:12/)
  })
})

describe('a team pane', () => {
  test('counts down a sin bin', async () => {
    await startMatch()
    await recordEvent({ side: 'away', type: 'sinBin', playerNumber: 7 })
    await skipSeconds(228)
    expect(getWatchElement('sin-bins-away')).toHaveTextContent('7 · 6:12')
  })

  test('counts the sin bins that end later', async () => {
    await startMatch()
    for (const playerNumber of [2, 3, 4])
      await recordEvent({ side: 'away', type: 'sinBin', playerNumber })
    expect(getWatchElement('sin-bins-away')).toHaveTextContent(/^2 · 10:00.*\+2$/)
  })

  test('warns below the minimum number of players', async () => {
    await startMatch({ teamSize: 5, minPlayers: 5 })
    await recordEvent({ side: 'home', type: 'red', playerNumber: 2 })
    expect(getWatchElement('below-minimum-home')).toHaveTextContent('Min 5')
  })

  test('shows no score to a free user', async () => {
    await startMatch({}, { subscription: 'free' })
    expect(queryWatchElement('score-home')).toBeNull()
  })
})

describe('the end of a sin bin', () => {
  beforeEach(async () => {
    await startMatch({ sinBinMin: 2 })
    await recordEvent({ side: 'away', type: 'sinBin', playerNumber: 7 })
    await skipSeconds(60)
    await recordEvent({ side: 'away', type: 'sinBin', playerNumber: 8 })
    await advanceTime(3000)
  })

  test('names the player who may return', async () => {
    await skipSeconds(57)
    expect(getWatchElement('notice')).toHaveTextContent('May return: OAK #7')
  })

  test('is no longer shown after 30 s', async () => {
    await skipSeconds(87)
    expect(queryWatchElement('notice')).toBeNull()
  })

  test('is not shown again after a long pause', async () => {
    await skipSeconds(100)
    await togglePause()
    await skipSeconds(300)
    await togglePause()
    expect(queryWatchElement('notice')).toBeNull()
  })
})

describe('touch lock', () => {
  beforeEach(async () => {
    await startMatch()
    await openControls()
    await tapWatch('lock')
  })

  test('ignores a long press on the clock', async () => {
    await togglePause()
    expect(getWatchElement('status-line')).toHaveTextContent('1st · 0:00')
  })

  test('ignores a tap on a team', async () => {
    await tapWatch('team-home')
    expect(queryWatchElement('event-type-screen')).toBeNull()
  })

  test('ends after a long press and a tap', async () => {
    await longPressWatch('touch-lock')
    await tapWatch('unlock')
    expect(queryWatchElement('touch-lock')).toBeNull()
  })

  test('withdraws the second step after 4 s', async () => {
    await longPressWatch('touch-lock')
    await advanceTime(4000)
    expect(queryWatchElement('unlock')).toBeNull()
  })
})

describe('the crown', () => {
  beforeEach(() => startMatch())

  test('names the team that will get the goal', async () => {
    await turnCrown(3, -3, 3)
    expect(getWatchElement('crown-selection')).toHaveTextContent('Oakfield')
  })

  test('offers Redo after an undo', async () => {
    await recordEvent({ side: 'home', type: 'goal' })
    await turnCrown(-3)
    await advanceTime(1000)
    await tapWatch('notice-action')
    expect(getWatchElement('score-home')).toHaveTextContent('1')
  })

  test('makes no gesture on another screen', async () => {
    await openControls()
    await turnCrown(3)
    await advanceTime(1000)
    await tapWatch('back')
    expect(getWatchElement('status-line')).toHaveTextContent(/^1st/)
  })
})

test('the back gesture does not close the app', async () => {
  await startMatch()
  expect(environment.watch.backGesture.goBack()).toBe(true)
})

test('a goal is announced with the new score', async () => {
  await startMatch()
  await recordEvent({ side: 'away', type: 'goal' })
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Riverside 0, Oakfield 1',
  )
})

test('a failed write is explained', async () => {
  await startMatch()
  environment.watch.keyValueStorage.faults.isDiskFull = true
  await togglePause()
  expect(getWatchElement('notice')).toHaveTextContent(/^Not saved/)
})
