import { useController } from 'react-hook-form'

import { ChoiceChips, FormTextInput, Section } from '../../components'
import { useI18n } from '../../i18n'
import { getPeriodKey } from '../../match'
import { formatPhaseValue, getPeriodEndMinutes, getPhasesOutsidePlay } from './eventTime'

function getPhaseLabel({ matchPhase, periodIndex }, preset, t) {
  if (matchPhase === 'break') return t(`matchDetail.breaks.${getPeriodKey(periodIndex, preset)}`)
  return matchPhase === 'shootout' ? t('matchForm.shootout.title') : t('eventForm.afterMatch')
}

/** The phase and minute fields. With `isPlayOnly`, the phase is not offered. */
export function TimeSection({ control, match, event, isPlayOnly }) {
  const { t } = useI18n()
  const { field: phaseField } = useController({ control, name: 'phase' })
  const phaseOptions = [
    { value: 'play', label: t('eventForm.duringPlay') },
    ...getPhasesOutsidePlay(match, event).map((phase) => ({
      value: formatPhaseValue(phase),
      label: getPhaseLabel(phase, match.presetSnapshot, t),
    })),
  ]
  return (
    <Section title={t('eventForm.when')} isPadded>
      {!isPlayOnly && (
        <ChoiceChips
          label={t('eventForm.when')}
          options={phaseOptions}
          value={phaseField.value}
          onChange={phaseField.onChange}
        />
      )}
      {(isPlayOnly || phaseField.value === 'play') && (
        <FormTextInput
          control={control}
          name="minute"
          label={t('eventForm.minute')}
          hint={t('eventForm.minuteHint', { firstEnd: getPeriodEndMinutes(match)[0] })}
          // The telephone keypad is the only numeric one with "+" on both platforms.
          inputMode="tel"
          autoComplete="off"
        />
      )}
    </Section>
  )
}
