import {
  createMatchScene,
  createPreMatchScene,
  createScene,
  enterAmbient,
  LONGEST_NAMES,
  NO_NAMES,
} from './watchSetup'

const FREE = { subscription: 'free' }
const HALF_SEC = 2700

async function playFirstHalf({ skipSeconds, hold }) {
  await skipSeconds(HALF_SEC)
  await hold('open-controls')
}

async function playBothHalves(watch) {
  await playFirstHalf(watch)
  await watch.hold('start-period')
  await playFirstHalf(watch)
}

async function reachChangeOfEnds(watch) {
  await playBothHalves(watch)
  await watch.hold('start-period')
  await watch.skipSeconds(900)
  await watch.hold('open-controls')
}

function createShootoutScene(name, kickPattern, { preset, run } = {}) {
  return createMatchScene(`after-${name}`, { preset }, async (watch) => {
    await playBothHalves(watch)
    await watch.hold('start-shootout')
    if (kickPattern === null) return
    await watch.tap('choose-home')
    await watch.recordKicks(kickPattern)
    await run?.(watch)
  })
}

async function abandonMatch({ skipSeconds, tap, hold }) {
  await skipSeconds(1400)
  await tap('open-controls', 'open-abandon')
  await hold('confirm-abandon')
}

export const scenes = [
  createPreMatchScene('after-half-time', {}, async (watch) => {
    await watch.tap('coin-toss', 'choose-home', 'choose-home')
    await watch.hold('kickoff')
    await watch.recordEvent('home', 'goal', 1)
    await playFirstHalf(watch)
    await watch.skipSeconds(276)
  }),
  createPreMatchScene('after-half-time-long-names', { preset: LONGEST_NAMES }, async (watch) => {
    await watch.tap('coin-toss', 'choose-home', 'choose-home')
    await watch.hold('kickoff')
    await playFirstHalf(watch)
  }),
  createMatchScene(
    'after-break-overrun-free',
    { ...FREE, preset: { periods: 4 } },
    async (watch) => {
      await playFirstHalf(watch)
      await watch.skipSeconds(155)
    },
  ),
  createMatchScene('after-break-ambient', {}, async (watch) => {
    await playFirstHalf(watch)
    await enterAmbient(watch)
  }),
  createMatchScene('after-break-controls', {}, async (watch) => {
    await playFirstHalf(watch)
    await watch.tap('open-controls')
  }),
  createMatchScene('after-break-card-team', { preset: NO_NAMES }, async (watch) => {
    await playFirstHalf(watch)
    await watch.tap('open-controls', 'open-card')
  }),
  createMatchScene('after-break-card', { preset: NO_NAMES }, async (watch) => {
    await playFirstHalf(watch)
    await watch.tap('open-controls', 'open-card', 'choose-away')
  }),
  createMatchScene('after-full-time-level', {}, playBothHalves),
  createScene('after-full-time-free', FREE, async (watch) => {
    await watch.tap('quick-match')
    await watch.hold('kickoff')
    await playBothHalves(watch)
  }),
  createMatchScene('after-full-time', {}, async (watch) => {
    await watch.recordEvent('away', 'goal', 1)
    await playBothHalves(watch)
  }),
  createMatchScene('after-change-of-ends', {}, reachChangeOfEnds),
  createMatchScene('after-extra-time-paused', {}, async (watch) => {
    await reachChangeOfEnds(watch)
    await watch.hold('start-period')
    await watch.skipSeconds(200)
    await watch.hold('pause')
  }),
  createMatchScene('after-extra-time-level', {}, async (watch) => {
    await reachChangeOfEnds(watch)
    await watch.hold('start-period')
    await watch.endPeriod()
  }),
  createShootoutScene('shootout-first-kick', null, { preset: LONGEST_NAMES }),
  createShootoutScene('shootout', '11 0'),
  createShootoutScene('shootout-sudden-death', '11 01 10 11 11 1', { preset: LONGEST_NAMES }),
  createShootoutScene('shootout-decided', '10 10 10', { preset: LONGEST_NAMES }),
  createShootoutScene('shootout-controls', '', { run: ({ tap }) => tap('open-controls') }),
  createShootoutScene('shootout-draw', '1', {
    run: ({ tap }) => tap('open-controls', 'open-draw'),
  }),
  createShootoutScene('summary-shootout', '10 10 10', { run: ({ hold }) => hold('finish') }),
  createMatchScene('after-summary', {}, async (watch) => {
    await watch.recordEvent('home', 'goal', 1)
    await watch.recordEvent('away', 'yellow', 2)
    await playBothHalves(watch)
    await watch.hold('finish')
  }),
  createMatchScene('after-summary-free-offline', FREE, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => connection.setConnected(false))
    await abandonMatch(watch)
  }),
  createMatchScene('after-summary-sending', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => connection.toPhone.dropNext())
    await abandonMatch(watch)
  }),
  createMatchScene('after-start-waiting', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => connection.setConnected(false))
    await abandonMatch(watch)
    await watch.tap('summary-done')
    await watch.get('waiting-matches').hover()
  }),
  createMatchScene('after-summary-save-failed', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { files } }) => {
      files.faults.isDiskFull = true
    })
    await abandonMatch(watch)
  }),
]
