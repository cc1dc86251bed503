import * as z from 'zod/mini'

import {
  countSchema,
  createTextSchema,
  entitlementSchema,
  idSchema,
  matchSchema,
  presetSchema,
  squadSchema,
  watchSettingsSchema,
} from '../schemas'
import { parseJson } from './json'

export const digestSchema = createTextSchema(64)

/** The sender's launch, and the position of the message within it. */
const identityFields = { sessionId: createTextSchema(64), sequence: countSchema }

function createMessageSchema(type, fields) {
  return z.object({ type: z.literal(type), ...fields })
}

const messageSchema = z.discriminatedUnion('type', [
  createMessageSchema('preset', {
    ...identityFields,
    preset: presetSchema,
    squad: squadSchema,
    digest: digestSchema,
  }),
  createMessageSchema('presetDeletion', { ...identityFields, presetId: idSchema }),
  createMessageSchema('presetRequest', { ...identityFields, presetId: idSchema }),
  createMessageSchema('entitlement', { ...identityFields, entitlement: entitlementSchema }),
  createMessageSchema('settings', { ...identityFields, settings: watchSettingsSchema }),
  createMessageSchema('inventoryRequest', identityFields),
  createMessageSchema('inventory', {
    ...identityFields,
    presets: z.array(z.object({ id: idSchema, digest: digestSchema })),
  }),
  createMessageSchema('paywallPrompt', { ...identityFields, promptId: idSchema }),
  createMessageSchema('ack', identityFields),
  // The workout is validated separately, so that a damaged one does not invalidate its match.
  createMessageSchema('match', { match: matchSchema, workout: z.optional(z.unknown()) }),
  createMessageSchema('matchAck', { matchId: idSchema }),
])

/** Returns the message in text, or null when it is invalid. Never throws. */
export function parseMessage(text) {
  return messageSchema.safeParse(parseJson(text)).data ?? null
}

/** Of the messages with the same topic, only the latest matters. */
export function getMessageTopic(message) {
  if (message.type === 'preset') return `preset/${message.preset.id}`
  if ('presetId' in message) return `preset/${message.presetId}`
  return message.type
}
