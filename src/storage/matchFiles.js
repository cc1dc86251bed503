import { matchSchema } from '../schemas'
import { decodeWorkout, isValidEncodedWorkout } from '../workout'
import { isDataError, applyReadTimeout } from './persistence'
import { createVersionedFiles, tryDeleteFile } from './versionedFiles'

const RECORD_DIRECTORY = 'matches/records'
const WORKOUT_DIRECTORY = 'matches/workouts'
const TOMBSTONE_DIRECTORY = 'matches/tombstones'
const DAMAGED_DIRECTORY = 'matches/damaged'

/**
 * The files that are the source of truth for matches. Call `scan` first, and run one method at a
 * time. The order of the writes in each method leaves a valid state after any one of them.
 */
export function createMatchFiles({ files, clock }) {
  const records = createVersionedFiles(files, RECORD_DIRECTORY, { schema: matchSchema })
  const workouts = createVersionedFiles(files, WORKOUT_DIRECTORY)
  let revisions = new Map()
  let workoutIds = new Set()
  let tombstoneIds = new Set()

  const getEntry = (id) => ({ id, revision: revisions.get(id) })

  function quarantineRecord(entry) {
    const name = `${entry.id}.${entry.revision}.${clock.getWallMs()}.json`
    return files.moveFile(records.getPath(entry), `${DAMAGED_DIRECTORY}/${name}`)
  }

  async function isDamaged(entry) {
    try {
      await records.read(entry)
      return false
    } catch (error) {
      if (isDataError(error)) return true
      throw error
    }
  }

  // Two revisions remain when an edit was interrupted. A power failure can also empty the newer.
  async function resolveRevisions(id, firstRevision, secondRevision) {
    const older = { id, revision: Math.min(firstRevision, secondRevision) }
    const newer = { id, revision: Math.max(firstRevision, secondRevision) }
    if (await isDamaged(newer)) {
      await quarantineRecord(newer)
      return older.revision
    }
    await tryDeleteFile(files, records.getPath(older))
    return newer.revision
  }

  async function readEncodedWorkout(id) {
    return workoutIds.has(id) ? workouts.read({ id }) : null
  }

  async function writeTombstone(id) {
    await files.writeText(`${TOMBSTONE_DIRECTORY}/${id}`, '')
    tombstoneIds.add(id)
  }

  return {
    getIds: () => [...revisions.keys()],
    getTombstoneIds: () => [...tombstoneIds],
    /** Returns undefined when the match has no record. */
    getRevision: (id) => revisions.get(id),
    hasTombstone: (id) => tombstoneIds.has(id),
    isDamaged: (id) => isDamaged(getEntry(id)),
    writeTombstone,

    /** Lists the directories and completes interrupted edits and deletions. */
    async scan() {
      tombstoneIds = new Set(await applyReadTimeout(files.listFiles(TOMBSTONE_DIRECTORY)))
      workoutIds = new Set()
      revisions = new Map()
      for (const entry of await workouts.scan()) {
        if (tombstoneIds.has(entry.id)) await tryDeleteFile(files, workouts.getPath(entry))
        else workoutIds.add(entry.id)
      }
      for (const entry of await records.scan()) {
        const { id, revision } = entry
        if (tombstoneIds.has(id)) await tryDeleteFile(files, records.getPath(entry))
        else if (!revisions.has(id)) revisions.set(id, revision)
        else revisions.set(id, await resolveRevisions(id, revisions.get(id), revision))
      }
    },

    async readMatch(id) {
      if (!revisions.has(id)) throw new Error(`No match is stored with id ${id}`)
      return records.read(getEntry(id))
    },

    /**
     * Resolves to null for a damaged record, and also after an I/O error, which can be permanent
     * for one file and must not block the others. Rejects on a timeout.
     */
    async tryReadMatch(id) {
      try {
        return await records.read(getEntry(id))
      } catch (error) {
        if (error.code === 'timeout') throw error
        return null
      }
    },

    /** `match.revision` must be higher than the stored one. Removes the match's tombstone. */
    async writeMatch(match) {
      const { id, revision } = match
      const previousEntry = getEntry(id)
      await records.write(match, match)
      if (tombstoneIds.has(id)) {
        await files.deleteFile(`${TOMBSTONE_DIRECTORY}/${id}`)
        tombstoneIds.delete(id)
      }
      revisions.set(id, revision)
      if (previousEntry.revision !== undefined) {
        await tryDeleteFile(files, records.getPath(previousEntry))
      }
    },

    async deleteMatch(id) {
      await writeTombstone(id)
      if (workoutIds.delete(id)) await tryDeleteFile(files, workouts.getPath({ id }))
      if (revisions.has(id)) await tryDeleteFile(files, records.getPath(getEntry(id)))
      revisions.delete(id)
    },

    /** Keeps the bytes and leaves no tombstone, so that a resend can restore the match. */
    async quarantineMatch(id) {
      if (revisions.has(id)) await quarantineRecord(getEntry(id))
      revisions.delete(id)
    },

    readEncodedWorkout,

    /** Resolves to the WorkoutSummary, or to null when the match has none. */
    async readWorkout(id) {
      return workoutIds.has(id) ? decodeWorkout(await readEncodedWorkout(id)) : null
    },

    async hasValidWorkout(id) {
      try {
        return isValidEncodedWorkout(await readEncodedWorkout(id))
      } catch (error) {
        if (isDataError(error)) return false
        throw error
      }
    },

    /** Resolves to whether `encodedWorkout` was valid, and therefore written. */
    async writeWorkoutIfValid(id, encodedWorkout) {
      if (!isValidEncodedWorkout(encodedWorkout)) return false
      await workouts.write({ id }, encodedWorkout)
      workoutIds.add(id)
      return true
    },
  }
}
