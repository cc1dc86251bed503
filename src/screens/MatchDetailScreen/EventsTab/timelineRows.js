import { getScore, resolveSecondCautions } from '../../../match'

const END_PHASES = ['shootout', 'fullTime']

function isBeforeBreak(event, periodIndex) {
  return (
    event.periodIndex < periodIndex ||
    (event.periodIndex === periodIndex && event.matchPhase === 'play')
  )
}

/**
 * Returns the rows of the timeline in match order. Each has a `key`, the `score` at that moment
 * and a `kind`: 'event' (with `event`), 'break' (with `periodIndex`), 'end' or 'shootout'.
 */
export function createTimeline(match) {
  const events = resolveSecondCautions(match.events, match.presetSnapshot)
  const rows = []
  let eventCount = 0

  function addRow(row) {
    rows.push({ ...row, score: getScore(events.slice(0, eventCount)) })
  }

  function addEventsWhile(isIncluded) {
    while (eventCount < events.length && isIncluded(events[eventCount])) {
      const event = events[eventCount]
      eventCount += 1
      addRow({ key: event.id, kind: 'event', event })
    }
  }

  for (const { index: periodIndex } of match.periods.slice(0, -1)) {
    addEventsWhile((event) => isBeforeBreak(event, periodIndex))
    addRow({ key: `break:${periodIndex}`, kind: 'break', periodIndex })
  }
  const lastPeriodIndex = match.periods[match.periods.length - 1].index
  addEventsWhile((event) => isBeforeBreak(event, lastPeriodIndex))
  addRow({ key: 'end', kind: 'end' })
  addEventsWhile(({ matchPhase }) => !END_PHASES.includes(matchPhase))
  if (match.kicks.length > 0) addRow({ key: 'shootout', kind: 'shootout' })
  addEventsWhile(() => true)
  return rows
}
