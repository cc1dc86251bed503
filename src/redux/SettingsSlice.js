import { createSlice } from '@reduxjs/toolkit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: null,
    distanceUnit: 'km',
    clockDirection: 'up',
    refereeName: '',
    seasonStartMonth: 8,
    theme: 'system',
    showsOffenceCodes: false,
    isOnboardingComplete: false,
  },
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes)
    },
  },
})

export const { updateSettings } = settingsSlice.actions

export const selectSettings = (state) => state.settings
