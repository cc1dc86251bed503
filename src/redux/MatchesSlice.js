import { createSelector, createSlice, original } from '@reduxjs/toolkit'

import { findSummary, listSummaries, updateSummaries } from '../storage'

export const matchesSlice = createSlice({
  name: 'matches',
  initialState: {
    summariesByYear: {},
    // 'partial' until the older years are read and reconciled, then 'complete' or 'failed'.
    indexStatus: 'partial',
    records: {},
    damagedIds: [],
    writeFailure: null,
  },
  reducers: {
    yearsLoaded(state, { payload: years }) {
      state.summariesByYear = { ...original(state).summariesByYear, ...years }
    },
    indexSettled(state, { payload: indexStatus }) {
      state.indexStatus = indexStatus
    },
    /** `records` are the changed matches to keep cached; other changed matches leave the cache. */
    matchesChanged(state, { payload: { summaries = [], removedIds = [], records = [] } }) {
      const { summariesByYear, damagedIds } = original(state)
      const changedIds = new Set([...summaries.map(({ id }) => id), ...removedIds])
      state.summariesByYear = updateSummaries(summariesByYear, { summaries, removedIds })
      if (damagedIds.some((id) => changedIds.has(id))) {
        state.damagedIds = damagedIds.filter((id) => !changedIds.has(id))
      }
      for (const id of changedIds) delete state.records[id]
      for (const match of records) state.records[match.id] = match
    },
    matchLoaded(state, { payload: match }) {
      state.records[match.id] = match
      if (state.damagedIds.includes(match.id)) {
        state.damagedIds = state.damagedIds.filter((id) => id !== match.id)
      }
    },
    damageDetected(state, { payload: id }) {
      if (!state.damagedIds.includes(id)) state.damagedIds.push(id)
    },
    writeSettled(state, { payload: writeFailure }) {
      state.writeFailure = writeFailure
    },
  },
})

export const selectSummariesByYear = (state) => state.matches.summariesByYear

/** Returns the summaries that are loaded so far, newest first. */
export const selectMatchSummaries = createSelector(selectSummariesByYear, (summariesByYear) =>
  listSummaries(summariesByYear),
)

export const selectMatchSummaryById = (state, id) => findSummary(selectSummariesByYear(state), id)

export const selectLatestMatchId = (state) => selectMatchSummaries(state)[0]?.id ?? null

export const selectAreAllYearsLoaded = (state) => state.matches.indexStatus === 'complete'

export const selectHasMatchIndexFailed = (state) => state.matches.indexStatus === 'failed'

/** Returns the full match once loadMatch(id) has resolved, and undefined before. */
export const selectMatchRecord = (state, id) => state.matches.records[id]

export const selectDamagedMatchIds = (state) => state.matches.damagedIds

export const selectMatchWriteFailure = (state) => state.matches.writeFailure
