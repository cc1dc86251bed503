import { createSlice } from '@reduxjs/toolkit'
import * as z from 'zod/mini'

import { createFakeFiles } from '../../../dev/files.fake'
import { createFakeKeyValueStorage } from '../../../dev/keyValueStorage.fake'
import {
  createPersistentStore,
  quarantineDamagedSlices,
  selectLoadFailure,
  selectSliceWriteFailure,
  selectStorageStatus,
} from '.'

const STORED_ROW = '{"version":1,"data":{"text":"stored"}}'

function createTextSlice(name) {
  return createSlice({
    name,
    initialState: { text: 'initial' },
    reducers: { setText: (_state, { payload: text }) => ({ text }) },
  })
}

const noteSlice = createTextSlice('note')
const titleSlice = createTextSlice('title')
const { setText } = noteSlice.actions

function setUp(rows = {}, format = {}) {
  const keyValueStorage = createFakeKeyValueStorage(new Map(Object.entries(rows)))
  const files = createFakeFiles()
  const schema = z.object({ text: z.string() })
  const { store, load, flush } = createPersistentStore({
    services: { keyValueStorage, files, clock: { getWallMs: () => 5 } },
    persistedSlices: [
      { slice: noteSlice, schema, ...format },
      { slice: titleSlice, schema },
    ],
  })
  const select = (selector) => selector(store.getState())
  return { ...keyValueStorage, store, load, flush, select, files }
}

beforeEach(() => jest.useFakeTimers())

describe('load', () => {
  test('restores a stored slice', async () => {
    const { load, store } = setUp({ 'slice:note': STORED_ROW })
    await load()
    expect(store.getState().note).toEqual({ text: 'stored' })
  })

  test('writes nothing', async () => {
    const { load, flush, counts } = setUp({ 'slice:note': STORED_ROW })
    await load()
    await flush()
    expect(counts.write).toBe(0)
  })

  test('applies the migrations in order', async () => {
    const migrations = {
      2: ({ text }) => ({ text: `${text} 2` }),
      3: ({ text }) => ({ text: `${text} 3` }),
    }
    const { load, store } = setUp({ 'slice:note': STORED_ROW }, { version: 3, migrations })
    await load()
    expect(store.getState().note.text).toBe('stored 2 3')
  })

  test('overwrites nothing after a failed read', async () => {
    const { load, flush, store, faults, entries } = setUp({ 'slice:note': STORED_ROW })
    faults.isReadFailing = true
    await load()
    store.dispatch(setText('changed'))
    await flush()
    await jest.advanceTimersByTimeAsync(60_000)
    expect(entries.get('slice:note')).toBe(STORED_ROW)
  })

  test('succeeds on a retry after a failed read', async () => {
    const { load, store, faults } = setUp({ 'slice:note': STORED_ROW })
    faults.isReadFailing = true
    expect(await load()).toBe(false)
    faults.isReadFailing = false
    expect(await load()).toBe(true)
    expect(store.getState().note.text).toBe('stored')
  })

  test('waits for a read of 9 s', async () => {
    const { load, store, faults } = setUp({ 'slice:note': STORED_ROW })
    faults.readDelayMs = 9000
    load()
    await jest.advanceTimersByTimeAsync(9000)
    expect(store.getState().note.text).toBe('stored')
  })

  test('fails after 10 s and overwrites nothing when the read finishes', async () => {
    const { load, select, faults, counts } = setUp({ 'slice:note': STORED_ROW })
    faults.readDelayMs = 30_000
    load()
    await jest.advanceTimersByTimeAsync(10_000)
    expect(select(selectLoadFailure).cause).toBe('unreadable')
    await jest.advanceTimersByTimeAsync(30_000)
    expect(counts.write).toBe(0)
  })

  test.each([
    ['empty text', '', 'damaged'],
    ['truncated JSON', '{"version":1,"da', 'damaged'],
    ['JSON null', 'null', 'damaged'],
    ['a field of the wrong type', '{"version":1,"data":{"text":7}}', 'damaged'],
    ['a version without a migration', '{"version":0,"data":{"text":""}}', 'damaged'],
    ['a newer version', '{"version":2,"data":{}}', 'newer'],
  ])('reports a row with %s and keeps it', async (_description, row, cause) => {
    const { load, select, entries } = setUp({ 'slice:note': row })
    await load()
    expect(select(selectLoadFailure)).toEqual({ cause, sliceNames: ['note'] })
    expect(entries.get('slice:note')).toBe(row)
  })
})

describe('quarantineDamagedSlices', () => {
  async function setUpDamagedNote() {
    const context = setUp({ 'slice:note': '{"ver', 'slice:title': STORED_ROW })
    await context.load()
    return context
  }

  test('keeps the bytes in a file', async () => {
    const { store, files } = await setUpDamagedNote()
    await store.dispatch(quarantineDamagedSlices())
    expect([...files.entries]).toEqual([['damaged/note.5.json', '{"ver']])
  })

  test('lets the next load succeed with the other slices', async () => {
    const { store, load, select } = await setUpDamagedNote()
    await store.dispatch(quarantineDamagedSlices())
    await load()
    expect(select(selectStorageStatus)).toBe('ready')
    expect(store.getState()).toMatchObject({ note: { text: 'initial' }, title: { text: 'stored' } })
  })

  test('keeps the row when the copy fails', async () => {
    const { store, files, entries } = await setUpDamagedNote()
    files.faults.isDiskFull = true
    await expect(store.dispatch(quarantineDamagedSlices())).rejects.toThrow('ENOSPC')
    expect(entries.get('slice:note')).toBe('{"ver')
  })
})

describe('writes', () => {
  test('stores only the changed slice, without a timer', async () => {
    const { load, store, entries } = setUp()
    await load()
    const rowWritten = new Promise((resolve) => {
      entries.set = (...row) => resolve(row)
    })
    store.dispatch(setText('stored'))
    expect(await rowWritten).toEqual(['slice:note', STORED_ROW])
  })

  test('stores the last of several changes', async () => {
    const { load, flush, store, entries } = setUp()
    await load()
    for (const text of ['first', 'second', 'stored']) store.dispatch(setText(text))
    await flush()
    expect([...entries]).toEqual([['slice:note', STORED_ROW]])
  })

  test('reports a full disk and rejects flush', async () => {
    const { load, flush, store, select, faults } = setUp()
    await load()
    faults.isDiskFull = true
    store.dispatch(setText('stored'))
    await expect(flush()).rejects.toThrow('disk is full')
    expect(select(selectSliceWriteFailure)).toBe('diskFull')
  })

  test('repeats a failed write with the next change to any slice', async () => {
    const { load, store, select, faults, entries } = setUp()
    await load()
    faults.isDiskFull = true
    store.dispatch(setText('stored'))
    await jest.advanceTimersByTimeAsync(0)
    faults.isDiskFull = false
    store.dispatch(titleSlice.actions.setText('changed'))
    await jest.advanceTimersByTimeAsync(0)
    expect(entries.get('slice:note')).toBe(STORED_ROW)
    expect(select(selectSliceWriteFailure)).toBeNull()
  })

  test('refuses a row that Android could not read again', async () => {
    const { load, flush, store, entries } = setUp({ 'slice:note': STORED_ROW })
    await load()
    store.dispatch(setText('語'.repeat(700_000)))
    await expect(flush()).rejects.toThrow('exceeds 2000000 bytes')
    expect(entries.get('slice:note')).toBe(STORED_ROW)
  })
})
