import * as z from 'zod/mini'

import {
  CAUTION_OFFENCES,
  EVENT_TYPES,
  MATCH_PHASES,
  RECIPIENT_TYPES,
  SENDING_OFF_OFFENCES,
} from '../match'
import {
  countSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  MAX_LENGTHS,
  nameSchema,
  playerNumberSchema,
  sideSchema,
  titleSchema,
} from './fields'
import { presetSnapshotSchema } from './presetSchema'

const periodSchema = z.object({
  matchId: idSchema,
  index: countSchema,
  kind: z.enum(['regular', 'extra']),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  durationSec: countSchema,
  stoppageSec: countSchema,
  addedAnnouncedSec: countSchema,
  addedAdjustmentMin: z.int(),
  pauses: z.array(z.object({ startSec: countSchema, endSec: countSchema })),
  // Negative when a correction moved the kickoff to before the first sample.
  workoutOffsetSec: z.int(),
})

/** Outside `play`, `periodIndex` is the period just ended and `clockSec` is its duration. */
const matchTimeFields = {
  periodIndex: countSchema,
  clockSec: countSchema,
  matchPhase: z.enum(MATCH_PHASES),
}

export const eventSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  ...matchTimeFields,
  side: sideSchema,
  type: z.enum(EVENT_TYPES),
  playerNumber: z.nullable(playerNumberSchema),
  playerName: z.nullable(nameSchema),
  playerInNumber: z.nullable(playerNumberSchema),
  playerInName: z.nullable(nameSchema),
  recipientType: z.enum(RECIPIENT_TYPES),
  offence: z.nullable(z.enum([...CAUTION_OFFENCES, ...SENDING_OFF_OFFENCES])),
  isPenalty: z.boolean(),
  isOwnGoal: z.boolean(),
  deleted: z.boolean(),
})

const kickSchema = z.object({
  matchId: idSchema,
  order: countSchema,
  side: sideSchema,
  playerNumber: z.nullable(playerNumberSchema),
  scored: z.boolean(),
})

/** A finished match, as transferred, stored and backed up. */
export const matchSchema = z.object({
  id: idSchema,
  revision: countSchema,
  presetSnapshot: presetSnapshotSchema,
  state: z.literal('finished'),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  currentPeriod: countSchema,
  isScoreRecorded: z.boolean(),
  homeScore: countSchema,
  awayScore: countSchema,
  competition: titleSchema,
  venue: titleSchema,
  refereeName: nameSchema,
  assistantNames: z.array(nameSchema).check(z.maxLength(2)),
  notes: createTextSchema(MAX_LENGTHS.notes),
  coinToss: z.nullable(z.enum(['heads', 'tails'])),
  tossWinner: z.nullable(sideSchema),
  kickoffSide: z.nullable(sideSchema),
  abandonment: z.nullable(
    z.object({ ...matchTimeFields, reason: createTextSchema(MAX_LENGTHS.reason) }),
  ),
  periods: z.array(periodSchema).check(z.minLength(1), z.maxLength(6)),
  events: z.array(eventSchema),
  kicks: z.array(kickSchema),
  // Copied from the workout, so that the list and the stats read no workout file.
  workoutTotals: z.nullable(z.object({ distanceM: countSchema, sprints: countSchema })),
})
