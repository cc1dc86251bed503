export default {
  error: {
    unreadable: {
      title: 'Your data could not be opened',
      message:
        'Nothing has been deleted. Try again. If this keeps happening, restart the phone and check that it has free space.',
    },
    damaged: {
      title: 'Some saved data is damaged',
      message:
        'Your matches are safe. You can carry on without the items below, then import a backup in Settings.',
    },
    newer: {
      title: 'Update Refdial',
      message:
        'The items below were saved by a newer version of Refdial. Update the app to open them. Nothing has been deleted.',
    },
    continue: 'Continue without them',
    confirmTitle: 'Continue without them?',
    confirmMessage: 'These items will be reset. Your matches are not affected.',
    confirm: 'Continue',
    continueFailed: 'That did not work. Free up some space on the phone and try again.',
  },
  slices: {
    settings: 'Settings',
    presets: 'Presets and squads',
    entitlement: 'Subscription status',
    replays: 'Replay videos',
    watch: 'Watch status',
  },
  notice: {
    diskFull:
      'The phone is full, so your latest changes may not be saved. Free up some space, then try again. Your watch keeps new matches until then.',
    failed:
      'Your latest changes may not be saved. Try again, and restart the phone if it keeps failing. Your watch keeps new matches until then.',
    incomplete: 'Your earlier matches could not be loaded. Nothing has been deleted.',
    retrySucceeded: 'Everything is working again',
    retryFailed: 'Still not working. Free up some space or restart the phone.',
    damaged: {
      one: '%{count} match is damaged and cannot be opened. Import a backup in Settings to bring it back. Your other matches are not affected.',
      other:
        '%{count} matches are damaged and cannot be opened. Import a backup in Settings to bring them back. Your other matches are not affected.',
    },
    remove: 'Remove from list',
    removeTitle: 'Remove damaged matches?',
    removeMessage: 'You can still bring them back later from a backup.',
  },
}
