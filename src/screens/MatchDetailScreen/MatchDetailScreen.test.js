import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { buildEvent, buildKicks, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, longPressTestId, tapLabel, tapTestId } from '../../../test/phoneActions'

const GOAL = buildEvent({ id: 'goal-1', playerNumber: 9, playerName: 'Okafor' })
const CAUTIONS = [
  buildEvent({ id: 'card-1', type: 'yellow', playerNumber: 4, clockSec: 100 }),
  buildEvent({ id: 'card-2', type: 'yellow', playerNumber: 4, clockSec: 900 }),
]

async function openMatch(overrides, options) {
  await launchPhone({ matches: [buildMatch(overrides)], ...options })
  await tapTestId('match-match-1')
}

async function openUnreadableMatch() {
  const { environment } = await launchPhone({ matches: [buildMatch({ events: [GOAL] })] })
  const { faults } = environment.phone.files
  faults.isReadFailing = true
  await tapTestId('match-match-1')
  return faults
}

test('shows the half-time score under the score', async () => {
  await openMatch({ events: [GOAL, buildEvent({ periodIndex: 1 })] })

  expect(screen.getByText('Half-time 1–0')).toBeOnTheScreen()
})

test('shows the shoot-out tally apart from the score', async () => {
  await openMatch({ kicks: buildKicks('10 10 10') })

  expect(screen.getByText('3–0 on penalties')).toBeOnTheScreen()
})

test('ends the timeline of an abandoned match at its minute', async () => {
  const abandonment = { periodIndex: 1, clockSec: 1300, matchPhase: 'play', reason: '' }
  await openMatch({ events: [GOAL], abandonment })

  expect(screen.getByLabelText('Abandoned at 67′, 1–0')).toBeOnTheScreen()
})

test('marks a goal as a penalty from its long-press menu', async () => {
  await openMatch({ events: [GOAL] })

  await longPressTestId('event-goal-1')
  await tapLabel('Mark as a penalty')

  expect(screen.getByText('1–0 · Penalty')).toBeOnTheScreen()
})

test('turns a second caution into a caution when the first is deleted', async () => {
  await openMatch({ events: CAUTIONS })

  await longPressTestId('event-card-1')
  await tapLabel('Delete event')
  await tapLabel('Delete')

  expect(screen.getByTestId('event-card-2')).toHaveAccessibleName('16′, Riverside, Caution, No. 4')
})

test('announces the score when an edit changes it', async () => {
  await openMatch({ events: [GOAL, buildEvent({ side: 'away' })] })

  await longPressTestId('event-goal-1')
  await tapLabel('Delete event')
  await tapLabel('Delete')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Riverside 0, Oakfield 1',
  )
})

test('returns to the list after the match is deleted', async () => {
  await openMatch()

  await tapLabel('More options')
  await tapLabel('Delete match')
  await tapLabel('Delete')

  expect(screen.getByText('No matches yet — start one on your watch.')).toBeOnTheScreen()
})

test('says so when the file of the match cannot be read', async () => {
  await openUnreadableMatch()

  expect(screen.getByText('This match could not be opened')).toBeOnTheScreen()
})

test('opens the match when a retry succeeds', async () => {
  const faults = await openUnreadableMatch()
  faults.isReadFailing = false

  await tapLabel('Try again')

  expect(screen.getByTestId('match-score')).toHaveTextContent('1–0')
})

describe('when the export buttons wrap', () => {
  function reportSecondRow() {
    fireEvent(screen.getByTestId('open-replay'), 'layout', { nativeEvent: { layout: { y: 68 } } })
  }

  test('they keep their labels at first', async () => {
    await openMatch()

    reportSecondRow()

    expect(screen.getByText('Replay')).toBeOnTheScreen()
  })

  test('two of them become icons if they still do not fit', async () => {
    await openMatch()

    reportSecondRow()
    reportSecondRow()

    expect(screen.queryByText('Replay')).toBeNull()
  })
})

describe('when the subscription lapses', () => {
  async function openMatchAndLapse(matchId) {
    const earlierMatch = buildMatch({ id: 'match-2', startedAt: '2026-12-19T14:00:00.000Z' })
    const { environment } = await launchPhone({ matches: [buildMatch(), earlierMatch] })
    await tapTestId(`match-${matchId}`)
    await act(async () => environment.phone.billing.setSubscription('expired'))
  }

  test('an open earlier match hides its score', async () => {
    await openMatchAndLapse('match-2')

    expect(screen.queryByTestId('match-score')).toBeNull()
  })

  test('an open earlier match leads to the paywall', async () => {
    await openMatchAndLapse('match-2')

    await tapLabel('See plans')

    expect(screen.getByLabelText(/Restore/)).toBeOnTheScreen()
  })

  test('the latest match keeps its score', async () => {
    await openMatchAndLapse('match-1')

    expect(screen.getByTestId('match-score')).toBeOnTheScreen()
  })
})

describe('free user', () => {
  test.each(['tab-Events', 'open-report', 'event-goal-1'])('does not see %s', async (testId) => {
    await openMatch({ events: [GOAL] }, { subscription: 'free' })

    expect(screen.queryByTestId(testId)).toBeNull()
  })

  test('sees no 0–0 for a match without a recorded score', async () => {
    await openMatch({ isScoreRecorded: false }, { subscription: 'free' })

    expect(screen.getByTestId('match-score')).toHaveTextContent('v')
  })
})
