import { useI18n } from '../i18n'
import { EmptyState } from './EmptyState'
import { LoadingState } from './LoadingState'
import { ScrollContent } from './ScrollContent'
import { useWorkout } from './useWorkout'

/** Renders children(workout) in a scrolling body. `workout` is null if the match has none. */
export function WorkoutLoader({ matchId, children }) {
  const { t } = useI18n()
  const { status, workout, retryRead } = useWorkout(matchId)
  if (status === 'loading') return <LoadingState />
  return (
    <ScrollContent>
      {status === 'error' ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('workout.unreadable.title')}
          message={t('workout.unreadable.message')}
          action={{ label: t('common.actions.retry'), onPress: retryRead }}
        />
      ) : (
        children(workout)
      )}
    </ScrollContent>
  )
}
