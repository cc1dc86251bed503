export default {
  period: 'Part of the match',
  wholeMatch: 'Match',
  flip: 'Flip the pitch',
  description:
    'Heatmap of your movement. Time in the left third %{left}, in the middle %{middle}, in the right third %{right}.',
  legend: { less: 'Less time', more: 'More time' },
  percentage: '%{value}%',
  thirds: { left: 'Left third', middle: 'Middle', right: 'Right third' },
  estimate: 'The pitch is estimated from your route. Flip it if the ends are the wrong way round.',
  emptyPeriod: 'No route recorded in this period',
  noRoute: {
    title: 'No route recorded',
    accessOff:
      'Location access is off on your watch. In its settings, allow Refdial to use location before your next match.',
    noSignal: 'The watch could not follow your position. GPS needs a clear view of the sky.',
  },
}
