import { VIBRATION_PATTERNS } from '../../../../src/match'

/**
 * Calls a device service whose failure must not stop the match. Resolves to its result, or to null
 * if it throws or rejects.
 */
export async function tryDeviceCall(call) {
  try {
    return await call()
  } catch {
    return null
  }
}

/** Plays the pattern of `kind`, a key of VIBRATION_PATTERNS, now. */
export function vibrate(kind) {
  return (_dispatch, _getState, { alerts }) => {
    tryDeviceCall(() => alerts.vibrate({ kind, pattern: VIBRATION_PATTERNS[kind] }))
  }
}
