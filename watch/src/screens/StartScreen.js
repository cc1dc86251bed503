import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Kit } from '../../../src/components/Kit'
import { useI18n } from '../../../src/i18n'
import { QUICK_MATCH_PRESET } from '../../../src/match'
import {
  COLORS,
  Label,
  ListRow,
  ScrollList,
  StatusNote,
  useTimeOfDay,
  WriteFailureNote,
} from '../components'
import {
  prepareMatch,
  selectDamagedMatchIds,
  selectHasWriteFailed,
  selectIsUpdateRequired,
  selectPresets,
  selectQueuedMatchIds,
} from '../redux'

function TimeOfDay() {
  return (
    <Label color={COLORS.secondaryText} style={styles.time}>
      {useTimeOfDay()}
    </Label>
  )
}

export function StartScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const presets = useSelector(selectPresets)
  const queuedCount = useSelector(selectQueuedMatchIds).length
  const isUpdateRequired = useSelector(selectIsUpdateRequired)
  const hasDamagedMatch = useSelector(selectDamagedMatchIds).length > 0
  const hasWriteFailed = useSelector(selectHasWriteFailed)

  const getPresetProps = (preset) => ({
    detail: t('preMatch.format', { periodCount: preset.periods, periodMin: preset.periodMin }),
    onPress: () => dispatch(prepareMatch(preset)),
  })

  return (
    <ScrollList testID="watch-start-screen" header={<TimeOfDay />}>
      <ListRow
        testID="watch-quick-match"
        tone="primary"
        icon="whistle"
        label={t('start.quickMatch')}
        {...getPresetProps(QUICK_MATCH_PRESET)}
      />
      {hasWriteFailed && <WriteFailureNote />}
      {hasDamagedMatch && (
        <StatusNote
          testID="watch-damaged-match"
          icon="alert-circle-outline"
          color={COLORS.addedTime}
          text={t('start.damagedMatch')}
        />
      )}
      {isUpdateRequired && (
        <StatusNote
          testID="watch-update-required"
          icon="update"
          color={COLORS.addedTime}
          text={t('start.updateRequired')}
        />
      )}
      {presets.map((preset) => (
        <ListRow
          key={preset.id}
          testID={`watch-preset-${preset.id}`}
          label={preset.name}
          leading={
            <View style={styles.kits}>
              <Kit colors={preset.homeColors} size={18} />
              <Kit colors={preset.awayColors} size={18} />
            </View>
          }
          {...getPresetProps(preset)}
        />
      ))}
      {queuedCount > 0 && (
        <StatusNote
          testID="watch-waiting-matches"
          icon="cellphone-arrow-down"
          text={t('start.waitingMatches', { count: queuedCount })}
        />
      )}
      {presets.length === 0 && <StatusNote icon="cellphone" text={t('start.noPresets')} />}
    </ScrollList>
  )
}

const styles = StyleSheet.create({
  time: { paddingTop: 16, paddingBottom: 6 },
  kits: { flexDirection: 'row', marginHorizontal: -3 },
})
