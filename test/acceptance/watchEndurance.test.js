import { fireEvent, screen } from '@testing-library/react-native'
import * as fc from 'fast-check'

import { formatClock, SIDES } from '../../src/match'
import { advanceTime } from '../renderApps'
import { renderWatchMatch } from '../renderWatchMatch'
import { getWatchElement, openControls, queryWatchElement, tapWatch } from '../watchActions'

const SEED = 20270109
const TAP_COUNT = 1000
const TAP_INTERVAL_MS = 50
const HALF_SEC = 2700

// Most of the random taps render another screen.
jest.setTimeout(300_000)

// Without a squad, each event entry renders the whole number grid, which dominates the run time.
const SQUAD = SIDES.map((side, order) => ({
  id: `player-${side}`,
  presetId: 'preset-1',
  side,
  number: 7,
  name: 'Okafor',
  order,
}))

async function renderWatchAlone() {
  const apps = await renderWatchMatch({ squad: SQUAD })
  await apps.closeApp('phone')
  return apps
}

/** Taps TAP_COUNT controls, each chosen from those on the screen. Returns the testIDs tapped. */
async function tapAtRandom({ excludedTestId } = {}) {
  const tappedIds = new Set()
  for (const choice of fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: TAP_COUNT })) {
    const controls = screen
      .getByTestId('watch-device')
      .findAll(({ type, props }) => type === 'View' && props.onClick)
      .filter(({ props }) => !excludedTestId || props.testID !== excludedTestId)
    const control = controls[choice % controls.length]
    tappedIds.add(control.props.testID)
    fireEvent.press(control)
    await advanceTime(TAP_INTERVAL_MS)
  }
  return [...tappedIds]
}

function readStoredMatch({ environment }) {
  return environment.watch.keyValueStorage.getItem('slice:match')
}

test('1,000 random taps with touch lock on change nothing', async () => {
  const apps = await renderWatchAlone()
  await openControls()
  await tapWatch('lock')
  const storedMatch = await readStoredMatch(apps)

  const tappedIds = await tapAtRandom()

  expect(tappedIds).toEqual(expect.arrayContaining(['watch-pause', 'watch-team-home']))
  expect(await readStoredMatch(apps)).toBe(storedMatch)
  expect(getWatchElement('running-screen')).toBeOnTheScreen()
})

test('1,000 random short taps never pause or end a period', async () => {
  const apps = await renderWatchAlone()

  // Locking would leave the remaining taps nothing to reach.
  const tappedIds = await tapAtRandom({ excludedTestId: 'watch-lock' })

  expect(tappedIds).toEqual(expect.arrayContaining(['watch-pause', 'watch-end-period']))
  expect(apps.getAlertTimes('pause')).toEqual([])
  await apps.restartApp('watch')
  if (queryWatchElement('sending-off-confirm')) await tapWatch('sending-off-confirm')
  expect(getWatchElement('status-line')).toHaveTextContent(/1st/)
})

test('the displayed seconds never skip or repeat over a half, although timers fire late', async () => {
  const { environment } = await renderWatchAlone()
  const { scheduleTimeout } = environment.clock
  const extraDelaysMs = fc.sample(fc.nat(400), { seed: SEED, numRuns: HALF_SEC })
  environment.clock.scheduleTimeout = (callback, delayMs) =>
    scheduleTimeout(callback, delayMs + extraDelaysMs.pop())
  const mainClock = getWatchElement('main-clock')
  const displayedTexts = []

  await advanceTime(500)
  for (let second = 0; second < HALF_SEC; second += 1) {
    displayedTexts.push(mainClock.props.children)
    await advanceTime(1000)
  }

  expect(displayedTexts).toEqual(Array.from({ length: HALF_SEC }, (_, sec) => formatClock(sec)))
})
