import { createSerialQueue, isDataError } from '../../../src/storage/persistence'
import { createVersionedFiles, tryDeleteFile } from '../../../src/storage/versionedFiles'

const MAX_WORKOUT_READ_ATTEMPTS = 3

/**
 * The files of the finished matches that the phone has not acknowledged. A match is in the queue
 * exactly while its match file exists, so that file is written last and deleted first. The workout
 * has its own file, so that damage to it cannot affect the match.
 */
export function createQueueFiles(files) {
  const matchFiles = createVersionedFiles(files, 'queue/matches')
  const workoutFiles = createVersionedFiles(files, 'queue/workouts')
  const enqueue = createSerialQueue()
  const storedIds = new Set()
  const failedReadCounts = new Map()

  const deleteWorkout = (id) => tryDeleteFile(files, workoutFiles.getPath({ id }))

  /** Resolves to whether the file was moved. After an I/O error it stays, since a retry can succeed. */
  async function quarantineIfDamaged(id) {
    const isDamaged = await matchFiles.read({ id }).then(
      () => false,
      (error) => error.code === 'damaged',
    )
    if (isDamaged) await files.moveFile(matchFiles.getPath({ id }), `damaged/match.${id}.json`)
    return isDamaged
  }

  async function scan() {
    const damagedIds = []
    storedIds.clear()
    for (const { id } of await matchFiles.scan()) {
      if (await quarantineIfDamaged(id).catch(() => false)) damagedIds.push(id)
      else storedIds.add(id)
    }
    for (const { id } of await workoutFiles.scan()) {
      if (!storedIds.has(id)) await deleteWorkout(id)
    }
    return { storedIds: [...storedIds], damagedIds }
  }

  async function writeMatch({ match, encodedWorkout }) {
    const { id } = match
    if (storedIds.has(id)) return
    await workoutFiles.write({ id }, encodedWorkout ?? null)
    await matchFiles.write({ id }, match)
    storedIds.add(id)
  }

  async function deleteMatch(id) {
    await matchFiles.delete({ id })
    storedIds.delete(id)
    failedReadCounts.delete(id)
    await deleteWorkout(id)
  }

  // A match sent without its workout loses it permanently, so a read error is retried first.
  async function readWorkout(id) {
    try {
      return await workoutFiles.read({ id })
    } catch (error) {
      const failedReadCount = (failedReadCounts.get(id) ?? 0) + 1
      failedReadCounts.set(id, failedReadCount)
      if (isDataError(error) || failedReadCount >= MAX_WORKOUT_READ_ATTEMPTS) return null
      throw error
    }
  }

  async function readMatch(id) {
    const match = await matchFiles.read({ id })
    return { match, encodedWorkout: await readWorkout(id) }
  }

  return {
    /**
     * Resolves to `{ storedIds, damagedIds }`. Deletes what interrupted writes left, and moves the
     * damaged match files to damaged/.
     */
    scan: () => enqueue(scan),
    /** Keeps the existing files when the match is already stored. */
    writeMatch: (delivery) => enqueue(() => writeMatch(delivery)),
    deleteMatch: (id) => enqueue(() => deleteMatch(id)),
    readMatch,
  }
}
