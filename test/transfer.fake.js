const MAX_MESSAGE_BYTES = 48 * 1024

/** Like the native inbox, keeps each message until a handler has processed it. */
function createInbox() {
  const entries = []
  let subscription = null

  async function deliverEntries(current) {
    if (current.isDelivering) return
    current.isDelivering = true
    // A handler never runs within the call that sends or subscribes.
    await Promise.resolve()
    while (subscription === current && entries.length > 0) {
      await current.handleMessage(entries[0])
      if (subscription === current) entries.shift()
    }
    current.isDelivering = false
  }

  return {
    add(text) {
      entries.push(text)
      if (subscription) deliverEntries(subscription)
    },
    subscribe(handleMessage) {
      const current = { handleMessage, isDelivering: false }
      subscription = current
      deliverEntries(current)
      return () => {
        if (subscription === current) subscription = null
      }
    },
  }
}

/** One direction of the connection. Each fault applies to one message, in the order of the calls. */
function createLink(inbox) {
  const pendingFaults = []
  const sentMessages = []
  let heldMessages = []

  function deliverText(text) {
    for (const message of [text, ...heldMessages]) inbox.add(message)
    heldMessages = []
  }

  function transmitText(text) {
    sentMessages.push(text)
    const applyFault = pendingFaults.shift() ?? deliverText
    applyFault(text)
  }

  const controls = {
    /** Every text that the channel accepted, including those that a fault then changed. */
    sentMessages,
    passNext: () => pendingFaults.push(deliverText),
    dropNext: () => pendingFaults.push(() => {}),
    delayNext: (delayMs) =>
      pendingFaults.push((text) => setTimeout(() => deliverText(text), delayMs)),
    /** Holds the next message until a later one has been delivered. */
    reorderNext: () => pendingFaults.push((text) => heldMessages.push(text)),
    duplicateNext: () => pendingFaults.push((text) => [text, text].forEach(deliverText)),
    truncateNext: (keptFraction = 0.5) =>
      pendingFaults.push((text) =>
        deliverText(text.slice(0, Math.floor(text.length * keptFraction))),
      ),
    clearFaults: () => pendingFaults.splice(0),
  }
  return { transmitText, controls }
}

/**
 * Returns the two ends of an in-memory byte channel, connected. `toPhone` and `toWatch` hold the
 * fault controls of each direction, for example `connection.toPhone.dropNext()`.
 */
export function createFakeConnection() {
  const statusListeners = new Set()
  const phoneInbox = createInbox()
  const watchInbox = createInbox()
  const linkToPhone = createLink(phoneInbox)
  const linkToWatch = createLink(watchInbox)
  let status = { isSupported: true, isPaired: true, isInstalled: true, isReachable: true }

  function setStatus(changes) {
    status = { ...status, ...changes }
    for (const listener of [...statusListeners]) listener(status)
  }

  function createChannel(inbox, outgoingLink) {
    return {
      async send(text) {
        const byteCount = new TextEncoder().encode(text).length
        if (byteCount > MAX_MESSAGE_BYTES) {
          throw new Error(`text must be at most ${MAX_MESSAGE_BYTES} bytes, received ${byteCount}`)
        }
        if (!status.isReachable) throw new Error('Cannot send: isReachable is false')
        outgoingLink.transmitText(text)
      },
      onMessage: inbox.subscribe,
      getStatus: async () => status,
      onStatusChange(listener) {
        statusListeners.add(listener)
        return () => statusListeners.delete(listener)
      },
    }
  }

  return {
    phoneChannel: createChannel(phoneInbox, linkToWatch),
    watchChannel: createChannel(watchInbox, linkToPhone),
    toPhone: linkToPhone.controls,
    toWatch: linkToWatch.controls,
    isConnected: () => status.isReachable,
    setConnected: (isReachable) => setStatus({ isReachable }),
    /** Changes any status field on both ends, for example `{ isSupported: false }`. */
    setStatus,
  }
}
