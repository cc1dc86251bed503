import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { useI18n } from '../../../src/i18n'
import { useFeedback } from './FeedbackProvider'
import { Icon } from './Icon'
import { StatusNote } from './StatusNote'
import { COLORS } from './theme'

const ICON = 'content-save-alert'

/** Explains a failed write when it appears, then marks the top of the screen. */
export function WriteFailureMark() {
  const { t } = useI18n()
  const { showNotice } = useFeedback()
  useEffect(() => {
    showNotice({ text: t('storage.writeFailed'), tone: 'warning', isLong: true })
  }, [showNotice, t])

  return (
    <View
      testID="watch-write-failure-mark"
      role="img"
      aria-label={t('storage.writeFailed')}
      style={styles.mark}
    >
      <Icon name={ICON} size={14} color={COLORS.onBright} />
    </View>
  )
}

export function WriteFailureNote() {
  const { t } = useI18n()
  return <StatusNote icon={ICON} color={COLORS.addedTime} text={t('storage.writeFailed')} />
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 8,
    backgroundColor: COLORS.addedTime,
    pointerEvents: 'none',
  },
})
