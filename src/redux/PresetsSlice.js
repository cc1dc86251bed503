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

export const { selectAll: selectAllPresets, selectById: selectPresetById } =
  presetsAdapter.getSelectors((state) => state.presets)
