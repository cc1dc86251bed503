import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { CARD_RADIUS } from '../theme'
import { Button } from './Button'
import { useAnnouncement } from './useAnnouncement'

function getToneStyle(tone, colors) {
  return {
    info: ['information-outline', colors.primary, colors.primaryContainer],
    warning: ['alert-outline', colors.warning, colors.warningContainer],
    error: ['alert-circle-outline', colors.error, colors.errorContainer],
  }[tone]
}

/** A message within a screen. `tone` is 'info', 'warning' or 'error'; `action` holds Button props. */
export function InlineNotice({ tone = 'info', message, action, children }) {
  const { colors } = useTheme()
  const [icon, iconColor, backgroundColor] = getToneStyle(tone, colors)
  useAnnouncement(message)
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.row}>
        <Icon source={icon} size={20} color={iconColor} />
        <Text role="alert" variant="bodyMedium" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
      {action && <Button mode="text" style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: CARD_RADIUS },
  row: { flexDirection: 'row', gap: 10 },
  message: { flexShrink: 1 },
  action: { alignSelf: 'flex-end', marginBottom: -8 },
})
