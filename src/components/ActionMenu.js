import { ScrollView, StyleSheet } from 'react-native'
import { Modal, Portal, Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useI18n } from '../i18n'
import { SCREEN_PADDING, useThemedStyles } from '../theme'
import { ListRow } from './ListRow'
import { useKeyboardDismissal } from './useKeyboardDismissal'

/**
 * The long-press and overflow menu, as a bottom sheet within reach of the thumb.
 * `actions` is [{ icon, label, onPress, isDestructive }]. Choosing also dismisses the menu.
 */
export function ActionMenu({ visible, title, actions, onDismiss }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const insets = useSafeAreaInsets()
  useKeyboardDismissal(visible)
  if (!visible) return null

  function runAction(action) {
    onDismiss()
    action.onPress()
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.close')}
        style={styles.modal}
        contentContainerStyle={[styles.sheet, { paddingBottom: insets.bottom + 12 }]}
      >
        <Text role="heading" variant="titleMedium" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <ScrollView>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              label={action.label}
              isDestructive={action.isDestructive}
              onPress={() => runAction(action)}
            />
          ))}
        </ScrollView>
      </Modal>
    </Portal>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    modal: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: {
      maxHeight: '85%',
      backgroundColor: colors.surface,
      borderTopStartRadius: 24,
      borderTopEndRadius: 24,
    },
    title: { paddingHorizontal: SCREEN_PADDING, paddingTop: 20, paddingBottom: 8 },
  })
