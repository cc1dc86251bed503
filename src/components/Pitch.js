import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { FULL_SIZE_PITCH } from '../workout'

const { lengthM: LENGTH_M, widthM: WIDTH_M } = FULL_SIZE_PITCH
const MARGIN_M = 4.5
const CORNER_RADIUS_M = 5
const VIEW_BOX = {
  x: -MARGIN_M,
  y: -MARGIN_M,
  width: LENGTH_M + 2 * MARGIN_M,
  height: WIDTH_M + 2 * MARGIN_M,
}

const STRIPE_COUNT = 12
const STRIPE_WIDTH_M = LENGTH_M / STRIPE_COUNT
const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT / 2 },
  (_, index) => `M${2 * index * STRIPE_WIDTH_M} 0h${STRIPE_WIDTH_M}V${WIDTH_M}h${-STRIPE_WIDTH_M}Z`,
).join('')

/** The SVG transform that turns pitch coordinates through 180°, which swaps the ends. */
export const SWAP_ENDS_TRANSFORM = `rotate(180 ${LENGTH_M / 2} ${WIDTH_M / 2})`

function getPitchHeight(width) {
  return (width * VIEW_BOX.height) / VIEW_BOX.width
}

/** The markings of the left end, with the dimensions of Law 1. */
function EndMarkings({ color, transform }) {
  return (
    <G transform={transform}>
      <Path d="M0 13.84h16.5v40.32h-16.5M0 24.84h5.5v18.32h-5.5M0 30.34h-1.6v7.32h1.6" />
      <Path d="M16.5 26.69a9.15 9.15 0 0 1 0 14.62M1.5 0a1.5 1.5 0 0 1 -1.5 1.5M0 66.5a1.5 1.5 0 0 1 1.5 1.5" />
      <Circle cx={11} cy={WIDTH_M / 2} r={0.45} fill={color} stroke="none" />
    </G>
  )
}

/**
 * A full-size pitch, `width` dp wide. `underlay` (below the markings) and `children` (above them)
 * are SVG elements in metres, with the origin at the top-left corner flag.
 */
export function Pitch({ width, accessibilityLabel, underlay, children }) {
  const { colors } = useTheme()
  const height = getPitchHeight(width)
  const borderRadius = (width * CORNER_RADIUS_M) / VIEW_BOX.width
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true }

  return (
    <View {...accessibilityProps} style={[styles.frame, { width, height, borderRadius }]}>
      <Svg width={width} height={height} viewBox={Object.values(VIEW_BOX).join(' ')}>
        <Rect {...VIEW_BOX} fill={colors.turf} />
        <Path d={STRIPES_PATH} fill={colors.turfStripe} />
        {underlay}
        <G fill="none" stroke={colors.pitchLine} strokeWidth={0.4}>
          <Rect width={LENGTH_M} height={WIDTH_M} />
          <Path d={`M${LENGTH_M / 2} 0V${WIDTH_M}`} />
          <Circle cx={LENGTH_M / 2} cy={WIDTH_M / 2} r={9.15} />
          <Circle
            cx={LENGTH_M / 2}
            cy={WIDTH_M / 2}
            r={0.45}
            fill={colors.pitchLine}
            stroke="none"
          />
          <EndMarkings color={colors.pitchLine} />
          <EndMarkings color={colors.pitchLine} transform={SWAP_ENDS_TRANSFORM} />
        </G>
        {children}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
})
