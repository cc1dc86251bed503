export default {
  season: 'Season',
  seasonPicker: 'Season %{season}. Choose a season',
  monthSoFar: '%{month} so far',
  perMatch: 'Average per match',
  matches: 'Matches',
  minutes: 'Minutes',
  covered: 'Covered',
  goals: 'Goals',
  cards: 'Cards',
  cautions: 'Cautions',
  sendingsOff: 'Sent off',
  sinBins: 'Sin bins',
  officialCards: 'Cards for team officials',
  unrecordedNote: {
    one: 'Goal and card averages leave out %{count} match with no recorded score.',
    other: 'Goal and card averages leave out %{count} matches with no recorded score.',
  },
  matchesByMonth: 'Matches by month',
  monthMatches: { one: '%{month}: %{count} match', other: '%{month}: %{count} matches' },
  cautionsByOffence: 'Cautions by offence',
  empty: {
    title: 'Your season starts here',
    message: 'Finish a match on your watch, and your totals for the month and season appear here.',
  },
  emptySeason: {
    title: 'No matches this season yet',
    message: 'Choose another season at the top, or start a match on your watch.',
  },
  locked: {
    title: 'Know your season',
    message:
      'Subscribe to see goals, cards and distance per match, your matches by month and your cautions by offence.',
  },
  failed: {
    title: 'Your stats could not be loaded',
    message: 'Some matches could not be read, so the totals would be wrong. Nothing was deleted.',
  },
}
