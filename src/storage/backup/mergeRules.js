/** Returns the backup's settings for the fields that are still at their default on this phone. */
export function getSettingsChanges({ localSettings, backupSettings, defaultSettings }) {
  return Object.fromEntries(
    Object.entries(backupSettings).filter(([key]) => localSettings[key] === defaultSettings[key]),
  )
}

/** A tie keeps the local preset. `localPreset` is undefined when the phone has none. */
export function isBackupPresetNewer(backupPreset, localPreset) {
  return !localPreset || Date.parse(backupPreset.updatedAt) > Date.parse(localPreset.updatedAt)
}

/**
 * Stores a backup's match if the phone has no usable copy or a lower revision, also over a
 * tombstone, and its workout if the phone has no usable one. Resolves to `{ outcome,
 * isWorkoutDamaged }`, where `outcome` is 'added', 'updated' or 'kept'.
 */
export async function mergeMatch(matchFiles, { match, encodedWorkout }) {
  const { id } = match
  const localRevision = matchFiles.getRevision(id)
  const isStored = localRevision !== undefined

  const needsWorkout = Boolean(encodedWorkout) && !(await matchFiles.hasValidWorkout(id))
  const isWorkoutDamaged =
    needsWorkout && !(await matchFiles.writeWorkoutIfValid(id, encodedWorkout))

  if (isStored && (await matchFiles.isDamaged(id))) await matchFiles.quarantineMatch(id)
  else if (isStored && match.revision <= localRevision) return { outcome: 'kept', isWorkoutDamaged }
  await matchFiles.writeMatch(match)
  return { outcome: isStored ? 'updated' : 'added', isWorkoutDamaged }
}

/** A backup's tombstone blocks a later transfer, but never deletes a match that the phone has. */
export async function mergeTombstone(matchFiles, id) {
  if (matchFiles.getRevision(id) !== undefined || matchFiles.hasTombstone(id)) return
  await matchFiles.writeTombstone(id)
}
