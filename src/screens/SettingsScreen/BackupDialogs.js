import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'

import { AppDialog, Button } from '../../components'
import { useI18n } from '../../i18n'
import { useThemedStyles } from '../../theme'

export function BackupProgressDialog({ step, fraction, onCancel }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const title = t(`backup.steps.${step}`)
  return (
    <AppDialog
      visible
      title={title}
      actions={<Button mode="text" label={t('common.actions.cancel')} onPress={onCancel} />}
    >
      <View style={styles.body}>
        <Text variant="headlineMedium">
          {t('backup.percent', { value: format.number(fraction * 100) })}
        </Text>
        <View>
          <ProgressBar progress={fraction} aria-label={title} style={styles.progressBar} />
        </View>
        <Text variant="bodyMedium" style={styles.hint}>
          {t('backup.keepOpen')}
        </Text>
      </View>
    </AppDialog>
  )
}

/** `counts` maps keys of `backup.counts` to numbers. */
export function BackupResultDialog({ title, message, counts = {}, onClose }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  return (
    <AppDialog
      visible
      title={title}
      actions={<Button mode="text" label={t('common.actions.close')} onPress={onClose} />}
      onDismiss={onClose}
    >
      <View style={styles.body}>
        {message && (
          <Text role="alert" variant="bodyLarge">
            {message}
          </Text>
        )}
        {Object.entries(counts).map(([name, count]) => (
          <View key={name} accessible style={styles.countRow} testID={`backup-${name}`}>
            <Text variant="bodyLarge" style={styles.countLabel}>
              {t(`backup.counts.${name}`)}
            </Text>
            <Text variant="headlineMedium">{format.number(count)}</Text>
          </View>
        ))}
      </View>
    </AppDialog>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    body: { gap: 12 },
    progressBar: { height: 8, borderRadius: 4, backgroundColor: colors.chartTrack },
    hint: { color: colors.onSurfaceVariant },
    countRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 16,
    },
    countLabel: { flexShrink: 1 },
  })
