import { createSerialQueue } from './createSerialQueue'
import { createCodedError, isDataError } from './errors'
import { readRow, writeRow } from './rows'

export function getSliceKey(sliceName) {
  return `slice:${sliceName}`
}

/** Stores each slice of the root state under its own key, and writes only the changed ones. */
export function createSliceStorage(keyValueStorage, persistedSlices) {
  const enqueue = createSerialQueue()
  let storedState = null
  let stagedState = null

  async function readSlice({ slice, ...format }) {
    const { name } = slice
    try {
      const state = await readRow(keyValueStorage, getSliceKey(name), format)
      return { name, state: state === undefined ? slice.getInitialState() : state }
    } catch (error) {
      if (isDataError(error)) return { name, error }
      throw error
    }
  }

  async function writeSlice({ slice: { name }, ...format }) {
    const state = stagedState[name]
    if (state === storedState[name]) return
    await writeRow(keyValueStorage, getSliceKey(name), state, format)
    storedState[name] = state
  }

  return {
    /** Resolves to the root state. A 'damaged' or 'newer' rejection has `sliceNames`. */
    async read() {
      const results = await Promise.all(persistedSlices.map(readSlice))
      const failures = results.filter(({ error }) => error)
      if (failures.length > 0) {
        const sliceNames = failures.map(({ name }) => name)
        const { code, message } = failures[0].error
        throw Object.assign(createCodedError(code, `${sliceNames}: ${message}`), { sliceNames })
      }
      stagedState = Object.fromEntries(results.map(({ name, state }) => [name, state]))
      storedState = { ...stagedState }
      return stagedState
    },

    stageState(rootState) {
      stagedState = { ...rootState }
    },

    /** Writes the staged changes, including those whose last write failed. */
    write() {
      return enqueue(async () => {
        const results = await Promise.allSettled(persistedSlices.map(writeSlice))
        const failure = results.find(({ status }) => status === 'rejected')
        if (failure) throw failure.reason
      })
    },
  }
}
