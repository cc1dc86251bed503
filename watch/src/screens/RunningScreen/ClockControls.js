import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { SECONDS_PER_MINUTE } from '../../../../src/match'
import { MIN_TOUCH_SIZE } from '../../../../src/theme/tokens'
import { COLORS, HoldControl, Icon, Touchable, useRouter } from '../../components'
import { endPeriod, selectMatchState, togglePause } from '../../redux'
import { useLiveReadings } from './LiveReadings'

export const CLOCK_AREA_HEIGHT = 112

/** The whole clock area. A screen reader reads the clocks in `children` as its label. */
export function PauseControl({ isLocked, children }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const isPaused = useSelector(selectMatchState) === 'paused'
  const hint = isPaused ? t('running.holdToResume') : t('running.holdToPause')
  return (
    <HoldControl
      as={Touchable}
      testID="watch-pause"
      accessibilityHint={hint}
      hint={hint}
      disabled={isLocked}
      style={styles.clockArea}
      onHold={() => dispatch(togglePause())}
    >
      {children}
      <View style={[styles.corner, styles.pauseCorner]}>
        <View style={styles.symbol}>
          <Icon name={isPaused ? 'play' : 'pause'} size={20} color={COLORS.secondaryText} />
        </View>
      </View>
    </HoldControl>
  )
}

/** A button at the end of the row under the large clock. */
export function CornerButton({ icon, color, isFilled = false, ...touchableProps }) {
  return (
    <Touchable style={[styles.corner, styles.buttonCorner]} {...touchableProps}>
      <View style={[styles.symbol, isFilled && { backgroundColor: color }]}>
        <Icon name={icon} size={20} color={isFilled ? COLORS.onBright : color} />
      </View>
    </Touchable>
  )
}

const ControlsOrFlag = memo(function ControlsOrFlag({ isAddedTime, isTimeUp }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const openControls = () => router.open('controls')
  const buttonProps = { testID: 'watch-open-controls', label: t('controls.title') }

  if (!isAddedTime) {
    return (
      <CornerButton
        icon="dots-horizontal"
        color={COLORS.secondaryText}
        onPress={openControls}
        {...buttonProps}
      />
    )
  }
  return (
    <HoldControl
      as={CornerButton}
      icon="flag-checkered"
      color={COLORS.addedTime}
      isFilled={isTimeUp}
      hint={t('running.holdToEnd')}
      onTap={openControls}
      onHold={() => dispatch(endPeriod())}
      {...buttonProps}
    />
  )
})

/** Opens Controls. In added time it is a flag, and a long press on it ends the period. */
export function ControlsButton() {
  const { isAddedTime, addedClockSec, addedMin } = useLiveReadings().clocks
  const isTimeUp = isAddedTime && addedClockSec >= addedMin * SECONDS_PER_MINUTE
  return <ControlsOrFlag isAddedTime={isAddedTime} isTimeUp={isTimeUp} />
}

const styles = StyleSheet.create({
  clockArea: { height: CLOCK_AREA_HEIGHT },
  corner: {
    position: 'absolute',
    top: CLOCK_AREA_HEIGHT - MIN_TOUCH_SIZE,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    paddingHorizontal: 7,
    paddingBottom: 2,
  },
  pauseCorner: { alignSelf: 'flex-start', alignItems: 'flex-end' },
  buttonCorner: { alignSelf: 'flex-end', alignItems: 'flex-start' },
  symbol: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
})
