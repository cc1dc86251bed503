import { DateTime } from 'luxon'

import { summarizeMatch } from '../match'
import {
  createCodedError,
  getSettingsChanges,
  isBackupPresetNewer,
  isDataError,
  MAX_BACKUP_BYTES,
  mergeMatch,
  mergeTombstone,
  parseBackup,
  serializeBackup,
} from '../storage'
import { matchesSlice } from './MatchesSlice'
import { commitMatchChanges, runMatchTask } from './matchIndex'
import { selectAllPresets, selectPresetById, upsertPreset } from './PresetsSlice'
import { selectSettings, settingsSlice, updateSettings } from './SettingsSlice'
import { deleteTemporaryFiles } from './temporaryFileThunks'

const BACKUP_DIRECTORY = 'backups'
const IMPORT_PATH = `${BACKUP_DIRECTORY}/import.jsonl`

/**
 * @typedef {object} BackupOptions
 * @property {(progress: { step: string, fraction: number }) => void} [onProgress] `step` is
 *   'exporting', 'checking' or 'importing'.
 * @property {AbortSignal} [signal] Makes the thunk reject with code 'cancelled'.
 */

/** Returns the function that a loop calls once per item. It throws after a cancellation. */
function createProgressReporter(step, { onProgress, signal }) {
  let lastPercent = null
  return function reportProgress(doneCount, totalCount) {
    if (signal?.aborted) throw createCodedError('cancelled', `Backup step ${step} was cancelled`)
    const percent = Math.min(100, Math.floor((100 * doneCount) / (totalCount || Infinity)))
    if (percent !== lastPercent) onProgress?.({ step, fraction: percent / 100 })
    lastPercent = percent
  }
}

export function deleteTemporaryBackups() {
  return deleteTemporaryFiles(BACKUP_DIRECTORY)
}

function writeBackupFile(matchFiles, path, options) {
  return async (dispatch, getState, { clock, temporaryFiles }) => {
    const reportProgress = createProgressReporter('exporting', options)
    const result = { skippedMatchCount: 0, skippedWorkoutCount: 0 }

    // A read error fails the export, since a retry can succeed; only damaged files are left out.
    async function readMatchRecord(id) {
      const match = await matchFiles.readMatch(id).catch((error) => {
        if (!isDataError(error)) throw error
        dispatch(matchesSlice.actions.damageDetected(id))
        result.skippedMatchCount += 1
        return null
      })
      if (!match) return null
      const encodedWorkout = await matchFiles.readEncodedWorkout(id).catch((error) => {
        if (!isDataError(error)) throw error
        result.skippedWorkoutCount += 1
        return null
      })
      return { type: 'match', match, encodedWorkout }
    }

    async function* generateRecords() {
      yield { type: 'settings', settings: selectSettings(getState()) }
      for (const preset of selectAllPresets(getState())) yield { type: 'preset', preset }
      const ids = matchFiles.getIds().sort()
      for (const [index, id] of ids.entries()) {
        reportProgress(index, ids.length)
        const record = await readMatchRecord(id)
        if (record) yield record
      }
      for (const id of matchFiles.getTombstoneIds().sort()) yield { type: 'tombstone', id }
    }

    await temporaryFiles.writeText(path, '')
    const createdAt = new Date(clock.getWallMs()).toISOString()
    for await (const line of serializeBackup(generateRecords(), createdAt)) {
      await temporaryFiles.appendText(path, line)
    }
    return result
  }
}

/**
 * Writes a backup to the cache directory. Resolves to `{ uri, skippedMatchCount,
 * skippedWorkoutCount }`. The file stays until the next backup operation or launch, because on
 * Android the receiving app reads it after the share sheet has closed.
 * @param {BackupOptions} [options]
 */
