export default {
  teams: 'Teams',
  teamNames: { home: 'Home team', away: 'Away team' },
  competition: 'Competition',
  reason: 'Reason for abandoning',
  notes: 'Notes',
  notesHint: 'Notes appear on the match report',
  shootout: {
    title: 'Penalty shoot-out',
    firstSide: 'Who kicked first?',
    hint: 'Tap a result to change it. Shirt numbers are optional.',
    kick: 'Kick %{number}, %{team}',
    number: 'No.',
    scored: 'Scored',
    missed: 'Missed',
    add: 'Add a kick',
    removeLast: 'Remove the last kick',
    winner: '%{score}: %{team} win the shoot-out',
    undecided: '%{score}: not decided yet',
    decidedEarlier:
      'The shoot-out is decided at kick %{kickCount}. Change a result or remove the kicks after it.',
  },
}
