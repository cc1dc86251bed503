import {
  createMatchScene,
  enterAmbient,
  LONGEST_NAMES,
  scrollToEnd,
  SQUAD,
  waitForNotice,
} from './watchSetup'

const FREE = { subscription: 'free' }
const CROWN_KEEP_ALIVE_MS = 800

async function scoreGoals({ recordEvent }) {
  await recordEvent('home', 'goal', 1)
  await recordEvent('home', 'goal', 2)
  await recordEvent('away', 'goal', 1)
}

async function pauseFor({ hold, skipSeconds }, pauseSec) {
  await hold('pause')
  await skipSeconds(pauseSec)
  await hold('pause')
}

async function reachAddedTime(watch) {
  await scoreGoals(watch)
  await watch.recordEvent('home', 'red', 3)
  await pauseFor(watch, 190)
  await watch.skipSeconds(2378)
  await watch.recordEvent('away', 'sinBin', 7)
  await watch.skipSeconds(228)
}

/** Slight rotation postpones the commit, so the overlay stays for the picture. */
function createCrownScene(name, detentCounts, prepare) {
  return createMatchScene(`crown-${name}`, {}, async (watch) => {
    await prepare?.(watch)
    await watch.evaluateEnvironment(
      ({ watch: { crown } }, intervalMs) => void setInterval(() => crown.rotate(0), intervalMs),
      CROWN_KEEP_ALIVE_MS,
    )
    await watch.turnCrown(...detentCounts)
  })
}

function createTapScene(name, options, ...ids) {
  return createMatchScene(name, options, async ({ skipSeconds, tap }) => {
    await skipSeconds(2048)
    await tap(...ids)
  })
}

export const scenes = [
  createMatchScene('play-running', {}, async (watch) => {
    await scoreGoals(watch)
    await pauseFor(watch, 80)
    await watch.skipSeconds(1968)
    await waitForNotice(watch)
  }),
  createMatchScene('play-paused', {}, async (watch) => {
    await watch.skipSeconds(1985)
    await watch.hold('pause')
    await watch.skipSeconds(124)
  }),
  createMatchScene('play-regulation-end', {}, async (watch) => {
    await pauseFor(watch, 190)
    await watch.skipSeconds(2510)
  }),
  createMatchScene('play-added-time', {}, async (watch) => {
    await reachAddedTime(watch)
    await waitForNotice(watch)
  }),
  createMatchScene('play-time-up', { preset: LONGEST_NAMES }, ({ skipSeconds }) =>
    skipSeconds(3336),
  ),
  createMatchScene(
    'play-short-handed',
    { preset: { teamSize: 9, minPlayers: 7 } },
    async (watch) => {
      for (const number of [1, 2, 3]) await watch.recordEvent('home', 'sinBin', number)
      for (const number of [10, 11]) await watch.recordEvent('away', 'sinBin', number)
      await waitForNotice(watch)
    },
  ),
  createTapScene('play-free', FREE),
  createTapScene('play-free-notice', FREE, 'team-home'),
  createTapScene('play-hold-hint', {}, 'pause'),
  createMatchScene('play-locked', {}, async ({ tap, hold }) => {
    await tap('open-controls', 'lock')
    await hold('touch-lock')
  }),
  createMatchScene('play-undo', {}, async ({ recordEvent, tap }) => {
    await recordEvent('home', 'yellow', 4)
    await tap('open-controls', 'undo')
  }),
  createMatchScene('play-write-failed', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { keyValueStorage } }) => {
      keyValueStorage.faults.isDiskFull = true
    })
    await watch.hold('pause')
  }),
  createMatchScene('play-ambient', {}, async (watch) => {
    await watch.skipSeconds(1800)
    await watch.recordEvent('away', 'sinBin', 7)
    await watch.hold('pause')
    await enterAmbient(watch)
  }),
  createMatchScene('play-ambient-added-time', {}, async (watch) => {
    await reachAddedTime(watch)
    await enterAmbient(watch)
  }),

  createCrownScene('pause', [3]),
  createCrownScene('goal', [3, -3]),
  createCrownScene('goal-cancel', [3, -3, 3, -3]),
  createCrownScene('undo', [-3], ({ recordEvent }) => recordEvent('home', 'yellow', 4)),
  createCrownScene('undo-refused', [-3]),

  createTapScene('entry-type', {}, 'team-home'),
  createMatchScene('entry-number', {}, async ({ recordEvent }) => {
    await recordEvent('home', 'yellow', 3)
    await recordEvent('home', 'red', 2)
    await recordEvent('home', 'yellow')
  }),
  createMatchScene(
    'entry-squad',
    { preset: { squad: SQUAD } },
    async ({ recordEvent, turnCrown }) => {
      await recordEvent('home', 'yellow', 4)
      await recordEvent('home', 'goal')
      await turnCrown(2)
    },
  ),
  createTapScene(
    'entry-keypad',
    {},
    'team-home',
    'event-type-goal',
    'open-keypad',
    'key-4',
    'key-2',
  ),
  createTapScene('entry-substitution', {}, 'team-away', 'event-type-sub', 'player-2'),
  createTapScene('entry-bench', {}, 'team-away', 'event-type-red', 'bench'),
  createMatchScene('entry-sending-off', { preset: { squad: SQUAD } }, async ({ recordEvent }) => {
    await recordEvent('home', 'yellow', 7)
    await recordEvent('home', 'yellow', 7)
  }),

  createTapScene('controls', {}, 'open-controls'),
  createTapScene('controls-free', FREE, 'open-controls'),
  createMatchScene('controls-corrections', {}, async (watch) => {
    await watch.hold('pause')
    await watch.tap('open-controls')
    await watch.get('open-shift-kickoff').hover()
  }),
  createMatchScene('controls-end', {}, async (watch) => {
    await watch.tap('open-controls')
    await watch.get('open-discard').hover()
    await scrollToEnd(watch)
  }),
  createTapScene('controls-added-time', {}, 'open-controls', 'open-added-time', 'increase'),
  createMatchScene('controls-shorten-pause', {}, async ({ hold, skipSeconds, tap }) => {
    await hold('pause')
    await skipSeconds(642)
    await tap('open-controls', 'open-shorten-pause')
  }),
  createTapScene('controls-shift-kickoff', {}, 'open-controls', 'open-shift-kickoff', 'increase'),
  createTapScene('controls-abandon', {}, 'open-controls', 'open-abandon'),
  createTapScene('controls-discard', {}, 'open-controls', 'open-discard'),
  createTapScene('controls-events-empty', {}, 'open-controls', 'open-events'),
  createMatchScene('controls-events', { preset: { squad: SQUAD } }, async (watch) => {
    await watch.recordEvent('home', 'goal', 7)
    await watch.skipSeconds(600)
    await watch.recordEvent('away', 'sinBin', 3)
    await watch.recordEvent('home', 'sub', 1, 23)
    await watch.tap('open-controls', 'open-events')
  }),
  createMatchScene('controls-event-detail', {}, async (watch) => {
    await watch.recordEvent('home', 'yellow', 4)
    await watch.tap('open-controls', 'open-events', 'event-0')
  }),
  createMatchScene('controls-offence', {}, async (watch) => {
    await watch.recordEvent('home', 'red', 4)
    await watch.tap('open-controls', 'open-events', 'event-0', 'edit-offence')
  }),
]
