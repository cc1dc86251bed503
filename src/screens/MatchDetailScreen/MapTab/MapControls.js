import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from 'react-native-paper'

import { ChoiceChips } from '../../../components'
import { useI18n } from '../../../i18n'
import { getPeriodKey } from '../../../match'

/** The period choice and the flip switch. A null `periodIndex` is the whole match. */
export function MapControls({ match, periodIndex, isFlipped, onPeriodChange, onFlip }) {
  const { t } = useI18n()
  const options = [
    { value: null, label: t('map.wholeMatch') },
    ...match.periods.map(({ index }) => ({
      value: index,
      label: t(`common.periods.${getPeriodKey(index, match.presetSnapshot)}`),
    })),
  ]

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChips
          label={t('map.period')}
          options={options}
          value={periodIndex}
          onChange={onPeriodChange}
        />
      </ScrollView>
      <IconButton
        icon="flip-horizontal"
        mode={isFlipped ? 'contained' : undefined}
        selected={isFlipped}
        role="switch"
        aria-checked={isFlipped}
        accessibilityLabel={t('map.flip')}
        style={styles.flipButton}
        onPress={onFlip}
        testID="flip-pitch"
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // The padding keeps the chips' hit slop inside the scroll view.
  chips: { paddingVertical: 4 },
  flipButton: { width: 44, height: 44, margin: 0, borderRadius: 22 },
})
