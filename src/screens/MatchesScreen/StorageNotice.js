import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import {
  ConfirmationDialog,
  InlineNotice,
  showErrorToast,
  useStorageRetryAction,
} from '../../components'
import { useI18n } from '../../i18n'
import {
  quarantineDamagedMatches,
  selectDamagedMatchIds,
  selectHasMatchIndexFailed,
  selectWriteFailure,
} from '../../redux'

function FailureNotice({ failure }) {
  const { t } = useI18n()
  const retryAction = useStorageRetryAction()
  return <InlineNotice tone="error" message={t(`storage.notice.${failure}`)} action={retryAction} />
}

function DamagedMatchesNotice({ count }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)

  function removeMatches() {
    setIsConfirming(false)
    dispatch(quarantineDamagedMatches()).catch(() =>
      showErrorToast(t('storage.notice.retryFailed')),
    )
  }

  return (
    <InlineNotice
      tone="warning"
      message={t('storage.notice.damaged', { count })}
      action={{ label: t('storage.notice.remove'), onPress: () => setIsConfirming(true) }}
    >
      <ConfirmationDialog
        isDestructive
        visible={isConfirming}
        title={t('storage.notice.removeTitle')}
        message={t('storage.notice.removeMessage')}
        confirmLabel={t('storage.notice.remove')}
        onConfirm={removeMatches}
        onCancel={() => setIsConfirming(false)}
      />
    </InlineNotice>
  )
}

/** The most urgent storage problem, with what to do about it. */
export function StorageNotice() {
  const writeFailure = useSelector(selectWriteFailure)
  const hasIndexFailed = useSelector(selectHasMatchIndexFailed)
  const damagedCount = useSelector(selectDamagedMatchIds).length

  if (writeFailure) return <FailureNotice failure={writeFailure} />
  if (hasIndexFailed) return <FailureNotice failure="incomplete" />
  if (damagedCount > 0) return <DamagedMatchesNotice count={damagedCount} />
  return null
}
