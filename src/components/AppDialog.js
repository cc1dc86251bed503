import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, Modal, Portal } from 'react-native-paper'

import { useI18n } from '../i18n'
import { useThemedStyles } from '../theme'
import { useKeyboardDismissal } from './useKeyboardDismissal'

/**
 * A dialog with a scrolling body. Without `onDismiss` it cannot be dismissed. `hasDividers` marks
 * the edges of a body that may be longer than the screen.
 */
export function AppDialog({
  visible,
  title,
  actions,
  hasDividers,
  scrollViewRef,
  onDismiss,
  children,
}) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  useKeyboardDismissal(visible)
  if (!visible) return null
  return (
    <Portal>
      {/* Paper's Dialog does not pass on a label for the backdrop, which would stay English. */}
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.close')}
        contentContainerStyle={styles.dialog}
      >
        <Dialog.Title numberOfLines={4} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Dialog.Title>
        <ScrollView
          ref={scrollViewRef}
          persistentScrollbar
          style={hasDividers && styles.dividers}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </Modal>
    </Portal>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    dialog: {
      maxHeight: '85%',
      marginHorizontal: 20,
      borderRadius: 28,
      backgroundColor: colors.surface,
    },
    title: { marginTop: 24 },
    dividers: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.outlineVariant },
    body: { paddingHorizontal: 24 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: 12 },
  })
