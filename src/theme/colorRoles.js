import Color from 'color'

import { SIGNAL_COLORS } from './tokens'

const WHITE = '#FFFFFF'
const HERO_COLOR = '#06281A'
const TURF_COLOR = '#124A30'

function mixColors(baseColor, tintColor, tintFraction) {
  return Color(baseColor).mix(Color(tintColor), tintFraction).hex()
}

/** Expands a theme's key colours into Material's roles and the app's own. */
export function createColorRoles(keyColors) {
  const { background, surface, text, secondaryText, appBar, error, warning } = keyColors
  const { primary, onPrimary, primaryContainer } = keyColors
  const surfaceVariant = mixColors(surface, secondaryText, 0.1)

  return {
    ...SIGNAL_COLORS,

    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant,
    onSurfaceVariant: secondaryText,
    inverseSurface: text,
    inverseOnSurface: surface,
    outline: mixColors(surface, secondaryText, 0.75),
    outlineVariant: mixColors(surface, secondaryText, 0.2),
    backdrop: Color('#000000').alpha(0.55).string(),
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },

    primary,
    onPrimary,
    primaryContainer,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    error,
    errorContainer: mixColors(surface, SIGNAL_COLORS.redCard, 0.16),
    onErrorContainer: error,
    warning,
    warningContainer: mixColors(surface, SIGNAL_COLORS.addedTime, 0.16),

    appBar,
    onAppBar: WHITE,
    onAppBarVariant: mixColors(WHITE, appBar, 0.2),
    appBarAccent: SIGNAL_COLORS.running,

    hero: HERO_COLOR,
    onHero: WHITE,
    onHeroVariant: mixColors(WHITE, HERO_COLOR, 0.25),
    heroAccent: SIGNAL_COLORS.running,

    chartTrack: mixColors(surface, secondaryText, 0.18),
    chartBar: mixColors(surface, '#2FB36B', 0.45),
    heartRate: SIGNAL_COLORS.redCard,
    zoneWalk: SIGNAL_COLORS.paused,
    zoneJog: '#2FB36B',
    zoneRun: SIGNAL_COLORS.addedTime,
    zoneSprint: SIGNAL_COLORS.redCard,

    turf: TURF_COLOR,
    turfStripe: mixColors(TURF_COLOR, WHITE, 0.04),
    pitchLine: Color(WHITE).alpha(0.7).string(),
    heatScale: ['#2F8A3C', SIGNAL_COLORS.running, SIGNAL_COLORS.yellowCard, '#FF7A1A'],
  }
}
