import { parseRecording } from './parseRecording'

const START = { type: 'start', monotonicMs: 100_000, wallMs: 5_000_000, bootCount: 3 }

function buildHeartRate(monotonicMs, bpm = 140) {
  return { type: 'heartRate', monotonicMs, bpm }
}

function buildLocation(monotonicMs, overrides) {
  return { type: 'location', monotonicMs, lat: 51.5, lon: -0.1, ...overrides }
}

function encodeEntries(...entries) {
  return entries.map((entry) => `\n${JSON.stringify(entry)}`).join('')
}

function parseEntries(...entries) {
  return parseRecording(encodeEntries(START, ...entries))
}

function parseHeartRateTimes(...entries) {
  return parseEntries(...entries).hrSamples.map(({ t }) => t)
}

test('returns no samples for an empty recording', () => {
  expect(parseRecording('')).toEqual({ hrSamples: [], track: [] })
})

test('skips a line that a crash truncated', () => {
  const text = `${encodeEntries(START)}\n{"type":"hea${encodeEntries(buildHeartRate(102_000))}`
  expect(parseRecording(text).hrSamples).toEqual([{ t: 2, bpm: 140 }])
})

describe('time axis', () => {
  test('measures seconds from the start entry', () => {
    expect(parseHeartRateTimes(buildHeartRate(101_500))).toEqual([1.5])
  })

  test('ignores a wall clock change when the app restarts in the same boot', () => {
    const restart = { ...START, monotonicMs: 160_000, wallMs: 9_000_000 }
    expect(parseHeartRateTimes(restart, buildHeartRate(161_000))).toEqual([61])
  })

  test('continues by wall time after a reboot', () => {
    const restart = { type: 'start', monotonicMs: 20_000, wallMs: 5_600_000, bootCount: 4 }
    expect(parseHeartRateTimes(restart, buildHeartRate(21_000))).toEqual([601])
  })

  test('drops a sample from before the start', () => {
    expect(parseHeartRateTimes(buildHeartRate(99_000))).toEqual([])
  })

  test('sorts a batch that arrived late', () => {
    expect(parseHeartRateTimes(buildHeartRate(103_000), buildHeartRate(101_000))).toEqual([1, 3])
  })

  test('drops a sample that arrived twice', () => {
    expect(parseHeartRateTimes(buildHeartRate(101_000), buildHeartRate(101_000))).toEqual([1])
  })
})

test('drops a heart rate of 0 bpm', () => {
  expect(parseEntries(buildHeartRate(101_000, 0)).hrSamples).toEqual([])
})

describe('track', () => {
  test('has the position and its accuracy', () => {
    const { track } = parseEntries(buildLocation(101_000, { accuracy: 4 }))
    expect(track).toEqual([{ t: 1, lat: 51.5, lon: -0.1, accuracy: 4 }])
  })

  test('omits an unknown accuracy', () => {
    const { track } = parseEntries(buildLocation(101_000, { accuracy: Number.MAX_VALUE }))
    expect(track[0]).not.toHaveProperty('accuracy')
  })

  test('drops a position without a latitude', () => {
    expect(parseEntries(buildLocation(101_000, { lat: undefined })).track).toEqual([])
  })

  test('takes the speed that was measured within 0.5 s', () => {
    const speed = { type: 'speed', monotonicMs: 102_300, speed: 6.5 }
    const { track } = parseEntries(speed, buildLocation(101_000), buildLocation(102_000))
    expect(track.map((point) => point.speed)).toEqual([undefined, 6.5])
  })
})
