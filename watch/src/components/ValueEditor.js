import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens'
import { BottomButton } from './BottomButton'
import { Icon } from './Icon'
import { Label } from './Label'
import { LeftToRightView } from './LeftToRightView'
import { ListHeader } from './ListHeader'
import { COLORS } from './theme'
import { Touchable } from './Touchable'

function StepButton({ icon, testID, step }) {
  return (
    <Touchable testID={testID} style={styles.button} {...step}>
      <Icon name={icon} size={26} />
    </Touchable>
  )
}

/**
 * A screen that steps one value. `decrease`, `increase` and `confirm` are each
 * `{ label, onPress, isDisabled? }`.
 */
export function ValueEditor({
  title,
  value,
  color,
  detail,
  decrease,
  increase,
  confirm,
  onBack,
  testID,
}) {
  return (
    <View testID={testID} style={styles.screen}>
      <View style={styles.header}>
        <ListHeader title={title} onBack={onBack} />
      </View>
      <LeftToRightView style={styles.row}>
        <StepButton testID="watch-decrease" icon="minus" step={decrease} />
        <Label
          testID="watch-edited-value"
          aria-live="polite"
          isFigure
          size={value.length > 4 ? 28 : 38}
          color={color}
          style={styles.value}
        >
          {value}
        </Label>
        <StepButton testID="watch-increase" icon="plus" step={increase} />
      </LeftToRightView>
      <Label size={13} color={COLORS.secondaryText} style={styles.detail}>
        {detail}
      </Label>
      <BottomButton testID="watch-confirm-value" {...confirm} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  header: { height: 60, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { width: 80 },
  detail: { maxWidth: 170, marginTop: 8 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: COLORS.surface,
  },
})
