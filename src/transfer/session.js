import { createFrameReader, createFrames } from './frames'
import { stringifyAscii } from './json'
import { getMessageTopic, parseMessage } from './messages'
import { createOutbox } from './outbox'

/**
 * One end of the protocol for one launch of an app: it numbers, acknowledges and deduplicates
 * messages. `handlers` maps a message type, 'status' or 'updateRequired' to a function. A message
 * is acknowledged after its handler resolves, and not if the handler rejects or is missing.
 */
export function openSession({ channel, sessionId, handlers }) {
  const outbox = createOutbox(channel)
  const readFrame = createFrameReader()
  const unacknowledgedByTopic = new Map()
  const lastHandledByTopic = new Map()
  let nextSequence = 0
  let hasStatus = false
  let isOpen = true

  function send(body, { onAcknowledged, delayMs } = {}) {
    const topic = getMessageTopic(body)
    const sequence = nextSequence
    nextSequence += 1
    unacknowledgedByTopic.set(topic, { sequence, onAcknowledged })
    outbox.set(topic, () => stringifyAscii({ ...body, sessionId, sequence }), delayMs)
  }

  async function sendAcknowledgement(message) {
    try {
      for (const frame of createFrames(stringifyAscii(message))) await channel.send(frame)
    } catch {
      // The peer repeats its message, which causes another acknowledgement.
    }
  }

  function handleAcknowledgement(ack) {
    if (ack.sessionId !== sessionId) return
    for (const [topic, { sequence, onAcknowledged }] of unacknowledgedByTopic) {
      if (sequence !== ack.sequence) continue
      unacknowledgedByTopic.delete(topic)
      outbox.remove(topic)
      onAcknowledged?.()
    }
  }

  async function handleNumberedMessage(message) {
    const topic = getMessageTopic(message)
    const identity = { sessionId: message.sessionId, sequence: message.sequence }
    const last = lastHandledByTopic.get(topic)
    const isObsolete = last?.sessionId === identity.sessionId && last.sequence >= identity.sequence
    if (!isObsolete) {
      await handlers.get(message.type)(message)
      lastHandledByTopic.set(topic, identity)
    }
    if (isOpen) sendAcknowledgement({ type: 'ack', ...identity })
  }

  async function handleMessage(message) {
    if (message.type === 'ack') return handleAcknowledgement(message)
    if (!handlers.has(message.type)) return
    if ('sequence' in message) return handleNumberedMessage(message)
    return handlers.get(message.type)(message)
  }

  async function handleFrame(frame) {
    const { text, error } = readFrame(frame)
    if (error === 'newerVersion') handlers.get('updateRequired')?.()
    const message = text && parseMessage(text)
    if (!message) return
    try {
      await handleMessage(message)
    } catch {
      // The peer resends a message that is not acknowledged. Rejecting would keep the frame in the
      // channel's inbox, ahead of every later one.
    }
  }

  function handleStatus(status) {
    hasStatus = true
    outbox.setReachable(status.isReachable)
    handlers.get('status')?.(status)
  }

  async function loadInitialStatus() {
    const status = await channel.getStatus().catch(() => null)
    if (!isOpen || hasStatus) return
    if (status) handleStatus(status)
    // With an unknown status, the attempts themselves find out whether the peer is reachable.
    else outbox.setReachable(true)
  }

  const subscriptions = [channel.onStatusChange(handleStatus), channel.onMessage(handleFrame)]
  loadInitialStatus()

  return {
    outbox,
    send,
    sendAcknowledgement,
    close() {
      isOpen = false
      subscriptions.forEach((unsubscribe) => unsubscribe())
      outbox.setReachable(false)
    },
  }
}
