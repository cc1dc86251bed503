import { useFormContext, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { ChoiceChips, Section, SectionHeading, SwitchRow } from '../../../components'
import { useI18n } from '../../../i18n'
import {
  FORMATS,
  getFormatChanges,
  getPeriodCountChanges,
  getTeamSizeChanges,
} from '../../../match'
import { SCREEN_PADDING } from '../../../theme'
import { useDraftField } from '../useDraftField'
import { StepperField } from './StepperField'

/** Returns a function that makes a change handler from getChanges(draft, value). */
function useChangeHandlerFactory() {
  const { getValues, setValue, trigger } = useFormContext()
  return (getChanges) => (value) => {
    const changes = getChanges(getValues(), value)
    for (const [name, newValue] of Object.entries(changes)) {
      setValue(name, newValue, { shouldDirty: true })
    }
    // The validity of minPlayers depends on teamSize.
    trigger([...Object.keys(changes), 'minPlayers'])
  }
}

function SwitchField({ name, label }) {
  const [value, setValue] = useDraftField(name)
  return <SwitchRow label={label} value={value} onChange={setValue} />
}

function MinutesField(props) {
  const { t } = useI18n()
  return <StepperField unit={t('presets.form.minuteUnit')} {...props} />
}

export function FormatSection() {
  const { t } = useI18n()
  const createHandler = useChangeHandlerFactory()
  const [teamSize, periods] = useWatch({ name: ['teamSize', 'periods'] })
  const hasQuarters = periods === 4

  return (
    <View style={styles.format}>
      <SectionHeading>{t('presets.form.format')}</SectionHeading>
      <ChoiceChips
        label={t('presets.form.format')}
        options={FORMATS.map(({ teamSize: size }) => ({
          value: size,
          label: t('presets.form.sizeShortcut', { size }),
        }))}
        value={teamSize}
        onChange={createHandler(getFormatChanges)}
      />
      <Section>
        <View style={styles.periods}>
          <Text variant="bodyLarge">{t('presets.form.periods')}</Text>
          <ChoiceChips
            label={t('presets.form.periods')}
            options={[
              { value: 2, label: t('presets.form.halves') },
              { value: 4, label: t('presets.form.quarters') },
            ]}
            value={periods}
            onChange={createHandler(getPeriodCountChanges)}
          />
        </View>
        <MinutesField
          name="periodMin"
          label={hasQuarters ? t('presets.form.quarterLength') : t('presets.form.halfLength')}
        />
        <MinutesField name="breakMin" label={t('presets.form.halfTime')} />
        {hasQuarters && (
          <MinutesField name="shortBreakMin" label={t('presets.form.quarterBreak')} />
        )}
      </Section>
    </View>
  )
}

export function TiebreakSection() {
  const { t } = useI18n()
  const [extraTime, periods] = useWatch({ name: ['extraTime', 'periods'] })
  return (
    <Section title={t('presets.form.ifLevel')}>
      <SwitchField name="extraTime" label={t('presets.form.extraTime')} />
      <MinutesField
        name="etPeriodMin"
        label={t('presets.form.extraPeriodLength')}
        isHidden={!extraTime}
      />
      {periods === 2 && (
        <MinutesField
          name="shortBreakMin"
          label={t('presets.form.extraTimeBreak')}
          isHidden={!extraTime}
        />
      )}
      <SwitchField name="shootout" label={t('presets.form.shootout')} />
    </Section>
  )
}

export function PlayersSection() {
  const { t } = useI18n()
  const createHandler = useChangeHandlerFactory()
  const hasSinBin = useWatch({ name: 'sinBinMin' }) !== 0
  return (
    <Section title={t('presets.form.players')}>
      <StepperField
        name="teamSize"
        label={t('presets.form.teamSize')}
        onChange={createHandler(getTeamSizeChanges)}
      />
      <StepperField name="minPlayers" label={t('presets.form.minPlayers')} />
      <MinutesField
        name="sinBinMin"
        label={t('presets.form.sinBin')}
        description={!hasSinBin && t('presets.form.sinBinOff')}
      />
      {hasSinBin && (
        <SwitchField name="sinBinCountsAsCaution" label={t('presets.form.sinBinCountsAsCaution')} />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  format: { gap: 8 },
  periods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 12,
    paddingBottom: 4,
  },
})
