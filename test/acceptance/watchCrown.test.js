import { act } from '@testing-library/react-native'

import { advanceTime } from '../renderApps'
import { MINUTE_MS, renderWatchMatch } from '../renderWatchMatch'
import {
  getWatchElement,
  openControls,
  queryWatchElement,
  recordEvent,
  tapWatch,
  togglePause,
} from '../watchActions'

const UP = 3
const BACK = -3
const REST_MS = 2000

function getScoreText() {
  return ['home', 'away'].map((side) => getWatchElement(`score-${side}`).props.children).join('–')
}

async function renderWithHomeGoal() {
  const apps = await renderWatchMatch()
  await recordEvent({ side: 'home', type: 'goal' })
  return apps
}

async function lockTouch() {
  await openControls()
  await tapWatch('lock')
}

describe('turning up', () => {
  test('announces the pause before it happens', async () => {
    const { rotateCrown, getAlertTimes } = await renderWatchMatch()
    await rotateCrown(UP)
    expect(getWatchElement('crown-selection')).toHaveTextContent('Pause')
    expect(getAlertTimes('crownToggle')).toEqual([0])
  })

  test('pauses when the turn began in ambient mode', async () => {
    const { rotateCrown, environment } = await renderWatchMatch()
    await act(async () => environment.watch.ambient.setAmbient(true))
    await rotateCrown(1)
    await act(async () => environment.watch.ambient.setAmbient(false))
    await rotateCrown(2)
    await advanceTime(REST_MS)
    expect(getWatchElement('status-line')).toHaveTextContent(/Paused/)
  })

  test('pauses after 1 s of rest', async () => {
    const { rotateCrown, getAlertTimes } = await renderWatchMatch()
    await rotateCrown(UP)
    await advanceTime(REST_MS)
    expect(getWatchElement('status-line')).toHaveTextContent(/Paused/)
    expect(getAlertTimes('pause')).toEqual([1])
    expect(queryWatchElement('crown-overlay')).toBeNull()
  })

  test('resumes a paused match', async () => {
    const { rotateCrown } = await renderWatchMatch()
    await togglePause()
    await rotateCrown(UP)
    await advanceTime(REST_MS)
    expect(getWatchElement('status-line')).toHaveTextContent(/1st/)
  })

  test('does not revert a pause by touch that precedes its commit', async () => {
    const { rotateCrown } = await renderWatchMatch()
    await rotateCrown(UP)
    await togglePause()
    await advanceTime(REST_MS)
    expect(getWatchElement('status-line')).toHaveTextContent(/Paused/)
  })
})

describe('the goal picker', () => {
  test.each([
    ['Home', [UP, BACK], 'crownHome', '1–0'],
    ['Away', [UP, BACK, UP], 'crownAway', '0–1'],
    ['Cancel', [UP, BACK, UP, BACK], 'crownCancel', '0–0'],
  ])('commits %s after its own vibration', async (_name, turns, kind, expectedScore) => {
    const { rotateCrown, getAlertTimes } = await renderWatchMatch()
    await rotateCrown(...turns)
    expect(getAlertTimes(kind)).toHaveLength(1)
    await advanceTime(REST_MS)
    expect(getScoreText()).toBe(expectedScore)
  })

  test('does not pause the match', async () => {
    const { rotateCrown } = await renderWatchMatch()
    await rotateCrown(UP, BACK)
    await advanceTime(REST_MS)
    expect(getWatchElement('stoppage-clock')).toHaveTextContent('+0:00')
  })

  test('works with touch lock on', async () => {
    const { rotateCrown } = await renderWatchMatch()
    await lockTouch()
    await rotateCrown(UP, BACK)
    await advanceTime(REST_MS)
    expect(getScoreText()).toBe('1–0')
  })
})

describe('turning back', () => {
  test('undoes the last event once', async () => {
    const { rotateCrown } = await renderWithHomeGoal()
    await recordEvent({ side: 'away', type: 'goal' })
    for (let turnCount = 0; turnCount < 2; turnCount += 1) {
      await rotateCrown(BACK)
      await advanceTime(REST_MS)
    }
    expect(getScoreText()).toBe('1–0')
  })

  test('is cancelled by turning up', async () => {
    const { rotateCrown } = await renderWithHomeGoal()
    await rotateCrown(BACK, UP)
    await advanceTime(REST_MS)
    expect(getScoreText()).toBe('1–0')
  })

  test.each([
    ['more than 2 minutes after the entry', () => advanceTime(2 * MINUTE_MS + 1000)],
    ['with touch lock on', lockTouch],
  ])('is refused %s', async (_description, prepare) => {
    const { rotateCrown, getAlertTimes } = await renderWithHomeGoal()
    await prepare()
    await rotateCrown(BACK)
    await advanceTime(REST_MS)
    expect(getAlertTimes('refusal')).toHaveLength(1)
    expect(getScoreText()).toBe('1–0')
  })
})

test('ignores a rotation that began in Controls', async () => {
  const { rotateCrown } = await renderWatchMatch()
  await openControls()
  await rotateCrown(1)
  await tapWatch('lock')
  await rotateCrown(UP)
  expect(queryWatchElement('crown-overlay')).toBeNull()
})

test('does nothing for a free user', async () => {
  const { rotateCrown } = await renderWatchMatch({ subscription: 'free' })
  await rotateCrown(UP)
  await advanceTime(REST_MS)
  expect(getWatchElement('status-line')).toHaveTextContent(/1st/)
})
