import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens'
import { Icon } from './Icon'
import { Label } from './Label'
import { COLORS, TONES } from './theme'
import { Touchable } from './Touchable'

/** A button in a ScrollList. It starts with an `icon` name or a `leading` element. */
export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  tone = 'neutral',
  ...touchableProps
}) {
  const { background, foreground } = TONES[tone]
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      style={[styles.row, { backgroundColor: background }]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} color={foreground} /> : leading}
      <View style={styles.text}>
        <Label isScalable size={14} color={foreground} lineCount={3} style={styles.line}>
          {label}
        </Label>
        {detail ? (
          <Label
            isScalable
            size={12}
            color={tone === 'neutral' ? COLORS.secondaryText : foreground}
            lineCount={3}
            style={styles.line}
          >
            {detail}
          </Label>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    marginHorizontal: 14,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  line: { textAlign: 'auto' },
})
