/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there is none. */
export function getQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort()
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))] ?? 0
}

export function getMedian(values) {
  return getQuantile(values, 0.5)
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0)
}

export function getMean(values) {
  return getSum(values) / values.length
}

/** Returns `values` as arrays that share a result of `getKey`, in order of first appearance. */
export function groupValues(values, getKey) {
  const groups = new Map()
  for (const value of values) {
    const key = getKey(value)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(value)
  }
  return [...groups.values()]
}

/** Returns Pearson's correlation of the points' x and y, or 0 if either is constant. */
export function getCorrelation(points) {
  const meanX = getMean(points.map(({ x }) => x))
  const meanY = getMean(points.map(({ y }) => y))
  const covariance = getSum(points.map(({ x, y }) => (x - meanX) * (y - meanY)))
  const varianceX = getSum(points.map(({ x }) => (x - meanX) ** 2))
  const varianceY = getSum(points.map(({ y }) => (y - meanY) ** 2))
  return covariance === 0 ? 0 : covariance / Math.sqrt(varianceX * varianceY)
}
