import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useThemedStyles } from '../theme'

/** A large number over its label, with an optional `icon` element. `isOnHero` is for dark green. */
export function Figure({ value, label, icon, isOnHero, isCentered, style }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, isCentered && styles.centeredFigure, style]}
    >
      <View style={styles.valueRow}>
        {icon}
        <Text
          variant="displaySmall"
          maxFontSizeMultiplier={1.4}
          style={isOnHero && styles.heroValue}
        >
          {value}
        </Text>
      </View>
      <Text
        variant="bodyMedium"
        style={[isOnHero ? styles.heroLabel : styles.label, isCentered && styles.centeredLabel]}
      >
        {label}
      </Text>
    </View>
  )
}

/** Lays Figures out three to a row, and fewer when they need the width. */
export function FigureRow({ children }) {
  const styles = useThemedStyles(createStyles)
  return <View style={styles.row}>{children}</View>
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
    figure: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', alignItems: 'flex-start' },
    centeredFigure: { alignItems: 'center' },
    valueRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    label: { color: colors.onSurfaceVariant },
    centeredLabel: { textAlign: 'center' },
    heroValue: { color: colors.onHero },
    heroLabel: { color: colors.onHeroVariant },
  })
