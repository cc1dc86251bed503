export default {
  title: 'Social card',
  preview: 'Preview of the card',
  share: 'Share card',
  options: {
    score: 'Show the score',
    scoreHint: 'Turn this off for youth matches',
    names: 'Show the scorers’ names',
    namesHint: 'Anyone who sees the card can read them',
  },
  privacy: 'The card never shows coordinates or your heart rate.',
  figures: {
    distance: 'Covered',
    sprints: 'Sprints',
    cards: 'Cards',
    format: 'Format',
    teamSize: 'Players a side',
  },
  moreGoals: { one: '+%{count} more goal', other: '+%{count} more goals' },
  workoutFailed: 'Your workout could not be read, so the card has no heatmap.',
  captureFailed: 'The card could not be created. Free up some space on the phone and try again.',
  shareFailed: 'The card could not be shared. Try again.',
  locked: {
    title: 'Cards need a subscription',
    message: 'Subscribe to share any match as a picture, with the result and your heatmap.',
  },
}
