import Color from 'color'
import { useMemo } from 'react'
import { useTheme } from 'react-native-paper'
import { G, Path } from 'react-native-svg'

import { Pitch, SWAP_ENDS_TRANSFORM } from './Pitch'

// The layers are nested and translucent, so their colours blend into a gradient without a filter.
const MAX_LAYER_OPACITY = 0.35

function interpolateColor(scale, fraction) {
  const position = fraction * (scale.length - 1)
  const index = Math.min(Math.floor(position), scale.length - 2)
  return Color(scale[index])
    .mix(Color(scale[index + 1]), position - index)
    .hex()
}

/** A pitch with the result of createHeatmap. `isFlipped` shows it from the other touchline. */
export function Heatmap({ heatmap, width, isFlipped, accessibilityLabel }) {
  const { heatScale } = useTheme().colors
  const paths = useMemo(
    () =>
      heatmap.layers.map(({ level, path }) => (
        <Path
          key={level}
          d={path}
          fill={interpolateColor(heatScale, level)}
          fillOpacity={Math.min(MAX_LAYER_OPACITY, 0.03 + level * 0.7)}
          fillRule="evenodd"
        />
      )),
    [heatmap, heatScale],
  )

  return (
    <Pitch
      width={width}
      accessibilityLabel={accessibilityLabel}
      underlay={<G transform={isFlipped ? SWAP_ENDS_TRANSFORM : 'rotate(0)'}>{paths}</G>}
    />
  )
}
