import * as fc from 'fast-check'

import {
  createMatchRecord,
  getActiveSinBins,
  getClocks,
  getTeamStatuses,
  getUndoableEvent,
  redoEvent,
  undoEvent,
} from '../../src/match'
import { matchSchema } from '../../src/schemas'
import { abandonMatch, matchStateSchema, recordEvent } from '../../watch/src/redux'
import { buildPreset } from '../matchBuilders'
import {
  clockStepsArbitrary,
  launchRunningMatch,
  presetArbitrary,
  runStep,
  stepsArbitrary,
} from './watchSteps'

const RUN_OPTIONS = { seed: 20270109, numRuns: 40 }

/** Runs random steps on a match. `checkStep` follows each step, and `checkEnd` the last one. */
function checkProperty({ checkStep, checkEnd }) {
  const property = fc.asyncProperty(presetArbitrary, stepsArbitrary, async (preset, steps) => {
    const watch = await launchRunningMatch(preset)
    for (const step of steps) {
      const previous = { match: watch.getMatch(), nowMs: watch.getNowMs() }
      await runStep(watch, step)
      checkStep?.({ watch, step, previous, match: watch.getMatch(), nowMs: watch.getNowMs() })
    }
    await checkEnd?.(watch)
  })
  return fc.assert(property, RUN_OPTIONS)
}

function getClockDeltas({ previous, match, nowMs }) {
  const before = getClocks(previous.match, previous.nowMs)
  const after = getClocks(match, nowMs)
  return {
    elapsed: after.elapsedSec - before.elapsedSec,
    running: after.runningSec - before.runningSec,
    stoppage: after.stoppageSec - before.stoppageSec,
  }
}

test('each elapsed second is either running time or, while paused, stoppage time', () =>
  checkProperty({
    checkStep(context) {
      if (context.step.name !== 'advanceTime') return
      const { elapsed, running, stoppage } = getClockDeltas(context)
      const expected = context.match.state === 'paused' ? [0, elapsed] : [elapsed, 0]
      expect([running, stoppage]).toEqual(expected)
    },
  }))

test("only a kickoff correction decreases a period's elapsed time", () =>
  checkProperty({
    checkStep(context) {
      if (['shiftKickoff', 'startNextPeriod'].includes(context.step.name)) return
      expect(getClockDeltas(context).elapsed).toBeGreaterThanOrEqual(0)
    },
  }))

test('no time or count is negative', () =>
  checkProperty({
    checkStep({ match, nowMs }) {
      const { home, away } = getTeamStatuses(match, nowMs)
      const values = [
        ...Object.values(getClocks(match, nowMs)),
        ...[...home.sinBins, ...away.sinBins].map(({ remainingSec }) => remainingSec),
        home.playerCount,
        away.playerCount,
      ]
      expect(values.filter((value) => value < 0 || Number.isNaN(value))).toEqual([])
    },
  }))

test('undo followed by redo is the identity', () =>
  checkProperty({
    checkStep({ match }) {
      if (getUndoableEvent(match) === null) return
      expect(redoEvent(undoEvent(match))).toEqual(match)
    },
  }))

test('every state can be loaded again', () =>
  checkProperty({
    checkStep({ watch }) {
      const state = watch.getState().match
      expect(matchStateSchema.parse(state)).toEqual(state)
    },
  }))

test('no alert that has fired is scheduled again', () =>
  fc.assert(
    fc.asyncProperty(presetArbitrary, stepsArbitrary, async (preset, steps) => {
      const watch = await launchRunningMatch(preset)
      const { setSchedule, vibrations } = watch.alerts
      const repeatedAlerts = []
      // The device also suppresses a repeated id, so the check is on what the app asks of it.
      watch.alerts.setSchedule = (schedule) => {
        const firedIds = new Set(vibrations.map(({ id }) => id))
        repeatedAlerts.push(...schedule.filter(({ id }) => firedIds.has(id)))
        setSchedule(schedule)
      }
      for (const step of steps) await runStep(watch, step)
      expect(repeatedAlerts).toEqual([])
    }),
    RUN_OPTIONS,
  ))

test('the period end vibrates at most once per period, whether on time or after a pause', () =>
  fc.assert(
    fc.asyncProperty(presetArbitrary, stepsArbitrary, async (preset, steps) => {
      const watch = await launchRunningMatch(preset)
      const periodIndexes = []
      watch.alerts.onVibration(() => {
        const isPeriodEnd = watch.getVibrationKinds().at(-1).includes('periodEnd')
        if (isPeriodEnd) periodIndexes.push(watch.getMatch().periods.length - 1)
      })
      // A kickoff correction moves the target, which makes it a new alert.
      for (const step of steps) if (step.name !== 'shiftKickoff') await runStep(watch, step)
      expect(periodIndexes).toEqual([...new Set(periodIndexes)])
    }),
    RUN_OPTIONS,
  ))

test('a sin bin never runs out without its vibration, under any pauses and corrections', () =>
  fc.assert(
    fc.asyncProperty(clockStepsArbitrary, async (steps) => {
      const watch = await launchRunningMatch(buildPreset({ sinBinMin: 1 }))
      await watch.dispatch(recordEvent({ type: 'sinBin', side: 'home' }))
      for (const step of steps) await runStep(watch, step)
      fc.pre(getActiveSinBins(watch.getMatch(), watch.getNowMs()).length === 0)
      expect(watch.getVibrationKinds()).toContainEqual(expect.stringContaining('sinBinEnd'))
    }),
    RUN_OPTIONS,
  ))

test('the finished record satisfies matchSchema', () =>
  checkProperty({
    async checkEnd(watch) {
      await watch.dispatch(abandonMatch())
      expect(matchSchema.safeParse(createMatchRecord(watch.getMatch())).error).toBeUndefined()
    },
  }))

test('the score equals the goals that are not deleted', () =>
  checkProperty({
    async checkEnd(watch) {
      await watch.dispatch(abandonMatch())
      const record = createMatchRecord(watch.getMatch())
      const goals = record.events.filter(({ type, deleted }) => type === 'goal' && !deleted)
      const homeGoals = goals.filter(({ side, isOwnGoal }) => (side === 'home') !== isOwnGoal)
      expect(record).toMatchObject({
        homeScore: homeGoals.length,
        awayScore: goals.length - homeGoals.length,
      })
    },
  }))
