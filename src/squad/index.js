export { normalizeDigits } from './cleanText'
export { MAX_SQUAD_TEXT_BYTES, parseSquadText } from './parseSquadText'
export { getNextFreeNumber, mergePlayers, movePlayer } from './squadEdits'
