import * as z from 'zod/mini'

import {
  countSchema,
  createRangeSchema,
  dateTimeSchema,
  idSchema,
  nameSchema,
  playerNumberSchema,
  RANGES,
  sideSchema,
  titleSchema,
} from './fields'

const kitSchema = z
  .array(z.string().check(z.regex(/^#[0-9a-f]{6}$/i)))
  .check(z.minLength(1), z.maxLength(2))

const presetFields = {
  id: idSchema,
  name: titleSchema,
  periods: z.literal([2, 4]),
  periodMin: createRangeSchema(RANGES.periodMin),
  breakMin: createRangeSchema(RANGES.breakMin),
  shortBreakMin: createRangeSchema(RANGES.shortBreakMin),
  extraTime: z.boolean(),
  etPeriodMin: createRangeSchema(RANGES.etPeriodMin),
  shootout: z.boolean(),
  sinBinMin: createRangeSchema(RANGES.sinBinMin),
  sinBinCountsAsCaution: z.boolean(),
  teamSize: createRangeSchema(RANGES.teamSize),
  minPlayers: createRangeSchema(RANGES.minPlayers),
  homeName: nameSchema,
  awayName: nameSchema,
  homeColors: kitSchema,
  awayColors: kitSchema,
}

export const presetSchema = z.object({ ...presetFields, updatedAt: dateTimeSchema })

const squadPlayerSchema = z.object({
  id: idSchema,
  presetId: idSchema,
  side: sideSchema,
  number: playerNumberSchema,
  name: nameSchema,
  order: countSchema,
})

export const squadSchema = z
  .array(squadPlayerSchema)
  .check(z.maxLength(2 * RANGES.playerNumber.max))

/** The copy of a preset that a match keeps. `squad` is in display order. */
export const presetSnapshotSchema = z.object({
  ...presetFields,
  squad: z.array(z.pick(squadPlayerSchema, { side: true, number: true, name: true })),
})
