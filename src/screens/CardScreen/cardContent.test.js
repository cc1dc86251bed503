import { buildEvent, buildKicks, buildMatch, buildPeriod } from '../../../test/matchBuilders'
import { createLocalization } from '../../i18n/createLocalization'
import { translations } from '../../i18n/translations'
import { getCardContent } from './cardContent'

const localization = createLocalization({ translations, language: 'en' })
const OKAFOR = { playerNumber: 9, playerName: 'Okafor' }

function getContent(matchOverrides, options) {
  const allOptions = { showsScore: true, showsNames: true, distanceUnit: 'km', ...options }
  return getCardContent(buildMatch(matchOverrides), localization, allOptions)
}

function getFigureValues(matchOverrides, options) {
  return getContent(matchOverrides, options).figures.map(({ value }) => value)
}

test("groups a scorer's goals in one row", () => {
  const events = [buildEvent(OKAFOR), buildEvent({ ...OKAFOR, clockSec: 1200, isPenalty: true })]
  expect(getContent({ events }).scorerRows.home).toEqual([
    { name: 'Okafor', detail: '11′, 21′ (pen)' },
  ])
})

test('counts the goals of a scorer whose minutes do not fit a row', () => {
  const events = Array.from({ length: 4 }, () => buildEvent(OKAFOR))
  expect(getContent({ events }).scorerRows.home).toEqual([{ name: 'Okafor', detail: '×4' }])
})

test('lists an own goal under the team that benefits', () => {
  const events = [buildEvent({ ...OKAFOR, isOwnGoal: true })]
  expect(getContent({ events }).scorerRows.away).toEqual([{ name: 'Okafor', detail: '11′ (og)' }])
})

test('summarizes the goals beyond the fourth row', () => {
  const events = [1, 2, 3, 4, 5, 5].map((playerNumber) => buildEvent({ playerNumber }))
  expect(getContent({ events }).scorerRows.home.at(-1).detail).toBe('+3 more goals')
})

test('notes a shoot-out', () => {
  expect(getContent({ kicks: buildKicks('10 10 10') }).resultNote).toBe('3–0 on penalties')
})

test('notes an abandonment', () => {
  const abandonment = { periodIndex: 1, clockSec: 600, matchPhase: 'play', reason: 'Fog' }
  expect(getContent({ abandonment }).resultNote).toBe('Abandoned at 56′')
})

test('has no score when none was recorded', () => {
  expect(getContent({ isScoreRecorded: false }).score).toBeNull()
})

test('with the score hidden, a shoot-out after extra time is identical to a home win', () => {
  const shootout = {
    periods: [0, 1, 2, 3].map((index) => buildPeriod(index)),
    kicks: buildKicks('10 10 10'),
  }
  const homeWin = { events: [buildEvent(OKAFOR)] }
  expect(getContent(shootout, { showsScore: false })).toEqual(
    getContent(homeWin, { showsScore: false }),
  )
})

test('shows the distance in the chosen unit, the sprints and the cards', () => {
  const match = {
    workoutTotals: { distanceM: 9800, sprints: 24 },
    events: [buildEvent({ type: 'yellow' }), buildEvent({ type: 'red' })],
  }
  expect(getFigureValues(match, { distanceUnit: 'mi' })).toEqual(['6.1 mi', '24', '2'])
})

test('shows the cards, the format and the team size without a track', () => {
  expect(getFigureValues()).toEqual(['0', '2 × 45′', '11'])
})

test('labels a single card in the singular', () => {
  const events = [buildEvent({ type: 'yellow' })]
  expect(getContent({ events }).figures[0]).toEqual({ label: 'Card', value: '1' })
})

test('omits the cards when events were not recorded', () => {
  expect(getFigureValues({ isScoreRecorded: false })).toEqual(['2 × 45′', '11'])
})
