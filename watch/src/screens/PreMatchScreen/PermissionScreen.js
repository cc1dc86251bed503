import { useI18n } from '../../../../src/i18n'
import { ListRow, MessageList, useBackAction } from '../../components'

/** Gives the reason for the workout permissions before the system asks for them. */
export function PermissionScreen({ onContinue, onSkip }) {
  const { t } = useI18n()
  useBackAction(onSkip)
  return (
    <MessageList
      testID="watch-permission-screen"
      icon="heart-pulse"
      title={t('permissions.title')}
      message={t('permissions.message')}
    >
      <ListRow
        testID="watch-permission-continue"
        tone="primary"
        icon="check"
        label={t('permissions.continue')}
        onPress={onContinue}
      />
      <ListRow
        testID="watch-permission-skip"
        icon="close"
        label={t('permissions.skip')}
        onPress={onSkip}
      />
    </MessageList>
  )
}
