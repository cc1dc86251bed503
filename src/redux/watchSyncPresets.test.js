import { buildPreset } from '../../test/matchBuilders'
import { advanceTime, ALL_RETRIES_MS, startStores } from '../../test/stores/startStores'
import * as watchRedux from '../../watch/src/redux'
import { removePreset, selectAllPresets, selectIsPresetOnWatch, upsertPreset } from '.'

const SQUAD = [
  { id: 'player-1', presetId: 'preset-1', side: 'home', number: 7, name: 'Özil 李', order: 0 },
]

const savePreset = (overrides) => upsertPreset(buildPreset({ squad: [], ...overrides }))
const selectPresetNames = (state) => watchRedux.selectPresets(state).map(({ name }) => name)

test('copies a saved preset and its squad to the watch', async () => {
  const { phone, watch } = await startStores()
  await phone.dispatch(savePreset({ squad: SQUAD }))
  expect(watch.select(watchRedux.selectPresets)).toEqual([{ ...buildPreset(), squad: SQUAD }])
})

test('applies an edit whose updatedAt is earlier than the previous one', async () => {
  const { phone, watch } = await startStores()
  await phone.dispatch(savePreset({ name: 'Old', updatedAt: '2030-01-01T00:00:00.000Z' }))
  await phone.dispatch(savePreset({ name: 'New', updatedAt: '2020-01-01T00:00:00.000Z' }))
  expect(watch.select(selectPresetNames)).toEqual(['New'])
})

test('deletes a preset that was removed while disconnected, across a phone restart', async () => {
  const { phone, watch, connection } = await startStores()
  await phone.dispatch(savePreset())
  connection.setConnected(false)
  await phone.dispatch(removePreset('preset-1'))
  await phone.restart()
  connection.setConnected(true)
  await advanceTime()
  expect(watch.select(selectPresetNames)).toEqual([])
})

test('applies a preset from the inbox when the watch app opens away from the phone', async () => {
  const { phone, watch, connection } = await startStores()
  await watch.killProcess()
  await phone.dispatch(savePreset())
  connection.setConnected(false)
  await watch.launch()
  expect(watch.select(selectPresetNames)).toEqual(['County Cup'])
})

test('corrects a delayed preset from an earlier launch of the phone app', async () => {
  const { phone, watch, connection } = await startStores()
  connection.toWatch.delayNext(60_000)
  await phone.dispatch(savePreset({ name: 'Old' }))
  await phone.restart()
  await phone.dispatch(savePreset({ name: 'New' }))
  await advanceTime(61_000)
  expect(watch.select(selectPresetNames)).toEqual(['New'])
})

test('restores the presets of a reinstalled watch app', async () => {
  const { phone, watch } = await startStores()
  await phone.dispatch(savePreset())
  await watch.reinstall()
  expect(watch.select(selectPresetNames)).toEqual(['County Cup'])
})

test('keeps the presets on the watch when the phone app is reinstalled', async () => {
  const { phone, watch } = await startStores()
  await phone.dispatch(savePreset())
  await phone.reinstall()
  await advanceTime(ALL_RETRIES_MS)
  expect(watch.select(selectPresetNames)).toEqual(['County Cup'])
})

test('restores a preset and its squad to a reinstalled phone app', async () => {
  const { phone } = await startStores()
  await phone.dispatch(savePreset({ squad: SQUAD }))
  await phone.reinstall()
  expect(phone.select(selectAllPresets)).toEqual([{ ...buildPreset(), squad: SQUAD }])
})

test("keeps the phone's preset when the watch's copy arrives after it", async () => {
  const { phone, connection } = await startStores()
  await phone.dispatch(savePreset({ name: 'Old' }))
  await phone.uninstall()
  const { send } = connection.watchChannel
  connection.watchChannel.send = (frame) => {
    if (frame.includes('"type":"preset"')) connection.toPhone.delayNext(1000)
    return send(frame)
  }
  await phone.launch()
  await phone.dispatch(savePreset({ name: 'New' }))
  await advanceTime(1000)
  expect(phone.select(selectAllPresets)).toMatchObject([{ name: 'New' }])
})

test('sends each of 50 presets once to a reinstalled watch app', async () => {
  const { phone, watch, connection } = await startStores()
  for (let index = 0; index < 50; index += 1) {
    await phone.dispatch(savePreset({ id: `preset-${index}` }))
  }
  await advanceTime(ALL_RETRIES_MS)
  connection.toWatch.sentMessages.length = 0
  await watch.reinstall()
  await advanceTime(ALL_RETRIES_MS)
  const frames = connection.toWatch.sentMessages
  expect(frames.filter((frame) => frame.includes('"type":"preset"'))).toHaveLength(50)
})

test('reports a preset as on the watch after a phone restart out of reach', async () => {
  const { phone, connection } = await startStores()
  await phone.dispatch(savePreset())
  connection.setConnected(false)
  await phone.restart()
  expect(phone.select(selectIsPresetOnWatch, 'preset-1')).toBe(true)
})

test('does not report an undelivered edit as on the watch', async () => {
  const { phone, connection } = await startStores()
  await phone.dispatch(savePreset())
  connection.setConnected(false)
  await phone.dispatch(savePreset({ periodMin: 40 }))
  expect(phone.select(selectIsPresetOnWatch, 'preset-1')).toBe(false)
})
