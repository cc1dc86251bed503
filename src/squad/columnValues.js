import { RANGES } from '../schemas'

export function isShirtNumber(number) {
  return number >= RANGES.playerNumber.min && number <= RANGES.playerNumber.max
}

/** Returns true if numbers counts up from 0 or 1. The count may restart, as it does for a bench. */
export function isRowIndexSequence(numbers) {
  return (
    numbers.length > 0 &&
    numbers.every(
      (number, index) => number === numbers[index - 1] + 1 || number === (numbers[0] === 0 ? 0 : 1),
    )
  )
}

export function isMajority(values, predicate) {
  return values.filter(predicate).length > values.length / 2
}
