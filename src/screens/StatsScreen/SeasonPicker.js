import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { OptionDialog } from '../../components'
import { useI18n } from '../../i18n'
import { selectSettings } from '../../redux'
import { formatSeason } from '../../stats'
import { MIN_TOUCH_SIZE } from '../../theme'

export function SeasonPicker({ seasonYears, value, onChange }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const { seasonStartMonth } = useSelector(selectSettings)
  const [isOpen, setIsOpen] = useState(false)
  const season = formatSeason(value, seasonStartMonth)
  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('stats.seasonPicker', { season })}
        style={styles.touchable}
        onPress={() => setIsOpen(true)}
        testID="season-picker"
      >
        <View style={styles.row}>
          <Text variant="labelLarge" maxFontSizeMultiplier={1.5} style={{ color: colors.onAppBar }}>
            {season}
          </Text>
          <Icon source="menu-down" size={24} color={colors.onAppBar} />
        </View>
      </TouchableRipple>
      <OptionDialog
        visible={isOpen}
        title={t('stats.season')}
        options={seasonYears.map((year) => ({
          value: year,
          label: formatSeason(year, seasonStartMonth),
        }))}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  touchable: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: 24 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingStart: 12, paddingEnd: 8 },
})
