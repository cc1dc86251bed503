import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useI18n } from '../i18n'

export function LoadingState() {
  const { t } = useI18n()
  const { colors } = useTheme()
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
})
