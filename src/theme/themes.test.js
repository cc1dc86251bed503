import Color from 'color'

import { getContrastingTextColor, KIT_COLORS } from './kitColors'
import { darkTheme, lightTheme } from './themes'
import { WATCH_COLORS } from './tokens'

const MIN_TEXT_CONTRAST = 4.5
const CONTENT_BACKGROUNDS = ['background', 'surface', 'surfaceVariant', 'primaryContainer']
const TEXT_ON_BACKGROUND_ROLES = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning'].flatMap((textRole) =>
    CONTENT_BACKGROUNDS.map((backgroundRole) => [textRole, backgroundRole]),
  ),
  ...['errorContainer', 'warningContainer'].flatMap((role) => [
    ['onSurface', role],
    ['primary', role],
  ]),
  ...['onAppBar', 'onAppBarVariant', 'appBarAccent'].map((textRole) => [textRole, 'appBar']),
  ...['onHero', 'onHeroVariant', 'heroAccent'].map((textRole) => [textRole, 'hero']),
  ['onPrimary', 'primary'],
  ['inverseOnSurface', 'inverseSurface'],
]

function getContrast(firstColor, secondColor) {
  return Color(firstColor).contrast(Color(secondColor))
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_ON_BACKGROUND_ROLES)(
    '%s on %s has a contrast of 4.5',
    (textRole, backgroundRole) => {
      expect(getContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      )
    },
  )
})

test.each(['text', 'secondaryText', 'running', 'addedTime', 'paused'])(
  'the watch colour %s has a contrast of 4.5 on a surface',
  (role) => {
    expect(getContrast(WATCH_COLORS[role], WATCH_COLORS.surface)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    )
  },
)

test.each(Object.entries(KIT_COLORS))(
  'text on the %s kit has a contrast of 4.5',
  (_name, kitColor) => {
    expect(getContrast(getContrastingTextColor(kitColor), kitColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    )
  },
)
