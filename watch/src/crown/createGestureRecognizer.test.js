import { createGestureRecognizer } from './createGestureRecognizer'

function createRecognizer({ isEnabled = true } = {}) {
  const announced = []
  const committed = []
  const recognizer = createGestureRecognizer({
    onChange: (gesture) => gesture && announced.push(gesture),
    onDelayRestart: () => {},
    onCommit: (gesture) => committed.push(gesture),
  })
  recognizer.setEnabled(isEnabled)

  /** Sends each detent count and rests for restMs after it. */
  function rotateCrown(detentCounts, restMs = 50) {
    for (const detentCount of detentCounts) {
      recognizer.addRotation(detentCount)
      jest.advanceTimersByTime(restMs)
    }
  }

  return { recognizer, announced, committed, rotateCrown }
}

beforeEach(() => jest.useFakeTimers())

test.each([
  ['2 detents', [1, 1], []],
  ['3 detents up', [1, 1, 1], ['togglePause']],
  ['fractions that sum to 3', Array(10).fill(0.3), ['togglePause']],
  ['a long turn up', [3, 3, 3, 3], ['togglePause']],
  ['3 detents back', [-3], ['undo']],
  ['short turns in both directions', [2, -2, 2, -2], []],
  ['up and back', [3, -3], ['homeGoal']],
  ['up and a long turn back', [3, -3, -3, -3], ['homeGoal']],
  ['up, back and up', [3, -3, 3], ['awayGoal']],
  ['five reversals', [3, -3, 3, -3, 3, -3], ['cancelGoal']],
  ['back and up', [-3, 3], ['cancelUndo']],
])('commits %s', (_description, detentCounts, expected) => {
  const { committed, rotateCrown } = createRecognizer()
  rotateCrown(detentCounts)
  jest.runAllTimers()
  expect(committed).toEqual(expected)
})

test('separates turns by 300 ms of rest', () => {
  const { announced, rotateCrown } = createRecognizer()
  rotateCrown([3, -3, -3, -3], 300)
  expect(announced).toEqual(['togglePause', 'homeGoal', 'awayGoal', 'cancelGoal'])
})

test('does not add detents across a rest', () => {
  const { announced, rotateCrown } = createRecognizer()
  rotateCrown([2, 2], 300)
  expect(announced).toEqual([])
})

test.each([
  [[3], 1000],
  [[3, -3], 2000],
])('commits %j after %i ms of rest', (detentCounts, delayMs) => {
  const { committed, rotateCrown } = createRecognizer()
  rotateCrown(detentCounts, 0)
  jest.advanceTimersByTime(delayMs - 1)
  expect(committed).toHaveLength(0)
  jest.advanceTimersByTime(1)
  expect(committed).toHaveLength(1)
})

test('postpones the commit while the crown moves', () => {
  const { committed, rotateCrown } = createRecognizer()
  rotateCrown([3, 1, 1], 900)
  expect(committed).toEqual([])
})

test('ignores a rotation that began while it was disabled', () => {
  const { recognizer, announced, rotateCrown } = createRecognizer({ isEnabled: false })
  rotateCrown([1])
  recognizer.setEnabled(true)
  rotateCrown([3, -3])
  expect(announced).toEqual([])
})

test('accepts a turn once an ignored rotation has rested', () => {
  const { recognizer, announced, rotateCrown } = createRecognizer({ isEnabled: false })
  rotateCrown([1])
  recognizer.setEnabled(true)
  jest.advanceTimersByTime(300)
  rotateCrown([3])
  expect(announced).toEqual(['togglePause'])
})

test('drops a pending gesture when it is disabled', () => {
  const { recognizer, committed, rotateCrown } = createRecognizer()
  rotateCrown([3])
  recognizer.setEnabled(false)
  jest.runAllTimers()
  expect(committed).toEqual([])
})
