import { useId } from 'react'
import Svg, { Circle, ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg'

import { FONT_FAMILIES, KIT_COLORS, WATCH_COLORS } from '../theme'

const CASE_COLOR = '#46504B'
const LEFT_TO_RIGHT = { direction: 'ltr' }
const RING_RADIUS = 90
const RING_LENGTH = 2 * Math.PI * RING_RADIUS

function FigureText({ fill = WATCH_COLORS.text, ...textProps }) {
  return <Text fontFamily={FONT_FAMILIES.figure} textAnchor="middle" fill={fill} {...textProps} />
}

/** A drawing of the watch during a match. */
export function WatchIllustration({ size }) {
  const clipId = useId()
  return (
    <Svg width={size} height={size} viewBox="0 0 216 216" style={LEFT_TO_RIGHT} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={108} cy={108} r={83} />
        </ClipPath>
      </Defs>
      <Rect x={203} y={96} width={12} height={24} rx={4} fill={WATCH_COLORS.kitOutline} />
      <Circle
        cx={108}
        cy={108}
        r={99}
        fill={WATCH_COLORS.background}
        stroke={CASE_COLOR}
        strokeWidth={6}
      />
      <Circle
        cx={108}
        cy={108}
        r={RING_RADIUS}
        fill="none"
        stroke={WATCH_COLORS.running}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray={[0.76 * RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90 108 108)"
      />
      <G clipPath={`url(#${clipId})`}>
        <Rect x={20} y={128} width={87} height={70} fill={KIT_COLORS.red} />
        <Rect x={20} y={128} width={87} height={5} fill={KIT_COLORS.white} />
        <Rect x={109} y={128} width={87} height={70} fill={KIT_COLORS.blue} />
      </G>
      <FigureText x={108} y={48} fontSize={16} fill={WATCH_COLORS.secondaryText}>
        34:08
      </FigureText>
      <FigureText x={108} y={98} fontSize={58}>
        32:48
      </FigureText>
      <FigureText x={108} y={120} fontSize={19} fill={WATCH_COLORS.secondaryText}>
        +1:20
      </FigureText>
      <Path
        d="M35 108v11m6 -11v11M171 114h.1m6 0h.1m6 0h.1"
        stroke={WATCH_COLORS.secondaryText}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <FigureText x={60} y={158} fontSize={14}>
        RIV
      </FigureText>
      <FigureText x={156} y={158} fontSize={14}>
        OAK
      </FigureText>
      <FigureText x={88} y={170} fontSize={38}>
        2
      </FigureText>
      <FigureText x={126} y={170} fontSize={38}>
        1
      </FigureText>
    </Svg>
  )
}
