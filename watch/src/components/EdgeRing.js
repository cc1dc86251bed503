import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { COLORS, DIAL_SIZE } from './theme'
import { useIsScreenRound } from './useIsScreenRound'
import { useTimedProgress } from './useTimedProgress'

const STROKE_WIDTH = 5
// Both outlines start at 12 o'clock and run clockwise, 4 dp inside the edge.
const ROUND_OUTLINE = {
  path: 'M96 4a92 92 0 1 1 0 184a92 92 0 1 1 0-184',
  length: 2 * Math.PI * 92,
}
const SQUARE_OUTLINE = {
  path: 'M96 4h70a22 22 0 0 1 22 22v140a22 22 0 0 1-22 22H26a22 22 0 0 1-22-22V26a22 22 0 0 1 22-22h70',
  length: 4 * 140 + 2 * Math.PI * 22,
}

const AnimatedPath = Animated.createAnimatedComponent(Path)

function useOutline() {
  return useIsScreenRound() ? ROUND_OUTLINE : SQUARE_OUTLINE
}

function getStrokeProps({ path, length }, color) {
  return {
    d: path,
    fill: 'none',
    stroke: color,
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
    strokeDasharray: [length, length],
  }
}

function RingTrack({ children, ...viewProps }) {
  const outline = useOutline()
  return (
    <View style={styles.ring} {...viewProps}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Path d={outline.path} fill="none" stroke={COLORS.ringTrack} strokeWidth={STROKE_WIDTH} />
        {children}
      </Svg>
    </View>
  )
}

const SteppedRing = memo(function SteppedRing({ degrees, color, label, testID }) {
  const outline = useOutline()
  return (
    <RingTrack
      testID={testID}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.ceil((degrees * 100) / 360)}
    >
      {degrees > 0 && (
        <Path
          {...getStrokeProps(outline, color)}
          strokeDashoffset={outline.length * (1 - degrees / 360)}
        />
      )}
    </RingTrack>
  )
})

/** The ring along the screen edge. It is redrawn only when `fill` (0 to 1) moves by a degree. */
export function EdgeRing({ fill, ...ringProps }) {
  return <SteppedRing degrees={Math.ceil(fill * 360)} {...ringProps} />
}

/** A white ring that fills once, in the `durationMs` after mounting. */
export function TimedRing({ durationMs }) {
  const outline = useOutline()
  const { length } = outline
  const progress = useTimedProgress(durationMs)
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }))
  return (
    <RingTrack testID="watch-timed-ring" aria-hidden>
      <AnimatedPath {...getStrokeProps(outline, COLORS.text)} animatedProps={animatedProps} />
    </RingTrack>
  )
}

const styles = StyleSheet.create({
  ring: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
})
