import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Label } from './Label'
import { COLORS, DIAL_SIZE, TONES } from './theme'
import { Touchable } from './Touchable'
import { HOLD_DURATION_MS, useHoldPress } from './useHoldPress'
import { useIsScreenRound } from './useIsScreenRound'
import { useTimedProgress } from './useTimedProgress'

const BOTTOM_BUTTON_HEIGHT = 52

/** The main action of a screen. It fills the bottom edge, so it can be found without looking. */
export function BottomButton({ label, tone = 'primary', children, ...touchableProps }) {
  const { background, foreground } = TONES[tone]
  const isRound = useIsScreenRound()
  return (
    <Touchable
      label={label}
      style={[styles.button, { backgroundColor: background }]}
      {...touchableProps}
    >
      {children}
      <View style={isRound ? styles.roundLabelArea : styles.squareLabelArea}>
        <Label size={14} color={foreground} lineCount={2}>
          {label}
        </Label>
      </View>
    </Touchable>
  )
}

function HoldFill({ color }) {
  const progress = useTimedProgress(HOLD_DURATION_MS)
  const widthStyle = useAnimatedStyle(() => ({ width: progress.get() * DIAL_SIZE }))
  return <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]} />
}

/** A BottomButton that acts on a long press. `label` says so, and is also the hint after a tap. */
export function BottomHoldButton({ label, tone = 'primary', onHold, testID }) {
  // The fill keeps the label legible: white under black text, dark under white text.
  const fillColor = TONES[tone].foreground === COLORS.onBright ? COLORS.text : COLORS.dangerSurface
  const { isHolding, holdProps } = useHoldPress({ hint: label, onHold, hasOwnProgress: true })
  return (
    <BottomButton testID={testID} label={label} tone={tone} hasOwnPressEffect {...holdProps}>
      {isHolding && <HoldFill color={fillColor} />}
    </BottomButton>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 0,
    width: DIAL_SIZE,
    height: BOTTOM_BUTTON_HEIGHT,
    alignItems: 'center',
  },
  roundLabelArea: { width: 124, height: 38, justifyContent: 'center' },
  squareLabelArea: { width: 172, height: BOTTOM_BUTTON_HEIGHT, justifyContent: 'center' },
  fill: {
    position: 'absolute',
    alignSelf: 'flex-start',
    height: BOTTOM_BUTTON_HEIGHT,
  },
})
