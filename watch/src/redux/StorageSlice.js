import { selectSliceWriteFailure } from '../../../src/storage/persistence'

export {
  quarantineDamagedSlices,
  selectLoadFailure,
  selectStorageStatus,
} from '../../../src/storage/persistence'

/** Returns whether the latest state is not stored. It clears with the next successful write. */
export const selectHasWriteFailed = (state) => selectSliceWriteFailure(state) !== null
