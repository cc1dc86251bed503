import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { COLORS, Icon } from '../../components'

export const SPIN_DURATION_MS = 1100
const SPIN_TURN_COUNT = 4
const FACE_ICONS = { heads: 'account', tails: 'shield-star' }

/** A coin that shows `face`. Without one it shows a ball, which gives nothing away. */
export function Coin({ size, face, style }) {
  return (
    <Animated.View
      style={[styles.coin, { width: size, height: size, borderRadius: size / 2 }, style]}
    >
      <Icon name={FACE_ICONS[face] ?? 'soccer'} size={size * 0.62} color={COLORS.onBright} />
    </Animated.View>
  )
}

/** Flips for SPIN_DURATION_MS after mounting, rising towards the viewer and falling back. */
export function SpinningCoin() {
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: SPIN_DURATION_MS, easing: Easing.out(Easing.quad) }))
  }, [progress])

  const spinStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + 0.7 * Math.sin(progress.get() * Math.PI) },
      { rotateX: `${progress.get() * SPIN_TURN_COUNT * 360}deg` },
    ],
  }))
  return <Coin size={72} style={spinStyle} />
}

const styles = StyleSheet.create({
  coin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.addedTime,
    backgroundColor: COLORS.yellowCard,
  },
})
