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
