export default {
  title: 'Watch guide',
  touch: {
    title: 'Touch',
    pause: {
      title: 'Hold the clock',
      text: 'Pauses or resumes. The stoppage clock runs while you are paused and becomes the added time.',
    },
    event: { title: 'Tap a team', text: 'Records a goal, card, sin bin or substitution.' },
    end: {
      title: 'Hold the flag',
      text: 'Ends the period. Before added time, the flag is in Controls.',
    },
    lock: {
      title: 'Lock in the rain',
      text: 'Lock, in Controls, ignores touches. The crown and vibrations keep working.',
    },
  },
  crown: {
    title: 'Crown, for subscribers',
    pause: { title: 'Turn up', text: 'Pauses or resumes.' },
    undo: { title: 'Turn back', text: 'Undoes the last event, within 2 minutes.' },
    goal: {
      title: 'Turn up, then back',
      text: 'Goal for the home team. Turn again for the away team, once more to cancel. Let go to save.',
    },
  },
  vibrations: {
    title: 'Vibrations',
    pulses: { one: '%{count} pulse', other: '%{count} pulses' },
    kinds: {
      periodWarning: '1 minute to go',
      periodEnd: 'End of normal time',
      addedTimeWarning: '30 seconds of added time left',
      addedTimeEnd: 'Added time is up',
      breakEnd: 'End of the break',
      sinBinEnd: 'Player may return',
      secondCaution: 'Second caution',
      pauseReminder: 'Still paused',
    },
  },
}
