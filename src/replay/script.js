import * as z from 'zod/mini'

import { getScoringSide, getWinner, sortEvents } from '../match'
import {
  countSchema,
  dateTimeSchema,
  nameSchema,
  playerNumberSchema,
  presetSnapshotSchema,
  sideSchema,
  titleSchema,
} from '../schemas'

const timeFields = { periodIndex: countSchema, clockSec: countSchema }

const goalSchema = z.object({
  ...timeFields,
  scoringSide: sideSchema,
  playerNumber: z.nullable(playerNumberSchema),
  playerName: z.nullable(nameSchema),
  isPenalty: z.boolean(),
  isOwnGoal: z.boolean(),
})

const kickSchema = z.object({
  side: sideSchema,
  playerNumber: z.nullable(playerNumberSchema),
  scored: z.boolean(),
})

/** The content of a replay file: everything that the animation shows. */
export const replayScriptSchema = z.object({
  matchRevision: countSchema,
  startedAt: dateTimeSchema,
  competition: titleSchema,
  preset: z.pick(presetSnapshotSchema, {
    periods: true,
    periodMin: true,
    etPeriodMin: true,
    teamSize: true,
    homeName: true,
    awayName: true,
    homeColors: true,
    awayColors: true,
  }),
  isScoreRecorded: z.boolean(),
  periodDurationsSec: z.array(countSchema).check(z.minLength(1)),
  goals: z.array(goalSchema),
  kicks: z.array(kickSchema),
  abandonment: z.nullable(z.object(timeFields)),
  winner: z.nullable(sideSchema),
})

export function createReplayScript(match) {
  const goals = sortEvents(match.events).filter(({ type, deleted }) => type === 'goal' && !deleted)
  // Parsing drops the fields that the schema omits, such as the squad and the notes.
  return replayScriptSchema.parse({
    ...match,
    matchRevision: match.revision,
    preset: match.presetSnapshot,
    periodDurationsSec: match.periods.map(({ durationSec }) => durationSec),
    goals: goals.map((goal) => ({ ...goal, scoringSide: getScoringSide(goal) })),
    winner: getWinner(match),
  })
}
