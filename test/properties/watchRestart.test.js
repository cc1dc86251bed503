import * as fc from 'fast-check'

import {
  abandonMatch,
  closeSummary,
  recordEvent,
  selectHasWriteFailed,
} from '../../watch/src/redux'
import { buildPreset } from '../matchBuilders'
import { launchRunningMatch, presetArbitrary, runStep, stepsArbitrary } from './watchSteps'

const RUN_OPTIONS = { seed: 20270109, numRuns: 30 }

test('a restart after any action keeps the match and its time', () =>
  fc.assert(
    fc.asyncProperty(presetArbitrary, stepsArbitrary, async (preset, steps) => {
      const watch = await launchRunningMatch(preset)
      for (const step of steps) {
        await runStep(watch, step)
        const expected = { match: watch.getMatch(), nowMs: watch.getNowMs() }
        await watch.restart()
        expect({ match: watch.getMatch(), nowMs: watch.getNowMs() }).toEqual(expected)
      }
    }),
    RUN_OPTIONS,
  ))

test('a kill between any two writes keeps every action that was stored before it', () =>
  fc.assert(
    fc.asyncProperty(presetArbitrary, stepsArbitrary, fc.nat(30), async (preset, steps, count) => {
      const watch = await launchRunningMatch(preset)
      watch.faults.remainingWriteCount = count
      let previousMatch = watch.getMatch()
      // A restart step would end the write limit.
      for (const step of steps.filter(({ name }) => name !== 'restart')) {
        await runStep(watch, step)
        if (selectHasWriteFailed(watch.getState())) break
        previousMatch = watch.getMatch()
      }
      // The action that the kill interrupted is stored whole or not at all.
      const acceptedMatches = [previousMatch, watch.getMatch()]
      await watch.restart()
      expect(acceptedMatches).toContainEqual(watch.getMatch())
    }),
    RUN_OPTIONS,
  ))

describe('a kill while the match is being saved', () => {
  async function finishWithWriteLimit(writeCount) {
    const watch = await launchRunningMatch(buildPreset())
    await watch.advanceTime(60_000)
    await watch.dispatch(recordEvent({ type: 'goal', side: 'home' }))
    watch.faults.remainingWriteCount = writeCount
    await watch.dispatch(abandonMatch())
    await watch.dispatch(closeSummary())
    return watch
  }

  const WRITE_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]

  test.each(WRITE_COUNTS)(
    'after write %i queues the match once, with its workout',
    async (count) => {
      const watch = await finishWithWriteLimit(count)
      await watch.restart()
      expect(await watch.readQueue()).toMatchObject([
        { match: { homeScore: 1 }, encodedWorkout: expect.any(Object) },
      ])
    },
  )

  test('before the first write leaves the match in progress', async () => {
    const watch = await finishWithWriteLimit(0)
    await watch.restart()
    expect(watch.getMatch()).toMatchObject({ state: 'running', events: [{ type: 'goal' }] })
  })

  test('is covered above for every write of the save', async () => {
    const watch = await finishWithWriteLimit(WRITE_COUNTS.length)
    expect(watch.getMatch()).toBeNull()
    expect(watch.faults.remainingWriteCount).toBeGreaterThan(0)
  })
})
