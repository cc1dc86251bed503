import {
  addNotice,
  createMatchScene,
  enterAmbient,
  LONGEST_NAMES,
  NO_NAMES,
  scrollToEnd,
  SQUAD,
  waitForNotice,
} from './watchSetup'

const FREE = { subscription: 'free' }
const UNNAMED = { preset: NO_NAMES }
const CROWN_KEEP_ALIVE_MS = 800

async function scoreGoals({ recordEvent }) {
  await recordEvent('home', 'goal', 1)
  await recordEvent('home', 'goal', 2)
  await recordEvent('away', 'goal', 1)
}

/** Records 60 events, with a score of two digits on each side. */
async function recordManyEvents({ recordEvent, skipSeconds }) {
  await skipSeconds(2400)
  for (let index = 0; index < 60; index += 1) {
    const side = index % 2 === 0 ? 'home' : 'away'
    await recordEvent(side, index % 3 === 0 ? 'yellow' : 'goal', 'unknown')
  }
}

async function pauseFor({ holdById, skipSeconds }, pauseSec) {
  await holdById('pause')
  await skipSeconds(pauseSec)
  await holdById('pause')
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
  return createMatchScene(name, options, async ({ skipSeconds, tapById }) => {
    await skipSeconds(2048)
    await tapById(...ids)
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
    await watch.holdById('pause')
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
  addNotice(createTapScene('play-free-notice', { ...FREE, ...UNNAMED }), ({ tapById }) =>
    tapById('team-home'),
  ),
  addNotice(createTapScene('play-hold-hint', {}), ({ tapById }) => tapById('pause')),
  addNotice(createTapScene('play-locked-hint', {}, 'open-controls', 'lock'), ({ tapById }) =>
    tapById('touch-lock'),
  ),
  createMatchScene('play-sixty-events', UNNAMED, async (watch) => {
    await recordManyEvents(watch)
    await watch.recordEvent('home', 'sinBin', 'unknown')
    await waitForNotice(watch)
  }),
  createMatchScene('play-sin-bin-ended', UNNAMED, async (watch) => {
    await watch.recordEvent('away', 'sinBin', 7)
    await waitForNotice(watch)
    await watch.skipSeconds(600)
  }),
  createMatchScene('play-no-added-time', {}, ({ skipSeconds }) => skipSeconds(2700)),
  createMatchScene('play-locked', {}, async ({ tapById, holdById }) => {
    await tapById('open-controls', 'lock')
    await holdById('touch-lock')
  }),
  addNotice(createTapScene('play-undo', UNNAMED), async ({ recordEvent, tapById }) => {
    await recordEvent('home', 'sub', 4, 12)
    await tapById('open-controls', 'undo')
  }),
  createMatchScene('play-write-failed', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { keyValueStorage } }) => {
      keyValueStorage.faults.isDiskFull = true
    })
    await watch.holdById('pause')
  }),
  createMatchScene('play-ambient', UNNAMED, async (watch) => {
    await watch.skipSeconds(1800)
    await watch.recordEvent('away', 'sinBin', 7)
    await watch.holdById('pause')
    await enterAmbient(watch)
  }),
  createMatchScene('play-ambient-added-time', {}, async (watch) => {
    await reachAddedTime(watch)
    await enterAmbient(watch)
  }),

  createCrownScene('pause', [3]),
  createCrownScene('resume', [3], ({ holdById }) => holdById('pause')),
  createCrownScene('goal', [3, -3]),
  createCrownScene('goal-cancel', [3, -3, 3, -3]),
  createCrownScene('undo', [-3], ({ recordEvent }) => recordEvent('home', 'yellow', 4)),
  createCrownScene('undo-refused', [-3]),

  createTapScene('entry-type', {}, 'team-home'),
  createMatchScene('entry-type-added-time', UNNAMED, async ({ skipSeconds, tapById }) => {
    await skipSeconds(2790)
    await tapById('team-home')
  }),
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
  createTapScene('entry-own-goal', UNNAMED, 'team-home', 'event-type-goal', 'own-goal'),
  createTapScene('entry-player-off', UNNAMED, 'team-home', 'event-type-sub'),
  createTapScene('entry-player-on', UNNAMED, 'team-away', 'event-type-sub', 'player-2'),
  createTapScene(
    'entry-keypad-refused',
    {},
    'team-away',
    'event-type-sub',
    'player-2',
    'open-keypad',
    'key-2',
  ),
  createTapScene('entry-bench', UNNAMED, 'team-away', 'event-type-red', 'bench'),
  createMatchScene('entry-sending-off', { preset: { squad: SQUAD } }, async ({ recordEvent }) => {
    await recordEvent('home', 'yellow', 7)
    await recordEvent('home', 'yellow', 7)
  }),

  createTapScene('controls', {}, 'open-controls'),
  addNotice(createTapScene('controls-hold-hint', {}, 'open-controls'), ({ tapById }) =>
    tapById('end-period'),
  ),
  createTapScene('controls-free', FREE, 'open-controls'),
  createMatchScene('controls-corrections', {}, async (watch) => {
    await watch.holdById('pause')
    await watch.tapById('open-controls')
    await watch.getById('open-shift-kickoff').hover()
  }),
  createMatchScene('controls-end', {}, async (watch) => {
    await watch.tapById('open-controls')
    await watch.getById('open-discard').hover()
    await scrollToEnd(watch)
  }),
  createTapScene('controls-added-time', {}, 'open-controls', 'open-added-time', 'increase'),
  createMatchScene('controls-shorten-pause', {}, async ({ holdById, skipSeconds, tapById }) => {
    await holdById('pause')
    await skipSeconds(642)
    await tapById('open-controls', 'open-shorten-pause')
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
    await watch.tapById('open-controls', 'open-events')
  }),
  createMatchScene('controls-event-types', UNNAMED, async ({ recordEvent, tapById }) => {
    await recordEvent('home', 'red', 1)
    await tapById('team-home', 'event-type-goal', 'own-goal', 'player-2')
    await tapById('team-away', 'event-type-yellow', 'bench', 'recipient-official')
    await recordEvent('away', 'yellow', 3)
    await recordEvent('away', 'yellow', 3)
    await tapById('sending-off-confirm', 'open-controls', 'open-events')
  }),
  createMatchScene('controls-event-detail', {}, async (watch) => {
    await watch.recordEvent('home', 'yellow', 4)
    await watch.tapById('open-controls', 'open-events', 'event-0')
  }),
  createMatchScene('controls-substitution-detail', {}, async (watch) => {
    await watch.recordEvent('home', 'sub', 4, 'unknown')
    await watch.tapById('open-controls', 'open-events', 'event-0')
  }),
  ...['yellow', 'red'].map((type) =>
    createMatchScene(`controls-offence-${type}`, {}, async (watch) => {
      await watch.recordEvent('home', type, 4)
      await watch.tapById('open-controls', 'open-events', 'event-0', 'edit-offence')
    }),
  ),
]
