import { createFrames } from './frames'

const FIRST_RETRY_DELAY_MS = 5_000
const MAX_RETRY_DELAY_MS = 600_000

function getRetryDelayMs(attemptCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS)
}

/**
 * Holds one message per topic and sends it until it is removed. Each message has its own backoff,
 * so one that the peer rejects delays no other. No timer runs while the peer is unreachable.
 */
export function createOutbox(channel) {
  const entries = new Map()
  // Messages go out one at a time: interleaved chunks would exceed the receiver's partial messages.
  const dueEntries = new Set()
  let isReachable = false
  let isSending = false

  async function sendDueEntries() {
    if (isSending) return
    isSending = true
    while (dueEntries.size > 0) {
      const [entry] = dueEntries
      await sendEntry(entry)
      dueEntries.delete(entry)
      entry.attemptCount += 1
      if (isActive(entry)) scheduleEntry(entry, getRetryDelayMs(entry.attemptCount))
    }
    isSending = false
  }

  async function sendEntry(entry) {
    try {
      for (const frame of createFrames(await entry.loadText())) {
        if (!isActive(entry)) return
        await channel.send(frame)
      }
    } catch {
      // A failed read or send is retried in the same way as a lost message.
    }
  }

  function isActive(entry) {
    return isReachable && entries.get(entry.topic) === entry
  }

  function scheduleEntry(entry, delayMs) {
    clearTimeout(entry.timer)
    if (delayMs > 0) {
      entry.timer = setTimeout(() => scheduleEntry(entry, 0), delayMs)
    } else {
      dueEntries.add(entry)
      sendDueEntries()
    }
  }

  function unscheduleEntry(entry) {
    clearTimeout(entry.timer)
    dueEntries.delete(entry)
  }

  function remove(topic) {
    if (entries.has(topic)) unscheduleEntry(entries.get(topic))
    entries.delete(topic)
  }

  function retryAll() {
    if (!isReachable) return
    for (const entry of entries.values()) {
      entry.attemptCount = 0
      scheduleEntry(entry, 0)
    }
  }

  return {
    /** Replaces the message of topic. loadText() runs for each attempt and may be asynchronous. */
    set(topic, loadText, delayMs = 0) {
      remove(topic)
      const entry = { topic, loadText, attemptCount: 0, timer: undefined }
      entries.set(topic, entry)
      if (isReachable) scheduleEntry(entry, delayMs)
    },
    remove,
    retryAll,
    setReachable(value) {
      if (value === isReachable) return
      isReachable = value
      if (isReachable) retryAll()
      else entries.forEach(unscheduleEntry)
    },
  }
}
