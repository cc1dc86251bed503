import { act, screen } from '@testing-library/react-native'

import { advanceTime } from './renderApps'
import { renderWatchMatch, SECOND_MS } from './renderWatchMatch'
import { getWatchElement, recordEvent, tapWatch, togglePause } from './watchActions'

// Shorter than a tick, so that two commits within one second are not batched into one.
const STEP_MS = 100
// Longer than the notice that confirms an event.
const NOTICE_MS = 10_000

const mockOnCommit = jest.fn()

jest.mock('../watch/App', () => {
  const { Profiler } = require('react')
  const { default: WatchApp } = jest.requireActual('../watch/App')
  return function ProfiledWatchApp(props) {
    return (
      <Profiler id="watch" onRender={mockOnCommit}>
        <WatchApp {...props} />
      </Profiler>
    )
  }
})

/** Renders the watch alone in a match with a goal, a sending-off and a 3-minute sin bin. */
async function renderEventfulMatch() {
  const apps = await renderWatchMatch({ sinBinMin: 3 })
  await apps.closeApp('phone')
  await recordEvent({ side: 'home', type: 'goal', playerNumber: 9 })
  await recordEvent({ side: 'home', type: 'red', playerNumber: 4 })
  await recordEvent({ side: 'away', type: 'sinBin', playerNumber: 7 })
  await advanceTime(NOTICE_MS)
  return apps.environment.watch
}

async function countCommits(durationMs) {
  mockOnCommit.mockClear()
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) await advanceTime(STEP_MS)
  return mockOnCommit.mock.calls.length
}

function findHostElements() {
  return screen.getByTestId('watch-device').findAll(({ type }) => typeof type === 'string')
}

/** Returns the testIDs of the elements that render during `durationMs`, which get new props. */
async function listRenderedTestIds(durationMs) {
  const previousProps = new Set(findHostElements().map(({ props }) => props))
  await advanceTime(durationMs)
  return findHostElements()
    .filter(({ props }) => props.testID && !previousProps.has(props))
    .map(({ props }) => props.testID)
}

function getDisplayedText() {
  return findHostElements()
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'))
    .join(' ')
}

describe('while the clock runs', () => {
  test('React commits once a second', async () => {
    await renderEventfulMatch()
    expect(await countCommits(30 * SECOND_MS)).toBe(30)
  })

  test('React commits once a second during a pause', async () => {
    await renderEventfulMatch()
    await togglePause()
    await advanceTime(NOTICE_MS)
    expect(await countCommits(30 * SECOND_MS)).toBe(30)
  })

  test('only the ring, the clocks and the countdowns render', async () => {
    await renderEventfulMatch()
    expect(await listRenderedTestIds(30 * SECOND_MS)).toEqual([
      'watch-period-ring',
      'watch-status-line',
      'watch-main-clock',
      'watch-stoppage-clock',
      'watch-sin-bins-away',
    ])
  })

  test('no animation frame is requested', async () => {
    await renderEventfulMatch()
    const requestFrame = jest.spyOn(global, 'requestAnimationFrame')
    await advanceTime(30 * SECOND_MS)
    expect(requestFrame).not.toHaveBeenCalled()
  })

  test('nothing is written to storage in 50 minutes', async () => {
    const { keyValueStorage, files } = await renderEventfulMatch()
    const getWriteCount = () => keyValueStorage.counts.write + files.counts.write
    const initialWriteCount = getWriteCount()
    await advanceTime(3000 * SECOND_MS)
    expect(getWriteCount()).toBe(initialWriteCount)
  })
})

test('in ambient mode, React commits once for each change of the displayed text', async () => {
  const { ambient } = await renderEventfulMatch()
  await act(async () => ambient.setAmbient(true))
  let changeCount = 0
  mockOnCommit.mockClear()

  for (let second = 0; second < 600; second += 1) {
    const previousText = getDisplayedText()
    await advanceTime(SECOND_MS)
    if (getDisplayedText() !== previousText) changeCount += 1
  }

  // 10 minutes, and the 60 seconds of the sin bin's last minute, one of which coincides.
  expect(changeCount).toBe(69)
  expect(mockOnCommit).toHaveBeenCalledTimes(69)
})

describe('input', () => {
  test('a goal with its scorer takes 3 taps', async () => {
    await renderWatchMatch()
    await tapWatch('team-home', 'event-type-goal', 'player-9')
    expect(getWatchElement('score-home')).toHaveTextContent('1')
  })

  test('a caution with its player takes 3 taps', async () => {
    await renderWatchMatch()
    await tapWatch('team-away', 'event-type-yellow', 'player-7')
    expect(getWatchElement('running-screen')).toBeOnTheScreen()
    expect(getWatchElement('notice')).toHaveTextContent(/7/)
  })

  test.each([
    ['home', 2, [3, -3]],
    ['away', 3, [3, -3, 3]],
  ])('a goal for %s takes %d turns of the crown', async (side, _turnCount, detentCounts) => {
    const { rotateCrown } = await renderWatchMatch()
    await rotateCrown(...detentCounts)
    await advanceTime(2 * SECOND_MS)
    expect(getWatchElement(`score-${side}`)).toHaveTextContent('1')
  })
})
