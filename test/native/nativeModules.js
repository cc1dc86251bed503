// Mocks of the Kotlin and Swift modules in modules/ and watch/modules/.

function createNativeModule(functions) {
  const listeners = new Set()
  const mockFunctions = Object.entries(functions).map(([name, body]) => [name, jest.fn(body)])
  return {
    ...Object.fromEntries(mockFunctions),
    addListener(eventName, listener) {
      const entry = { eventName, listener }
      listeners.add(entry)
      return { remove: () => listeners.delete(entry) }
    },
    emit(eventName, event = {}) {
      for (const entry of listeners) if (entry.eventName === eventName) entry.listener(event)
    },
  }
}

async function resolveNull() {
  return null
}

export function createNativeError(code) {
  return Object.assign(new Error(`The native call failed with code ${code}`), { code })
}

/** Resolves after every pending promise callback has run, with real or fake timers. */
export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate)
}

/** `inbox` maps a message id to its text. */
export function createWatchConnectionModule(inbox = new Map()) {
  return createNativeModule({
    send: resolveNull,
    getStatus: async () => ({ isPaired: true, isInstalled: true, isReachable: true }),
    listMessageIds: async () => [...inbox.keys()],
    readMessage: async (id) => inbox.get(id),
    deleteMessage: async (id) => inbox.delete(id),
  })
}

export function createPlayBillingModule() {
  return createNativeModule({
    getProducts: async () => [],
    getPurchases: async () => [],
    purchase: resolveNull,
    acknowledgePurchase: resolveNull,
  })
}

export function createAppStoreBillingModule() {
  return createNativeModule({
    getProducts: async () => [],
    getTransactions: async () => [],
    purchase: async () => 'purchased',
    sync: resolveNull,
  })
}

export function createAlertSchedulerModule() {
  return createNativeModule({
    setSchedule: resolveNull,
    vibrate: resolveNull,
    startSession: resolveNull,
    stopSession: resolveNull,
  })
}

export function createWearDeviceModule() {
  return createNativeModule({
    getMonotonicMs: () => 3_600_000,
    getBootCount: () => 12,
    isScreenRound: () => true,
    isAmbient: () => false,
    setRedrawInterval: resolveNull,
  })
}

export function createWorkoutRecorderModule() {
  const blocked = { status: 'denied', canAskAgain: false }
  const getPermissions = async () => ({ heartRate: blocked, location: blocked })
  return createNativeModule({
    getPermissions,
    requestPermissions: getPermissions,
    start: resolveNull,
    stop: async () => '',
    discard: resolveNull,
  })
}
