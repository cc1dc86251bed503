import {
  NAME_LIKE_TITLE_WORDS,
  NAME_PARTICLES,
  TITLE_MARKER_WORDS,
  TITLE_WORDS,
} from './vocabulary'
import { getLookupKey, splitWords } from './words'

const MIN_SENTENCE_WORD_COUNT = 3
const NOTE_SEPARATOR = /[(,]| [-–—] /

export function hasLowerCaseInitial(text) {
  return /^\p{Ll}/u.test(text)
}

/** Returns true for "Field" or "A. Day", which can be a player as well as part of a title. */
export function isNameLikeTitle(name) {
  const words = splitWords(name).filter((word) => word.length > 1)
  return (
    !hasLowerCaseInitial(name) &&
    !name.includes(':') &&
    words.length > 0 &&
    words.every((word) => NAME_LIKE_TITLE_WORDS.has(word))
  )
}

/** `name` is the text beside a number: "Round" for "Round 3". */
export function isTitle(name, isNumberFirst) {
  const words = splitWords(name)
  const isTitleWord = (word) => TITLE_WORDS.has(word) || NAME_LIKE_TITLE_WORDS.has(word)
  // "7 Jan v Dijk" abbreviates "van"; "9 January v Oakfield" and "Riverside v Oakfield 2" do not.
  const isFixture = name.includes(' v ') && (!isNumberFirst || words.some(isTitleWord))
  return (
    name.includes(':') ||
    isFixture ||
    words.some((word) => TITLE_MARKER_WORDS.has(word)) ||
    (words.every(isTitleWord) && !isNameLikeTitle(name))
  )
}

/** Detects "See you at" by its lower-case words. A note, as in "Sam (will be late)", is ignored. */
export function isSentence(name, isNumberFirst) {
  const words = name.split(NOTE_SEPARATOR)[0].trim().split(' ')
  const lowerCaseCount = words.filter(
    (word) => hasLowerCaseInitial(word) && !NAME_PARTICLES.has(getLookupKey(word)),
  ).length
  // A phone's keyboard capitalizes only the first word of "7 Kim min jae".
  const minLowerCaseCount = isNumberFirst && !hasLowerCaseInitial(name) ? 3 : 2
  return words.length >= MIN_SENTENCE_WORD_COUNT && lowerCaseCount >= minLowerCaseCount
}
