import { summarizeMatch } from '../match'
import { findSummary, getWriteFailure } from '../storage'
import {
  matchesSlice,
  selectAreAllYearsLoaded,
  selectMatchSummaries,
  selectSummariesByYear,
} from './MatchesSlice'

// Enough to fill the first screens of the list, also in January.
const LAUNCH_SUMMARY_COUNT = 30

const { yearsLoaded, indexSettled, matchesChanged, damageDetected, writeSettled } =
  matchesSlice.actions

/** Reads the years that are not loaded, newest first, until it has `minimumCount` summaries. */
function loadYears(minimumCount) {
  return async (dispatch, getState, { matchStorage: { summaryRows } }) => {
    const loadedYears = selectSummariesByYear(getState())
    const years = {}
    let summaryCount = 0
    for (const year of await summaryRows.listYears()) {
      if (summaryCount >= minimumCount) break
      if (loadedYears[year]) continue
      years[year] = await summaryRows.readYear(year)
      summaryCount += years[year].length
    }
    dispatch(yearsLoaded(years))
  }
}

/** Makes the summaries agree with the directory listing. Reads only the files that differ. */
function reconcileSummaries() {
  return async (dispatch, getState, { matchStorage: { matchFiles } }) => {
    await matchFiles.scan()
    const summariesByYear = selectSummariesByYear(getState())
    const summaries = []
    for (const id of matchFiles.getIds()) {
      if (findSummary(summariesByYear, id)?.revision === matchFiles.getRevision(id)) continue
      const match = await matchFiles.tryReadMatch(id)
      if (match) summaries.push(summarizeMatch(match))
      else dispatch(damageDetected(id))
    }
    const removedIds = selectMatchSummaries(getState())
      .map(({ id }) => id)
      .filter((id) => matchFiles.getRevision(id) === undefined)
    await dispatch(commitMatchChanges({ summaries, removedIds }))
  }
}

/**
 * Applies changes that the match files already hold to the store and the summary cache. A failed
 * cache write is reported but does not reject: the next launch rebuilds the cache from the files.
 */
export function commitMatchChanges(changes) {
  return async (dispatch, getState, { matchStorage: { summaryRows } }) => {
    dispatch(matchesChanged(changes))
    try {
      await summaryRows.writeChangedYears(selectSummariesByYear(getState()))
      dispatch(writeSettled(null))
    } catch (error) {
      dispatch(writeSettled(getWriteFailure(error)))
    }
  }
}

/** Runs `task(matchFiles)` after all earlier tasks, with every year loaded and reconciled. */
export function runMatchTask(task) {
  return (dispatch, getState, { matchStorage: { enqueue, matchFiles } }) =>
    enqueue(async () => {
      if (!selectAreAllYearsLoaded(getState())) {
        try {
          await dispatch(loadYears(Infinity))
          await dispatch(reconcileSummaries())
        } catch (error) {
          dispatch(indexSettled('failed'))
          throw error
        }
        dispatch(indexSettled('complete'))
      }
      return task(matchFiles)
    })
}

export function completeMatchIndex() {
  return runMatchTask(() => {})
}

/** Loads what the first render of the list needs, in a time independent of the match count. */
export function loadRecentMatches() {
  return async (dispatch, getState, { matchStorage: { enqueue } }) => {
    await enqueue(() => dispatch(loadYears(LAUNCH_SUMMARY_COUNT)))
    // A short list is either cheap to reconcile or the result of a lost cache.
    if (selectMatchSummaries(getState()).length < LAUNCH_SUMMARY_COUNT) {
      await dispatch(completeMatchIndex())
    }
  }
}
