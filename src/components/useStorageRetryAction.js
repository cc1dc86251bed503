import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { useI18n } from '../i18n'
import { retryStorage } from '../redux'
import { showErrorToast, showToast } from './ToastHost'

/** Returns the props of a Button that retries a failed read or write and reports the outcome. */
export function useStorageRetryAction() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const [isRetrying, setIsRetrying] = useState(false)

  async function handlePress() {
    setIsRetrying(true)
    const isWorking = await dispatch(retryStorage())
    setIsRetrying(false)
    if (isWorking) showToast(t('storage.notice.retrySucceeded'))
    else showErrorToast(t('storage.notice.retryFailed'))
  }

  return { label: t('common.actions.retry'), isLoading: isRetrying, onPress: handlePress }
}
