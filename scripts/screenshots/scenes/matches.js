import { createWatchDriver } from '../../../test/e2e/watchDriver'
import {
  buildEvent,
  buildKicks,
  buildMatch,
  buildPeriod,
  buildPresetSnapshot,
} from '../../../test/matchBuilders'
import { expireSubscription, tapLabel } from '../phoneSteps'

const SQUAD = [
  { side: 'home', number: 7, name: 'Reid' },
  { side: 'home', number: 9, name: 'Okafor' },
  { side: 'home', number: 14, name: 'Novak' },
  { side: 'away', number: 4, name: 'Brandt' },
  { side: 'away', number: 10, name: 'Silva' },
]
const LONGEST_NAME = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen'

function buildPlayerEvent(playerNumber, periodIndex, clockSec, overrides) {
  const { side, name } = SQUAD.find(({ number }) => number === playerNumber)
  return buildEvent({ side, playerNumber, playerName: name, periodIndex, clockSec, ...overrides })
}

const CUP_MATCH = buildMatch({
  presetSnapshot: buildPresetSnapshot({ squad: SQUAD }),
  venue: 'Mill Lane',
  tossWinner: 'away',
  notes: 'Kick-off was delayed by ten minutes while the north goal net was repaired.',
  periods: [buildPeriod(0, { durationSec: 2890, addedAnnouncedSec: 180 }), buildPeriod(1)],
  events: [
    buildPlayerEvent(9, 0, 700, { id: 'first-goal' }),
    buildPlayerEvent(4, 0, 1600, { id: 'first-card', type: 'yellow', offence: 'dissent' }),
    buildPlayerEvent(10, 0, 1950, { isPenalty: true }),
    buildPlayerEvent(7, 0, 2770),
    buildPlayerEvent(7, 1, 930, {
      id: 'first-sub',
      type: 'sub',
      playerInNumber: 14,
      playerInName: 'Novak',
    }),
    buildPlayerEvent(4, 1, 1700, { type: 'yellow' }),
    buildPlayerEvent(14, 1, 2550),
  ],
})
const SHOOTOUT_MATCH = buildMatch({
  id: 'match-2',
  startedAt: '2027-01-03T14:00:00.000Z',
  competition: 'Vase',
  presetSnapshot: buildPresetSnapshot({
    homeName: 'Harbour Town',
    awayName: 'Old Mill',
    homeColors: ['#7CC7FF'],
    awayColors: ['#6B21A8', '#FFFFFF'],
  }),
  periods: [0, 1, 2, 3].map((index) => buildPeriod(index)),
  events: [
    buildEvent({ playerNumber: 5, isOwnGoal: true }),
    buildEvent({ type: 'yellow', matchPhase: 'break', clockSec: 2700, recipientType: 'official' }),
    buildEvent({ periodIndex: 1 }),
    buildEvent({ periodIndex: 2, side: 'away', type: 'sinBin', playerNumber: 8 }),
  ],
  kicks: buildKicks('11 01 11 10 11 10'),
})
const ABANDONED_MATCH = buildMatch({
  id: 'match-3',
  startedAt: '2026-12-19T14:00:00.000Z',
  competition: 'Division Two',
  events: [buildEvent({ side: 'away' })],
  abandonment: { periodIndex: 1, clockSec: 1300, matchPhase: 'play', reason: 'Floodlight failure' },
})
const QUICK_MATCH = buildMatch({
  id: 'match-4',
  startedAt: '2026-12-12T10:00:00.000Z',
  competition: '',
  isScoreRecorded: false,
  presetSnapshot: buildPresetSnapshot({ homeName: '', awayName: '', homeColors: ['#C8202F'] }),
})
const LONGEST_MATCH = buildMatch({
  competition: 'North Gloucestershire and District Sunday Morning Football League, Division Two',
  presetSnapshot: buildPresetSnapshot({
    homeName: 'Borussia Mönchengladbach Altherrenmannschaft Zweite Auswahl',
    awayName: 'Wolverhampton Wanderers Community Foundation Development XI',
  }),
  events: Array.from({ length: 60 }, (_, index) =>
    buildEvent({
      periodIndex: Math.floor(index / 30),
      clockSec: 95 * (index % 30),
      side: index % 3 === 0 ? 'away' : 'home',
      type: ['goal', 'yellow', 'goal', 'sub'][index % 4],
      offence: index % 4 === 1 ? 'enteringWithoutPermission' : null,
      playerNumber: index + 1,
      playerName: index % 5 < 2 ? LONGEST_NAME : 'Kaya',
    }),
  ),
})

const MATCHES = { matches: [CUP_MATCH, SHOOTOUT_MATCH, ABANDONED_MATCH, QUICK_MATCH] }
const FREE_MATCHES = { ...MATCHES, subscription: 'free' }
const SEASON = { sampleMatchCount: 34 }

const getElement = ({ phone }, testId) => phone.getByTestId(testId)
const tapTestId = (testId) => (preview) => getElement(preview, testId).click()
const holdTestId = (testId) => (preview) => preview.longPress(getElement(preview, testId))
const openMatch = ({ id }) => tapTestId(`match-${id}`)
const openStats = tapTestId('tab-stats')

function scrollToText(key) {
  return ({ phone, t }) =>
    phone
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'nearest' }))
}

function searchMatches(query) {
  return async (preview) => {
    await preview.tapPhone(preview.t('matches.search.label'))
    await preview.phone.getByRole('searchbox').fill(query)
  }
}

