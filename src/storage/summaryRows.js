import * as z from 'zod/mini'

import { countSchema, dateTimeSchema, idSchema } from '../schemas'
import { isDataError, readRow, applyReadTimeout, writeRow } from './persistence'
import { sortYears } from './summaryYears'

const KEY_PREFIX = 'summaries:'

const colorsSchema = z.array(z.string())
const scoreFields = { homeScore: countSchema, awayScore: countSchema }

// A row of another version is rebuilt from the match files, so this format needs no migration.
const FORMAT = {
  version: 1,
  schema: z.array(
    z.object({
      id: idSchema,
      revision: countSchema,
      startedAt: dateTimeSchema,
      presetId: z.string(),
      competition: z.string(),
      venue: z.string(),
      homeName: z.string(),
      awayName: z.string(),
      homeColors: colorsSchema,
      awayColors: colorsSchema,
      isScoreRecorded: z.boolean(),
      ...scoreFields,
      shootout: z.nullable(z.object(scoreFields)),
      isAbandoned: z.boolean(),
      playedSec: countSchema,
      cautionCount: countSchema,
      sendingOffCount: countSchema,
      sinBinCount: countSchema,
      officialCardCount: countSchema,
      cautionsByOffence: z.record(z.string(), countSchema),
      distanceM: z.nullable(z.number()),
    }),
  ),
}

/** The cache of match summaries in AsyncStorage, one row for each year. */
export function createSummaryRows(keyValueStorage) {
  const storedYears = {}

  return {
    /** Resolves to the stored years, newest first. */
    async listYears() {
      const keys = await applyReadTimeout(keyValueStorage.getAllKeys())
      const yearKeys = keys.filter((key) => key.startsWith(KEY_PREFIX))
      return sortYears(yearKeys.map((key) => key.slice(KEY_PREFIX.length)))
    },

    /** Resolves to no summaries for a damaged row; reconciliation then rebuilds it. */
    async readYear(year) {
      let summaries = []
      try {
        summaries = (await readRow(keyValueStorage, KEY_PREFIX + year, FORMAT)) ?? []
      } catch (error) {
        if (!isDataError(error)) throw error
      }
      storedYears[year] = Object.freeze(summaries)
      return storedYears[year]
    },

    /** Writes the years that differ from the stored ones, including earlier failed writes. */
    async writeChangedYears(summariesByYear) {
      for (const [year, summaries] of Object.entries(summariesByYear)) {
        if (summaries === storedYears[year]) continue
        await writeRow(keyValueStorage, KEY_PREFIX + year, summaries, FORMAT)
        storedYears[year] = summaries
      }
    },
  }
}
