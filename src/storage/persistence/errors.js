// The messages of Android's files (ENOSPC) and SQLite, and of iOS (Cocoa error 640).
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|out of space|enough space|Code=640/i

export function createCodedError(code, message, cause) {
  return Object.assign(new Error(message), { code, cause })
}

/** Returns whether the bytes were read but cannot be used, so that a retry cannot succeed. */
export function isDataError(error) {
  return error.code === 'damaged' || error.code === 'newer'
}

/** Returns 'diskFull' or 'failed'. */
export function getWriteFailure(error) {
  return DISK_FULL_PATTERN.test(error.message) ? 'diskFull' : 'failed'
}
