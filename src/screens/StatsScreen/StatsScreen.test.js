import { screen } from '@testing-library/react-native'

import { buildEvent, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../../../test/phoneActions'

const MATCHES = [
  buildMatch({ events: [buildEvent(), buildEvent({ type: 'yellow', offence: 'dissent' })] }),
  buildMatch({ id: 'match-2', startedAt: '2026-09-12T14:00:00.000Z' }),
  buildMatch({ id: 'match-3', startedAt: '2026-09-05T14:00:00.000Z', isScoreRecorded: false }),
  buildMatch({ id: 'match-4', startedAt: '2026-03-14T14:00:00.000Z' }),
  buildMatch({ id: 'match-5', startedAt: '2026-03-07T14:00:00.000Z' }),
]

async function openStats(options) {
  await launchPhone({ matches: MATCHES, ...options })
  await tapTestId('tab-stats')
}

function getMonthAndSeasonMatchCounts() {
  return screen.getAllByLabelText(/^Matches: /).map(({ props }) => props['aria-label'])
}

test('counts the matches of the current month and season', async () => {
  await openStats()

  expect(getMonthAndSeasonMatchCounts()).toEqual(['Matches: 1', 'Matches: 3'])
})

test('counts the matches of a chosen season', async () => {
  await openStats()

  await tapTestId('season-picker')
  await tapLabel('2025/26')

  expect(getMonthAndSeasonMatchCounts()).toEqual(['Matches: 1', 'Matches: 2'])
})

test('follows the season start month', async () => {
  await openStats({ settings: { seasonStartMonth: 3 } })

  expect(getMonthAndSeasonMatchCounts()).toEqual(['Matches: 1', 'Matches: 5'])
})

test('averages goals over the matches with a recorded score', async () => {
  await openStats()

  expect(screen.getByLabelText('Goals: 0.5')).toBeOnTheScreen()
})

test('describes the month chart in text', async () => {
  await openStats()

  expect(screen.getByLabelText(/^August: 0 matches, September: 2 matches/)).toBeOnTheScreen()
})

test('lists cautions by offence', async () => {
  await openStats()

  expect(screen.getByLabelText('Dissent, 1')).toBeOnTheScreen()
})

test('says what will appear when there is no match', async () => {
  await openStats({ matches: [] })

  expect(screen.getByText('Your season starts here')).toBeOnTheScreen()
})

describe('free user', () => {
  test('sees the minutes of the season', async () => {
    await openStats({ subscription: 'free' })

    expect(screen.getByLabelText('Minutes: 270')).toBeOnTheScreen()
  })

  test('sees no goal or card figure', async () => {
    await openStats({ subscription: 'free' })

    expect(screen.queryAllByLabelText(/^(Goals|Cards|Cautions): /)).toEqual([])
  })
})