function setWatchStatus(status) {
  return (preview) =>
    preview.evaluateEnvironment(({ connection }, value) => connection.setStatus(value), status)
}

function setFileFaults(faults) {
  return (preview) =>
    preview.evaluateEnvironment(
      ({ phone }, value) => Object.assign(phone.files.faults, value),
      faults,
    )
}

function receiveNewerMessage({ evaluateEnvironment }) {
  return evaluateEnvironment(({ connection }) =>
    connection.watchChannel.send('{"schemaVersion":99}\n{}'),
  )
}

/** The launch reads only key-value rows; the directory listing that follows has the `faults`. */
function restartWithFileFaults(faults) {
  return async (preview) => {
    await setFileFaults(faults)(preview)
    await preview.restartPhone()
  }
}

async function receiveQuickMatch(preview) {
  const { tapById, holdById, endPeriod } = createWatchDriver(preview)
  await tapById('quick-match', 'crown-hint-done')
  await holdById('kickoff')
  await endPeriod()
  await holdById('start-period')
  await endPeriod()
  await holdById('finish')
  await getElement(preview, 'arrived-match').waitFor()
}

function createScene(name, setup, ...steps) {
  return {
    name: `matches-${name}`,
    device: 'phone',
    setup,
    async run(preview) {
      for (const runStep of steps) await runStep(preview)
    },
  }
}

const openCupMatch = openMatch(CUP_MATCH)
const openMatchForm = tapTestId('edit-match')

export const scenes = [
  createScene('list', MATCHES),
  createScene(
    'list-arrived',
    { ...MATCHES, permissions: { heartRate: 'granted', location: 'granted' } },
    receiveQuickMatch,
  ),
  createScene('list-longest', { matches: [LONGEST_MATCH] }),
  createScene('list-free', FREE_MATCHES),
  createScene('list-empty', {}),
  createScene('list-iphone', {}, setWatchStatus({ isSupported: false })),
  createScene(
    'list-watch-help',
    MATCHES,
    setWatchStatus({ isInstalled: false }),
    tapTestId('phone-watch-status'),
  ),
  createScene('list-update-needed', MATCHES, receiveNewerMessage),
  createScene('list-search', MATCHES, searchMatches('harb')),
  createScene('list-search-empty', MATCHES, searchMatches('wanderers')),
  createScene('list-menu', MATCHES, holdTestId(`match-${CUP_MATCH.id}`)),
  createScene(
    'list-delete',
    MATCHES,
    holdTestId(`match-${CUP_MATCH.id}`),
    tapLabel('matches.menu.delete'),
  ),

  createScene('detail', MATCHES, openCupMatch),
  createScene('detail-facts', MATCHES, openCupMatch, scrollToText('matchDetail.facts.edit')),
  createScene('detail-event-menu', MATCHES, openCupMatch, holdTestId('event-first-goal')),
  createScene('detail-shootout', MATCHES, openMatch(SHOOTOUT_MATCH)),
  createScene('detail-abandoned', MATCHES, openMatch(ABANDONED_MATCH)),
  createScene('detail-no-events', MATCHES, openMatch(QUICK_MATCH)),
  createScene('detail-longest', { matches: [LONGEST_MATCH] }, openMatch(LONGEST_MATCH)),
  createScene(
    'detail-free',
    { matches: [QUICK_MATCH], subscription: 'free' },
    openMatch(QUICK_MATCH),
  ),
  createScene('detail-lapsed', MATCHES, openMatch(SHOOTOUT_MATCH), expireSubscription),
  createScene('detail-loading', MATCHES, setFileFaults({ readDelayMs: 60_000 }), openCupMatch),
  createScene('detail-unreadable', MATCHES, setFileFaults({ isReadFailing: true }), openCupMatch),

  createScene('form-goal', MATCHES, openCupMatch, tapTestId('event-first-goal')),
  createScene('form-card', MATCHES, openCupMatch, tapTestId('event-first-card')),
  createScene('form-sub', MATCHES, openCupMatch, tapTestId('event-first-sub')),
  createScene(
    'form-error',
    { matches: [LONGEST_MATCH] },
    openMatch(LONGEST_MATCH),
    tapTestId('add-event'),
    tapLabel('common.actions.save'),
  ),
  createScene('form-match', MATCHES, openMatch(ABANDONED_MATCH), openMatchForm),
  createScene('form-shootout', MATCHES, openMatch(SHOOTOUT_MATCH), tapTestId('shootout-kicks')),

  createScene('stats', SEASON, openStats),
  createScene('stats-charts', SEASON, openStats, scrollToText('common.offences.delayingRestart')),
  createScene(
    'stats-full-season',
    { ...SEASON, settings: { seasonStartMonth: 2 } },
    openStats,
    scrollToText('stats.cautionsByOffence'),
  ),
  createScene(
    'stats-picker',
    { ...MATCHES, settings: { seasonStartMonth: 1 } },
    openStats,
    tapTestId('season-picker'),
  ),
  createScene('stats-loading', SEASON, restartWithFileFaults({ readDelayMs: 60_000 }), openStats),
  createScene(
    'stats-failed',
    SEASON,
    restartWithFileFaults({ isReadFailing: true }),
    openStats,
    scrollToText('stats.failed.title'),
  ),
  createScene('stats-free', FREE_MATCHES, openStats),
  createScene('stats-empty', {}, openStats),
  createScene(
    'stats-empty-season',
    { matches: [QUICK_MATCH], settings: { seasonStartMonth: 1 } },
    openStats,
  ),
]
