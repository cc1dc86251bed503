import { useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { useServices } from '../../components'
import { useI18n } from '../../i18n'
import { shareMatchFile } from '../../redux'
import { CARD_SIZE_PX } from './cardSize'

/** shareCard captures the view at `cardRef` and opens the share sheet. It never rejects. */
export function useCardSharing(match) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const { viewCapture } = useServices()
  const cardRef = useRef(null)
  const [isSharing, setIsSharing] = useState(false)
  const [errorMessage, setErrorMessage] = useState(null)

  async function shareCard() {
    setIsSharing(true)
    setErrorMessage(null)
    let uri = null
    try {
      uri = await viewCapture.capturePng(cardRef, CARD_SIZE_PX)
      const file = { uri, extension: 'png', mimeType: 'image/png' }
      await dispatch(shareMatchFile({ ...file, match, dialogTitle: t('card.title'), t }))
    } catch {
      setErrorMessage(uri ? t('card.shareFailed') : t('card.captureFailed'))
    }
    setIsSharing(false)
  }

  return { cardRef, shareCard, isSharing, errorMessage }
}
