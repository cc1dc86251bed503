import { buildEvent, buildKicks, buildMatch } from '../../../../test/matchBuilders'
import { createTimeline } from './timelineRows'

function getRowKeys(overrides) {
  return createTimeline(buildMatch(overrides)).map(({ key }) => key)
}

test('puts half-time between the events of the two halves', () => {
  const events = [buildEvent({ id: 'late', periodIndex: 1 }), buildEvent({ id: 'early' })]

  expect(getRowKeys({ events })).toEqual(['early', 'break:0', 'late', 'end'])
})

test('puts a card shown during a break after the divider of that break', () => {
  const events = [buildEvent({ id: 'card', type: 'yellow', matchPhase: 'break', clockSec: 2700 })]

  expect(getRowKeys({ events })).toEqual(['break:0', 'card', 'end'])
})

test('puts a card shown during the shoot-out after the kicks', () => {
  const events = [buildEvent({ id: 'card', type: 'red', periodIndex: 1, matchPhase: 'shootout' })]

  expect(getRowKeys({ events, kicks: buildKicks('10') })).toEqual([
    'break:0',
    'end',
    'shootout',
    'card',
  ])
})

test('omits deleted events', () => {
  expect(getRowKeys({ events: [buildEvent({ deleted: true })] })).toEqual(['break:0', 'end'])
})

test('gives each goal the score after it', () => {
  const events = [buildEvent({ clockSec: 60 }), buildEvent({ clockSec: 120, isOwnGoal: true })]

  const [firstRow, secondRow] = createTimeline(buildMatch({ events }))

  expect([firstRow.score, secondRow.score]).toEqual([
    { home: 1, away: 0 },
    { home: 1, away: 1 },
  ])
})
