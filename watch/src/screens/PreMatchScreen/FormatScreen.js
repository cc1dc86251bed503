import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { getPeriodCountChanges } from '../../../../src/match'
import { RANGES } from '../../../../src/schemas'
import { ListHeader, ListRow, ScrollList, useRouter } from '../../components'
import { changeSetup, selectMatch } from '../../redux'
import { NumberPicker } from './NumberPicker'

const PERIOD_MIN_CHOICES = [45, 40, 35, 30, 25, 20, 15, 12, 10, 8, 5]
const TEAM_SIZE_CHOICES = [11, 10, 9, 8, 7, 6, 5, 4, 3]

export function FormatScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { presetSnapshot } = useSelector(selectMatch)
  const { periods, periodMin, teamSize } = presetSnapshot
  const [editedField, setEditedField] = useState(null)

  const pickerProps = {
    onBack: () => setEditedField(null),
    onPick(value) {
      dispatch(changeSetup({ [editedField]: value }))
      setEditedField(null)
    },
  }

  if (editedField === 'periodMin') {
    return (
      <NumberPicker
        title={t('format.minutes')}
        choices={PERIOD_MIN_CHOICES}
        value={periodMin}
        keypadRange={RANGES.periodMin}
        {...pickerProps}
      />
    )
  }
  if (editedField === 'teamSize') {
    return (
      <NumberPicker
        title={t('format.teamSize')}
        choices={TEAM_SIZE_CHOICES}
        value={teamSize}
        {...pickerProps}
      />
    )
  }

  const isInHalves = periods === 2
  return (
    <ScrollList
      testID="watch-format-screen"
      header={<ListHeader title={t('format.title')} onBack={router.close} />}
    >
      <ListRow
        testID="watch-format-period-length"
        icon="timer-outline"
        label={t('common.units.minutes', { value: periodMin })}
        detail={t('format.periodLength')}
        onPress={() => setEditedField('periodMin')}
      />
      <ListRow
        testID="watch-format-periods"
        icon={isInHalves ? 'circle-slice-4' : 'circle-slice-2'}
        label={isInHalves ? t('format.halves') : t('format.quarters')}
        detail={isInHalves ? t('format.changeToQuarters') : t('format.changeToHalves')}
        onPress={() =>
          dispatch(changeSetup(getPeriodCountChanges(presetSnapshot, isInHalves ? 4 : 2)))
        }
      />
      <ListRow
        testID="watch-format-team-size"
        icon="account-group"
        label={String(teamSize)}
        detail={t('format.teamSize')}
        onPress={() => setEditedField('teamSize')}
      />
    </ScrollList>
  )
}
