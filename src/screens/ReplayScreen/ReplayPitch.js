import { useTheme } from 'react-native-paper'
import { Circle, G, Line, Rect, Text } from 'react-native-svg'

import { Pitch, PitchPlayers } from '../../components'
import { useI18n } from '../../i18n'
import { formatEventMinute } from '../../match'
import { FONT_FAMILIES, getContrastingTextColor } from '../../theme'

const BALL_RADIUS_M = 1.3
const RIPPLE_RADII_M = [10, 20, 32]
const LABEL = { heightM: 6.8, paddingM: 3, characterM: 2.1, fontSizeM: 4.8, baselineM: 1.7 }

function ShotLine({ start, end, ...lineProps }) {
  const points = { x1: start.x, y1: start.y, x2: end.x, y2: end.y }
  return <Line {...points} strokeLinecap="round" {...lineProps} />
}

function Ripples({ center, fraction, color }) {
  return RIPPLE_RADII_M.map((radiusM) => (
    <Circle
      key={radiusM}
      cx={center.x}
      cy={center.y}
      r={radiusM * Math.sqrt(fraction)}
      fill={color}
      fillOpacity={0.25 * (1 - fraction)}
    />
  ))
}

function GoalLabel({ goal, point, preset }) {
  const { colors } = useTheme()
  const [kitColor] = preset[`${goal.scoringSide}Colors`]
  const minute = formatEventMinute(goal, preset)
  const widthM = LABEL.paddingM + LABEL.characterM * minute.length
  return (
    <G transform={`translate(${point.x} ${point.y})`}>
      <Rect
        x={-widthM / 2}
        y={-LABEL.heightM / 2}
        width={widthM}
        height={LABEL.heightM}
        rx={LABEL.heightM / 2}
        fill={kitColor}
        stroke={colors.onHero}
        strokeWidth={0.4}
      />
      <Text
        y={LABEL.baselineM}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.figure}
        fontSize={LABEL.fontSizeM}
        fill={getContrastingTextColor(kitColor)}
      >
        {minute}
      </Text>
    </G>
  )
}

/** The final picture: every goal with its minute, at the end where it was scored. */
function GoalMap({ goalScenes, preset }) {
  const { colors } = useTheme()
  return (
    <>
      {goalScenes.map(({ startMs, mark }) => (
        <G key={startMs}>
          <ShotLine
            start={mark.label}
            end={mark.target}
            stroke={colors.heroAccent}
            strokeWidth={0.5}
          />
          <Circle cx={mark.target.x} cy={mark.target.y} r={BALL_RADIUS_M} fill={colors.onHero} />
        </G>
      ))}
      {goalScenes.map(({ startMs, goal, mark }) => (
        <GoalLabel key={startMs} goal={goal} point={mark.label} preset={preset} />
      ))}
    </>
  )
}

export function ReplayPitch({ frame, preset, width }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const { scene, goalScenes, players, ball, shotOrigin, outcomeFraction } = frame
  const isInNet = outcomeFraction !== null && (scene.kind === 'goal' || scene.kick?.scored)
  const mapOpacity = scene.kind === 'result' && goalScenes.length > 0 ? outcomeFraction : 0

  return (
    <Pitch width={width} accessibilityLabel={t('replay.pitch')}>
      {isInNet && <Ripples center={ball} fraction={outcomeFraction} color={colors.heroAccent} />}
      {shotOrigin && (
        <ShotLine start={shotOrigin} end={ball} stroke={colors.heroAccent} strokeWidth={0.9} />
      )}
      <G opacity={1 - mapOpacity}>
        <PitchPlayers players={players} preset={preset} />
        <Circle
          cx={ball.x}
          cy={ball.y}
          r={2 * BALL_RADIUS_M}
          fill={colors.heroAccent}
          fillOpacity={0.4}
        />
        <Circle
          cx={ball.x}
          cy={ball.y}
          r={BALL_RADIUS_M}
          fill={colors.onHero}
          stroke={colors.hero}
          strokeWidth={0.3}
        />
      </G>
      {mapOpacity > 0 && (
        <G opacity={mapOpacity}>
          <GoalMap goalScenes={goalScenes} preset={preset} />
        </G>
      )}
    </Pitch>
  )
}
