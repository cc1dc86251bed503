import { StyleSheet, View } from 'react-native'

import { useI18n } from '../../../src/i18n'
import { COLORS, Icon, Label, ListRow, MessageList, useBackAction } from '../components'

function Gesture({ icon, gesture, action }) {
  return (
    <View accessible style={styles.gesture}>
      <Icon name={icon} color={COLORS.running} />
      <View style={styles.text}>
        <Label isScalable size={14} lineCount={2} style={styles.line}>
          {gesture}
        </Label>
        <Label isScalable size={12} lineCount={3} color={COLORS.secondaryText} style={styles.line}>
          {action}
        </Label>
      </View>
    </View>
  )
}

export function CrownGuideScreen({ onDone }) {
  const { t } = useI18n()
  useBackAction(onDone)
  return (
    <MessageList
      testID="watch-crown-guide-screen"
      icon="watch"
      title={t('crown.title')}
      message={t('crown.message')}
    >
      <Gesture
        icon="arrow-up"
        gesture={t('crown.toggleGesture')}
        action={t('crown.toggleAction')}
      />
      <Gesture
        icon="swap-vertical"
        gesture={t('crown.goalGesture')}
        action={t('crown.goalAction')}
      />
      <Gesture icon="arrow-down" gesture={t('crown.undoGesture')} action={t('crown.undoAction')} />
      <ListRow
        testID="watch-crown-hint-done"
        tone="primary"
        icon="check"
        label={t('crown.done')}
        onPress={onDone}
      />
    </MessageList>
  )
}

const styles = StyleSheet.create({
  gesture: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 2,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  line: { textAlign: 'auto' },
})
