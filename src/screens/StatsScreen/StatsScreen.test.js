import { screen } from '@testing-library/react-native'

import { buildEvent, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../../../test/phoneActions'
import { advanceTime, renderApps } from '../../../test/renderApps'

const MATCHES = [
  buildMatch({ events: [buildEvent(), buildEvent({ type: 'yellow', offence: 'dissent' })] }),
  buildMatch({ id: 'match-2', startedAt: '2026-09-12T14:00:00.000Z' }),
  buildMatch({ id: 'match-3', startedAt: '2026-09-05T14:00:00.000Z', isScoreRecorded: false }),
  buildMatch({ id: 'match-4', startedAt: '2026-03-14T14:00:00.000Z' }),
  buildMatch({ id: 'match-5', startedAt: '2026-03-07T14:00:00.000Z' }),
]

const LONG_SEASON = Array.from({ length: 30 }, (_, index) => buildMatch({ id: `match-${index}` }))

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

test('shows one sending-off in 31 matches as 0.03 per match', async () => {
  const match = buildMatch({ id: 'match-red', events: [buildEvent({ type: 'red' })] })
  await openStats({ matches: [...LONG_SEASON, match] })

  expect(screen.getByLabelText('Sent off: 0.03')).toBeOnTheScreen()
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

describe('while the earlier years are read', () => {
  /** With 30 matches, the read starts shortly after the launch. */
  async function openStatsWithFaults(faults) {
    const { environment } = await renderApps({ devices: ['phone'], matches: LONG_SEASON })
    const storageFaults = Object.assign(environment.phone.keyValueStorage.faults, faults)
    await tapTestId('tab-stats')
    return storageFaults
  }

  test('shows no total before the read ends', async () => {
    await openStatsWithFaults({ readDelayMs: 2000 })

    expect(screen.queryAllByLabelText(/^Matches: /)).toEqual([])
  })

  test('shows the totals once the read ends', async () => {
    await openStatsWithFaults({ readDelayMs: 2000 })

    await advanceTime(2000)

    expect(getMonthAndSeasonMatchCounts()).toEqual(['Matches: 30', 'Matches: 30'])
  })

  test('says so when the read fails', async () => {
    await openStatsWithFaults({ isReadFailing: true })

    expect(screen.getByText('Your stats could not be loaded')).toBeOnTheScreen()
  })

  test('shows the totals when a retry succeeds', async () => {
    const faults = await openStatsWithFaults({ isReadFailing: true })
    faults.isReadFailing = false

    await tapLabel('Try again')

    expect(getMonthAndSeasonMatchCounts()).toEqual(['Matches: 30', 'Matches: 30'])
  })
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
