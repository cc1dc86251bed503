import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { AppDialog, Button } from '../../components'
import { useI18n } from '../../i18n'
import { SCREEN_PADDING } from '../../theme'

// The row is 32 dp high; the slop extends it over the title to a 48 dp target.
const HIT_SLOP = { top: 16 }

/** The line under the app bar's title. A press explains `watchState` and what to do about it. */
export function WatchStatus({ watchState }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const isConnected = watchState === 'connected'
  const color = isConnected ? colors.appBarAccent : colors.onAppBarVariant
  const label = t(`matches.watch.${watchState}.label`)
  const closeDialog = () => setIsDialogOpen(false)

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={label}
        hitSlop={HIT_SLOP}
        style={styles.touchable}
        onPress={() => setIsDialogOpen(true)}
        testID="phone-watch-status"
      >
        <View style={styles.row}>
          <Icon source="watch" size={18} color={color} />
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={1.5}
            aria-live="polite"
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
          {!isConnected && <Icon source="information-outline" size={16} color={color} />}
        </View>
      </TouchableRipple>
      <AppDialog
        visible={isDialogOpen}
        title={label}
        onDismiss={closeDialog}
        actions={<Button mode="text" label={t('common.actions.close')} onPress={closeDialog} />}
      >
        <Text variant="bodyLarge">{t(`matches.watch.${watchState}.help`)}</Text>
      </AppDialog>
    </>
  )
}

const styles = StyleSheet.create({
  touchable: { alignSelf: 'flex-start', marginTop: -8, maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 12,
  },
  label: { flexShrink: 1 },
})
