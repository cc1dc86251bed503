import { applyMatchEdit, summarizeMatch } from '../match'
import { matchSchema } from '../schemas'
import { getWriteFailure, isDataError } from '../storage'
import { matchesSlice, selectDamagedMatchIds, selectMatchRecord } from './MatchesSlice'
import { commitMatchChanges, runMatchTask } from './matchIndex'
import { deleteReplay } from './ReplaysSlice'

const { matchLoaded, damageDetected, writeSettled } = matchesSlice.actions

function readMatch(matchFiles, id) {
  return async (dispatch, getState) => {
    const cachedMatch = selectMatchRecord(getState(), id)
    if (cachedMatch) return cachedMatch
    try {
      return dispatch(matchLoaded(await matchFiles.readMatch(id))).payload
    } catch (error) {
      if (isDataError(error)) dispatch(damageDetected(id))
      throw error
    }
  }
}

function reportWriteFailure(write) {
  return async (dispatch) => {
    try {
      await write()
    } catch (error) {
      dispatch(writeSettled(getWriteFailure(error)))
      throw error
    }
  }
}

/** Resolves to the match. Rejects with code 'damaged' or 'newer' when its file is unusable. */
export function loadMatch(id) {
  return async (dispatch, getState) =>
    selectMatchRecord(getState(), id) ??
    dispatch(runMatchTask((matchFiles) => dispatch(readMatch(matchFiles, id))))
}

/**
 * Resolves to the edited match once it is stored. `changes` is an object, or a function from the
 * match, with every earlier edit applied, to an object.
 */
export function editMatch(id, changes) {
  return (dispatch) =>
    dispatch(
      runMatchTask(async (matchFiles) => {
        const match = await dispatch(readMatch(matchFiles, id))
        const fields = typeof changes === 'function' ? changes(match) : changes
        const editedMatch = matchSchema.parse(applyMatchEdit(match, fields))
        const summaries = [summarizeMatch(editedMatch)]
        await dispatch(reportWriteFailure(() => matchFiles.writeMatch(editedMatch)))
        await dispatch(commitMatchChanges({ summaries, records: [editedMatch] }))
        return editedMatch
      }),
    )
}

/** Deletes the match, its workout and its replay, and leaves a tombstone. */
export function deleteMatch(id) {
  return (dispatch) =>
    dispatch(
      runMatchTask(async (matchFiles) => {
        await dispatch(reportWriteFailure(() => matchFiles.deleteMatch(id)))
        await dispatch(deleteReplay(id))
        await dispatch(commitMatchChanges({ removedIds: [id] }))
      }),
    )
}

/** Resolves to the WorkoutSummary, or to null when the match has none. */
export function loadWorkout(id) {
  return runMatchTask((matchFiles) => matchFiles.readWorkout(id))
}

/**
 * Stores a match from the watch and resolves to `{ isNew }` once it is durable. A deleted match and
 * a duplicate change nothing, unless the stored record is damaged. A damaged workout is dropped.
 */
export function receiveMatch({ match: receivedMatch, encodedWorkout }) {
  return (dispatch) =>
    dispatch(
      runMatchTask(async (matchFiles) => {
        const match = matchSchema.parse(receivedMatch)
        const { id } = match
        const summaries = [summarizeMatch(match)]
        const isStored = matchFiles.getRevision(id) !== undefined
        if (matchFiles.hasTombstone(id) || (isStored && !(await matchFiles.isDamaged(id)))) {
          return { isNew: false }
        }
        await dispatch(
          reportWriteFailure(async () => {
            if (isStored) await matchFiles.quarantineMatch(id)
            // The record is written last, because its presence marks the match as stored.
            await matchFiles.writeWorkoutIfValid(id, encodedWorkout)
            await matchFiles.writeMatch(match)
          }),
        )
        await dispatch(commitMatchChanges({ summaries }))
        return { isNew: true }
      }),
    )
}

/** Moves the files of the damaged matches out of the list. One that can now be read stays. */
export function quarantineDamagedMatches() {
  return (dispatch, getState) =>
    dispatch(
      runMatchTask(async (matchFiles) => {
        for (const id of selectDamagedMatchIds(getState())) {
          const match = await matchFiles.tryReadMatch(id)
          if (match) {
            await dispatch(commitMatchChanges({ summaries: [summarizeMatch(match)] }))
          } else {
            await dispatch(reportWriteFailure(() => matchFiles.quarantineMatch(id)))
            await dispatch(commitMatchChanges({ removedIds: [id] }))
          }
        }
      }),
    )
}
