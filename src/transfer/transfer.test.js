import { buildMatch, buildPreset } from '../../test/matchBuilders'
import { createFakeConnection } from '../../test/transfer.fake'
import { createPhoneTransfer, createWatchTransfer } from '.'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

async function startTransfers(connection = createFakeConnection()) {
  const phone = createPhoneTransfer(connection.phoneChannel)
  const watch = createWatchTransfer(connection.watchChannel)
  const onPreset = jest.fn()
  const onMatchFinished = jest.fn()
  watch.onPreset(onPreset)
  phone.onMatchFinished(onMatchFinished)
  const stopPhone = phone.start('phone-1')
  watch.start('watch-1')
  await advanceTime()
  return { connection, phone, watch, stopPhone, onPreset, onMatchFinished }
}

function sendMatch(watch, encodedWorkout = null, match = buildMatch()) {
  watch.sendMatch(match.id, async () => ({ match, encodedWorkout }))
}

describe('presets', () => {
  test('delivers a preset and reports the acknowledgement with the same digest', async () => {
    const { phone, onPreset } = await startTransfers()
    const onAcknowledged = jest.fn()
    phone.sendPreset(buildPreset(), [], onAcknowledged)
    await advanceTime()
    const [[digest]] = onAcknowledged.mock.calls
    expect(onPreset.mock.calls).toEqual([[{ preset: buildPreset(), squad: [], digest }]])
  })

  test('handles a preset once when its acknowledgement is lost', async () => {
    const { connection, phone, onPreset } = await startTransfers()
    connection.toPhone.dropNext()
    phone.sendPreset(buildPreset(), [])
    await advanceTime(5000)
    expect(onPreset).toHaveBeenCalledTimes(1)
    expect(jest.getTimerCount()).toBe(0)
  })

  test('ignores a preset that arrives after its replacement', async () => {
    const { connection, phone, onPreset } = await startTransfers()
    connection.toWatch.reorderNext()
    phone.sendPreset(buildPreset({ name: 'Old' }), [])
    await advanceTime()
    phone.sendPreset(buildPreset({ name: 'New' }), [])
    await advanceTime()
    expect(onPreset.mock.calls.map(([{ preset }]) => preset.name)).toEqual(['New'])
  })

  test('ignores a preset that arrives after its deletion', async () => {
    const { connection, phone, watch, onPreset } = await startTransfers()
    watch.onPresetDeletion(() => {})
    connection.toWatch.reorderNext()
    phone.sendPreset(buildPreset(), [])
    await advanceTime()
    phone.sendPresetDeletion('preset-1')
    await advanceTime()
    expect(onPreset).not.toHaveBeenCalled()
  })

  test('resends a preset whose callback rejected', async () => {
    const { phone, onPreset } = await startTransfers()
    onPreset.mockRejectedValueOnce(new Error('ENOSPC'))
    phone.sendPreset(buildPreset(), [])
    await advanceTime(5000)
    expect(onPreset).toHaveBeenCalledTimes(2)
  })

  test('does not acknowledge an invalid preset', async () => {
    const { connection, phone } = await startTransfers()
    phone.sendPreset(buildPreset({ periodMin: 0 }), [])
    await advanceTime()
    expect(connection.toPhone.sentMessages).toEqual([])
  })

  test('delivers a preset that follows an invalid one', async () => {
    const { phone, onPreset } = await startTransfers()
    phone.sendPreset(buildPreset({ periodMin: 0 }), [])
    phone.sendPreset(buildPreset({ id: 'preset-2' }), [])
    await advanceTime()
    expect(onPreset.mock.calls.map(([{ preset }]) => preset.id)).toEqual(['preset-2'])
  })

  test('ignores an acknowledgement addressed to an earlier launch', async () => {
    const { connection, phone } = await startTransfers()
    const onAcknowledged = jest.fn()
    connection.toPhone.delayNext(1000)
    phone.sendPreset(buildPreset({ name: 'Old' }), [])
    await advanceTime()
    phone.start('phone-2')
    connection.toWatch.dropNext()
    phone.sendPreset(buildPreset({ name: 'New' }), [], onAcknowledged)
    await advanceTime(1000)
    expect(onAcknowledged).not.toHaveBeenCalled()
  })
})

