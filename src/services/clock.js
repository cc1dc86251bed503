export const clock = {
  getWallMs: () => Date.now(),

  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs)
    return () => clearTimeout(timeoutId)
  },
}
