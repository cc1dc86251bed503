import { useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { ListRow, Section, showToast, useServices } from '../../components'
import { useI18n } from '../../i18n'
import { exportBackup, importBackup } from '../../redux'
import { getWriteFailure, MAX_BACKUP_GB } from '../../storage'
import { BackupProgressDialog, BackupResultDialog } from './BackupDialogs'

// Android's share targets do not list themselves for the JSON Lines type.
const BACKUP_MIME_TYPE = 'application/octet-stream'
const FILE_ERROR_CODES = ['foreign', 'truncated', 'damaged', 'newer', 'tooLarge']

function omitZeroCounts(counts) {
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0))
}

export function BackupSection() {
  const { t } = useI18n()
  const { documentPicker, share } = useServices()
  const dispatch = useDispatch()
  const [progress, setProgress] = useState(null)
  const [result, setResult] = useState(null)
  const abortControllerRef = useRef(null)

  async function runWithProgress(firstStep, createThunk) {
    abortControllerRef.current = new AbortController()
    const { signal } = abortControllerRef.current
    setProgress({ step: firstStep, fraction: 0 })
    try {
      return await dispatch(createThunk({ signal, onProgress: setProgress }))
    } finally {
      setProgress(null)
    }
  }

  async function exportFile() {
    try {
      const { uri, ...skippedCounts } = await runWithProgress('exporting', exportBackup)
      await share.shareFile(uri, {
        mimeType: BACKUP_MIME_TYPE,
        dialogTitle: t('backup.shareTitle'),
      })
      const counts = omitZeroCounts(skippedCounts)
      if (Object.keys(counts).length === 0) return
      setResult({
        title: t('backup.incompleteTitle'),
        message: t('backup.incompleteMessage'),
        counts,
      })
    } catch (error) {
      if (error.code === 'cancelled') return
      const message = t(`backup.exportErrors.${getWriteFailure(error)}`)
      setResult({ title: t('backup.exportFailedTitle'), message })
    }
  }

  async function importFile() {
    try {
      const file = await documentPicker.pickFile()
      if (!file) return
      const { addedCount, ...otherCounts } = await runWithProgress('checking', (options) =>
        importBackup(file, options),
      )
      const counts = { addedCount, ...omitZeroCounts(otherCounts) }
      setResult({ title: t('backup.importedTitle'), counts })
    } catch (error) {
      if (error.code === 'cancelled') {
        showToast(t('backup.importStopped'))
        return
      }
      const cause = FILE_ERROR_CODES.includes(error.code) ? error.code : getWriteFailure(error)
      const message = t(`backup.importErrors.${cause}`, {
        line: error.lineNumber,
        size: MAX_BACKUP_GB,
      })
      setResult({ title: t('backup.importFailedTitle'), message })
    }
  }

  return (
    <Section title={t('backup.title')}>
      <ListRow
        icon="tray-arrow-up"
        label={t('backup.export')}
        description={t('backup.exportDescription')}
        disabled={progress !== null}
        onPress={exportFile}
        testID="backup-export"
      />
      <ListRow
        icon="tray-arrow-down"
        label={t('backup.import')}
        description={t('backup.importDescription', { size: MAX_BACKUP_GB })}
        disabled={progress !== null}
        onPress={importFile}
        testID="backup-import"
      />
      {progress && (
        <BackupProgressDialog {...progress} onCancel={() => abortControllerRef.current.abort()} />
      )}
      {result && <BackupResultDialog {...result} onClose={() => setResult(null)} />}
    </Section>
  )
}
