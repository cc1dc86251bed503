import {
  buildEvent,
  buildKicks,
  buildMatch,
  buildPeriod,
  buildPresetSnapshot,
} from './matchBuilders'

const NAMES = {
  home: {
    4: 'Tom Ashworth',
    5: 'Luca Marchetti',
    7: 'Sam Reid',
    8: 'Jonas Berg',
    9: 'Daniel Okafor',
    11: 'Yusuf Kaya',
    14: 'Petr Novak',
    15: 'Owen Price',
  },
  away: {
    3: 'Callum Doyle',
    4: 'Felix Brandt',
    6: 'Idris Bello',
    8: 'Marc Lefèvre',
    10: 'Rui Silva',
    12: 'Ben Hartley',
    16: 'Kofi Mensah',
  },
}
const SQUAD = Object.entries(NAMES).flatMap(([side, names]) =>
  Object.entries(names).map(([number, name]) => ({ side, number: Number(number), name })),
)
const LONGEST_NAME = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen'

/** `minute` is 1 to 90. */
function buildPlayerEvent(minute, side, playerNumber, overrides = {}) {
  return buildEvent({
    periodIndex: Math.floor((minute - 1) / 45),
    clockSec: ((minute - 1) % 45) * 60,
    side,
    playerNumber,
    playerName: NAMES[side][playerNumber] ?? null,
    playerInName: NAMES[side][overrides.playerInNumber] ?? null,
    ...overrides,
  })
}

function buildReportMatch(overrides) {
  return buildMatch({
    presetSnapshot: buildPresetSnapshot({ squad: SQUAD }),
    venue: 'Mill Lane',
    refereeName: 'Alex Morgan',
    ...overrides,
  })
}

export const GOALLESS_MATCH = buildReportMatch()

export const NORMAL_MATCH = buildReportMatch({
  assistantNames: ['Priya Shah', 'Chris Walker'],
  notes: 'Kick-off was delayed by ten minutes while the north goal net was repaired.',
  events: [
    buildPlayerEvent(12, 'home', 9),
    buildPlayerEvent(27, 'away', 4, { type: 'yellow', offence: 'delayingRestart' }),
    buildPlayerEvent(33, 'away', 10, { isPenalty: true }),
    buildPlayerEvent(39, 'home', 5, { type: 'yellow', offence: 'unsportingBehaviour' }),
    buildPlayerEvent(45, 'home', 7, { clockSec: 2770 }),
    buildPlayerEvent(45, 'away', 8, { type: 'sub', playerInNumber: 12, matchPhase: 'break' }),
    buildPlayerEvent(55, 'home', 8, { type: 'sinBin', offence: 'dissent' }),
    buildPlayerEvent(61, 'home', 7, { type: 'sub', playerInNumber: 14 }),
    buildPlayerEvent(74, 'away', 4, { type: 'yellow', offence: 'unsportingBehaviour' }),
    buildPlayerEvent(78, 'away', 10, { type: 'sub', playerInNumber: 16 }),
    buildPlayerEvent(82, 'home', 9, { type: 'sub', playerInNumber: 15 }),
    buildPlayerEvent(88, 'away', 3, { isOwnGoal: true }),
  ],
})

/** NORMAL_MATCH with 12 more events: 6 goals, 8 cards and 10 substitutions in all. */
export const BUSY_MATCH = {
  ...NORMAL_MATCH,
  awayScore: 3,
  events: [
    ...NORMAL_MATCH.events,
    ...[50, 70].map((minute) => buildPlayerEvent(minute, 'away', 6)),
    ...[
      ['home', 4],
      ['home', 11],
      ['away', 3],
      ['away', 6],
    ].map(([side, number]) =>
      buildPlayerEvent(65, side, number, { type: 'yellow', offence: 'persistentOffences' }),
    ),
    ...['home', 'away'].flatMap((side) =>
      [17, 18, 19].map((playerInNumber) =>
        buildPlayerEvent(85, side, playerInNumber + 3, { type: 'sub', playerInNumber }),
      ),
    ),
  ],
}

export const SHOOTOUT_MATCH = buildReportMatch({
  periods: [0, 1, 2, 3].map((index) => buildPeriod(index)),
  events: [
    buildPlayerEvent(20, 'home', 11),
    buildPlayerEvent(67, 'away', 6),
    buildPlayerEvent(70, 'home', null, {
      type: 'yellow',
      recipientType: 'official',
      playerName: 'Graham Holt',
      offence: 'dissent',
    }),
    buildPlayerEvent(104, 'away', 3, { type: 'red', offence: 'seriousFoulPlay' }),
  ],
  kicks: buildKicks('11 01 11 10 11 10').map((kick, index) => ({
    ...kick,
    playerNumber: [9, 10, 7, 6, 11, 8, 8, 4, 5, 2][index] ?? null,
  })),
})

export const ABANDONED_MATCH = buildReportMatch({
  events: [
    buildPlayerEvent(18, 'away', 10),
    buildPlayerEvent(31, 'home', 4, { type: 'yellow' }),
    buildPlayerEvent(52, 'away', null, { type: 'red' }),
  ],
  abandonment: { periodIndex: 1, clockSec: 1300, matchPhase: 'play', reason: 'Floodlight failure' },
})

export const UNRECORDED_MATCH = buildMatch({
  competition: '',
  isScoreRecorded: false,
  presetSnapshot: buildPresetSnapshot({ homeName: '', awayName: '' }),
})

export const LONGEST_MATCH = buildReportMatch({
  competition: 'North Gloucestershire and District Sunday Morning Football League, Division Two',
  refereeName: LONGEST_NAME,
  presetSnapshot: buildPresetSnapshot({
    homeName: 'Borussia Mönchengladbach Altherrenmannschaft Zweite Auswahl',
    awayName: 'Wolverhampton Wanderers Community Foundation Development XI',
  }),
  events: Array.from({ length: 60 }, (_, index) =>
    buildPlayerEvent(1 + Math.floor(index * 1.5), index % 3 === 0 ? 'away' : 'home', index + 1, {
      type: ['goal', 'yellow', 'yellow', 'sub'][index % 4],
      offence: index % 4 === 1 ? 'enteringWithoutPermission' : null,
      playerName: index % 5 === 0 ? LONGEST_NAME : `Player ${index + 1}`,
      playerInNumber: index % 4 === 3 ? index + 30 : null,
    }),
  ),
})
