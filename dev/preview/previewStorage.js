import AsyncStorage from '@react-native-async-storage/async-storage'
import * as indexedDb from 'idb-keyval'
import { Platform } from 'react-native'

const KEY_PREFIX = 'preview/'

// A browser's AsyncStorage is localStorage, whose 5 MB do not hold a season of workouts.
const backend =
  Platform.OS === 'web'
    ? { readEntries: indexedDb.entries, write: indexedDb.set, remove: indexedDb.del }
    : {
        readEntries: async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        write: AsyncStorage.setItem,
        remove: AsyncStorage.removeItem,
      }

async function readPreviewEntries() {
  return (await backend.readEntries()).filter(([key]) => key.startsWith(KEY_PREFIX))
}

function createPersistentMap(prefix, entries) {
  const map = new Map(
    entries
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]),
  )
  return Object.assign(map, {
    set(key, value) {
      backend.write(prefix + key, JSON.stringify(value))
      return Map.prototype.set.call(map, key, value)
    },
    delete(key) {
      backend.remove(prefix + key)
      return Map.prototype.delete.call(map, key)
    },
  })
}

/** Resolves to { isEmpty, getMap }. getMap(name) returns a Map whose changes survive a reload. */
export async function openPreviewStorage() {
  const entries = await readPreviewEntries()
  return {
    isEmpty: entries.length === 0,
    getMap: (name) => createPersistentMap(`${KEY_PREFIX}${name}/`, entries),
  }
}

export async function clearPreviewStorage() {
  const entries = await readPreviewEntries()
  await Promise.all(entries.map(([key]) => backend.remove(key)))
}
