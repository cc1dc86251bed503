import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useI18n } from '../../../src/i18n'
import { Icon } from './Icon'
import { Label } from './Label'
import { LeftToRightView } from './LeftToRightView'
import { COLORS, DIAL_SIZE } from './theme'
import { Touchable } from './Touchable'
import { useBackAction } from './useBackAction'

const MAX_DIGIT_COUNT = 2
const KEY_SIZE = 36

/**
 * Enters a number of one or two digits. `getError(number)` returns the reason why a number is
 * refused, or null.
 */
export function Keypad({ getError, onConfirm, onBack }) {
  const { t } = useI18n()
  const [digits, setDigits] = useState('')
  useBackAction(onBack)

  const isEmpty = digits === ''
  const error = isEmpty ? null : getError(Number(digits))

  function renderDigitKey(digit) {
    // A digit typed into a full display starts a new number.
    const nextDigits = digits.length < MAX_DIGIT_COUNT ? digits + digit : digit
    return (
      <Touchable
        key={digit}
        testID={`watch-key-${digit}`}
        label={digit}
        style={[styles.key, styles.digitKey]}
        hitSlop={1}
        onPress={() => setDigits(nextDigits)}
      >
        <Label isFigure size={22}>
          {digit}
        </Label>
      </Touchable>
    )
  }

  return (
    <LeftToRightView testID="watch-keypad-screen" style={styles.screen}>
      <Label
        testID="watch-keypad-value"
        aria-live="polite"
        isFigure
        size={24}
        color={error ? COLORS.danger : COLORS.running}
        style={styles.value}
      >
        {isEmpty ? '– –' : digits}
      </Label>
      <View style={styles.row}>{['1', '2', '3'].map(renderDigitKey)}</View>
      <View style={styles.row}>
        <Touchable
          testID="watch-key-delete"
          label={isEmpty ? t('actions.back') : t('keypad.delete')}
          style={styles.key}
          onPress={isEmpty ? onBack : () => setDigits(digits.slice(0, -1))}
        >
          <Icon
            name={isEmpty ? 'chevron-left' : 'backspace-outline'}
            size={20}
            color={COLORS.secondaryText}
          />
        </Touchable>
        {['4', '5', '6', '0'].map(renderDigitKey)}
      </View>
      <View style={styles.row}>{['7', '8', '9'].map(renderDigitKey)}</View>
      {isEmpty || error ? (
        <View style={styles.confirm}>
          {error ? (
            <Label testID="watch-keypad-error" role="alert" size={12} color={COLORS.danger}>
              {error}
            </Label>
          ) : (
            <Icon name="check" color={COLORS.dimText} />
          )}
        </View>
      ) : (
        <Touchable
          testID="watch-key-confirm"
          label={t('keypad.confirm')}
          style={[styles.confirm, styles.enabledConfirm]}
          onPress={() => onConfirm(Number(digits))}
        >
          <Icon name="check" color={COLORS.onBright} />
        </Touchable>
      )}
    </LeftToRightView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 3 },
  value: { marginBottom: -4 },
  row: { flexDirection: 'row', gap: 2 },
  key: { width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: KEY_SIZE / 2, backgroundColor: COLORS.surface },
  confirm: {
    flex: 1,
    width: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 40,
    paddingBottom: 10,
    backgroundColor: COLORS.surface,
  },
  enabledConfirm: { backgroundColor: COLORS.running },
})
