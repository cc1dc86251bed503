import { act, screen } from '@testing-library/react-native'

import {
  buildEvent,
  buildKicks,
  buildMatch,
  buildPresetSnapshot,
} from '../../../test/matchBuilders'
import {
  launchPhone,
  longPressTestId,
  tapLabel,
  tapTestId,
  typeText,
} from '../../../test/phoneActions'

const LATEST_MATCH = buildMatch({ events: [buildEvent(), buildEvent({ type: 'yellow' })] })
const EARLIER_MATCH = buildMatch({
  id: 'match-2',
  startedAt: '2026-12-19T14:00:00.000Z',
  presetSnapshot: buildPresetSnapshot({ homeName: 'Atlético Norte' }),
})
const matches = [LATEST_MATCH, EARLIER_MATCH]

function getListedIds() {
  return screen.queryAllByTestId(/^match-match-/).map(({ props }) => props.testID.slice(6))
}

test('says how to start when there is no match', async () => {
  await launchPhone()

  expect(screen.getByText('No matches yet — start one on your watch.')).toBeOnTheScreen()
})

test('heads a month of an earlier year with its year', async () => {
  await launchPhone({ matches })

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen()
})

test('reads out the result and the cards of a match', async () => {
  await launchPhone({ matches })

  expect(screen.getByTestId('match-match-1')).toHaveAccessibleName(
    'Riverside 1, Oakfield 0, County Cup, 9 January 2027, 1 caution',
  )
})

test('shows the shoot-out tally beside the score', async () => {
  await launchPhone({ matches: [buildMatch({ kicks: buildKicks('10 10 10') })] })

  expect(screen.getByText('0 (3)')).toBeOnTheScreen()
})

test('names an abandonment before the competition, which may be truncated', async () => {
  const abandonment = { periodIndex: 1, clockSec: 1300, matchPhase: 'play', reason: '' }
  await launchPhone({ matches: [buildMatch({ abandonment })] })

  expect(screen.getByText('Sat 9 · abandoned · County Cup')).toBeOnTheScreen()
})

test('shows no score for a match without a recorded one', async () => {
  await launchPhone({ matches: [buildMatch({ isScoreRecorded: false })] })

  expect(screen.queryByText('0')).toBeNull()
})

test('renders only the first rows of a long list', async () => {
  const season = Array.from({ length: 150 }, (_, index) => buildMatch({ id: `match-${index}` }))
  await launchPhone({ matches: season })

  expect(getListedIds().length).toBeLessThan(20)
})

test('finds a team whatever the case and accents of the query', async () => {
  await launchPhone({ matches })

  await tapLabel('Search matches')
  await typeText('Search matches', 'ATLETICO')

  expect(getListedIds()).toEqual(['match-2'])
})

test('deletes a match after a long press and a confirmation', async () => {
  await launchPhone({ matches })

  await longPressTestId('match-match-1')
  await tapLabel('Delete match')
  await tapLabel('Delete')

  expect(getListedIds()).toEqual(['match-2'])
})

test('keeps a match when the confirmation is cancelled', async () => {
  await launchPhone({ matches })

  await longPressTestId('match-match-1')
  await tapLabel('Delete match')
  await tapLabel('Cancel')

  expect(getListedIds()).toEqual(['match-1', 'match-2'])
})

test.each([
  [{}, 'Watch connected'],
  [{ isReachable: false }, 'Watch out of reach'],
  [{ isInstalled: false }, 'Refdial is not on your watch'],
  [{ isPaired: false, isInstalled: false }, 'No watch paired'],
  [{ isSupported: false, isPaired: false }, 'No watch app for iPhone yet'],
])('describes the watch status %j as "%s"', async (status, expectedLabel) => {
  const { environment } = await launchPhone()

  await act(async () => environment.connection.setStatus(status))

  expect(screen.getByTestId('phone-watch-status')).toHaveAccessibleName(expectedLabel)
})

test('asks for an update after a message from a newer watch app', async () => {
  const { environment } = await launchPhone({ matches })

  await act(() => environment.connection.watchChannel.send('{"schemaVersion":99}\n{}'))

  expect(screen.getByText(/^Your watch has a newer version of Refdial/)).toBeOnTheScreen()
})

describe('free user', () => {
  test('lists only the latest match', async () => {
    await launchPhone({ matches, subscription: 'free' })

    expect(getListedIds()).toEqual(['match-1'])
  })

  test('counts the earlier matches in a locked row', async () => {
    await launchPhone({ matches, subscription: 'free' })

    expect(screen.getByText('1 earlier match')).toBeOnTheScreen()
  })

  test('opens the paywall from the locked row', async () => {
    await launchPhone({ matches, subscription: 'free' })

    await tapTestId('locked-matches')

    expect(screen.getByLabelText(/Restore/)).toBeOnTheScreen()
  })
})
