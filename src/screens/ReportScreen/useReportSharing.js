import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { useServices } from '../../components'
import { useI18n } from '../../i18n'
import { shareMatchFile } from '../../redux'
import { REPORT_PAGE } from '../../report'

/** shareReport prints `html` to a PDF and opens the share sheet. It never rejects. */
export function useReportSharing(match, html) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const { print } = useServices()
  const [isSharing, setIsSharing] = useState(false)
  const [errorMessage, setErrorMessage] = useState(null)

  async function shareReport() {
    setIsSharing(true)
    setErrorMessage(null)
    let uri = null
    try {
      uri = await print.printToFile({ html, ...REPORT_PAGE })
      const file = { uri, extension: 'pdf', mimeType: 'application/pdf' }
      await dispatch(shareMatchFile({ ...file, match, dialogTitle: t('report.title'), t }))
    } catch {
      setErrorMessage(uri ? t('report.preview.shareFailed') : t('report.preview.printFailed'))
    }
    setIsSharing(false)
  }

  return { shareReport, isSharing, errorMessage }
}
