import { Platform } from 'react-native'

import { createWatchConnectionModule, flushPromises } from '../../test/native/nativeModules'
import { createChannel } from './channel'

const UNREACHABLE = { isPaired: true, isInstalled: true, isReachable: false }

let inbox
let nativeModule
let channel

function receiveMessage(id, text) {
  inbox.set(id, text)
  nativeModule.emit('onInboxChange')
  return flushPromises()
}

function emitStatusChange() {
  nativeModule.emit('onStatusChange')
  return flushPromises()
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  inbox = new Map()
  nativeModule = createWatchConnectionModule(inbox)
  channel = createChannel(nativeModule)
})

afterEach(() => jest.restoreAllMocks())

describe('messages', () => {
  test('delivers the messages that arrived while the app was closed, in order', async () => {
    const handler = jest.fn()
    inbox.set(1, 'first').set(2, 'second')
    channel.onMessage(handler)
    await flushPromises()
    expect(handler.mock.calls).toEqual([['first'], ['second']])
  })

  test('deletes a message after its handler resolves', async () => {
    channel.onMessage(async () => {})
    await receiveMessage(1, 'match')
    expect(inbox.size).toBe(0)
  })

  test('keeps a message while its handler is pending', async () => {
    channel.onMessage(() => new Promise(() => {}))
    await receiveMessage(1, 'match')
    expect(inbox.size).toBe(1)
  })

  test('keeps a message whose handler rejects, and processes the next', async () => {
    inbox.set(1, 'invalid').set(2, 'valid')
    channel.onMessage(jest.fn().mockRejectedValueOnce(new Error('The disk is full')))
    await flushPromises()
    expect([...inbox.values()]).toEqual(['invalid'])
  })

  test('delivers a message once when a second event arrives during processing', async () => {
    const handler = jest.fn().mockImplementationOnce(() => nativeModule.emit('onInboxChange'))
    channel.onMessage(handler)
    await receiveMessage(1, 'match')
    expect(handler).toHaveBeenCalledTimes(1)
  })

  test('recovers after a failure to list the inbox', async () => {
    const handler = jest.fn()
    nativeModule.listMessageIds.mockRejectedValueOnce(new Error('I/O error'))
    channel.onMessage(handler)
    await receiveMessage(1, 'match')
    expect(handler).toHaveBeenCalledWith('match')
  })

  test('leaves messages in the inbox after unsubscribing', async () => {
    inbox.set(1, 'match')
    channel.onMessage(jest.fn())()
    await flushPromises()
    expect(inbox.size).toBe(1)
  })

  test('rejects a send that the native module rejects', async () => {
    nativeModule.send.mockRejectedValue(new Error('No nearby node'))
    await expect(channel.send('match')).rejects.toThrow('No nearby node')
  })
})

describe('status', () => {
  test.each([
    ['android', true],
    ['ios', false],
  ])('on %s, isSupported is %s', async (platform, isSupported) => {
    jest.replaceProperty(Platform, 'OS', platform)
    expect(await channel.getStatus()).toMatchObject({ isSupported })
  })

  test('reports the status after a native event', async () => {
    const listener = jest.fn()
    channel.onStatusChange(listener)
    nativeModule.getStatus.mockResolvedValue(UNREACHABLE)
    await emitStatusChange()
    expect(listener).toHaveBeenCalledWith(expect.objectContaining(UNREACHABLE))
  })

  test('does not repeat an unchanged status', async () => {
    const listener = jest.fn()
    channel.onStatusChange(listener)
    await emitStatusChange()
    await emitStatusChange()
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('detects a change without an event within 15 s', async () => {
    const listener = jest.fn()
    channel.onStatusChange(listener)
    nativeModule.getStatus.mockResolvedValue(UNREACHABLE)
    await jest.advanceTimersByTimeAsync(15_000)
    expect(listener).toHaveBeenCalledWith(expect.objectContaining(UNREACHABLE))
  })

  test('stops polling after unsubscribing', async () => {
    channel.onStatusChange(jest.fn())()
    await jest.advanceTimersByTimeAsync(15_000)
    expect(nativeModule.getStatus).not.toHaveBeenCalled()
  })
})
