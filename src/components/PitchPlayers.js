import { useTheme } from 'react-native-paper'
import { Circle, G, Path } from 'react-native-svg'

const RADIUS_M = 1.9

/** Children for a Pitch: each of `players` (`{ side, x, y }`) as a disc in its kit from `preset`. */
export function PitchPlayers({ players, preset }) {
  const { colors } = useTheme()
  return players.map(({ side, x, y }, index) => {
    const [firstColor, secondColor] = preset[`${side}Colors`]
    const halfDiscPath = `M${x} ${y - RADIUS_M}a${RADIUS_M} ${RADIUS_M} 0 0 1 0 ${2 * RADIUS_M}Z`
    return (
      <G key={index}>
        <Circle
          cx={x}
          cy={y}
          r={RADIUS_M}
          fill={firstColor}
          stroke={colors.onHero}
          strokeWidth={0.4}
        />
        {secondColor && <Path d={halfDiscPath} fill={secondColor} />}
      </G>
    )
  })
}
