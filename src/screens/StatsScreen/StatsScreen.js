import { useState } from 'react'
import { useSelector } from 'react-redux'

import {
  AppBar,
  EmptyState,
  LoadingState,
  ScrollContent,
  useStorageRetryAction,
  useSubscriptionGate,
} from '../../components'
import { useI18n } from '../../i18n'
import { selectAreAllYearsLoaded, selectHasMatchIndexFailed } from '../../redux'
import { getTotals } from '../../stats'
import { MonthCard } from './MonthCard'
import { MonthChart } from './MonthChart'
import { OffenceChart } from './OffenceChart'
import { SeasonPicker } from './SeasonPicker'
import { SeasonAverages, SeasonTotals } from './SeasonTotals'
import { useSeason } from './useSeason'

function SeasonStats({ seasonMonths, currentMonth }) {
  const { t } = useI18n()
  const { isSubscribed, requireSubscription } = useSubscriptionGate()
  const summaries = seasonMonths.flatMap((monthGroup) => monthGroup.summaries)
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('stats.emptySeason.title')}
        message={t('stats.emptySeason.message')}
      />
    )
  }
  const totals = getTotals(summaries)
  return (
    <>
      <SeasonTotals totals={totals} />
      {isSubscribed ? (
        <>
          <MonthChart seasonMonths={seasonMonths} currentMonth={currentMonth} />
          <SeasonAverages totals={totals} />
          <OffenceChart summaries={summaries} />
        </>
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t('stats.locked.title')}
          message={t('stats.locked.message')}
          action={{ label: t('matchDetail.locked.action'), onPress: requireSubscription }}
        />
      )}
    </>
  )
}

function LoadFailure() {
  const { t } = useI18n()
  const retryAction = useStorageRetryAction()
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('stats.failed.title')}
      message={t('stats.failed.message')}
      action={retryAction}
    />
  )
}

function StatsContent({ season }) {
  const { t } = useI18n()
  const areAllYearsLoaded = useSelector(selectAreAllYearsLoaded)
  const hasIndexFailed = useSelector(selectHasMatchIndexFailed)
  if (hasIndexFailed) return <LoadFailure />
  if (!areAllYearsLoaded) return <LoadingState />
  if (!season.hasMatches) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('stats.empty.title')}
        message={t('stats.empty.message')}
      />
    )
  }
  return (
    <>
      <MonthCard monthGroup={season.currentMonth} />
      <SeasonStats seasonMonths={season.seasonMonths} currentMonth={season.currentMonth} />
    </>
  )
}

export function StatsScreen() {
  const { t } = useI18n()
  const [chosenYear, setChosenYear] = useState(null)
  const season = useSeason(chosenYear)
  const areAllYearsLoaded = useSelector(selectAreAllYearsLoaded)
  const seasonPicker = areAllYearsLoaded && season.hasMatches && (
    <SeasonPicker
      seasonYears={season.seasonYears}
      value={season.seasonYear}
      onChange={setChosenYear}
    />
  )
  return (
    <>
      <AppBar title={t('common.tabs.stats')} actions={seasonPicker} />
      <ScrollContent>
        <StatsContent season={season} />
      </ScrollContent>
    </>
  )
}
