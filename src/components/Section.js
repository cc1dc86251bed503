import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useI18n } from '../i18n'
import { CARD_RADIUS, SCREEN_PADDING, useThemedStyles } from '../theme'

/** The small capitals above a section, or at the top of a card. */
export function SectionHeading({ style, children }) {
  const { isRightToLeft } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <Text
      role="heading"
      variant="labelMedium"
      style={[styles.heading, !isRightToLeft && styles.spaced, style]}
    >
      {children}
    </Text>
  )
}

/** A rounded card under an optional `title`. Rows bring their own padding; set `isPadded` otherwise. */
export function Section({ title, isPadded, style, children }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View style={styles.section}>
      {title && <SectionHeading>{title}</SectionHeading>}
      <View style={[styles.card, isPadded && styles.paddedCard, style]}>{children}</View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    section: { gap: 8 },
    heading: { color: colors.onSurfaceVariant, textTransform: 'uppercase' },
    // Letter spacing would disconnect Arabic letters.
    spaced: { letterSpacing: 0.6 },
    card: { backgroundColor: colors.surface, borderRadius: CARD_RADIUS, overflow: 'hidden' },
    paddedCard: { padding: SCREEN_PADDING, gap: 12 },
  })
