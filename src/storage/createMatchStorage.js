import { createMatchFiles } from './matchFiles'
import { createSerialQueue } from './persistence'
import { createSummaryRows } from './summaryRows'

/** Returns the match files, their summary cache, and the queue that serializes access to both. */
export function createMatchStorage(services) {
  return {
    matchFiles: createMatchFiles(services),
    summaryRows: createSummaryRows(services.keyValueStorage),
    enqueue: createSerialQueue(),
  }
}
