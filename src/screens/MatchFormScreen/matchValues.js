import * as z from 'zod/mini'

import { createPlayerNumberFieldSchema, createTextFieldSchema } from '../../components'
import { getOppositeSide, getShootoutStatus } from '../../match'
import { MAX_LENGTHS, sideSchema } from '../../schemas'

export function getMatchValues(match) {
  return {
    homeName: match.presetSnapshot.homeName,
    awayName: match.presetSnapshot.awayName,
    competition: match.competition,
    venue: match.venue,
    notes: match.notes,
    reason: match.abandonment?.reason ?? '',
    firstSide: match.kicks[0]?.side ?? 'home',
    kicks: match.kicks.map(({ playerNumber, scored }) => ({
      playerNumber: String(playerNumber ?? ''),
      scored,
    })),
  }
}

/** Returns the form's kicks with their `order` and `side`; the sides alternate from firstSide. */
export function assignKickSides({ kicks, firstSide }) {
  return kicks.map((kick, order) => ({
    ...kick,
    order,
    side: order % 2 === 0 ? firstSide : getOppositeSide(firstSide),
  }))
}

/** Returns the number of kicks after which the shoot-out was decided, or null if it was not. */
export function getDecidingKickCount(values) {
  const kicks = assignKickSides(values)
  const index = kicks.findIndex(({ order }) => getShootoutStatus(kicks.slice(0, order + 1)).winner)
  return index === -1 ? null : index + 1
}

export function createMatchFormSchema(t) {
  function checkKicks(values, context) {
    const kickCount = getDecidingKickCount(values)
    if (kickCount !== null && kickCount < values.kicks.length) {
      const message = t('matchForm.shootout.decidedEarlier', { kickCount })
      context.addIssue({ path: ['kicks'], message })
    }
  }

  return z
    .object({
      homeName: createTextFieldSchema(MAX_LENGTHS.name, t),
      awayName: createTextFieldSchema(MAX_LENGTHS.name, t),
      competition: createTextFieldSchema(MAX_LENGTHS.title, t),
      venue: createTextFieldSchema(MAX_LENGTHS.title, t),
      notes: createTextFieldSchema(MAX_LENGTHS.notes, t),
      reason: createTextFieldSchema(MAX_LENGTHS.reason, t),
      firstSide: sideSchema,
      kicks: z.array(
        z.object({ playerNumber: createPlayerNumberFieldSchema(t), scored: z.boolean() }),
      ),
    })
    .check(z.superRefine(checkKicks))
}

/** Returns the changes to `match` for the output of the form's schema. */
export function getMatchChanges(match, values) {
  const { homeName, awayName, competition, venue, notes, reason } = values
  return {
    presetSnapshot: { ...match.presetSnapshot, homeName, awayName },
    competition,
    venue,
    notes,
    abandonment: match.abandonment && { ...match.abandonment, reason },
    kicks: assignKickSides(values).map((kick) => ({ ...kick, matchId: match.id })),
    isScoreRecorded: match.isScoreRecorded || values.kicks.length > 0,
  }
}
