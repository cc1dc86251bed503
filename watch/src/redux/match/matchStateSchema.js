import * as z from 'zod/mini'

import {
  countSchema,
  eventSchema,
  idSchema,
  matchSchema,
  nameSchema,
  playerNumberSchema,
  sideSchema,
} from '../../../../src/schemas'

const livePeriodSchema = z.object({
  index: countSchema,
  kickoffMs: z.number(),
  endedMs: z.nullable(z.number()),
  pauses: z.array(z.object({ startSec: countSchema, endSec: z.nullable(countSchema) })),
  addedAdjustmentMin: z.int(),
})

const sharedMatchSchema = z.pick(matchSchema, {
  id: true,
  presetSnapshot: true,
  isScoreRecorded: true,
  coinToss: true,
  tossWinner: true,
  kickoffSide: true,
  events: true,
  kicks: true,
  abandonment: true,
})

const liveMatchSchema = z.extend(sharedMatchSchema, {
  state: z.enum(['pre', 'running', 'paused', 'break', 'shootout', 'finished']),
  isUnlockedAfterKickoff: z.boolean(),
  periods: z.array(livePeriodSchema),
  redoEventIds: z.array(idSchema),
  lastEntry: z.nullable(z.object({ eventId: idSchema, enteredMs: z.number() })),
  firstKickSide: z.nullable(sideSchema),
  workoutStartMs: z.nullable(z.number()),
  endedMs: z.nullable(z.number()),
})

const timeAnchorSchema = z.object({
  bootId: z.union([z.string(), z.number()]),
  monotonicMs: z.number(),
  wallMs: z.number(),
  nowMs: z.number(),
})

const secondCautionNoticeSchema = z.object({
  side: sideSchema,
  playerNumber: playerNumberSchema,
  playerName: z.nullable(nameSchema),
  changedEventId: idSchema,
  previousEvent: z.nullable(eventSchema),
})

export const matchStateSchema = z.object({
  current: z.nullable(liveMatchSchema),
  timeAnchor: z.nullable(timeAnchorSchema),
  isTouchLocked: z.boolean(),
  secondCautionNotice: z.nullable(secondCautionNoticeSchema),
  saveStatus: z.enum(['pending', 'failed', 'saved']),
  workoutTotals: matchSchema.shape.workoutTotals,
  seenHints: z.array(z.string()),
})
