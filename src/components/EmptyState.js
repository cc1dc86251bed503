import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { CARD_RADIUS, useThemedStyles } from '../theme'
import { Button } from './Button'

/** The card for empty, error and locked states. `action` holds the props of a Button. */
export function EmptyState({ icon, title, message, action, children }) {
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  return (
    <View style={styles.card}>
      <View style={styles.badge}>
        <Icon source={icon} size={36} color={colors.onPrimaryContainer} />
      </View>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text variant="bodyLarge" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 24,
      paddingVertical: 28,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.surface,
    },
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 72,
      height: 72,
      marginBottom: 8,
      borderRadius: 36,
      backgroundColor: colors.primaryContainer,
    },
    title: { textAlign: 'center' },
    message: { textAlign: 'center', color: colors.onSurfaceVariant },
    action: { marginTop: 12, alignSelf: 'stretch' },
  })
