import * as z from 'zod/mini'

import { createTextFieldSchema } from '../../components'
import { MAX_LENGTHS } from '../../schemas'

/**
 * Returns the summary of the last match with the same preset whose competition or venue was
 * entered. Without an earlier one it is the next, since a day's reports are written in any order.
 * `summaries` is sorted newest first.
 */
function findReferenceSummary({ id, startedAt, presetSnapshot: preset }, summaries) {
  const candidates = summaries.filter(
    (summary) =>
      summary.presetId === preset.id &&
      summary.id !== id &&
      (summary.venue !== '' || summary.competition !== preset.name),
  )
  return candidates.find((summary) => summary.startedAt < startedAt) ?? candidates.at(-1)
}

function getCompetitionAndVenue(match, summaries) {
  const { competition, venue, refereeName, presetSnapshot } = match
  const wasEntered = venue !== '' || refereeName !== ''
  const reference = wasEntered ? undefined : findReferenceSummary(match, summaries)
  if (!reference) return { competition, venue }
  const isDefaultCompetition = competition === presetSnapshot.name
  return {
    competition: (isDefaultCompetition && reference.competition) || competition,
    venue: reference.venue,
  }
}

/** Returns the form's initial values: those saved with `match`, or else the defaults. */
export function getReportValues(match, { summaries, defaultRefereeName }) {
  const [firstAssistantName = '', secondAssistantName = ''] = match.assistantNames
  return {
    ...getCompetitionAndVenue(match, summaries),
    homeName: match.presetSnapshot.homeName,
    awayName: match.presetSnapshot.awayName,
    refereeName: match.refereeName || defaultRefereeName,
    firstAssistantName,
    secondAssistantName,
    reason: match.abandonment?.reason ?? '',
    notes: match.notes,
  }
}

export function createReportFormSchema(t) {
  const nameSchema = createTextFieldSchema(MAX_LENGTHS.name, t)
  const titleSchema = createTextFieldSchema(MAX_LENGTHS.title, t)
  return z.object({
    competition: titleSchema,
    venue: titleSchema,
    homeName: nameSchema,
    awayName: nameSchema,
    refereeName: nameSchema,
    firstAssistantName: nameSchema,
    secondAssistantName: nameSchema,
    reason: createTextFieldSchema(MAX_LENGTHS.reason, t),
    notes: createTextFieldSchema(MAX_LENGTHS.notes, t),
  })
}

/** Returns the changes to `match` for the output of the form's schema. */
export function getReportChanges(match, values) {
  const { competition, venue, homeName, awayName, refereeName, reason, notes } = values
  return {
    competition,
    venue,
    refereeName,
    notes,
    assistantNames: [values.firstAssistantName, values.secondAssistantName].filter(Boolean),
    presetSnapshot: { ...match.presetSnapshot, homeName, awayName },
    abandonment: match.abandonment && { ...match.abandonment, reason },
  }
}

/** A save without a difference must not raise the revision, which decides backup conflicts. */
export function hasReportChanges(match, values) {
  return Object.entries(getReportChanges(match, values)).some(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(match[name]),
  )
}
