import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { COLORS, ListRow, MessageList } from '../components'
import { quarantineDamagedSlices, selectLoadFailure } from '../redux'

/** Replaces the app while its stored state cannot be loaded, so that nothing overwrites it. */
export function StorageErrorScreen({ onRetry }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const { cause } = useSelector(selectLoadFailure)

  function continueWithoutData() {
    // If the copy fails, the data stays in place and the retry returns to this screen.
    dispatch(quarantineDamagedSlices()).then(onRetry, onRetry)
  }

  return (
    <MessageList
      testID="watch-storage-error-screen"
      icon="alert-circle-outline"
      iconColor={COLORS.addedTime}
      title={t(`storage.${cause}.title`)}
      message={t(`storage.${cause}.message`)}
    >
      <ListRow
        testID="watch-storage-retry"
        tone="primary"
        icon="refresh"
        label={t('actions.retry')}
        onPress={onRetry}
      />
      {cause !== 'unreadable' && (
        <ListRow
          testID="watch-storage-continue"
          icon="debug-step-over"
          label={t('storage.continue')}
          onPress={continueWithoutData}
        />
      )}
    </MessageList>
  )
}
