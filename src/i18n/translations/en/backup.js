export default {
  title: 'Backup',
  export: 'Export a backup',
  exportDescription: 'Matches, workouts, presets and settings',
  import: 'Import a backup',
  importDescription: 'Adds to what is on this phone. Files up to %{size} GB.',
  shareTitle: 'Save your Refdial backup',
  steps: {
    exporting: 'Creating your backup',
    checking: 'Checking the backup',
    importing: 'Importing the backup',
  },
  percent: '%{value}%',
  keepOpen: 'Keep Refdial open until this finishes.',
  importedTitle: 'Backup imported',
  incompleteTitle: 'Some items were left out',
  incompleteMessage: 'The backup has everything except the damaged items below.',
  counts: {
    addedCount: 'Matches added',
    updatedCount: 'Matches updated',
    keptCount: 'Matches already here',
    presetCount: 'Presets added or updated',
    skippedMatchCount: 'Damaged matches left out',
    skippedWorkoutCount: 'Damaged workouts left out',
  },
  exportFailedTitle: 'Backup not created',
  exportErrors: {
    diskFull: 'The phone does not have room for the backup. Free up some space and try again.',
    failed:
      'The backup could not be created. Try again, and restart the phone if it keeps failing.',
  },
  importFailedTitle: 'Backup not imported',
  importErrors: {
    foreign:
      'This file is not a Refdial backup. Choose a file whose name starts with “refdial-backup”. Nothing was changed.',
    truncated:
      'This backup is incomplete: the end of the file is missing. Download or export it again. Nothing was changed.',
    damaged:
      'This backup is damaged at line %{line}. Export it again or choose another copy. Nothing was changed.',
    newer:
      'This backup comes from a newer version of Refdial. Update the app, then import it again. Nothing was changed.',
    tooLarge: 'This file is larger than the %{size} GB limit for a backup. Nothing was changed.',
    diskFull:
      'The phone ran out of space before the import finished. Free up some space and import the file again. Nothing was lost.',
    failed: 'The import did not finish. Import the file again. Nothing was lost.',
  },
  importStopped: 'Import stopped. Import the file again to finish.',
}
