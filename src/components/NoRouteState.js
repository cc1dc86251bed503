import { useI18n } from '../i18n'
import { EmptyState } from './EmptyState'

/** Explains why `workout`, which may be null, has no route. */
export function NoRouteState({ workout }) {
  const { t } = useI18n()

  function getMessage() {
    if (workout === null) return t('workout.empty.message')
    const isGranted = workout.permissions.location === 'granted'
    return isGranted ? t('map.noRoute.noSignal') : t('map.noRoute.accessOff')
  }

  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('map.noRoute.title')}
      message={getMessage()}
    />
  )
}
