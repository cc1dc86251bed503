export default {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  progress: 'Step %{step} of %{total}',
  slides: {
    watch: {
      title: 'Run the match from your wrist',
      message:
        'Install Refdial on your Wear OS watch. It keeps time, counts stoppages and vibrates before the end, even with your phone switched off.',
    },
    presets: {
      title: 'Prepare before matchday',
      message:
        'Set the format, kits and squads once in a preset. It is on your watch when you get to the ground.',
    },
    report: {
      title: 'Walk off with the report done',
      message:
        'With a subscription, every goal and card from your watch goes into an A4 report, ready to sign and send.',
    },
    privacy: {
      title: 'Your season stays yours',
      message:
        'No account and no server. Matches, heart rate and routes stay on your watch and phone.',
    },
  },
}
