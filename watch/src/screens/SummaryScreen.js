import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import {
  createMatchRecord,
  formatEventMinute,
  SECONDS_PER_MINUTE,
  summarizeMatch,
} from '../../../src/match'
import {
  BottomButton,
  COLORS,
  EventSymbol,
  Icon,
  Label,
  ScoreLine,
  useBackAction,
} from '../components'
import {
  closeSummary,
  retrySave,
  selectIsPhoneReachable,
  selectIsUpdateRequired,
  selectMatch,
  selectQueuedMatchIds,
  selectSaveStatus,
  selectWatchSettings,
  selectWorkoutTotals,
} from '../redux'

const TRANSFER_SYMBOLS = {
  saving: { icon: 'content-save-outline', color: COLORS.secondaryText },
  failed: { icon: 'content-save-alert', color: COLORS.addedTime },
  sending: { icon: 'cellphone-arrow-down', color: COLORS.secondaryText },
  waiting: { icon: 'cellphone-off', color: COLORS.paused },
  updateRequired: { icon: 'update', color: COLORS.addedTime },
  delivered: { icon: 'cellphone-check', color: COLORS.running },
}

function selectTransferStatus(state) {
  const saveStatus = selectSaveStatus(state)
  if (saveStatus !== 'saved') return saveStatus === 'failed' ? 'failed' : 'saving'
  if (!selectQueuedMatchIds(state).includes(selectMatch(state)?.id)) return 'delivered'
  if (selectIsUpdateRequired(state)) return 'updateRequired'
  return selectIsPhoneReachable(state) ? 'sending' : 'waiting'
}

function Totals({ summary: { isScoreRecorded, playedSec, cautionCount, sendingOffCount } }) {
  const { t, format } = useI18n()
  const { distanceUnit } = useSelector(selectWatchSettings)
  const workoutTotals = useSelector(selectWorkoutTotals)
  if (!isScoreRecorded) {
    return (
      <Label>{t('summary.played', { minutes: Math.round(playedSec / SECONDS_PER_MINUTE) })}</Label>
    )
  }
  return (
    <View style={styles.totals}>
      <View
        accessible
        aria-label={t('summary.cards', { cautionCount, sendingOffCount })}
        style={styles.totals}
      >
        <View style={styles.total}>
          <EventSymbol type="yellow" size={15} />
          <Label size={14}>{cautionCount}</Label>
        </View>
        <View style={styles.total}>
          <EventSymbol type="red" size={15} />
          <Label size={14}>{sendingOffCount}</Label>
        </View>
      </View>
      {workoutTotals && (
        <View style={styles.total}>
          <Icon name="run" size={14} color={COLORS.secondaryText} />
          <Label size={14}>{format.distance(workoutTotals.distanceM, distanceUnit)}</Label>
        </View>
      )}
    </View>
  )
}

export function SummaryScreen() {
  const { t, format } = useI18n()
  const dispatch = useDispatch()
  const match = useSelector(selectMatch)
  const transferStatus = useSelector(selectTransferStatus)
  const summary = summarizeMatch(createMatchRecord(match))
  const { shootout } = summary
  const { icon, color } = TRANSFER_SYMBOLS[transferStatus]
  const closeScreen = () => dispatch(closeSummary())
  useBackAction(closeScreen)

  return (
    <View testID="watch-summary-screen" style={styles.screen}>
      <Label role="heading" color={COLORS.secondaryText} style={styles.title}>
        {match.abandonment
          ? t('summary.abandoned', {
              minute: formatEventMinute(match.abandonment, match.presetSnapshot),
            })
          : t('summary.fullTime')}
      </Label>
      <View style={styles.result}>
        <ScoreLine testID="watch-summary-score" size={48} kitSize={30} />
        {shootout && (
          <Label testID="watch-summary-shootout" color={COLORS.addedTime} style={styles.shootout}>
            {t('shootout.result', { score: format.score(shootout.homeScore, shootout.awayScore) })}
          </Label>
        )}
        <Totals summary={summary} />
        <View style={styles.total}>
          <Icon name={icon} size={14} color={color} />
          <Label
            testID="watch-transfer-status"
            aria-live="polite"
            size={12}
            color={color}
            style={styles.transfer}
          >
            {t(`summary.transfer.${transferStatus}`)}
          </Label>
        </View>
      </View>
      {transferStatus === 'failed' ? (
        <BottomButton
          testID="watch-retry-save"
          tone="warning"
          label={t('actions.retry')}
          onPress={() => dispatch(retrySave())}
        />
      ) : (
        <BottomButton
          testID="watch-summary-done"
          label={t('summary.done')}
          isDisabled={transferStatus === 'saving'}
          onPress={closeScreen}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  title: { maxWidth: 124, marginTop: 20 },
  result: { height: 100, alignItems: 'center', justifyContent: 'space-evenly' },
  shootout: { maxWidth: 176, marginTop: -3 },
  totals: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  total: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  transfer: { maxWidth: 158 },
})
