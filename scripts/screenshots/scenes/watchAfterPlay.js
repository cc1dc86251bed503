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

async function playFirstHalf({ skipSeconds, holdById }) {
  await skipSeconds(HALF_SEC)
  await holdById('open-controls')
}

async function playBothHalves(watch) {
  await playFirstHalf(watch)
  await watch.holdById('start-period')
  await playFirstHalf(watch)
}

async function reachChangeOfEnds(watch) {
  await playBothHalves(watch)
  await watch.holdById('start-period')
  await watch.skipSeconds(900)
  await watch.holdById('open-controls')
}

function createShootoutScene(name, kickPattern, { preset, run } = {}) {
  return createMatchScene(`after-${name}`, { preset }, async (watch) => {
    await playBothHalves(watch)
    await watch.holdById('start-shootout')
    if (kickPattern === null) return
    await watch.tapById('choose-home')
    await watch.recordKicks(kickPattern)
    await run?.(watch)
  })
}

async function abandonMatch({ skipSeconds, tapById, holdById }) {
  await skipSeconds(1400)
  await tapById('open-controls', 'open-abandon')
  await holdById('confirm-abandon')
}

export const scenes = [
  createPreMatchScene('after-half-time', {}, async (watch) => {
    await watch.tapById('coin-toss', 'choose-home', 'choose-home')
    await watch.holdById('kickoff')
    await watch.recordEvent('home', 'goal', 1)
    await playFirstHalf(watch)
    await watch.skipSeconds(276)
  }),
  createPreMatchScene('after-half-time-long-names', { preset: LONGEST_NAMES }, async (watch) => {
    await watch.tapById('coin-toss', 'choose-home', 'choose-home')
    await watch.holdById('kickoff')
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
    await watch.tapById('open-controls')
  }),
  createMatchScene('after-break-card-team', { preset: NO_NAMES }, async (watch) => {
    await playFirstHalf(watch)
    await watch.tapById('open-controls', 'open-card')
  }),
  createMatchScene('after-break-card', { preset: NO_NAMES }, async (watch) => {
    await playFirstHalf(watch)
    await watch.tapById('open-controls', 'open-card', 'choose-away')
  }),
  createMatchScene('after-full-time-level', {}, playBothHalves),
  createScene('after-full-time-free', FREE, async (watch) => {
    await watch.tapById('quick-match')
    await watch.holdById('kickoff')
    await playBothHalves(watch)
  }),
  createMatchScene('after-full-time', {}, async (watch) => {
    await watch.recordEvent('away', 'goal', 1)
    await playBothHalves(watch)
  }),
  createMatchScene('after-change-of-ends', {}, reachChangeOfEnds),
  createMatchScene('after-extra-time-paused', {}, async (watch) => {
    await reachChangeOfEnds(watch)
    await watch.holdById('start-period')
    await watch.skipSeconds(200)
    await watch.holdById('pause')
  }),
  createMatchScene('after-extra-time-level', {}, async (watch) => {
    await reachChangeOfEnds(watch)
    await watch.holdById('start-period')
    await watch.endPeriod()
  }),
  createShootoutScene('shootout-first-kick', null, { preset: LONGEST_NAMES }),
  createShootoutScene('shootout', '11 0'),
  createShootoutScene('shootout-sudden-death', '11 01 10 11 11 1', { preset: LONGEST_NAMES }),
  createShootoutScene('shootout-decided', '10 10 10', { preset: LONGEST_NAMES }),
  createShootoutScene('shootout-controls', '', { run: ({ tapById }) => tapById('open-controls') }),
  createShootoutScene('shootout-draw', '1', {
    run: ({ tapById }) => tapById('open-controls', 'open-draw'),
  }),
  createShootoutScene('summary-shootout', '10 10 10', {
    run: ({ holdById }) => holdById('finish'),
  }),
  createMatchScene('after-summary', {}, async (watch) => {
    await watch.recordEvent('home', 'goal', 1)
    await watch.recordEvent('away', 'yellow', 2)
    await playBothHalves(watch)
    await watch.holdById('finish')
  }),
  createMatchScene('after-summary-free-offline', FREE, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => connection.setConnected(false))
    await abandonMatch(watch)
  }),
  createMatchScene('after-summary-sending', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => connection.toPhone.dropNext())
    await abandonMatch(watch)
  }),
  createMatchScene('after-summary-saving', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { files } }) => {
      files.writeText = () => new Promise(() => {})
    })
    await abandonMatch(watch)
  }),
  createMatchScene('after-summary-update-required', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => {
      connection.toPhone.dropNext()
      return connection.phoneChannel.send(`${JSON.stringify({ schemaVersion: 999 })}\n{}`)
    })
    await abandonMatch(watch)
  }),
  createMatchScene('after-start-waiting', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) => connection.setConnected(false))
    await abandonMatch(watch)
    await watch.tapById('summary-done')
    await watch.getById('waiting-matches').hover()
  }),
  createMatchScene('after-summary-save-failed', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { files } }) => {
      files.faults.isDiskFull = true
    })
    await abandonMatch(watch)
  }),
]
