import * as fc from 'fast-check'

import * as phoneRedux from '../../src/redux'
import * as watchRedux from '../../watch/src/redux'
import { buildMatch, buildPreset } from '../matchBuilders'
import {
  advanceTime,
  ALL_RETRIES_MS,
  buildEncodedWorkout,
  startStores,
} from '../stores/startStores'

const RUN_COUNT = Number(process.env.TRANSFER_RUN_COUNT ?? 100)
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000

// The longer workout needs two chunks.
const WORKOUTS = { short: buildEncodedWorkout(10), long: buildEncodedWorkout(3600) }

const device = fc.constantFrom('phone', 'watch')
const link = fc.constantFrom('toPhone', 'toWatch')
const presetId = fc.constantFrom('preset-1', 'preset-2')
const durationMs = fc.constantFrom(500, 1000, 6000, 60_000)

function createStep(weight, name, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) }
}

const anyStep = fc.oneof(
  createStep(3, 'finishMatch', { workout: fc.constantFrom('short', 'short', 'long') }),
  createStep(4, 'savePreset', { presetId, periodMin: fc.constantFrom(30, 40, 45) }),
  createStep(2, 'deletePreset', { presetId }),
  createStep(1, 'setLanguage', { language: fc.constantFrom('de', 'ar', null) }),
  createStep(1, 'setSubscription', { subscription: fc.constantFrom('free', 'subscribed') }),
  createStep(3, 'dropNext', { link }),
  createStep(3, 'delayNext', { link, durationMs }),
  createStep(2, 'reorderNext', { link }),
  createStep(2, 'duplicateNext', { link }),
  createStep(2, 'truncateNext', { link, keptFraction: fc.constantFrom(0, 0.1, 0.5, 0.999) }),
  createStep(2, 'passNext', { link }),
  createStep(2, 'setConnected', { isConnected: fc.boolean() }),
  createStep(3, 'wait', { durationMs }),
  createStep(2, 'restart', { device }),
  createStep(2, 'failWrites', { device, remainingWriteCount: fc.nat(8) }),
  createStep(1, 'reinstall', { device }),
  createStep(1, 'shiftWallClock', { shiftMs: fc.constantFrom(-86_400_000, 3_600_000) }),
)

const selectMatchIds = (state) => phoneRedux.selectMatchSummaries(state).map(({ id }) => id)

/** Returns the function of each step, and what the steps so far entitle the user to expect. */
function createScheduleRunner(stores) {
  const { phone, watch, connection, environment } = stores
  const expectedMatchIds = new Set()
  const deletedPresetIds = new Set()
  const announcedMatchIds = []
  let matchCount = 0

  phone.subscribe(() => {
    const matchId = phone.select(phoneRedux.selectArrivedMatchId)
    if (matchId === null) return
    announcedMatchIds.push(matchId)
    phone.dispatch(phoneRedux.dismissArrivedMatch())
  })

  async function finishMatch({ workout }) {
    matchCount += 1
    const id = `match-${matchCount}`
    const encodedWorkout = { ...WORKOUTS[workout], matchId: id }
    const action = watchRedux.queueFinishedMatch({ match: buildMatch({ id }), encodedWorkout })
    // After a rejection, the match is still the watch's current match and not in the queue.
    await watch.dispatch(action).then(
      () => expectedMatchIds.add(id),
      () => {},
    )
  }

  function savePreset({ presetId: id, periodMin }) {
    const updatedAt = new Date(environment.clock.getWallMs()).toISOString()
    const preset = { ...buildPreset({ id, periodMin, updatedAt }), squad: [] }
    deletedPresetIds.delete(id)
    return phone.dispatch(phoneRedux.upsertPreset(preset))
  }

  async function deletePreset({ presetId: id }) {
    await phone.dispatch(phoneRedux.removePreset(id))
    if (phone.select(phoneRedux.selectWriteFailure) === null) deletedPresetIds.add(id)
  }

  /** Uninstalling deletes the matches that the app holds, so they are no longer expected. */
  async function reinstall({ device: name }) {
    await stores[name].restart()
    const selectHeldIds = name === 'phone' ? selectMatchIds : watchRedux.selectQueuedMatchIds
    for (const id of stores[name].select(selectHeldIds)) expectedMatchIds.delete(id)
    if (name === 'phone') {
      announcedMatchIds.length = 0
      deletedPresetIds.clear()
    }
    await stores[name].reinstall()
  }

  const steps = {
    finishMatch,
    savePreset,
    reinstall,
    deletePreset,
    setLanguage: ({ language }) => phone.dispatch(phoneRedux.updateSettings({ language })),
    setSubscription: (step) => environment.phone.billing.setSubscription(step.subscription),
    dropNext: (step) => connection[step.link].dropNext(),
    delayNext: (step) => connection[step.link].delayNext(step.durationMs),
    reorderNext: (step) => connection[step.link].reorderNext(),
    duplicateNext: (step) => connection[step.link].duplicateNext(),
    truncateNext: (step) => connection[step.link].truncateNext(step.keptFraction),
    passNext: (step) => connection[step.link].passNext(),
    setConnected: (step) => connection.setConnected(step.isConnected),
    wait: (step) => advanceTime(step.durationMs),
    restart: (step) => stores[step.device].restart(),
    failWrites: ({ device: name, remainingWriteCount }) =>
      Object.assign(stores[name].faults, { remainingWriteCount }),
    shiftWallClock: (step) => environment.clock.shiftWallClock(step.shiftMs),
  }
  return { steps, expectedMatchIds, announcedMatchIds, deletedPresetIds }
}

