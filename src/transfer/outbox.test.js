import { createFakeConnection } from '../../test/transfer.fake'
import { createOutbox } from './outbox'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

function setUpOutbox() {
  const connection = createFakeConnection()
  const outbox = createOutbox(connection.watchChannel)
  outbox.setReachable(true)
  const getSentChunks = () => connection.toPhone.sentMessages.map((frame) => frame.split('\n')[1])
  return { connection, outbox, getSentChunks }
}

test('doubles the retry delay from 5 s up to 10 minutes', async () => {
  const { outbox } = setUpOutbox()
  const startMs = Date.now()
  const attemptTimesSec = []
  outbox.set('topic', () => {
    attemptTimesSec.push((Date.now() - startMs) / 1000)
    return 'text'
  })
  await advanceTime(2_000_000)
  expect(attemptTimesSec).toEqual([0, 5, 15, 35, 75, 155, 315, 635, 1235, 1835])
})

test('runs no timer after the last message is removed', async () => {
  const { outbox } = setUpOutbox()
  outbox.set('topic', () => 'text')
  await advanceTime()
  outbox.remove('topic')
  expect(jest.getTimerCount()).toBe(0)
})

test('runs no timer while the peer is unreachable', async () => {
  const { outbox } = setUpOutbox()
  outbox.set('sent', () => 'text')
  await advanceTime()
  outbox.setReachable(false)
  outbox.set('deferred', () => 'text', 1000)
  await advanceTime()
  expect(jest.getTimerCount()).toBe(0)
})

test('sends at once when the peer becomes reachable again', async () => {
  const { outbox, getSentChunks } = setUpOutbox()
  outbox.set('topic', () => 'text')
  await advanceTime()
  outbox.setReachable(false)
  outbox.setReachable(true)
  await advanceTime()
  expect(getSentChunks()).toEqual(['text', 'text'])
})

test('sends every chunk when the connection returns in the middle of a message', async () => {
  const { connection, outbox, getSentChunks } = setUpOutbox()
  jest.spyOn(connection.watchChannel, 'send').mockImplementationOnce(async () => {
    outbox.setReachable(false)
    outbox.setReachable(true)
    throw new Error('Cannot send: isReachable is false')
  })
  outbox.set('topic', () => 'a'.repeat(48_001))
  await advanceTime(5000)
  expect(getSentChunks().map((chunk) => chunk.length)).toEqual([48_000, 1])
})

test('sends only the latest message of a topic', async () => {
  const { outbox, getSentChunks } = setUpOutbox()
  outbox.set('topic', () => 'old')
  outbox.set('topic', () => 'new')
  await advanceTime(5000)
  expect(getSentChunks()).toEqual(['new', 'new'])
})

test('sends the other messages when one cannot be loaded', async () => {
  const { outbox, getSentChunks } = setUpOutbox()
  outbox.set('unreadable', () => Promise.reject(new Error('EIO')))
  outbox.set('readable', () => 'text')
  await advanceTime()
  expect(getSentChunks()).toEqual(['text'])
})

test('does not interleave the chunks of two messages', async () => {
  const { outbox, getSentChunks } = setUpOutbox()
  outbox.set('first', () => 'a'.repeat(48_001))
  outbox.set('second', () => 'b'.repeat(48_001))
  await advanceTime()
  expect(getSentChunks().map((chunk) => chunk[0])).toEqual(['a', 'a', 'b', 'b'])
})
