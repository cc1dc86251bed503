import { Platform } from 'react-native'

import { subscribeToEvent } from './subscribeToEvent'

// Play services has no event for a watch that pairs without the app, or that is nearby again.
const STATUS_POLL_INTERVAL_MS = 15_000

/** Returns the byte channel under Transfer. `nativeModule` is WatchConnection. */
export function createChannel(nativeModule) {
  let lastDrain = Promise.resolve()

  async function getStatus() {
    const { isPaired, isInstalled, isReachable } = await nativeModule.getStatus()
    // There is no Apple Watch app.
    return { isSupported: Platform.OS === 'android', isPaired, isInstalled, isReachable }
  }

  async function processMessage(id, handler) {
    try {
      await handler(await nativeModule.readMessage(id))
      await nativeModule.deleteMessage(id)
    } catch (error) {
      console.warn(`Message id ${id} stays in the inbox`, error)
    }
  }

  function onMessage(handler) {
    let isSubscribed = true

    async function drainInbox() {
      for (const id of await nativeModule.listMessageIds()) {
        if (isSubscribed) await processMessage(id, handler)
      }
    }

    // Drains run one at a time, or two of them would deliver the same message.
    function enqueueDrain() {
      lastDrain = lastDrain
        .then(drainInbox)
        .catch((error) => console.warn('Cannot list the inbox', error))
    }

    const unsubscribe = subscribeToEvent(nativeModule, 'onInboxChange', enqueueDrain)
    enqueueDrain()
    return () => {
      isSubscribed = false
      unsubscribe()
    }
  }

  function onStatusChange(listener) {
    let isSubscribed = true
    let lastStatusJson = null

    async function refreshStatus() {
      // The next poll repeats a failed query.
      const status = await getStatus().catch(() => null)
      if (!isSubscribed || !status || JSON.stringify(status) === lastStatusJson) return
      lastStatusJson = JSON.stringify(status)
      listener(status)
    }

    const unsubscribe = subscribeToEvent(nativeModule, 'onStatusChange', refreshStatus)
    const intervalId = setInterval(refreshStatus, STATUS_POLL_INTERVAL_MS)
    return () => {
      isSubscribed = false
      clearInterval(intervalId)
      unsubscribe()
    }
  }

  return { send: (text) => nativeModule.send(text), getStatus, onMessage, onStatusChange }
}
