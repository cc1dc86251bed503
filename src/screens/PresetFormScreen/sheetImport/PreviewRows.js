import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { useI18n } from '../../../i18n'
import { useThemedStyles } from '../../../theme'
import { ShirtNumber } from '../ShirtNumber'

export function ErrorRow({ error: { lineNumber, text, code, number } }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  return (
    <View accessible style={styles.error}>
      <View style={styles.errorHeader}>
        <Icon source="alert-circle-outline" size={20} color={colors.error} />
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={2} style={styles.source}>
            {text}
          </Text>
        </View>
        <Text variant="labelMedium">{t('squad.import.line', { lineNumber })}</Text>
      </View>
      <Text variant="bodyMedium">{t(`squad.import.errors.${code}`, { number })}</Text>
    </View>
  )
}

export function ImportedPlayerRow({ player, kitColors, replacedPlayer }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <View accessible style={styles.row}>
      <ShirtNumber number={player.number} kitColors={kitColors} />
      <View style={styles.texts}>
        <Text variant="bodyLarge" style={styles.source}>
          {player.name}
        </Text>
        {replacedPlayer && replacedPlayer.name !== player.name && (
          <Text variant="bodySmall" style={styles.warning}>
            {t('squad.import.replaces', { name: replacedPlayer.name })}
          </Text>
        )}
      </View>
    </View>
  )
}

export function SkippedRow({ line: { lineNumber, text } }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={2} style={styles.source}>
          {text}
        </Text>
      </View>
      <Text variant="labelMedium" style={styles.secondary}>
        {t('squad.import.line', { lineNumber })}
      </Text>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: 12,
      backgroundColor: colors.surface,
    },
    error: { gap: 4, padding: 12, borderRadius: 12, backgroundColor: colors.errorContainer },
    errorHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    texts: { flex: 1, alignItems: 'flex-start' },
    source: { maxWidth: '100%' },
    secondary: { color: colors.onSurfaceVariant },
    warning: { color: colors.warning },
  })
