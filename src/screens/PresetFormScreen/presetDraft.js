import * as z from 'zod/mini'

import { createTextFieldSchema } from '../../components'
import { QUICK_MATCH_PRESET, SIDES } from '../../match'
import { createRangeSchema, MAX_LENGTHS, RANGES } from '../../schemas'

const MINUTE_FIELDS = ['periodMin', 'breakMin', 'shortBreakMin', 'etPeriodMin', 'sinBinMin']
const PLAYER_COUNT_FIELDS = ['teamSize', 'minPlayers']

/** Most fixtures can end in a draw, so a new preset has no extra time and no shoot-out. */
export function createEmptyPreset(id) {
  return { ...QUICK_MATCH_PRESET, id, extraTime: false, shootout: false, squad: [] }
}

/** Returns the form's values: the preset's fields, with `homePlayers` and `awayPlayers` in order. */
export function createDraft({ squad, updatedAt: _updatedAt, ...fields }) {
  const getPlayers = (side) =>
    squad
      .filter((player) => player.side === side)
      .sort((first, second) => first.order - second.order)
      .map(({ id, number, name }) => ({ id, number, name }))
  return { ...fields, homePlayers: getPlayers('home'), awayPlayers: getPlayers('away') }
}

/** Returns the stored form of a valid draft. */
export function createPresetFromDraft({ homePlayers, awayPlayers, ...fields }, wallMs) {
  const playersBySide = { home: homePlayers, away: awayPlayers }
  return {
    ...fields,
    updatedAt: new Date(wallMs).toISOString(),
    squad: SIDES.flatMap((side) =>
      playersBySide[side].map((player, order) => ({ ...player, presetId: fields.id, side, order })),
    ),
  }
}

/** Returns the schema of an integer field that reports `message` for any value outside range. */
export function createIntegerFieldSchema(range, message) {
  const rangeSchema = createRangeSchema(range)
  return z.any().check(z.refine((value) => rangeSchema.safeParse(value).success, message))
}

/** Validates the typed fields. The others are set by controls that produce only valid values. */
export function createDraftSchema(t) {
  const createRangeFields = (names, getMessage) =>
    Object.fromEntries(
      names.map((name) => [name, createIntegerFieldSchema(RANGES[name], getMessage(RANGES[name]))]),
    )
  return z
    .looseObject({
      name: createTextFieldSchema(MAX_LENGTHS.title, t).check(
        z.minLength(1, t('presets.form.nameRequired')),
      ),
      homeName: createTextFieldSchema(MAX_LENGTHS.name, t),
      awayName: createTextFieldSchema(MAX_LENGTHS.name, t),
      ...createRangeFields(MINUTE_FIELDS, (range) => t('presets.form.minuteRange', range)),
      ...createRangeFields(PLAYER_COUNT_FIELDS, (range) => t('presets.form.playerRange', range)),
    })
    .check(
      z.refine(({ minPlayers, teamSize }) => teamSize === null || minPlayers <= teamSize, {
        path: ['minPlayers'],
        error: ({ input }) => t('presets.form.minAboveTeamSize', { size: input.teamSize }),
      }),
    )
}
