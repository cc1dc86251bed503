import { ScrollView, StyleSheet } from 'react-native'

import { ChoiceChips } from '../../../components'
import { useI18n } from '../../../i18n'
import { getPeriodKey } from '../../../match'
import { SCREEN_PADDING } from '../../../theme'

/** The choice of a period, scrolling to the screen's edges. A null `periodIndex` is the match. */
export function PeriodChips({ match, periodIndex, onChange }) {
  const { t } = useI18n()
  const options = [
    { value: null, label: t('map.wholeMatch') },
    ...match.periods.map(({ index }) => ({
      value: index,
      label: t(`common.periods.${getPeriodKey(index, match.presetSnapshot)}`),
    })),
  ]

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips
        label={t('map.period')}
        options={options}
        value={periodIndex}
        onChange={onChange}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING },
})
