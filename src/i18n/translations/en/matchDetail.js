export default {
  header: {
    versus: 'v',
    halfTime: 'Half-time %{score}',
    penalties: '%{score} on penalties',
    abandoned: 'Abandoned',
  },
  tabs: { events: 'Events', workout: 'Workout', map: 'Map' },
  exports: { report: 'Report PDF', card: 'Card', replay: 'Replay' },
  breaks: {
    half1: 'Half-time',
    half2: 'End of normal time',
    quarter1: 'End of 1st quarter',
    quarter2: 'Half-time',
    quarter3: 'End of 3rd quarter',
    quarter4: 'End of normal time',
    extra1: 'Half-time in extra time',
    extra2: 'End of extra time',
  },
  events: {
    add: 'Add event',
    emptyTitle: 'No events recorded',
    emptyMessage: 'Add the goals, cards and substitutions here, and the score follows.',
    fullTime: 'Full time',
    abandonedAt: 'Abandoned at %{minute}',
    phases: { break: 'Break', shootout: 'Pens', fullTime: 'FT' },
    playerNumber: 'No. %{number}',
    replaces: 'for %{player}',
    off: '%{player} off',
    markPenalty: 'Mark as a penalty',
    unmarkPenalty: 'Mark as not a penalty',
  },
  facts: {
    title: 'Match details',
    date: 'Date',
    kickoff: 'Kick-off',
    venue: 'Venue',
    tossWinner: 'Won the toss',
    withAddedTime: '%{duration} · %{addedMin} min added',
    edit: 'Edit details and notes',
  },
  locked: {
    title: 'See the whole match',
    message:
      'Subscribe for every past match, with its events, workout, heatmap and a report ready to sign.',
    action: 'See plans',
  },
  unreadable: {
    title: 'This match could not be opened',
    message:
      'Its file is damaged or could not be read. Your other matches are safe. If you have a backup, delete this match and import the backup in Settings.',
  },
}
