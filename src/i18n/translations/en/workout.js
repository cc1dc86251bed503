export default {
  unreadable: {
    title: 'The workout could not be opened',
    message: 'The score and events of this match are not affected.',
  },
  empty: {
    title: 'No workout recorded',
    message: 'Your watch sent no heart rate or route with this match.',
  },
  totals: {
    distance: 'Distance',
    sprints: 'Sprints',
    topSpeed: { km: 'Top km/h', mi: 'Top mph' },
  },
  heartRate: {
    title: 'Heart rate',
    summary: 'avg %{average} · max %{max} bpm',
    description:
      'Heart rate during the match. Average %{average} beats per minute, maximum %{max}.',
    halfTime: 'HT',
  },
  healthAccessOff: {
    title: 'Health access off',
    message:
      'You give this permission on your watch. In its settings, allow Refdial to use sensors before your next match.',
    openSettings: 'Open settings',
  },
  noHeartRate: {
    title: 'No heart rate recorded',
    message: 'The watch found no pulse. Next time, wear it snugly, just above the wrist bone.',
  },
  zones: {
    title: 'Distance by speed',
    names: { walk: 'Walk', jog: 'Jog', run: 'Run', sprint: 'Sprint' },
    below: 'under %{max} %{unit}',
    between: '%{min}–%{max} %{unit}',
    above: 'over %{min} %{unit}',
    units: { km: 'km/h', mi: 'mph' },
  },
}
