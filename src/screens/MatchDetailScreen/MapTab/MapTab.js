import { useMemo } from 'react'

import { NoRouteState, WorkoutLoader } from '../../../components'
import { fitMatchPitch } from '../../../workout/heatmap'
import { RouteMap } from './RouteMap'

function MapContent({ match, workout }) {
  const pitchPoints = useMemo(() => fitMatchPitch(workout?.track ?? [], match), [workout, match])
  if (pitchPoints.length === 0) return <NoRouteState workout={workout} />
  return <RouteMap match={match} pitchPoints={pitchPoints} />
}

export function MapTab({ match }) {
  return (
    <WorkoutLoader matchId={match.id}>
      {(workout) => <MapContent match={match} workout={workout} />}
    </WorkoutLoader>
  )
}
