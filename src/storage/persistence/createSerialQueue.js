/** Returns enqueue(task), which runs async tasks one at a time and settles as its task does. */
export function createSerialQueue() {
  let lastTask = Promise.resolve()
  return function enqueue(task) {
    const result = lastTask.then(task)
    // The caller of enqueue receives the rejection; later tasks still run.
    lastTask = result.catch(() => {})
    return result
  }
}
