import { buildEvent, buildKicks, buildMatch } from '../../test/matchBuilders'
import { createReplayScript } from './script'

function getGoals(events) {
  return createReplayScript(buildMatch({ events })).goals
}

test('lists the goals in match order', () => {
  const events = [buildEvent({ periodIndex: 1, clockSec: 60 }), buildEvent({ clockSec: 900 })]
  expect(getGoals(events).map(({ clockSec }) => clockSec)).toEqual([900, 60])
})

test('omits deleted goals and other events', () => {
  expect(getGoals([buildEvent({ deleted: true }), buildEvent({ type: 'yellow' })])).toEqual([])
})

test('credits an own goal to the other team', () => {
  expect(getGoals([buildEvent({ side: 'home', isOwnGoal: true })])[0].scoringSide).toBe('away')
})

test('takes the winner of a level match from its shoot-out', () => {
  expect(createReplayScript(buildMatch({ kicks: buildKicks('01 01 01') })).winner).toBe('away')
})

test("omits the referee's notes", () => {
  expect(createReplayScript(buildMatch({ notes: 'Private' }))).not.toHaveProperty('notes')
})
