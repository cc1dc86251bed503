import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { Heatmap, Pitch, PitchPlayers } from '../../components'
import { useI18n } from '../../i18n'
import { getKickoffPlayers } from '../../replay'
import { lightTheme } from '../../theme'
import { CardResult } from './CardResult'
import { CARD_SIZE, scaleLength } from './cardSize'
import { CardText } from './CardText'

const APP_NAME = 'Refdial'
const SHORT_TITLE_LENGTH = 28
const SHORT_SUBTITLE_LENGTH = 42
const SHORT_FIGURE_LENGTH = 7
// The card is the same picture in the light and dark themes.
const GRADIENT_COLORS = [lightTheme.colors.hero, lightTheme.colors.appBar]

function Background() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...CARD_SIZE} aria-hidden>
        <Defs>
          <LinearGradient id="card-background" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={GRADIENT_COLORS[0]} />
            <Stop offset={1} stopColor={GRADIENT_COLORS[1]} />
          </LinearGradient>
        </Defs>
        <Rect {...CARD_SIZE} fill="url(#card-background)" />
      </Svg>
    </View>
  )
}

function Heading({ competition, dateAndVenue }) {
  const { language, isRightToLeft } = useI18n()
  const isShort = competition.length <= SHORT_TITLE_LENGTH
  return (
    <View style={styles.heading}>
      <CardText
        size={isShort ? 20 : 15}
        font="figure"
        color="heroAccent"
        numberOfLines={2}
        // Letter spacing would disconnect Arabic letters.
        style={isShort && !isRightToLeft && styles.spacedTitle}
      >
        {competition.toLocaleUpperCase(language)}
      </CardText>
      <CardText
        size={dateAndVenue.length <= SHORT_SUBTITLE_LENGTH ? 14 : 11}
        color="onHeroVariant"
        numberOfLines={2}
      >
        {dateAndVenue}
      </CardText>
    </View>
  )
}

/** The heatmap, or without a track the two teams lined up, each on the side of its name. */
function CardPitch({ heatmap, preset, width }) {
  const { isRightToLeft } = useI18n()
  if (heatmap) return <Heatmap heatmap={heatmap} width={width} />
  const players = getKickoffPlayers(preset.teamSize, isRightToLeft ? -1 : 1)
  return (
    <Pitch width={width}>
      <PitchPlayers players={players} preset={preset} />
    </Pitch>
  )
}

/** The 9:16 picture, at CARD_SIZE. `content` comes from getCardContent; `heatmap` may be null. */
export function SocialCard({ content, preset, heatmap }) {
  const { colors } = useTheme()
  const pitchWidth = scaleLength(content.scorerRows ? 256 : 304)
  return (
    <View style={styles.card}>
      <Background />
      <Heading {...content} />
      <CardResult content={content} preset={preset} />
      <CardPitch heatmap={heatmap} preset={preset} width={pitchWidth} />
      <View style={styles.figures}>
        {content.figures.map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <CardText size={value.length <= SHORT_FIGURE_LENGTH ? 32 : 26} font="figure">
              {value}
            </CardText>
            <CardText size={13} color="onHeroVariant" numberOfLines={2}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
      <View style={styles.brand}>
        <Icon source="whistle" size={scaleLength(18)} color={colors.onHeroVariant} />
        <CardText size={18} font="figure" color="onHeroVariant">
          {APP_NAME}
        </CardText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: scaleLength(16),
    // Story viewers draw their own controls over the top and the bottom.
    paddingVertical: scaleLength(36),
  },
  heading: { alignSelf: 'stretch', gap: scaleLength(2), paddingHorizontal: scaleLength(12) },
  spacedTitle: { letterSpacing: scaleLength(1.4) },
  figures: { alignSelf: 'stretch', flexDirection: 'row', paddingHorizontal: scaleLength(8) },
  figure: { flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(5) },
})
