import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { formatClock, getCurrentPeriod, getPeriodKey } from '../../../../src/match'
import { COLORS, EdgeRing, joinFacts, Label, LeftToRightView } from '../../components'
import { selectMatch, selectWatchSettings } from '../../redux'
import { useLiveReadings } from './LiveReadings'

/** Returns 'paused', 'addedTime' or 'running'. Each is also the name of its colour. */
function getMode(match, clocks) {
  if (match.state === 'paused') return 'paused'
  return clocks.isAddedTime ? 'addedTime' : 'running'
}

function formatStatus(mode, match, clocks, t) {
  if (mode === 'addedTime') return t('running.added', { minutes: clocks.addedMin })
  const periodKey = getPeriodKey(getCurrentPeriod(match).index, match.presetSnapshot)
  const state = mode === 'paused' ? t('running.paused') : t(`shortPeriods.${periodKey}`)
  return joinFacts(state, formatClock(clocks.elapsedClockSec))
}

function LargeClock({ children, ...labelProps }) {
  return (
    <View style={styles.largeClock}>
      <Label isFigure size={children.length > 5 ? 47 : 57} {...labelProps}>
        {children}
      </Label>
    </View>
  )
}

/** The status line, the large clock and the row under it. */
export function ClockFace() {
  const { t } = useI18n()
  const match = useSelector(selectMatch)
  const { clockDirection } = useSelector(selectWatchSettings)
  const { clocks } = useLiveReadings()
  const mode = getMode(match, clocks)
  const isPaused = mode === 'paused'
  const mainClock = formatClock(
    clockDirection === 'down' ? clocks.countdownSec : clocks.mainClockSec,
  )

  return (
    <View style={styles.face}>
      <Label
        testID="watch-status-line"
        color={mode === 'running' ? COLORS.secondaryText : COLORS[mode]}
        style={styles.status}
      >
        {formatStatus(mode, match, clocks, t)}
      </Label>
      <LeftToRightView>
        {mode === 'addedTime' ? (
          <LargeClock testID="watch-added-clock" color={COLORS.addedTime}>
            {`+${formatClock(clocks.addedClockSec)}`}
          </LargeClock>
        ) : (
          <LargeClock testID="watch-main-clock" color={isPaused ? COLORS.dimText : COLORS.text}>
            {mainClock}
          </LargeClock>
        )}
        <View style={styles.smallClocks}>
          {mode === 'addedTime' && (
            <Label testID="watch-main-clock" isFigure size={19} color={COLORS.secondaryText}>
              {mainClock}
            </Label>
          )}
          <Label
            testID="watch-stoppage-clock"
            isFigure
            size={isPaused ? 27 : 19}
            color={isPaused ? COLORS.paused : COLORS.secondaryText}
          >
            {`+${formatClock(clocks.stoppageSec)}`}
          </Label>
        </View>
      </LeftToRightView>
    </View>
  )
}

export function PeriodRing() {
  const { t } = useI18n()
  const match = useSelector(selectMatch)
  const { clocks } = useLiveReadings()
  return (
    <EdgeRing
      testID="watch-period-ring"
      label={t('running.ring')}
      fill={clocks.ringFraction}
      color={COLORS[getMode(match, clocks)]}
    />
  )
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', paddingTop: 19 },
  status: { maxWidth: 112 },
  largeClock: { height: 50, justifyContent: 'center', paddingBottom: 4 },
  smallClocks: {
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
})
