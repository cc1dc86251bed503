import { connectionSlice } from './ConnectionSlice'
import {
  phoneSlice,
  selectPaywallPromptId,
  selectPresetById,
  selectPresetDigests,
} from './PhoneSlice'
import { deleteQueuedMatch, selectQueuedMatchIds } from './QueueSlice'
import { selectHasWriteFailed } from './StorageSlice'

// A series of changes from the phone is answered by one inventory, after the last.
const INVENTORY_DELAY_MS = 1000

const {
  presetReceived,
  presetDeletionReceived,
  settingsReceived,
  entitlementReceived,
  paywallPromptAcknowledged,
} = phoneSlice.actions
const { statusChanged, newerVersionReceived } = connectionSlice.actions

function sendInventory(delayMs = 0) {
  return (_dispatch, getState, { transfer }) => {
    // After a failed write any preset may be missing from storage. An empty digest makes the phone
    // repeat the preset until it is stored.
    const isStored = !selectHasWriteFailed(getState())
    const digests = Object.entries(selectPresetDigests(getState()))
    const presets = digests.map(([id, digest]) => ({ id, digest: isStored ? digest : '' }))
    transfer.sendInventory(presets, delayMs)
  }
}

function sendPreset(id) {
  return (_dispatch, getState, { transfer }) => {
    const entity = selectPresetById(getState(), id)
    if (!entity) return
    const { squad, ...preset } = entity
    transfer.sendPreset(preset, squad, selectPresetDigests(getState())[id])
  }
}

/** Resolves once the change is stored, which lets the transfer acknowledge it. */
function applyPhoneChange(action) {
  return async (dispatch, getState, { flushStorage }) => {
    const previousState = getState().phone
    dispatch(action)
    const hasChanged = getState().phone !== previousState
    try {
      await flushStorage()
    } finally {
      // The change may come from a delayed message. The inventory makes the phone correct it.
      if (hasChanged) dispatch(sendInventory(INVENTORY_DELAY_MS))
    }
  }
}

/**
 * Sends the queued matches and the paywall prompt, and applies what the phone sends. `subscribe` is
 * the store's. Returns a stop function.
 */
export function startPhoneSync(subscribe) {
  return (dispatch, getState, { transfer, random, queueFiles }) => {
    let sentMatchIds = []
    let sentPromptId = null

    function sendNewItems() {
      const matchIds = selectQueuedMatchIds(getState())
      const promptId = selectPaywallPromptId(getState())
      for (const id of matchIds) {
        if (!sentMatchIds.includes(id)) transfer.sendMatch(id, () => queueFiles.readMatch(id))
      }
      if (promptId !== null && promptId !== sentPromptId) {
        transfer.sendPaywallPrompt(promptId, () => dispatch(paywallPromptAcknowledged()))
      }
      sentMatchIds = matchIds
      sentPromptId = promptId
    }

    const createChangeHandler = (createAction) => (payload) =>
      dispatch(applyPhoneChange(createAction(payload)))

    const stopFunctions = [
      transfer.onStatusChange((status) => dispatch(statusChanged(status))),
      transfer.onUpdateRequired(() => dispatch(newerVersionReceived())),
      transfer.onPreset(createChangeHandler(presetReceived)),
      transfer.onPresetDeletion(createChangeHandler(presetDeletionReceived)),
      transfer.onPresetRequest((presetId) => dispatch(sendPreset(presetId))),
      transfer.onSettings(createChangeHandler(settingsReceived)),
      transfer.onEntitlement(createChangeHandler(entitlementReceived)),
      transfer.onInventoryRequest(() => dispatch(sendInventory())),
      transfer.onMatchAcknowledged((matchId) => dispatch(deleteQueuedMatch(matchId))),
      transfer.start(random.createId()),
      subscribe(sendNewItems),
    ]
    // After a reinstall, this is how the phone learns that the watch holds nothing.
    dispatch(sendInventory())
    sendNewItems()

    return () => stopFunctions.forEach((stop) => stop())
  }
}
