import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { Kit } from '../../components'
import { KIT_COLORS } from '../../theme'

const SQUAD_LINE_WIDTHS = [58, 44, 64, 50]
const BAR_HEIGHTS = [26, 44, 36, 58, 50]

function Canvas({ size, children }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 216 216" aria-hidden>
      {children}
    </Svg>
  )
}

export function PresetsIllustration({ size }) {
  const { colors } = useTheme()
  return (
    <View>
      <Canvas size={size}>
        {[4, 112].map((x) => (
          <G key={x}>
            <Rect x={x} y={14} width={100} height={188} rx={14} fill={colors.onHero} />
            {SQUAD_LINE_WIDTHS.map((width, index) => (
              <G key={width}>
                <Circle cx={x + 18} cy={120 + 21 * index} r={6} fill={colors.turf} />
                <Rect
                  x={x + 30}
                  y={117 + 21 * index}
                  width={width - 6}
                  height={6}
                  rx={3}
                  fill={colors.onHeroVariant}
                />
              </G>
            ))}
          </G>
        ))}
      </Canvas>
      <View style={[styles.kits, { top: size * 0.12 }]}>
        <Kit colors={[KIT_COLORS.red, KIT_COLORS.white]} size={size * 0.34} />
        <Kit colors={[KIT_COLORS.blue]} size={size * 0.34} />
      </View>
    </View>
  )
}

export function ReportIllustration({ size }) {
  const { colors } = useTheme()
  return (
    <Canvas size={size}>
      <Rect x={26} y={6} width={146} height={204} rx={10} fill={colors.onHero} />
      <Rect x={42} y={24} width={72} height={9} rx={4} fill={colors.hero} />
      <Rect x={42} y={40} width={48} height={5} rx={2.5} fill={colors.onHeroVariant} />
      {[42, 104].map((x) => (
        <G key={x}>
          <Rect x={x} y={62} width={52} height={3} fill={colors.hero} />
          {SQUAD_LINE_WIDTHS.map((width, index) => (
            <Rect
              key={width}
              x={x}
              y={76 + 17 * index}
              width={width * 0.8}
              height={5}
              rx={2.5}
              fill={colors.onHeroVariant}
            />
          ))}
        </G>
      ))}
      <Path
        d="M44 182c8-24 16-22 11-4s10-14 13-6 8 2 20-2"
        fill="none"
        stroke={colors.turf}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={42} y={188} width={56} height={1.5} fill={colors.hero} />
      <Rect
        x={136}
        y={128}
        width={44}
        height={62}
        rx={7}
        fill={colors.yellowCard}
        transform="rotate(-8 158 159)"
      />
      <Rect
        x={158}
        y={136}
        width={44}
        height={62}
        rx={7}
        fill={colors.redCard}
        transform="rotate(12 180 167)"
      />
    </Canvas>
  )
}

export function PrivacyIllustration({ size }) {
  const { colors } = useTheme()
  return (
    <Canvas size={size}>
      <Path
        d="M108 8 188 36v70c0 50-36 86-80 102-44-16-80-52-80-102V36Z"
        fill={colors.turf}
        stroke={colors.heroAccent}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="M58 74h24l9-20 14 38 11-26 6 8h36"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={64 + 19 * index}
          y={158 - height}
          width={13}
          height={height}
          rx={4}
          fill={colors.heroAccent}
        />
      ))}
    </Canvas>
  )
}

const styles = StyleSheet.create({
  kits: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
})
