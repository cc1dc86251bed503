import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  idSchema,
  presetSchema,
  squadSchema,
  watchSettingsSchema,
} from '../../../src/schemas'
import { digestSchema } from '../../../src/transfer'

const presetsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
})

export const phoneStateSchema = z.object({
  presets: z.object({
    ids: z.array(idSchema),
    entities: z.record(idSchema, z.extend(presetSchema, { squad: squadSchema })),
  }),
  presetDigests: z.record(idSchema, digestSchema),
  settings: watchSettingsSchema,
  entitlement: entitlementSchema,
  paywallPromptId: z.nullable(idSchema),
})

/**
 * The watch's copy of the phone's data. A message that repeats the stored content leaves the state
 * identical, so it causes no write and no inventory.
 */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {
    presets: presetsAdapter.getInitialState(),
    presetDigests: {},
    settings: { language: null, distanceUnit: 'km', clockDirection: 'up' },
    entitlement: FREE_ENTITLEMENT,
    paywallPromptId: null,
  },
  reducers: {
    presetReceived(state, { payload: { preset, squad, digest } }) {
      if (state.presetDigests[preset.id] === digest) return
      presetsAdapter.setOne(state.presets, { ...preset, squad })
      state.presetDigests[preset.id] = digest
    },
    presetDeletionReceived(state, { payload: id }) {
      presetsAdapter.removeOne(state.presets, id)
      delete state.presetDigests[id]
    },
    settingsReceived(state, { payload: settings }) {
      Object.assign(state.settings, settings)
    },
    entitlementReceived(state, { payload: entitlement }) {
      Object.assign(state.entitlement, entitlement)
    },
    paywallPromptRequested(state, { payload: promptId }) {
      state.paywallPromptId ??= promptId
    },
    paywallPromptAcknowledged(state) {
      state.paywallPromptId = null
    },
  },
})

/** Returns `{ ...Preset, squad }` entries, most recently saved first. */
export const { selectAll: selectPresets, selectById: selectPresetById } =
  presetsAdapter.getSelectors((state) => state.phone.presets)
export const selectPresetDigests = (state) => state.phone.presetDigests
export const selectWatchSettings = (state) => state.phone.settings

/** `active` is as the phone last sent it, so check the expiry with isEntitlementActive. */
export const selectEntitlement = (state) => state.phone.entitlement
export const selectPaywallPromptId = (state) => state.phone.paywallPromptId

/** Asks the phone to offer the paywall. Requests before the phone answers count as one. */
export function requestPaywallPrompt() {
  return (dispatch, _getState, { random }) => {
    dispatch(phoneSlice.actions.paywallPromptRequested(random.createId()))
  }
}
