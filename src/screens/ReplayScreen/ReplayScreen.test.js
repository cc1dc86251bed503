import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { buildEvent, buildKicks, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../../../test/phoneActions'
import { advanceTime, applyLayout } from '../../../test/renderApps'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}))

const REPLAY_PATH = 'replays/match-1.json'
const GOAL = buildEvent({ clockSec: 60, playerNumber: 9, playerName: 'Okafor' })
/** The time at which the replay shows GOAL in the net. */
const GOAL_MS = 3500
const START_DELAY_MS = 600

beforeEach(() => useReducedMotion.mockReturnValue(false))

async function openMatch(matchOverrides = { events: [GOAL] }) {
  const { environment } = await launchPhone({ matches: [buildMatch(matchOverrides)] })
  await tapTestId('match-match-1')
  return environment.phone
}

async function tapReplay() {
  await tapTestId('open-replay')
  await applyLayout()
  await advanceTime(START_DELAY_MS)
}

async function openReplay(matchOverrides) {
  const services = await openMatch(matchOverrides)
  await tapReplay()
  return services
}

async function reopenReplay(whileClosed) {
  await tapLabel('Back')
  await whileClosed()
  await tapReplay()
}

function seekTo(timeMs) {
  fireEvent(screen.getByTestId('replay-scrubber'), 'valueChange', timeMs)
}

function seekToEnd() {
  seekTo(screen.getByTestId('replay-scrubber').props.maximumValue)
}

const getScore = () => screen.getByTestId('replay-score')
const getCaption = () => screen.getByTestId('replay-caption')

test('starts by itself and counts the first goal', async () => {
  await openReplay()
  await advanceTime(GOAL_MS)
  expect(getScore()).toHaveTextContent('1–0')
})

test('does not advance while paused', async () => {
  await openReplay()
  await tapLabel('Pause')
  await advanceTime(GOAL_MS)
  expect(getScore()).toHaveTextContent('0–0')
})

test('waits for Play under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true)
  await openReplay()
  expect(screen.getByLabelText('Play')).toBeOnTheScreen()
})

test('scrubbing to a goal shows its minute and scorer', async () => {
  await openReplay()
  seekTo(GOAL_MS)
  expect(getCaption()).toHaveTextContent('Goal!Okafor · 2′')
})

test('announces a goal with the score', async () => {
  await openReplay()
  seekTo(GOAL_MS)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Goal!, Okafor · 2′, 1–0',
  )
})

test('the scrubber has a mark for each goal', async () => {
  await openReplay({ events: [GOAL, buildEvent({ side: 'away' })] })
  expect(screen.getAllByTestId('goal-mark', { includeHiddenElements: true })).toHaveLength(2)
})

test('Play again returns to the start', async () => {
  await openReplay()
  seekToEnd()
  await tapLabel('Play again')
  expect(getScore()).toHaveTextContent('0–0')
})

test.each([
  ['Winner: Riverside', { events: [GOAL] }],
  ['A goalless draw', {}],
  ['A draw', { events: [GOAL, buildEvent({ side: 'away' })] }],
  ['Winner on penalties: Oakfield', { kicks: buildKicks('01 01 01') }],
  ['No score was recorded', { isScoreRecorded: false }],
  [
    'Abandoned at 56′',
    { abandonment: { periodIndex: 1, clockSec: 600, matchPhase: 'play', reason: '' } },
  ],
])('ends with "%s"', async (expected, matchOverrides) => {
  await openReplay(matchOverrides)
  seekToEnd()
  expect(getCaption()).toHaveTextContent(expected, { exact: false })
})

test('plays the stored file when reopened', async () => {
  const { files } = await openReplay()
  const text = await files.readText(REPLAY_PATH)
  await reopenReplay(() => files.writeText(REPLAY_PATH, text.replace('Okafor', 'Stored')))
  seekTo(GOAL_MS)
  expect(getCaption()).toHaveTextContent(/Stored/)
})

test('shows the new score after an edit of the match', async () => {
  await openReplay()
  await reopenReplay(async () => {
    await tapTestId(`event-${GOAL.id}`)
    await tapLabel('Oakfield')
    await tapLabel('Save')
  })
  seekToEnd()
  expect(getScore()).toHaveTextContent('0–1')
})

test.each([
  ['missing', (files) => files.deleteFile(REPLAY_PATH)],
  ['damaged', (files) => files.writeText(REPLAY_PATH, '{"version":1,"data":{}}')],
])('explains a %s file', async (_name, changeFile) => {
  const { files } = await openReplay()
  await reopenReplay(() => changeFile(files))
  expect(screen.getByText('This replay could not be opened')).toBeOnTheScreen()
})

test('explains a full disk', async () => {
  const { files } = await openMatch()
  files.faults.isDiskFull = true
  await tapTestId('open-replay')
  expect(screen.getByText('The replay could not be created')).toBeOnTheScreen()
})

test('locks when the subscription lapses', async () => {
  const { billing } = await openReplay()
  await act(async () => billing.setSubscription('expired'))
  expect(screen.getByText('Replays need a subscription')).toBeOnTheScreen()
})
