const COMMIT_DELAY_MS = 1000
const GOAL_COMMIT_DELAY_MS = 2000

const TRANSITIONS = {
  none: { up: 'togglePause', back: 'undo' },
  togglePause: { up: 'togglePause', back: 'homeGoal' },
  undo: { up: 'cancelUndo', back: 'undo' },
  cancelUndo: { up: 'cancelUndo', back: 'cancelUndo' },
  homeGoal: { up: 'awayGoal', back: 'awayGoal' },
  awayGoal: { up: 'cancelGoal', back: 'cancelGoal' },
  cancelGoal: { up: 'cancelGoal', back: 'cancelGoal' },
}

/** The goal picker's selection for each of its gestures. */
export const GOAL_SELECTIONS = { homeGoal: 'home', awayGoal: 'away', cancelGoal: 'cancel' }

/** Returns the gesture after a turn. `gesture` is null when none is pending. */
export function getNextGesture(gesture, direction) {
  return TRANSITIONS[gesture ?? 'none'][direction]
}

export function getCommitDelayMs(gesture) {
  return gesture in GOAL_SELECTIONS ? GOAL_COMMIT_DELAY_MS : COMMIT_DELAY_MS
}
