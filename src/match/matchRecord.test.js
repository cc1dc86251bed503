import { addEvent, addPause, buildRunningMatch, parseTimeMs } from '../../test/liveMatchBuilders'
import { matchSchema } from '../schemas'
import { createMatchRecord } from './matchRecord'
import { endPeriod, finishMatch, startNextPeriod } from './phases'

function buildRecord() {
  let match = addPause(buildRunningMatch(), '10:00', '11:10')
  match = addEvent(match, '20:00', { type: 'goal', side: 'away' })
  match = startNextPeriod(endPeriod(match, parseTimeMs('47:26')), parseTimeMs('62:00'))
  return createMatchRecord(
    finishMatch(endPeriod(match, parseTimeMs('107:00')), parseTimeMs('108:00')),
  )
}

test('satisfies matchSchema', () => {
  const record = buildRecord()
  expect(matchSchema.parse(record)).toEqual(record)
})

test("takes the competition from the preset's name", () => {
  expect(buildRecord().competition).toBe('County Cup')
})

test('stores the duration, stoppage and added time of a period', () => {
  expect(buildRecord().periods[0]).toMatchObject({
    durationSec: 2846,
    stoppageSec: 70,
    addedAnnouncedSec: 120,
  })
})

test("gives each kickoff on the workout's time axis", () => {
  expect(buildRecord().periods.map(({ workoutOffsetSec }) => workoutOffsetSec)).toEqual([0, 3720])
})
