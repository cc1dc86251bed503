/** Adds `listener` to an event of `nativeModule`. Returns a function that removes it. */
export function subscribeToEvent(nativeModule, eventName, listener) {
  const subscription = nativeModule.addListener(eventName, listener)
  return () => subscription.remove()
}
