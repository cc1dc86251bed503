import * as z from 'zod/mini'

import { createRangeSchema, dateTimeSchema, nameSchema } from './fields'

export const LANGUAGE_CODES = 'en es pt fr de it nl pl sv tr id ja ko zh ar'.split(' ')

/** The settings that the phone copies to the watch. A null `language` follows the device. */
export const watchSettingsSchema = z.object({
  language: z.nullable(z.enum(LANGUAGE_CODES)),
  distanceUnit: z.enum(['km', 'mi']),
  clockDirection: z.enum(['up', 'down']),
})

export const settingsSchema = z.extend(watchSettingsSchema, {
  refereeName: nameSchema,
  seasonStartMonth: createRangeSchema({ min: 1, max: 12 }),
  theme: z.enum(['system', 'light', 'dark']),
  showsOffenceCodes: z.boolean(),
  isOnboardingComplete: z.boolean(),
})

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.nullable(z.enum(['monthly', 'yearly'])),
  trial: z.boolean(),
  expiresAt: z.nullable(dateTimeSchema),
})

export const FREE_ENTITLEMENT = { active: false, plan: null, trial: false, expiresAt: null }

export function isEntitlementActive(entitlement, wallMs) {
  return entitlement.active && wallMs < Date.parse(entitlement.expiresAt)
}
