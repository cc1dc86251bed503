import { openSession } from './session'

/** Holds the handlers and the current session of a transfer, which can be stopped and restarted. */
export function createEndpoint(channel) {
  const handlers = new Map()
  let session = null

  return {
    /** Sets the only handler of an event and returns a function that removes it. */
    setHandler(name, handler) {
      handlers.set(name, handler)
      return () => {
        if (handlers.get(name) === handler) handlers.delete(name)
      }
    },
    start(sessionId) {
      session?.close()
      session = openSession({ channel, sessionId, handlers })
      return session.close
    },
    getSession() {
      if (!session) throw new Error('start(sessionId) must be called before a message is sent')
      return session
    },
  }
}