export function exportBackup(options = {}) {
  return async (dispatch, _getState, { clock, temporaryFiles }) => {
    const date = DateTime.fromMillis(clock.getWallMs()).toISODate()
    const path = `${BACKUP_DIRECTORY}/refdial-backup-${date}.jsonl`
    await dispatch(deleteTemporaryBackups())
    try {
      const result = await dispatch(
        runMatchTask((matchFiles) => dispatch(writeBackupFile(matchFiles, path, options))),
      )
      return { ...result, uri: temporaryFiles.getUri(path) }
    } catch (error) {
      await dispatch(deleteTemporaryBackups())
      throw error
    }
  }
}

/** Resolves to the record count of a valid backup, and rejects as parseBackup does. */
async function validateBackup(lines, size, options) {
  const reportProgress = createProgressReporter('checking', options)
  async function* measureLines() {
    let readLength = 0
    for await (const line of lines) {
      readLength += line.length
      reportProgress(readLength, size)
      yield line
    }
  }
  const records = parseBackup(measureLines())
  let recordCount = 0
  while (!(await records.next()).done) recordCount += 1
  return recordCount
}

function mergeRecords(matchFiles, { records, recordCount }, options) {
  return async (dispatch, getState, { flushStorage }) => {
    const reportProgress = createProgressReporter('importing', options)
    const result = { added: 0, updated: 0, kept: 0, presetCount: 0, skippedWorkoutCount: 0 }
    const summariesById = new Map()
    let backupSettings = {}

    const mergeFunctions = {
      settings({ settings }) {
        backupSettings = settings
      },
      preset({ preset }) {
        if (!isBackupPresetNewer(preset, selectPresetById(getState(), preset.id))) return
        dispatch(upsertPreset(preset))
        result.presetCount += 1
      },
      async match(record) {
        const summary = summarizeMatch(record.match)
        const { outcome, isWorkoutDamaged } = await mergeMatch(matchFiles, record)
        if (outcome !== 'kept') summariesById.set(summary.id, summary)
        if (isWorkoutDamaged) result.skippedWorkoutCount += 1
        result[outcome] += 1
      },
      tombstone: ({ id }) => mergeTombstone(matchFiles, id),
    }

    try {
      let mergedCount = 0
      for await (const record of records) {
        reportProgress(mergedCount, recordCount)
        await mergeFunctions[record.type](record)
        mergedCount += 1
      }
    } finally {
      // One update for the whole import: one for each match would take quadratic time.
      await dispatch(commitMatchChanges({ summaries: [...summariesById.values()] }))
    }

    // Last, because a change of writing direction reloads the app.
    const localSettings = selectSettings(getState())
    const defaultSettings = settingsSlice.getInitialState()
    dispatch(updateSettings(getSettingsChanges({ localSettings, backupSettings, defaultSettings })))
    await flushStorage()

    const { added, updated, kept, ...counts } = result
    return { addedCount: added, updatedCount: updated, keptCount: kept, ...counts }
  }
}

/**
 * Validates the whole file and then merges it. Resolves to `{ addedCount, updatedCount, keptCount,
 * presetCount, skippedWorkoutCount }`. A rejection with code 'tooLarge' or a code of parseBackup has
 * changed nothing; after any other, importing the file again completes the merge.
 * @param {{ uri: string, size?: number }} file The document picker's copy, which is consumed.
 * @param {BackupOptions} [options]
 */
export function importBackup({ uri, size }, options = {}) {
  return async (dispatch, _getState, { temporaryFiles }) => {
    const readLines = () => temporaryFiles.readLines(temporaryFiles.getUri(IMPORT_PATH))
    try {
      await temporaryFiles.importFile(uri, IMPORT_PATH)
      if (size > MAX_BACKUP_BYTES) {
        throw createCodedError(
          'tooLarge',
          `size must be at most ${MAX_BACKUP_BYTES}, received ${size}`,
        )
      }
      const recordCount = await validateBackup(readLines(), size, options)
      const backup = { records: parseBackup(readLines()), recordCount }
      return await dispatch(
        runMatchTask((matchFiles) => dispatch(mergeRecords(matchFiles, backup, options))),
      )
    } finally {
      await dispatch(deleteTemporaryBackups())
    }
  }
}
