import { createSlice, weakMapMemoize } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import { idSchema } from '../schemas'
import { digestSchema, getPresetDigest } from '../transfer'
import { selectIsSubscribed } from './EntitlementSlice'
import { selectPresetById } from './PresetsSlice'

export const watchStateSchema = z.object({
  presetDigests: z.record(idSchema, digestSchema),
  paywallPrompt: z.nullable(z.object({ id: idSchema, isDismissed: z.boolean() })),
})

/** What the watch last reported. It is persisted, because the watch is often out of reach. */
export const watchSlice = createSlice({
  name: 'watch',
  initialState: { presetDigests: {}, paywallPrompt: null },
  reducers: {
    inventoryReceived(state, { payload: presets }) {
      state.presetDigests = Object.fromEntries(presets.map(({ id, digest }) => [id, digest]))
    },
    presetAcknowledged(state, { payload: { id, digest } }) {
      state.presetDigests[id] = digest
    },
    presetDeletionAcknowledged(state, { payload: id }) {
      delete state.presetDigests[id]
    },
    paywallPromptReceived(state, { payload: id }) {
      if (state.paywallPrompt?.id !== id) state.paywallPrompt = { id, isDismissed: false }
    },
    dismissPaywallPrompt(state) {
      if (state.paywallPrompt) state.paywallPrompt.isDismissed = true
    },
  },
})

/** The state of the connection in this launch. It is not persisted. */
export const watchConnectionSlice = createSlice({
  name: 'watchConnection',
  initialState: { status: null, isUpdateRequired: false, arrivedMatchId: null },
  reducers: {
    statusChanged(state, { payload: status }) {
      state.status = status
    },
    newerVersionReceived(state) {
      state.isUpdateRequired = true
    },
    matchArrived(state, { payload: matchId }) {
      state.arrivedMatchId = matchId
    },
    dismissArrivedMatch(state) {
      state.arrivedMatchId = null
    },
  },
})

export const { dismissPaywallPrompt } = watchSlice.actions
export const { dismissArrivedMatch } = watchConnectionSlice.actions

const getEntityDigest = weakMapMemoize(({ squad, ...preset }) => getPresetDigest(preset, squad))

/** Returns { isSupported, isPaired, isInstalled, isReachable }, or null until it is known. */
export const selectWatchStatus = (state) => state.watchConnection.status
export const selectIsUpdateRequired = (state) => state.watchConnection.isUpdateRequired
export const selectArrivedMatchId = (state) => state.watchConnection.arrivedMatchId
export const selectWatchPresetDigests = (state) => state.watch.presetDigests

/** Returns whether the watch has confirmed the preset's current content. */
export function selectIsPresetOnWatch(state, presetId) {
  const preset = selectPresetById(state, presetId)
  return preset !== undefined && state.watch.presetDigests[presetId] === getEntityDigest(preset)
}

export function selectIsPaywallPromptPending(state) {
  return state.watch.paywallPrompt?.isDismissed === false && !selectIsSubscribed(state)
}
