import * as z from 'zod/mini'

import { SIDES } from '../match'

/** Inclusive ranges of the integer fields that a user can set. */
export const RANGES = {
  periodMin: { min: 1, max: 60 },
  breakMin: { min: 0, max: 30 },
  shortBreakMin: { min: 0, max: 30 },
  etPeriodMin: { min: 1, max: 30 },
  sinBinMin: { min: 0, max: 20 },
  teamSize: { min: 3, max: 11 },
  minPlayers: { min: 1, max: 11 },
  playerNumber: { min: 1, max: 99 },
}

/** Maximum lengths in UTF-16 code units. */
export const MAX_LENGTHS = { name: 60, title: 80, reason: 300, notes: 2000 }

export function createRangeSchema({ min, max }) {
  return z.int().check(z.gte(min), z.lte(max))
}

export function createTextSchema(maxLength) {
  return z.string().check(z.maxLength(maxLength))
}

// Identifiers become file names and object keys, so the pattern admits no path separator and no
// property name of Object.prototype.
export const idSchema = z.string().check(z.maxLength(64), z.regex(/^[a-z0-9]+(-[a-z0-9]+)+$/i))
export const countSchema = z.int().check(z.gte(0))
export const dateTimeSchema = z.iso.datetime()
export const sideSchema = z.enum(SIDES)
export const nameSchema = createTextSchema(MAX_LENGTHS.name)
export const titleSchema = createTextSchema(MAX_LENGTHS.title)
export const playerNumberSchema = createRangeSchema(RANGES.playerNumber)
