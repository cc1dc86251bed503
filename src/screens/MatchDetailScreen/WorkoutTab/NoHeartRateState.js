import { EmptyState, useServices } from '../../../components'
import { useI18n } from '../../../i18n'

export function NoHeartRateState({ permission }) {
  const { t } = useI18n()
  const { system } = useServices()

  if (permission === 'granted') {
    return (
      <EmptyState
        icon="heart-pulse"
        title={t('workout.noHeartRate.title')}
        message={t('workout.noHeartRate.message')}
      />
    )
  }
  return (
    <EmptyState
      icon="heart-off-outline"
      title={t('workout.healthAccessOff.title')}
      message={t('workout.healthAccessOff.message')}
      action={{
        label: t('workout.healthAccessOff.openSettings'),
        mode: 'tonal',
        onPress: () => system.openAppSettings(),
      }}
    />
  )
}
