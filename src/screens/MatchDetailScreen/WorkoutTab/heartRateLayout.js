import { getEventMinute } from '../../../match'
import { getHeartRateLines, getPeriodInterval } from '../../../workout'

export const CHART_HEIGHT = 140

const INSETS = { left: 32, right: 10, top: 8, bottom: 24 }
const POINT_SPACING = 3
const MIN_MARK_SPACING = 32
const MAX_BPM_INTERVAL_COUNT = 4
const BASELINE_CLEARANCE_BPM = 5
const BPM_STEPS = [10, 20, 30, 40, 50, 100]

/** Returns round, evenly spaced values from below minBpm to at least maxBpm. */
function getBpmTicks(minBpm, maxBpm) {
  const createTicks = (step) => {
    const firstIndex = Math.floor((minBpm - BASELINE_CLEARANCE_BPM) / step)
    const length = Math.ceil(maxBpm / step) - firstIndex + 1
    return Array.from({ length }, (_, index) => (firstIndex + index) * step)
  }
  return BPM_STEPS.map(createTicks).find(({ length }) => length - 1 <= MAX_BPM_INTERVAL_COUNT)
}

function getEndMinute({ index, durationSec }, preset) {
  return getEventMinute({ periodIndex: index, clockSec: durationSec - 1 }, preset).minute
}

/** Keeps the first and last marks, and those between them whose labels do not overlap. */
function removeOverlappingMarks(marks) {
  const lastMark = marks[marks.length - 1]
  const result = [marks[0]]
  for (const mark of marks.slice(1, -1)) {
    const spacing = Math.min(mark.x - result[result.length - 1].x, lastMark.x - mark.x)
    if (spacing >= MIN_MARK_SPACING) result.push(mark)
  }
  return [...result, lastMark]
}

/**
 * Returns the geometry of the heart-rate chart in dp, from the kickoff to the final whistle.
 * At least one of `hrSamples` must be within a period.
 */
export function getHeartRateLayout({ match, hrSamples, maxBpm, width }) {
  const { periods, presetSnapshot: preset } = match
  const { left, top } = INSETS
  const right = width - INSETS.right
  const bottom = CHART_HEIGHT - INSETS.bottom

  const intervals = periods.map(getPeriodInterval)
  const { startSec } = intervals[0]
  const { endSec } = intervals[intervals.length - 1]
  const secondsPerDp = Math.max(1, endSec - startSec) / (right - left)
  const getX = (t) => left + (t - startSec) / secondsPerDp

  const samples = hrSamples.filter(({ t }) => t >= startSec && t <= endSec)
  const lines = getHeartRateLines(samples, secondsPerDp * POINT_SPACING)
  const bpmValues = lines.flat().map(({ bpm }) => bpm)
  const ticks = getBpmTicks(Math.min(...bpmValues), Math.max(maxBpm, ...bpmValues))
  const bpmPerDp = (ticks[ticks.length - 1] - ticks[0]) / (bottom - top)
  const getY = (bpm) => bottom - (bpm - ticks[0]) / bpmPerDp

  const breaks = intervals.slice(1).map((interval, index) => ({
    startX: getX(intervals[index].endSec),
    endX: getX(interval.startSec),
  }))
  const breakMarks = breaks.map(({ startX, endX }, index) => ({
    x: (startX + endX) / 2,
    minute: getEndMinute(periods[index], preset),
    isHalfTime: index + 1 === preset.periods / 2,
  }))

  return {
    plot: { left, right, top, bottom },
    lines: lines.map((line) => line.map(({ t, bpm }) => ({ x: getX(t), y: getY(bpm) }))),
    ticks: ticks.map((bpm) => ({ bpm, y: getY(bpm) })),
    breaks,
    marks: removeOverlappingMarks([
      { x: left, minute: 0 },
      ...breakMarks,
      { x: right, minute: getEndMinute(periods[periods.length - 1], preset) },
    ]),
  }
}
