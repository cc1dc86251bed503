import { buildEvent, buildKicks, buildMatch, buildPeriod } from '../../test/matchBuilders'
import { applyMatchEdit, getPeriodScores, getWinner, summarizeMatch } from './result'

test('accumulates the score over the periods', () => {
  const events = [buildEvent(), buildEvent({ periodIndex: 1, side: 'away' })]
  expect(getPeriodScores(buildMatch({ events }))).toEqual([
    { periodIndex: 0, home: 1, away: 0 },
    { periodIndex: 1, home: 1, away: 1 },
  ])
})

describe('getWinner', () => {
  test('is the side with more goals', () => {
    expect(getWinner(buildMatch({ events: [buildEvent({ side: 'away' })] }))).toBe('away')
  })

  test('is the winner of the shoot-out when the score is level', () => {
    expect(getWinner(buildMatch({ kicks: buildKicks('10 10 10') }))).toBe('home')
  })

  test('is null for an abandoned match', () => {
    const abandonment = { periodIndex: 1, clockSec: 500, matchPhase: 'play', reason: '' }
    expect(getWinner(buildMatch({ events: [buildEvent()], abandonment }))).toBeNull()
  })
})

describe('applyMatchEdit', () => {
  test('increments the revision', () => {
    expect(applyMatchEdit(buildMatch({ revision: 2 }), { venue: 'Mill Lane' }).revision).toBe(3)
  })

  test('recomputes the score', () => {
    const match = applyMatchEdit(buildMatch(), { events: [buildEvent({ side: 'away' })] })
    expect(match).toMatchObject({ homeScore: 0, awayScore: 1 })
  })

  test('leaves a score unrecorded until a goal is entered', () => {
    const match = buildMatch({ isScoreRecorded: false })
    expect(applyMatchEdit(match, { venue: 'Mill Lane' }).isScoreRecorded).toBe(false)
    expect(applyMatchEdit(match, { events: [buildEvent()] }).isScoreRecorded).toBe(true)
  })
})

describe('summarizeMatch', () => {
  test('keeps the shoot-out tally apart from the score', () => {
    expect(summarizeMatch(buildMatch({ kicks: buildKicks('10 10 10') }))).toMatchObject({
      homeScore: 0,
      shootout: { homeScore: 3, awayScore: 0 },
    })
  })

  test('sums the durations of the periods', () => {
    expect(summarizeMatch(buildMatch()).playedSec).toBe(5400)
  })

  test('groups the cautions of players by offence', () => {
    const events = [
      buildEvent({ type: 'yellow', offence: 'dissent' }),
      buildEvent({ type: 'yellow' }),
      buildEvent({ type: 'yellow', recipientType: 'official' }),
    ]
    expect(summarizeMatch(buildMatch({ events })).cautionsByOffence).toEqual({
      dissent: 1,
      unspecified: 1,
    })
  })
})

test.each([
  ['30 minutes counts in full', 4500, 7200],
  ['5 hours counts as 45 minutes', 20_700, 5400],
])('a second half that overran by %s', (_description, durationSec, expectedSec) => {
  const match = buildMatch({ periods: [buildPeriod(0), buildPeriod(1, { durationSec })] })
  expect(summarizeMatch(match).playedSec).toBe(expectedSec)
})
