import {
  buildEvent,
  buildKicks,
  buildMatch,
  buildPeriod,
  buildPresetSnapshot,
} from '../../test/matchBuilders'
import { getReplayFrame } from './frame'
import { createReplayScript } from './script'
import { createTimeline } from './timeline'

const FOUR_PERIODS = [0, 1, 2, 3].map((index) => buildPeriod(index))

function buildTimeline(matchOverrides) {
  return createTimeline(createReplayScript(buildMatch(matchOverrides)))
}

function findScene(timeline, kind) {
  return timeline.scenes.find((scene) => scene.kind === kind)
}

function getOutcomeFrame(matchOverrides, kind = 'goal', offsetMs = 0) {
  const timeline = buildTimeline(matchOverrides)
  return getReplayFrame(timeline, findScene(timeline, kind).outcomeMs + offsetMs)
}

function getFinalFrame(matchOverrides) {
  const timeline = buildTimeline(matchOverrides)
  return getReplayFrame(timeline, timeline.durationMs)
}

function getGoalEnd(goalOverrides, matchOverrides) {
  const { ball } = getOutcomeFrame({ events: [buildEvent(goalOverrides)], ...matchOverrides })
  return { 106: 'right', '-1': 'left' }[ball.x]
}

describe('the end of a goal', () => {
  test.each([
    ['home', 0, 'right'],
    ['away', 0, 'left'],
    ['home', 1, 'left'],
    ['away', 1, 'right'],
    ['home', 2, 'right'],
    ['home', 3, 'left'],
  ])('for %s in period %i of two halves and extra time is %s', (side, periodIndex, expected) => {
    expect(getGoalEnd({ side, periodIndex }, { periods: FOUR_PERIODS })).toBe(expected)
  })

  test('changes only at half-time in a match of quarters', () => {
    const match = { periods: FOUR_PERIODS, presetSnapshot: buildPresetSnapshot({ periods: 4 }) }
    const ends = [0, 1, 2, 3].map((periodIndex) => getGoalEnd({ periodIndex }, match))
    expect(ends).toEqual(['right', 'right', 'left', 'left'])
  })

  test("is the player's own end for an own goal", () => {
    expect(getGoalEnd({ side: 'home', isOwnGoal: true })).toBe('left')
  })
})

test('a penalty is taken from the penalty mark', () => {
  const frame = getOutcomeFrame({ events: [buildEvent({ isPenalty: true })] })
  expect(frame.shotOrigin).toEqual({ x: 94, y: 34 })
})

test.each([
  [-1, 0],
  [0, 1],
])('%i ms after the ball enters the net the home score is %i', (offsetMs, expected) => {
  expect(getOutcomeFrame({ events: [buildEvent()] }, 'goal', offsetMs).score.home).toBe(expected)
})

test('a goal entered for after the end of its period still counts', () => {
  expect(getFinalFrame({ events: [buildEvent({ clockSec: 3000 })] }).score.home).toBe(1)
})

test('goals at one end have labels at different positions', () => {
  const events = [true, true, false, false].map((isPenalty) => buildEvent({ isPenalty }))
  const labels = getFinalFrame({ events }).goalScenes.map(({ mark }) => JSON.stringify(mark.label))
  expect(new Set(labels).size).toBe(4)
})

test('a goalless match plays both halves', () => {
  const kinds = buildTimeline().scenes.map(({ kind }) => kind)
  expect(kinds).toEqual(['kickoff', 'play', 'break', 'play', 'result'])
})

test('the clock is halfway through a goalless half in the middle of its scene', () => {
  const timeline = buildTimeline()
  const { startMs, endMs } = findScene(timeline, 'play')
  expect(getReplayFrame(timeline, (startMs + endMs) / 2).clockSec).toBe(1349)
})

test('shoot-out kicks do not change the score', () => {
  expect(getFinalFrame({ kicks: buildKicks('10 10 10') }).score).toEqual({ home: 0, away: 0 })
})

test('a missed kick passes outside the posts', () => {
  expect(getOutcomeFrame({ kicks: buildKicks('0') }, 'kick').ball).toEqual({ x: 106, y: 42 })
})

test.each([3, 4, 5, 6, 7, 8, 9, 10, 11])('teams of %i stay on the pitch throughout', (teamSize) => {
  const timeline = buildTimeline({
    presetSnapshot: buildPresetSnapshot({ teamSize }),
    events: [buildEvent({ isPenalty: true }), buildEvent({ isOwnGoal: true })],
    kicks: buildKicks('10 10 10'),
  })
  const playerCounts = timeline.keyframes.map(({ startMs }) => {
    const { players } = getReplayFrame(timeline, startMs)
    return players.filter(({ x, y }) => x >= 0 && x <= 105 && y >= 0 && y <= 68).length
  })
  expect(new Set(playerCounts)).toEqual(new Set([2 * teamSize]))
})

test('with reduced motion the ball stays on the centre mark during open play', () => {
  const timeline = buildTimeline()
  const timeMs = findScene(timeline, 'play').startMs + 700
  const { ball } = getReplayFrame(timeline, timeMs, { isMotionReduced: true })
  expect(ball).toEqual({ x: 52.5, y: 34 })
})
