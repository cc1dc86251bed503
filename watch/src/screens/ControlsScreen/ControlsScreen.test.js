import { act } from '@testing-library/react-native'

import { renderApps } from '../../../../test/renderApps'
import {
  endPeriod,
  getWatchElement,
  longPressWatch,
  recordEvent,
  startQuickMatch,
  tapWatch,
  togglePause,
} from '../../../../test/watchActions'

let environment

const skipSeconds = (seconds) => act(async () => environment.clock.skip(seconds * 1000))

beforeEach(async () => {
  ;({ environment } = await renderApps())
  await startQuickMatch()
})

test('Undo says what it removed', async () => {
  await recordEvent({ side: 'away', type: 'goal', playerNumber: 9 })
  await tapWatch('open-controls', 'undo')
  expect(getWatchElement('notice')).toHaveTextContent('Removed: Goal · AWAY · #9')
})

test('Redo restores the event', async () => {
  await recordEvent({ side: 'away', type: 'goal' })
  await tapWatch('open-controls', 'undo', 'open-controls', 'redo')
  expect(getWatchElement('score-away')).toHaveTextContent('1')
})

test('the added time can be edited', async () => {
  await skipSeconds(2700)
  await tapWatch('open-controls', 'open-added-time', 'increase', 'increase', 'confirm-value')
  expect(getWatchElement('status-line')).toHaveTextContent('Added 2 min')
})

test('a forgotten pause is shortened to its true length', async () => {
  await togglePause()
  await skipSeconds(600)
  await tapWatch('open-controls', 'open-shorten-pause', 'increase', 'confirm-value')
  expect(getWatchElement('main-clock')).toHaveTextContent('9:20')
})

test('a late start is corrected in steps of 10 s, and of 30 s above a minute', async () => {
  await tapWatch(
    'open-controls',
    'open-shift-kickoff',
    ...Array(7).fill('increase'),
    'confirm-value',
  )
  expect(getWatchElement('main-clock')).toHaveTextContent('1:30')
})

test('a period that was ended by mistake is reopened', async () => {
  await skipSeconds(100)
  await endPeriod()
  await skipSeconds(20)
  await tapWatch('open-controls')
  await longPressWatch('reopen-period')
  expect(getWatchElement('status-line')).toHaveTextContent('1st · 2:00')
})

test('a tap on End only shows the hint', async () => {
  await tapWatch('open-controls', 'end-period')
  expect(getWatchElement('notice')).toHaveTextContent('Hold to end the period')
})

test('an abandoned match shows its minute', async () => {
  await skipSeconds(1400)
  await tapWatch('open-controls', 'open-abandon')
  await longPressWatch('confirm-abandon')
  expect(getWatchElement('summary-screen')).toHaveTextContent(/Abandoned · 24′/)
})

test('a discarded match returns to the start list', async () => {
  await tapWatch('open-controls', 'open-discard')
  await longPressWatch('confirm-discard')
  expect(getWatchElement('start-screen')).toBeOnTheScreen()
})
