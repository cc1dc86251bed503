import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import {
  EmptyState,
  Figure,
  FigureRow,
  NoRouteState,
  Section,
  WorkoutLoader,
} from '../../../components'
import { useI18n } from '../../../i18n'
import { selectSettings } from '../../../redux'
import { summarizeHeartRate } from '../../../workout'
import { HeartRateCard } from './HeartRateCard'
import { NoHeartRateState } from './NoHeartRateState'
import { SpeedZonesCard } from './SpeedZonesCard'

function TotalsCard({ workout, unit }) {
  const { t, format } = useI18n()
  return (
    <Section isPadded>
      <FigureRow>
        <Figure
          style={styles.figure}
          value={format.distance(workout.distanceM, unit)}
          label={t('workout.totals.distance')}
        />
        <Figure
          style={styles.figure}
          value={format.number(workout.sprints)}
          label={t('workout.totals.sprints')}
        />
        <Figure
          style={styles.figure}
          value={format.speed(workout.topSpeedKmh, unit)}
          label={t(`workout.totals.topSpeed.${unit}`)}
        />
      </FigureRow>
    </Section>
  )
}

function WorkoutCards({ match, workout }) {
  const { distanceUnit } = useSelector(selectSettings)
  const heartRate = useMemo(
    () => summarizeHeartRate(workout.hrSamples, match.periods),
    [workout, match.periods],
  )
  const hasRoute = workout.distanceM > 0
  return (
    <>
      {hasRoute && <TotalsCard workout={workout} unit={distanceUnit} />}
      {heartRate ? (
        <HeartRateCard match={match} hrSamples={workout.hrSamples} {...heartRate} />
      ) : (
        <NoHeartRateState permission={workout.permissions.heartRate} />
      )}
      {hasRoute ? (
        <SpeedZonesCard zoneDistanceM={workout.zoneDistanceM} unit={distanceUnit} />
      ) : (
        <NoRouteState workout={workout} />
      )}
    </>
  )
}

export function WorkoutTab({ match }) {
  const { t } = useI18n()
  return (
    <WorkoutLoader matchId={match.id}>
      {(workout) =>
        workout ? (
          <WorkoutCards match={match} workout={workout} />
        ) : (
          <EmptyState
            icon="run"
            title={t('workout.empty.title')}
            message={t('workout.empty.message')}
          />
        )
      }
    </WorkoutLoader>
  )
}

const styles = StyleSheet.create({
  // The distance is wider than the other figures, so they share the spare width instead.
  figure: { minWidth: 0 },
})
