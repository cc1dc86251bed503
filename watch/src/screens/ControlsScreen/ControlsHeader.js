import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useServices } from '../../../../src/components/ServicesContext'
import { useI18n } from '../../../../src/i18n'
import {
  formatClock,
  getClocks,
  getCurrentPeriod,
  getPeriodKey,
  isPeriodInProgress,
} from '../../../../src/match'
import { joinFacts, ListHeader, useNowMs, useRouter } from '../../components'
import { selectMatch } from '../../redux'

/** The name of the period tells the elapsed time apart from the time of day beside it. */
function formatMatchClock(match, nowMs, t) {
  const periodKey = getPeriodKey(getCurrentPeriod(match).index, match.presetSnapshot)
  return `${t(`shortPeriods.${periodKey}`)} ${formatClock(getClocks(match, nowMs).elapsedClockSec)}`
}

/** The elapsed time, while a period is in progress, and the time of day. */
export function ControlsHeader() {
  const { t, format } = useI18n()
  const { clock } = useServices()
  const router = useRouter()
  const match = useSelector(selectMatch)
  const nowMs = useNowMs()
  const matchClock = isPeriodInProgress(match) && formatMatchClock(match, nowMs, t)
  return (
    <View style={styles.header}>
      <ListHeader
        isFigure
        title={joinFacts(matchClock, format.date(clock.getWallMs(), 'time'))}
        onBack={router.close}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { marginBottom: -3 },
})
