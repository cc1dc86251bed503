import { useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  ActionMenu,
  AppBar,
  AppBarAction,
  ConfirmationDialog,
  EmptyState,
  useServices,
} from '../../components'
import { useI18n } from '../../i18n'
import { removePreset, selectAllPresets, upsertPreset } from '../../redux'
import { SCREEN_PADDING } from '../../theme'
import { duplicatePreset } from './duplicatePreset'
import { PresetCard } from './PresetCard'

export function PresetsScreen({ navigation }) {
  const { t } = useI18n()
  const { clock, random } = useServices()
  const dispatch = useDispatch()
  const presets = useSelector(selectAllPresets)
  const [menuPreset, setMenuPreset] = useState(null)
  const [presetToDelete, setPresetToDelete] = useState(null)

  function openForm(presetId) {
    navigation.navigate('PresetForm', { presetId })
  }

  function openDuplicate(preset) {
    const copy = duplicatePreset(preset, {
      formatName: (name) => t('presets.list.copyName', { name }),
      createId: random.createId,
      wallMs: clock.getWallMs(),
    })
    dispatch(upsertPreset(copy))
    openForm(copy.id)
  }

  function confirmDeletion() {
    dispatch(removePreset(presetToDelete.id))
    setPresetToDelete(null)
  }

  const newPresetAction = {
    icon: 'plus',
    label: t('presets.list.newPreset'),
    onPress: () => openForm(),
    testID: 'new-preset',
  }
  const menuActions = [
    {
      icon: 'pencil-outline',
      label: t('common.actions.edit'),
      onPress: () => openForm(menuPreset.id),
    },
    {
      icon: 'content-copy',
      label: t('presets.list.duplicate'),
      onPress: () => openDuplicate(menuPreset),
    },
    {
      icon: 'delete-outline',
      label: t('common.actions.delete'),
      isDestructive: true,
      onPress: () => setPresetToDelete(menuPreset),
    },
  ]

  return (
    <>
      <AppBar
        title={t('common.tabs.presets')}
        actions={presets.length > 0 && <AppBarAction {...newPresetAction} />}
      />
      <FlatList
        data={presets}
        contentContainerStyle={styles.list}
        renderItem={({ item: preset }) => (
          <PresetCard
            preset={preset}
            onPress={() => openForm(preset.id)}
            onOpenMenu={() => setMenuPreset(preset)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('presets.list.emptyTitle')}
            message={t('presets.list.emptyMessage')}
            action={newPresetAction}
          />
        }
      />
      <ActionMenu
        visible={menuPreset !== null}
        title={menuPreset?.name}
        actions={menuActions}
        onDismiss={() => setMenuPreset(null)}
      />
      {presetToDelete && (
        <ConfirmationDialog
          visible
          title={t('presets.list.deleteTitle', { name: presetToDelete.name })}
          message={t('presets.list.deleteMessage')}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setPresetToDelete(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ list: { gap: 12, padding: SCREEN_PADDING } })
