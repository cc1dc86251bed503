export default {
  fixture: '%{home} v %{away}',
  quickMatch: 'Quick match',
  empty: {
    title: 'No matches yet — start one on your watch.',
    message: 'Finished matches arrive here by themselves, even if you leave your phone behind.',
    guide: 'How the watch works',
  },
  card: {
    abandoned: 'abandoned',
    onPenalties: 'on penalties',
    cautions: { one: '%{count} caution', other: '%{count} cautions' },
    sendingsOff: { one: '%{count} sending-off', other: '%{count} sendings-off' },
  },
  search: {
    label: 'Search matches',
    placeholder: 'Team, competition or venue',
    clear: 'Clear the search',
    emptyTitle: 'No matches found',
    emptyMessage: 'Try another team, competition or venue.',
  },
  arrived: { title: 'New from your watch', open: 'Open the new match, %{fixture}' },
  locked: {
    title: { one: '%{count} earlier match', other: '%{count} earlier matches' },
    description: 'Subscribe to open your full history',
  },
  menu: { edit: 'Edit match', delete: 'Delete match' },
  deletion: {
    title: 'Delete this match?',
    message:
      '%{fixture} on %{date} will be deleted with its events and workout. This cannot be undone.',
    done: 'Match deleted',
    failed: 'The match could not be deleted. Try again.',
  },
  watch: {
    checking: {
      label: 'Looking for your watch',
      help: 'This takes a moment. Keep Bluetooth on and your watch nearby.',
    },
    connected: {
      label: 'Watch connected',
      help: 'Presets go to your watch as you save them, and matches arrive here as you finish them.',
    },
    unreachable: {
      label: 'Watch out of reach',
      help: 'Your watch works on its own and keeps finished matches. To collect them, turn Bluetooth on and bring it near this phone.',
    },
    notPaired: {
      label: 'No watch paired',
      help: 'Pair a Wear OS watch with this phone, then install Refdial from the Play Store on the watch.',
    },
    notInstalled: {
      label: 'Refdial is not on your watch',
      help: 'Open the Play Store on your watch and install Refdial.',
    },
    unsupported: {
      label: 'No watch app for iPhone yet',
      help: 'Refdial has no Apple Watch app yet: timing a match needs a Wear OS watch and an Android phone. On this iPhone you can import a backup in Settings, then view, edit and share its matches.',
    },
    updateRequired: {
      label: 'Update needed',
      help: 'Your watch has a newer version of Refdial. Update the app on this phone to receive its matches; they stay on the watch until then.',
    },
  },
}
