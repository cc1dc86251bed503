import { VIBRATION_PATTERNS } from '../../../../src/match'

const PATTERN_GAP_MS = 600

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

/** Plays the patterns of `kinds`, keys of VIBRATION_PATTERNS, now and in order. */
export function vibrate(...kinds) {
  return (_dispatch, _getState, { alerts }) => {
    // One call, because the device cancels a vibration when it starts another.
    const pattern = kinds.flatMap((kind) => [PATTERN_GAP_MS, ...VIBRATION_PATTERNS[kind]]).slice(1)
    tryDeviceCall(() => alerts.vibrate({ kind: kinds.join('+'), pattern }))
  }
}