describe('matches', () => {
  test('resends a match until ackMatch is called', async () => {
    const { phone, watch, onMatchFinished } = await startTransfers()
    watch.onMatchAcknowledged(() => {})
    sendMatch(watch)
    await advanceTime(5000)
    phone.ackMatch('match-1')
    await advanceTime(3_600_000)
    expect(onMatchFinished).toHaveBeenCalledTimes(2)
  })

  test('combines the chunks of two incomplete attempts', async () => {
    const { connection, watch, onMatchFinished } = await startTransfers()
    const encodedWorkout = 'x'.repeat(60_000)
    connection.toPhone.dropNext()
    connection.toPhone.passNext()
    connection.toPhone.passNext()
    connection.toPhone.truncateNext()
    sendMatch(watch, encodedWorkout)
    await advanceTime(5000)
    expect(onMatchFinished.mock.calls).toEqual([[{ match: buildMatch(), encodedWorkout }]])
  })

  test('omits a workout that exceeds the message limit', async () => {
    const { watch, onMatchFinished } = await startTransfers()
    sendMatch(watch, 'x'.repeat(4_000_000))
    await advanceTime()
    expect(onMatchFinished).toHaveBeenCalledWith({ match: buildMatch(), encodedWorkout: null })
  })

  test('delivers a match that arrived while the phone app was closed', async () => {
    const { connection, phone, watch, stopPhone, onMatchFinished } = await startTransfers()
    stopPhone()
    sendMatch(watch)
    await advanceTime()
    connection.setConnected(false)
    phone.start('phone-2')
    await advanceTime()
    expect(onMatchFinished).toHaveBeenCalledTimes(1)
  })

  test('skips the backoff when the phone app starts', async () => {
    const { connection, phone, watch, onMatchFinished } = await startTransfers()
    watch.onInventoryRequest(() => {})
    connection.toPhone.dropNext()
    sendMatch(watch)
    await advanceTime()
    phone.sendInventoryRequest()
    await advanceTime()
    expect(onMatchFinished).toHaveBeenCalledTimes(1)
  })
})

describe('connection', () => {
  test('reports a newer schemaVersion and does not answer', async () => {
    const { connection, phone } = await startTransfers()
    const onUpdateRequired = jest.fn()
    phone.onUpdateRequired(onUpdateRequired)
    await connection.watchChannel.send('{"schemaVersion":2}\n{}')
    await advanceTime()
    expect(onUpdateRequired).toHaveBeenCalledTimes(1)
    expect(connection.toWatch.sentMessages).toEqual([])
  })

  test('sends when the status cannot be read', async () => {
    const connection = createFakeConnection()
    connection.phoneChannel.getStatus = () => Promise.reject(new Error('API unavailable'))
    const { phone, onPreset } = await startTransfers(connection)
    phone.sendPreset(buildPreset(), [])
    await advanceTime()
    expect(onPreset).toHaveBeenCalledTimes(1)
  })

  test('prefers a status event to an earlier status request', async () => {
    const connection = createFakeConnection()
    const phone = createPhoneTransfer(connection.phoneChannel)
    const onStatusChange = jest.fn()
    phone.onStatusChange(onStatusChange)
    phone.start('phone-1')
    connection.setConnected(false)
    await advanceTime()
    expect(onStatusChange.mock.calls.map(([{ isReachable }]) => isReachable)).toEqual([false])
  })

  test('runs no timer after it is stopped', async () => {
    const { connection, phone, stopPhone } = await startTransfers()
    connection.toWatch.dropNext()
    phone.sendPreset(buildPreset(), [])
    await advanceTime()
    stopPhone()
    expect(jest.getTimerCount()).toBe(0)
  })
})
