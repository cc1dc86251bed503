import { RANGES } from '../schemas'

/** Returns players followed by newPlayers. A new player whose number is taken replaces its holder. */
export function mergePlayers(players, newPlayers) {
  const playersByNumber = new Map(
    [...players, ...newPlayers].map((player) => [player.number, player]),
  )
  return [...playersByNumber.values()]
}

/** Returns a copy of players with the player at fromIndex moved to toIndex. */
export function movePlayer(players, fromIndex, toIndex) {
  const reordered = players.filter((_, index) => index !== fromIndex)
  reordered.splice(toIndex, 0, players[fromIndex])
  return reordered
}

/** Returns the first free number after the last player's, wrapping at 99; null if none is free. */
export function getNextFreeNumber(players) {
  const { max } = RANGES.playerNumber
  const takenNumbers = new Set(players.map(({ number }) => number))
  const lastNumber = players[players.length - 1]?.number ?? 0
  const candidates = Array.from({ length: max }, (_, offset) => ((lastNumber + offset) % max) + 1)
  return candidates.find((number) => !takenNumbers.has(number)) ?? null
}
