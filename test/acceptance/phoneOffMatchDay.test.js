import { loadMatch, selectMatchSummaries } from '../../src/redux'
import {
  closeSummary,
  endPeriod,
  finishMatch,
  kickOff,
  prepareMatch,
  recordEvent,
  selectQueuedMatchIds,
  startNextPeriod,
} from '../../watch/src/redux'
import { buildPreset } from '../matchBuilders'
import { advanceTime, startStores } from '../stores/startStores'

const HALF_MS = 10 * 60 * 1000

/** Plays two halves, and tries to record a home goal at the end of each. */
async function playMatch(watch, name) {
  await watch.dispatch(prepareMatch({ ...buildPreset({ name, periodMin: 10 }), squad: [] }))
  for (const startPeriod of [kickOff, startNextPeriod]) {
    await watch.dispatch(startPeriod())
    await advanceTime(HALF_MS)
    await watch.dispatch(recordEvent({ side: 'home', type: 'goal' }))
    await watch.dispatch(endPeriod())
  }
  await watch.dispatch(finishMatch())
  await watch.dispatch(closeSummary())
}

async function playThreeMatchesWithPhoneOff() {
  const { phone, watch, connection, environment } = await startStores()
  // Five minutes into the second match.
  const expiresAt = new Date(environment.clock.getWallMs() + 2.5 * HALF_MS).toISOString()
  environment.phone.billing.setEntitlement({
    active: true,
    plan: 'yearly',
    trial: false,
    expiresAt,
  })
  await advanceTime()
  await phone.killProcess()
  connection.setConnected(false)

  for (const name of ['First', 'Second', 'Third']) await playMatch(watch, name)

  connection.setConnected(true)
  await phone.launch()
  return { phone, watch }
}

describe('three matches with the phone off, and the subscription expires during the second', () => {
  test('all three arrive when the phone is switched on', async () => {
    const { phone, watch } = await playThreeMatchesWithPhoneOff()
    const competitions = phone.select(selectMatchSummaries).map(({ competition }) => competition)
    expect(competitions).toEqual(['Third', 'Second', 'First'])
    expect(watch.select(selectQueuedMatchIds)).toEqual([])
  })

  test('the second keeps the goals recorded after the expiry', async () => {
    const { phone } = await playThreeMatchesWithPhoneOff()
    const [, second] = phone.select(selectMatchSummaries)
    expect(second).toMatchObject({ isScoreRecorded: true, homeScore: 2 })
  })

  test('the third has its times and its workout, but no events', async () => {
    const { phone } = await playThreeMatchesWithPhoneOff()
    const [{ id }] = phone.select(selectMatchSummaries)
    expect(await phone.dispatch(loadMatch(id))).toMatchObject({
      isScoreRecorded: false,
      events: [],
      periods: [{ durationSec: 600 }, { durationSec: 600 }],
      workoutTotals: { distanceM: expect.any(Number) },
    })
  })
})
