import Svg, { G, Rect } from 'react-native-svg'

import { SIGNAL_COLORS } from '../theme/tokens'

const CARD_COLORS = {
  yellow: [SIGNAL_COLORS.yellowCard],
  red: [SIGNAL_COLORS.redCard],
  secondYellowRed: [SIGNAL_COLORS.yellowCard, SIGNAL_COLORS.redCard],
}

/** A referee's card. `type` is 'yellow', 'red' or 'secondYellowRed'. */
export function CardIcon({ type, size = 20 }) {
  const colors = CARD_COLORS[type]
  const firstX = colors.length === 1 ? 5 : 2
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <G transform="rotate(8 12 12)">
        {colors.map((color, index) => (
          <Rect
            key={color}
            x={firstX + 6 * index}
            y={2.5}
            width={14}
            height={19}
            rx={2.5}
            fill={color}
          />
        ))}
      </G>
    </Svg>
  )
}
