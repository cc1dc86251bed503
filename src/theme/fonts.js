import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium'
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold'
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'

const FONT_SOURCES = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowCondensed_600SemiBold,
  ...MaterialCommunityIcons.font,
}

/** Returns true once loading has ended. After a failure the system font is used. */
export function useAreFontsReady() {
  const [areLoaded, error] = useFonts(FONT_SOURCES)
  return areLoaded || error !== null
}
