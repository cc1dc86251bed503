import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

/** Entities are `{ ...Preset, squad: SquadPlayer[] }`, most recently saved first. */
const presetsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
})

export const presetsSlice = createSlice({
  name: 'presets',
  // `deletedIds` distinguishes a deleted preset from one that only the watch still has.
  initialState: presetsAdapter.getInitialState({ deletedIds: [] }),
  reducers: {
    upsertPreset: presetsAdapter.setOne,
    removePreset(state, { payload: id }) {
      presetsAdapter.removeOne(state, id)
      if (!state.deletedIds.includes(id)) state.deletedIds.push(id)
    },
  },
})

export const { upsertPreset, removePreset } = presetsSlice.actions

/** Stores a preset. Rejects if it could not be written. */
export const savePreset =
  (preset) =>
  (dispatch, _getState, { flushStorage }) => {
    dispatch(upsertPreset(preset))
    return flushStorage()
  }

export const { selectAll: selectAllPresets, selectById: selectPresetById } =
  presetsAdapter.getSelectors((state) => state.presets)

/** Returns whether this installation holds the preset or has deleted it. */
export const selectIsPresetKnown = (state, id) =>
  id in state.presets.entities || state.presets.deletedIds.includes(id)
