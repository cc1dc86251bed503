import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens'
import { Label } from './Label'
import { COLORS, TONES } from './theme'
import { Touchable } from './Touchable'

/**
 * A brief message that starts under the large clock, so that it never hides the time. A notice that
 * `isNarrow` also leaves the buttons on either side of it visible.
 */
export function Notice({ text, tone = 'bright', isNarrow = false, action }) {
  const { background, foreground } = TONES[tone]
  return (
    <View style={styles.layer}>
      <View style={[styles.pill, isNarrow && styles.narrowPill, { backgroundColor: background }]}>
        <View style={[styles.message, isNarrow && styles.narrowMessage]}>
          <Label
            testID="watch-notice"
            role="alert"
            aria-live="polite"
            color={foreground}
            isFigure={isNarrow}
            size={action ? 12 : 13}
            lineCount={4}
          >
            {text}
          </Label>
        </View>
        {action && (
          <Touchable
            testID="watch-notice-action"
            label={action.label}
            style={styles.action}
            onPress={action.onPress}
          >
            <Label isFigure size={14} color={COLORS.running}>
              {action.label}
            </Label>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: 86,
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: 172,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: COLORS.background,
    borderRadius: 26,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, pointerEvents: 'none' },
  narrowPill: { maxWidth: 116 },
  narrowMessage: { paddingHorizontal: 7 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    margin: 2,
    paddingHorizontal: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: COLORS.background,
  },
})
