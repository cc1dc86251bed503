import { createEndpoint } from './endpoint'
import { getPresetDigest } from './presetDigest'

/**
 * Returns the phone's end of the protocol in docs/protocol.md. Set the callbacks, then call
 * start(sessionId) with a new random id; it returns a stop function. Each `on...` method returns an
 * unsubscribe function. Each `send...` method retries until the watch acknowledges the message or a
 * later one on the same subject replaces it.
 */
export function createPhoneTransfer(channel) {
  const { start, setHandler, getSession } = createEndpoint(channel)

  return {
    start,

    /** onAcknowledged(digest) runs when the watch has stored this content. */
    sendPreset(preset, squad, onAcknowledged) {
      const digest = getPresetDigest(preset, squad)
      getSession().send(
        { type: 'preset', preset, squad, digest },
        { onAcknowledged: () => onAcknowledged?.(digest) },
      )
    },
    sendPresetDeletion(presetId, onAcknowledged) {
      getSession().send({ type: 'presetDeletion', presetId }, { onAcknowledged })
    },
    sendPresetRequest: (presetId) => getSession().send({ type: 'presetRequest', presetId }),
    sendEntitlement: (entitlement) => getSession().send({ type: 'entitlement', entitlement }),
    sendSettings: (settings) => getSession().send({ type: 'settings', settings }),
    sendInventoryRequest: () => getSession().send({ type: 'inventoryRequest' }),

    /** callback({ match, encodedWorkout }) runs for each copy that arrives until ackMatch(id). */
    onMatchFinished: (callback) =>
      setHandler('match', ({ match, workout }) =>
        callback({ match, encodedWorkout: workout ?? null }),
      ),
    /** Lets the watch delete its copy, so the match must be stored first. */
    ackMatch(matchId) {
      getSession().sendAcknowledgement({ type: 'matchAck', matchId })
    },

    /** callback([{ id, digest }]) receives the presets that the watch holds. */
    onInventory: (callback) => setHandler('inventory', ({ presets }) => callback(presets)),
    /** callback({ preset, squad }) receives the answer to sendPresetRequest. */
    onPreset: (callback) =>
      setHandler('preset', ({ preset, squad }) => callback({ preset, squad })),
    onPaywallPrompt: (callback) =>
      setHandler('paywallPrompt', ({ promptId }) => callback(promptId)),
    onStatusChange: (callback) => setHandler('status', callback),
    onUpdateRequired: (callback) => setHandler('updateRequired', callback),
  }
}
