import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

/** A dialog with a scrolling body. Without `onDismiss` it cannot be dismissed. */
export function AppDialog({ visible, title, actions, onDismiss, children }) {
  if (!visible) return null
  return (
    <Portal>
      <Dialog visible dismissable={Boolean(onDismiss)} onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', marginHorizontal: 20 },
  body: { paddingHorizontal: 24 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: 12 },
})
