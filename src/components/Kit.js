import Svg, { Path } from 'react-native-svg'

import { SIGNAL_COLORS } from '../theme/tokens'

const SHIRT_PATH = 'M16 5 2 13l5 10 5-2.5V43h24V20.5l5 2.5 5-10-14-8q-8 7-16 0Z'
const SECOND_COLOR_PATH = 'M24 8.5V43h12V20.5l5 2.5 5-10-14-8q-4 3.5-8 3.5Z'

/** A shirt in one or two colours. The outline keeps black and white kits visible. */
export function Kit({ colors, size }) {
  const [firstColor, secondColor] = colors
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={SHIRT_PATH} fill={firstColor} />
      {secondColor && <Path d={SECOND_COLOR_PATH} fill={secondColor} />}
      <Path
        d={SHIRT_PATH}
        fill="none"
        stroke={SIGNAL_COLORS.kitOutline}
        strokeWidth={size < 32 ? 2 : 1.5}
        strokeLinejoin="round"
      />
    </Svg>
  )
}
