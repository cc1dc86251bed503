import { getCautionsByOffence, getTotals } from './totals'

function buildSummary(overrides = {}) {
  return {
    isScoreRecorded: true,
    homeScore: 0,
    awayScore: 0,
    playedSec: 5400,
    cautionCount: 0,
    sendingOffCount: 0,
    sinBinCount: 0,
    officialCardCount: 0,
    cautionsByOffence: {},
    distanceM: null,
    ...overrides,
  }
}

const FREE_MATCH = buildSummary({ isScoreRecorded: false })

test('adds the goals of both teams', () => {
  const summaries = [buildSummary({ homeScore: 3, awayScore: 1 }), buildSummary({ awayScore: 1 })]

  expect(getTotals(summaries).goals).toEqual({ total: 5, average: 2.5 })
})

test('leaves a match without a recorded score out of the goal average', () => {
  expect(getTotals([buildSummary({ homeScore: 4 }), FREE_MATCH]).goals.average).toBe(4)
})

test('leaves a match without a recorded score out of the caution average', () => {
  expect(getTotals([buildSummary({ cautionCount: 3 }), FREE_MATCH]).cautions.average).toBe(3)
})

test('counts a match without a recorded score in the match and minute totals', () => {
  expect(getTotals([buildSummary(), FREE_MATCH])).toMatchObject({ matchCount: 2, playedMin: 180 })
})

test('has no average when no score was recorded', () => {
  expect(getTotals([FREE_MATCH]).goals.average).toBeNull()
})

test('counts cards for officials apart from cautions', () => {
  const totals = getTotals([buildSummary({ cautionCount: 2, officialCardCount: 1 })])

  expect(totals).toMatchObject({ cautions: { total: 2 }, officialCardCount: 1 })
})

test('averages the distance over the matches that have a route', () => {
  const summaries = [9000, 0, null].map((distanceM) => buildSummary({ distanceM }))

  expect(getTotals(summaries).distanceM).toEqual({ total: 9000, average: 9000 })
})

test('sorts offences by their total across matches', () => {
  const summaries = [
    buildSummary({ cautionsByOffence: { dissent: 2, delayingRestart: 3 } }),
    buildSummary({ cautionsByOffence: { dissent: 2 } }),
  ]

  expect(getCautionsByOffence(summaries)).toEqual([
    { offence: 'dissent', count: 4 },
    { offence: 'delayingRestart', count: 3 },
  ])
})

test('lists cautions without an offence last', () => {
  const summaries = [buildSummary({ cautionsByOffence: { unspecified: 9, dissent: 1 } })]

  expect(getCautionsByOffence(summaries).map(({ offence }) => offence)).toEqual([
    'dissent',
    'unspecified',
  ])
})
