import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  AppBar,
  Button,
  ConfirmationDialog,
  EmptyState,
  InlineNotice,
  ListRow,
  ScrollContent,
  Section,
} from '../components'
import { useI18n } from '../i18n'
import { quarantineDamagedSlices, selectLoadFailure } from '../redux'
import { useThemedStyles } from '../theme'

const CAUSE_ICONS = { unreadable: 'database-refresh', damaged: 'database-alert', newer: 'update' }

const SLICE_ICONS = {
  settings: 'cog-outline',
  presets: 'clipboard-text-outline',
  entitlement: 'star-outline',
  replays: 'play-circle-outline',
  watch: 'watch',
}

/** Replaces the app while the stored state cannot be loaded. */
export function StorageErrorScreen({ onRetry }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const dispatch = useDispatch()
  const { cause, sliceNames } = useSelector(selectLoadFailure)
  const [isConfirming, setIsConfirming] = useState(false)
  const [hasContinueFailed, setHasContinueFailed] = useState(false)

  async function continueWithoutSlices() {
    setIsConfirming(false)
    try {
      await dispatch(quarantineDamagedSlices())
    } catch {
      setHasContinueFailed(true)
      return
    }
    onRetry()
  }

  return (
    <View style={styles.screen}>
      <AppBar title="Refdial" />
      <ScrollContent>
        <EmptyState
          icon={CAUSE_ICONS[cause]}
          title={t(`storage.error.${cause}.title`)}
          message={t(`storage.error.${cause}.message`)}
        >
          <View style={styles.details}>
            {sliceNames.length > 0 && (
              <Section style={styles.slices}>
                {sliceNames.map((name) => (
                  <ListRow
                    key={name}
                    icon={SLICE_ICONS[name]}
                    label={t(`storage.slices.${name}`)}
                  />
                ))}
              </Section>
            )}
            {hasContinueFailed && (
              <InlineNotice tone="error" message={t('storage.error.continueFailed')} />
            )}
            {sliceNames.length > 0 && (
              <Button
                mode={cause === 'damaged' ? 'filled' : 'tonal'}
                label={t('storage.error.continue')}
                onPress={() => setIsConfirming(true)}
              />
            )}
            <Button
              mode={cause === 'unreadable' ? 'filled' : 'text'}
              label={t('common.actions.retry')}
              onPress={() => onRetry()}
            />
          </View>
        </EmptyState>
      </ScrollContent>
      <ConfirmationDialog
        visible={isConfirming}
        title={t('storage.error.confirmTitle')}
        message={t('storage.error.confirmMessage')}
        confirmLabel={t('storage.error.confirm')}
        onConfirm={continueWithoutSlices}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    details: { alignSelf: 'stretch', gap: 12, marginTop: 12 },
    slices: { backgroundColor: colors.surfaceVariant },
  })
