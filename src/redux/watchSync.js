import { shallowEqual } from 'react-redux'

import { watchSettingsSchema } from '../schemas'
import { selectIsSubscribed, selectKnownEntitlement } from './EntitlementSlice'
import { receiveMatch } from './matchThunks'
import {
  selectAllPresets,
  selectIsPresetKnown,
  selectPresetById,
  upsertPreset,
} from './PresetsSlice'
import { selectSettings } from './SettingsSlice'
import {
  dismissPaywallPrompt,
  selectIsPresetOnWatch,
  selectWatchPresetDigests,
  watchConnectionSlice,
  watchSlice,
} from './WatchSlice'

const { inventoryReceived, presetAcknowledged, presetDeletionAcknowledged, paywallPromptReceived } =
  watchSlice.actions
const { statusChanged, newerVersionReceived, matchArrived } = watchConnectionSlice.actions

const selectWatchSettings = (state) => watchSettingsSchema.parse(selectSettings(state))

/**
 * Sends the current content of a preset, or its deletion. It requests a preset that only the watch
 * has, because after a reinstall of the phone app that is the last copy.
 */
function sendPresetState(id) {
  return (dispatch, getState, { transfer }) => {
    const entity = selectPresetById(getState(), id)
    if (entity) {
      const { squad, ...preset } = entity
      transfer.sendPreset(preset, squad, (digest) => dispatch(presetAcknowledged({ id, digest })))
    } else if (selectIsPresetKnown(getState(), id)) {
      transfer.sendPresetDeletion(id, () => dispatch(presetDeletionAcknowledged(id)))
    } else {
      transfer.sendPresetRequest(id)
    }
  }
}

/** While the entitlement is unknown, the watch keeps the one that it has. */
function sendEntitlement() {
  return (_dispatch, getState, { transfer }) => {
    const entitlement = selectKnownEntitlement(getState())
    if (entitlement) transfer.sendEntitlement(entitlement)
  }
}

/** Sends everything that the watch is not known to hold. */
function sendDifferences() {
  return (dispatch, getState, { transfer }) => {
    const state = getState()
    dispatch(sendEntitlement())
    transfer.sendSettings(selectWatchSettings(state))
    const idsOnWatch = Object.keys(selectWatchPresetDigests(state))
    for (const id of new Set([...getPresetIds(state), ...idsOnWatch])) {
      if (!selectIsPresetOnWatch(state, id)) dispatch(sendPresetState(id))
    }
  }
}

/** Sends what changed on the phone since previousState. */
function sendChanges(previousState) {
  return (dispatch, getState, { transfer }) => {
    const state = getState()
    if (selectKnownEntitlement(state) !== selectKnownEntitlement(previousState)) {
      dispatch(sendEntitlement())
    }
    if (
      selectSettings(state) !== selectSettings(previousState) &&
      !shallowEqual(selectWatchSettings(state), selectWatchSettings(previousState))
    ) {
      transfer.sendSettings(selectWatchSettings(state))
    }
    if (state.presets === previousState.presets) return
    for (const id of new Set([...getPresetIds(state), ...getPresetIds(previousState)])) {
      if (selectPresetById(state, id) !== selectPresetById(previousState, id)) {
        dispatch(sendPresetState(id))
      }
    }
  }
}

function getPresetIds(state) {
  return selectAllPresets(state).map(({ id }) => id)
}

function storeMatch({ match, encodedWorkout }) {
  return async (dispatch, _getState, { transfer }) => {
    const { isNew } = await dispatch(receiveMatch({ match, encodedWorkout }))
    transfer.ackMatch(match.id)
    if (isNew) dispatch(matchArrived(match.id))
  }
}

function storeRequestedPreset({ preset, squad }) {
  return (dispatch, getState, { flushStorage }) => {
    if (!selectIsPresetKnown(getState(), preset.id)) dispatch(upsertPreset({ ...preset, squad }))
    return flushStorage()
  }
}

function storePaywallPrompt(promptId) {
  return (dispatch, getState, { flushStorage }) => {
    dispatch(paywallPromptReceived(promptId))
    // The watch had an outdated entitlement. The prompt must not appear when the subscription ends.
    if (selectIsSubscribed(getState())) dispatch(dismissPaywallPrompt())
    return flushStorage()
  }
}

/**
 * Receives matches, and keeps the watch's presets, settings and entitlement equal to the phone's.
 * `subscribe` is the store's. Returns a stop function.
 */
export function startWatchSync(subscribe) {
  return (dispatch, getState, { transfer, random }) => {
    let observedState = getState()

    const stopFunctions = [
      transfer.onStatusChange((status) => dispatch(statusChanged(status))),
      transfer.onUpdateRequired(() => dispatch(newerVersionReceived())),
      transfer.onMatchFinished((delivery) => dispatch(storeMatch(delivery))),
      transfer.onPreset((delivery) => dispatch(storeRequestedPreset(delivery))),
      transfer.onPaywallPrompt((promptId) => dispatch(storePaywallPrompt(promptId))),
      transfer.onInventory((presets) => {
        dispatch(inventoryReceived(presets))
        dispatch(sendDifferences())
      }),
      transfer.start(random.createId()),
      subscribe(() => {
        const previousState = observedState
        observedState = getState()
        dispatch(sendChanges(previousState))
      }),
    ]
    // A closed watch app cannot answer the request, but finds the differences in its inbox.
    dispatch(sendDifferences())
    transfer.sendInventoryRequest()

    return () => stopFunctions.forEach((stop) => stop())
  }
}
