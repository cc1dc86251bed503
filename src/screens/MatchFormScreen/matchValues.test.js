import { buildKicks, buildMatch } from '../../../test/matchBuilders'
import { createMatchFormSchema, getMatchChanges, getMatchValues } from './matchValues'

const schema = createMatchFormSchema((key) => key)

function submitForm(match, changes) {
  return getMatchChanges(match, schema.parse({ ...getMatchValues(match), ...changes }))
}

test('leaves the kicks unchanged when another field changes', () => {
  const kicks = buildKicks('10 10 10')

  expect(submitForm(buildMatch({ kicks }), { notes: 'Windy' }).kicks).toEqual(kicks)
})

test('alternates the sides from the team that kicks first', () => {
  const { kicks } = submitForm(buildMatch({ kicks: buildKicks('10 1') }), { firstSide: 'away' })

  expect(kicks.map(({ side }) => side)).toEqual(['away', 'home', 'away'])
})

test('rejects a kick after the deciding kick', () => {
  const values = getMatchValues(buildMatch({ kicks: buildKicks('10 10 10 1') }))

  expect(schema.safeParse(values).error.issues[0].message).toBe('matchForm.shootout.decidedEarlier')
})

test('does not record a score when only the names change', () => {
  const match = buildMatch({ isScoreRecorded: false })

  expect(submitForm(match, { homeName: 'Hornets' }).isScoreRecorded).toBe(false)
})

test('keeps the time of an abandonment when its reason changes', () => {
  const abandonment = { periodIndex: 1, clockSec: 620, matchPhase: 'play', reason: '' }

  expect(submitForm(buildMatch({ abandonment }), { reason: ' Fog ' }).abandonment).toEqual({
    periodIndex: 1,
    clockSec: 620,
    matchPhase: 'play',
    reason: 'Fog',
  })
})