/** Restarts only an app whose writes fail, because a launch would hide a failure to converge. */
async function clearAllFaults({ phone, watch, connection }) {
  for (const app of [phone, watch]) {
    if (app.faults.remainingWriteCount === 0) await app.restart()
    app.faults.remainingWriteCount = Infinity
  }
  connection.setConnected(true)
  await advanceTime(10_000)
  connection.toPhone.clearFaults()
  connection.toWatch.clearFaults()
  await advanceTime(ALL_RETRIES_MS)
}

async function expectMatchesDelivered({ phone, watch }, { expectedMatchIds, announcedMatchIds }) {
  const matchIds = phone.select(selectMatchIds)
  expect(matchIds).toEqual(expect.arrayContaining([...expectedMatchIds]))
  expect(matchIds).toEqual([...new Set(matchIds)])
  expect(announcedMatchIds).toEqual([...new Set(announcedMatchIds)])
  expect(watch.select(watchRedux.selectQueuedMatchIds)).toEqual([])
  for (const matchId of expectedMatchIds) {
    expect((await phone.dispatch(phoneRedux.loadWorkout(matchId)))?.matchId).toBe(matchId)
  }
}

function expectConverged({ phone, watch }, { deletedPresetIds }) {
  const presets = phone.select(phoneRedux.selectAllPresets)
  expect(presets.filter(({ id }) => deletedPresetIds.has(id))).toEqual([])
  expect(new Set(watch.select(watchRedux.selectPresets))).toEqual(new Set(presets))
  expect(presets.filter(({ id }) => !phone.select(phoneRedux.selectIsPresetOnWatch, id))).toEqual(
    [],
  )
  expect(phone.select(phoneRedux.selectSettings)).toMatchObject(
    watch.select(watchRedux.selectWatchSettings),
  )
  expect(watch.select(watchRedux.selectEntitlement)).toEqual(
    phone.select(phoneRedux.selectEntitlement),
  )
}

async function expectNoFurtherMessages({ connection: { toPhone, toWatch } }) {
  const getMessageCount = () => toPhone.sentMessages.length + toWatch.sentMessages.length
  const messageCount = getMessageCount()
  await advanceTime(ALL_RETRIES_MS)
  expect(getMessageCount()).toBe(messageCount)
}

async function checkSchedule(schedule) {
  const stores = await startStores()
  const runner = createScheduleRunner(stores)
  for (const step of schedule) {
    await runner.steps[step.name](step)
    await advanceTime()
  }
  await clearAllFaults(stores)

  await expectMatchesDelivered(stores, runner)
  expectConverged(stores, runner)
  await expectNoFurtherMessages(stores)
  await stores.phone.uninstall()
  await stores.watch.uninstall()
}

test(
  'every match arrives exactly once and the presets converge, under any schedule of faults',
  async () => {
    const schedule = fc.array(anyStep, { maxLength: 50, size: 'max' })
    expect.hasAssertions()
    await fc.assert(fc.asyncProperty(schedule, checkSchedule), {
      seed: 1,
      numRuns: RUN_COUNT,
    })
  },
  TIMEOUT_MS,
)
