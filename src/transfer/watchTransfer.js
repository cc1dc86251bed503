import { createEndpoint } from './endpoint'
import { MAX_MESSAGE_LENGTH } from './frames'
import { stringifyAscii } from './json'

function stringifyMatchMessage({ match, encodedWorkout }) {
  const text = stringifyAscii({ type: 'match', match, workout: encodedWorkout })
  if (text.length <= MAX_MESSAGE_LENGTH) return text
  return stringifyAscii({ type: 'match', match, workout: null })
}

/**
 * Returns the watch's end of the protocol in docs/protocol.md. Set the callbacks, then call
 * start(sessionId) with a new random id; it returns a stop function. Each `on...` method returns an
 * unsubscribe function. A message is acknowledged after its callback resolves.
 */
export function createWatchTransfer(channel) {
  const { start, setHandler, getSession } = createEndpoint(channel)

  return {
    start,

    /**
     * Sends a match until the phone acknowledges it. loadMatch() resolves to
     * { match, encodedWorkout } and runs for each attempt, so that a long queue uses no memory.
     */
    sendMatch(matchId, loadMatch) {
      const loadText = async () => stringifyMatchMessage(await loadMatch())
      getSession().outbox.set(`match/${matchId}`, loadText)
    },
    onMatchAcknowledged: (callback) =>
      setHandler('matchAck', async ({ matchId }) => {
        await callback(matchId)
        getSession().outbox.remove(`match/${matchId}`)
      }),

    /** presets is [{ id, digest }]. A later inventory within delayMs replaces this one. */
    sendInventory(presets, delayMs) {
      getSession().send({ type: 'inventory', presets }, { delayMs })
    },
    sendPreset(preset, squad, digest) {
      getSession().send({ type: 'preset', preset, squad, digest })
    },
    sendPaywallPrompt(promptId, onAcknowledged) {
      getSession().send({ type: 'paywallPrompt', promptId }, { onAcknowledged })
    },

    onPreset: (callback) =>
      setHandler('preset', ({ preset, squad, digest }) => callback({ preset, squad, digest })),
    onPresetDeletion: (callback) =>
      setHandler('presetDeletion', ({ presetId }) => callback(presetId)),
    onPresetRequest: (callback) =>
      setHandler('presetRequest', ({ presetId }) => callback(presetId)),
    onEntitlement: (callback) =>
      setHandler('entitlement', ({ entitlement }) => callback(entitlement)),
    onSettings: (callback) => setHandler('settings', ({ settings }) => callback(settings)),
    onInventoryRequest: (callback) =>
      setHandler('inventoryRequest', () => {
        // The request means that the phone app has just started, so no backoff applies any longer.
        getSession().outbox.retryAll()
        callback()
      }),
    onStatusChange: (callback) => setHandler('status', callback),
    onUpdateRequired: (callback) => setHandler('updateRequired', callback),
  }
}
