import { buildEvent, buildMatch, buildPresetSnapshot } from './matchBuilders'

const SCORER_NAMES = [
  'Maximilian Oberhauser-Featherstonehaugh',
  'Rui Silva',
  'Tom Reid',
  'Chukwuemeka Okafor',
  'Jan Nowak',
  'Ali Kaya',
]

/** A 12–5 win with the longest texts, and more scorers than the card lists. */
export const HIGH_SCORING_MATCH = buildMatch({
  competition: 'North Gloucestershire and District Sunday Morning Football League, Division Two',
  venue: 'King George V Memorial Playing Fields, Upper Slaughter, Pitch 3',
  presetSnapshot: buildPresetSnapshot({
    homeName: 'Borussia Mönchengladbach Supporters Club Veterans Second XI',
    awayName: 'Wolverhampton Wanderers Reserves',
    homeColors: ['#111111'],
    awayColors: ['#FFD60A', '#111111'],
  }),
  events: Array.from({ length: 17 }, (_, index) =>
    buildEvent({
      periodIndex: Math.floor(index / 9),
      clockSec: 120 + 330 * (index % 9),
      side: index % 3 === 2 ? 'away' : 'home',
      playerNumber: 2 + (index % 6),
      playerName: SCORER_NAMES[index % 6],
      isPenalty: index % 7 === 1,
    }),
  ),
})
