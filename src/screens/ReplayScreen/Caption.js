import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { getContrastingTextColor, useThemedStyles } from '../../theme'

/** The part of a goal's celebration during which the banner grows to its size. */
const ENTRY_FRACTION = 0.12

/** The minute, or the moment that the pitch shows. A goal is a banner in the scoring team's colour. */
export function Caption({ caption: { headline, detail, side }, preset, outcomeFraction }) {
  const styles = useThemedStyles(createStyles)
  const kitColor = side && preset[`${side}Colors`][0]
  const scale = 0.8 + 0.2 * Math.min(1, outcomeFraction / ENTRY_FRACTION)
  const bannerStyle = kitColor && [
    styles.banner,
    { backgroundColor: kitColor, transform: [{ scale }] },
  ]
  const textStyle = kitColor && { color: getContrastingTextColor(kitColor) }
  return (
    <View accessible style={[styles.caption, bannerStyle]} testID="replay-caption">
      <Text variant="displaySmall" maxFontSizeMultiplier={1.3} style={[styles.headline, textStyle]}>
        {headline}
      </Text>
      {detail && (
        <Text variant="titleMedium" numberOfLines={2} style={[styles.detail, textStyle]}>
          {detail}
        </Text>
      )}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    caption: {
      justifyContent: 'center',
      minHeight: 76,
      paddingHorizontal: 16,
      paddingVertical: 6,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    banner: { borderColor: colors.kitOutline },
    headline: { color: colors.heroAccent, textAlign: 'center' },
    detail: { color: colors.onHero, textAlign: 'center' },
  })
