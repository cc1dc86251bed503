import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { createColorRoles } from './colorRoles'
import { DARK_KEY_COLORS } from './dark'
import { LIGHT_KEY_COLORS } from './light'
import { FIGURE_FONT, FONT_FAMILIES } from './tokens'

// Each weight is a family of its own. A numeric fontWeight would make Android embolden it again.
function createFont(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 }
}

function createFigureFont(fontSize, lineHeight) {
  return { ...createFont(FONT_FAMILIES.figure, fontSize, lineHeight), ...FIGURE_FONT }
}

const { medium, semiBold } = FONT_FAMILIES

const FONTS = {
  default: { fontFamily: medium, fontWeight: 'normal', letterSpacing: 0 },
  displayLarge: createFigureFont(56, 64),
  displayMedium: createFigureFont(40, 48),
  displaySmall: createFigureFont(32, 38),
  headlineLarge: createFigureFont(26, 32),
  headlineMedium: createFigureFont(20, 26),
  headlineSmall: createFont(semiBold, 22, 28),
  titleLarge: createFont(semiBold, 22, 28),
  titleMedium: createFont(semiBold, 17, 22),
  titleSmall: createFont(semiBold, 15, 20),
  labelLarge: createFont(semiBold, 15, 20),
  labelMedium: createFont(semiBold, 13, 18),
  labelSmall: createFont(semiBold, 12, 16),
  bodyLarge: createFont(medium, 16, 22),
  bodyMedium: createFont(medium, 14, 20),
  bodySmall: createFont(medium, 13, 18),
}

function createTheme(baseTheme, keyColors) {
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: { ...baseTheme.colors, ...createColorRoles(keyColors) },
  }
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_KEY_COLORS)
export const darkTheme = createTheme(MD3DarkTheme, DARK_KEY_COLORS)
