import { createEmitter } from './createEmitter'

export function createFakeCrown() {
  const rotations = createEmitter()
  return { onRotate: rotations.subscribe, rotate: rotations.emit }
}

export function createFakeBackGesture() {
  const handlers = new Set()
  return {
    onBack(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
    /** Calls the newest handler first, as BackHandler does. Returns whether one handled it. */
    goBack: () => [...handlers].reverse().some((handler) => handler()),
  }
}

export function createFakeAmbient(clock) {
  const changes = createEmitter()
  const redraws = createEmitter()
  let isAmbient = false
  let cancelRedraw = () => {}

  function setRedrawInterval(intervalMs) {
    cancelRedraw()
    if (intervalMs === null) return
    cancelRedraw = clock.scheduleTimeout(() => {
      setRedrawInterval(intervalMs)
      redraws.emit()
    }, intervalMs)
  }

  return {
    isAmbient: () => isAmbient,
    onChange: changes.subscribe,
    onRedraw: redraws.subscribe,
    setRedrawInterval,
    setAmbient(value) {
      isAmbient = value
      changes.emit(value)
    },
  }
}
