import { act, render } from '@testing-library/react-native'
import { Profiler } from 'react'

import { createFakeEnvironment } from '../dev/createFakeEnvironment'
import { formatClock } from '../src/match'
import { advanceTime } from '../test/renderApps'
import { getWatchElement, openControls, startQuickMatch, togglePause } from '../test/watchActions'
import App from './App'

let environment
let onCommit

const setAmbient = (isAmbient) => act(async () => environment.watch.ambient.setAmbient(isAmbient))
const skipSeconds = (seconds) => act(async () => environment.clock.skip(seconds * 1000))

/** Advances in steps of their own act(), so that React cannot merge the commits of two steps. */
async function countCommits(durationMs, stepMs) {
  onCommit.mockClear()
  for (let timeMs = 0; timeMs < durationMs; timeMs += stepMs) await advanceTime(stepMs)
  return onCommit.mock.calls.length
}

beforeEach(async () => {
  jest.useFakeTimers()
  environment = createFakeEnvironment()
  onCommit = jest.fn()
  render(
    <Profiler id="watch" onRender={onCommit}>
      <App services={environment.createWatchServices()} />
    </Profiler>,
  )
  await advanceTime(370)
  await startQuickMatch()
})

describe('while the clock runs', () => {
  test('there is one commit a second', async () => {
    expect(await countCommits(20_000, 250)).toBe(20)
  })

  test('nothing is written', async () => {
    const { counts } = environment.watch.keyValueStorage
    const writeCount = counts.write
    await advanceTime(60_000)
    expect(counts.write).toBe(writeCount)
  })

  test('no second is skipped or repeated although every timer is late', async () => {
    const { clock } = environment
    const { scheduleTimeout } = clock
    clock.scheduleTimeout = (callback, delayMs) => scheduleTimeout(callback, delayMs + 170)
    await advanceTime(500)
    const shownClocks = []
    for (let second = 0; second < 120; second += 1) {
      shownClocks.push(getWatchElement('main-clock').props.children)
      await advanceTime(1000)
    }
    expect(shownClocks).toEqual(Array.from({ length: 120 }, (_, second) => formatClock(second)))
  })
})

describe('ambient mode', () => {
  test('commits once a minute in regulation time', async () => {
    await setAmbient(true)
    expect(await countCommits(180_000, 1000)).toBe(3)
  })

  test('shows the minute', async () => {
    await setAmbient(true)
    await skipSeconds(2048)
    expect(getWatchElement('ambient-figure')).toHaveTextContent('35′')
  })

  test('shows seconds in the last minute', async () => {
    await setAmbient(true)
    await skipSeconds(2641)
    expect(getWatchElement('ambient-figure')).toHaveTextContent('44:01')
  })

  test('shows seconds in added time', async () => {
    await setAmbient(true)
    await skipSeconds(2796)
    expect(getWatchElement('ambient-figure')).toHaveTextContent('+1:36')
  })

  test('shows a pause', async () => {
    await togglePause()
    await setAmbient(true)
    expect(getWatchElement('ambient-title')).toHaveTextContent('Paused')
  })

  test('ends on the clock, whichever screen was open', async () => {
    await openControls()
    await setAmbient(true)
    await skipSeconds(75)
    await setAmbient(false)
    expect(getWatchElement('main-clock')).toHaveTextContent('1:15')
  })
})
