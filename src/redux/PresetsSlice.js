import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

/** Entities are `{ ...Preset, squad: SquadPlayer[] }`, most recently saved first. */
const presetsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
})

export const presetsSlice = createSlice({
  name: 'presets',
  initialState: presetsAdapter.getInitialState(),
  reducers: {
    upsertPreset: presetsAdapter.setOne,
    removePreset: presetsAdapter.removeOne,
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
