import { StyleSheet, View } from 'react-native'

import { useI18n } from '../../../src/i18n'
import { Icon } from './Icon'
import { Label } from './Label'
import { COLORS } from './theme'
import { Touchable } from './Touchable'
import { useBackAction } from './useBackAction'

/** The title of a ScrollList. A tap on it, or the back gesture, calls `onBack`. */
export function ListHeader({ title, leading, isFigure = false, onBack }) {
  const { t, isRightToLeft } = useI18n()
  useBackAction(onBack)
  return (
    <Touchable
      testID="watch-back"
      label={t('actions.backFrom', { title })}
      style={styles.header}
      hitSlop={{ bottom: 8 }}
      onPress={onBack}
    >
      <View style={styles.title}>
        <Icon
          name={isRightToLeft ? 'chevron-right' : 'chevron-left'}
          size={16}
          color={COLORS.secondaryText}
        />
        {leading}
        <Label
          isScalable
          isFigure={isFigure}
          size={isFigure ? 14 : 13}
          lineCount={2}
          style={styles.text}
        >
          {title}
        </Label>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 40, alignItems: 'center', justifyContent: 'center', paddingTop: 17 },
  title: { maxWidth: 122, flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
})
