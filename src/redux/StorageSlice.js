import { selectSliceWriteFailure } from '../storage'
import { selectMatchWriteFailure } from './MatchesSlice'
import { commitMatchChanges, runMatchTask } from './matchIndex'

// The slice itself is shared with the watch.
export { quarantineDamagedSlices, selectLoadFailure, selectStorageStatus } from '../storage'

const PROBE_PATH = 'write-probe.tmp'
// About the size of one match with its workout.
const PROBE_LENGTH = 200_000

/** Returns null, 'diskFull' or 'failed'. */
export const selectWriteFailure = (state) =>
  selectSliceWriteFailure(state) ?? selectMatchWriteFailure(state)

/**
 * Repeats the failed reads and writes of the store, and resolves to whether storage works again. A
 * match that could not be stored is not held in memory, so a probe file stands in for its write.
 */
export function retryStorage() {
  return async (dispatch, getState, { files, flushStorage }) => {
    try {
      await flushStorage()
      await dispatch(
        runMatchTask(async () => {
          try {
            await files.writeText(PROBE_PATH, ' '.repeat(PROBE_LENGTH))
          } finally {
            await files.deleteFile(PROBE_PATH)
          }
          await dispatch(commitMatchChanges({}))
        }),
      )
    } catch {
      return false
    }
    return selectWriteFailure(getState()) === null
  }
}
