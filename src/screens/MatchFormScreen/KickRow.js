import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { FormTextInput, Kit } from '../../components'
import { useI18n } from '../../i18n'
import { MIN_TOUCH_SIZE } from '../../theme'

/** One shoot-out kick: its team, the kicker's number, and a control that toggles the result. */
export function KickRow({ control, order, teamName, kitColors }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const { field } = useController({ control, name: `kicks.${order}.scored` })
  const isScored = field.value
  const kickName = t('matchForm.shootout.kick', { number: order + 1, team: teamName })
  const color = isScored ? colors.primary : colors.error
  const backgroundColor = isScored ? colors.primaryContainer : colors.errorContainer

  return (
    <View style={styles.row}>
      <Text variant="headlineMedium" maxFontSizeMultiplier={1} aria-hidden style={styles.order}>
        {order + 1}
      </Text>
      <Kit colors={kitColors} size={28} />
      <FormTextInput
        control={control}
        name={`kicks.${order}.playerNumber`}
        label={t('matchForm.shootout.number')}
        aria-label={`${kickName}, ${t('eventForm.number')}`}
        inputMode="numeric"
        dense
        style={styles.numberField}
      />
      <TouchableRipple
        borderless
        role="switch"
        aria-label={`${kickName}, ${t('matchForm.shootout.scored')}`}
        aria-checked={isScored}
        style={[styles.result, { backgroundColor }]}
        onPress={() => field.onChange(!isScored)}
        testID={`kick-${order}`}
      >
        <View style={styles.resultContent}>
          <Icon
            source={isScored ? 'check-circle' : 'close-circle-outline'}
            size={20}
            color={color}
          />
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={1.3}
            style={[styles.resultLabel, { color }]}
          >
            {isScored ? t('matchForm.shootout.scored') : t('matchForm.shootout.missed')}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  order: { minWidth: 18, textAlign: 'center' },
  numberField: { flex: 1, marginTop: -6 },
  result: { flex: 2, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: 24 },
  resultContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  resultLabel: { flexShrink: 1 },
})
