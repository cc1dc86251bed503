import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { FormTextInput, Section } from '../../components'
import { useI18n } from '../../i18n'
import { SIDES } from '../../match'

export function ReportFields({ form, match }) {
  const { t } = useI18n()
  // Fixed at mount, so that a field does not disappear when its team name is saved.
  const [unnamedSides] = useState(() =>
    SIDES.filter((side) => match.presetSnapshot[`${side}Name`] === ''),
  )

  function renderNameInput(name, label) {
    return (
      <FormTextInput
        key={name}
        control={form.control}
        name={name}
        label={label}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    )
  }

  return (
    <>
      <Section title={t('report.form.match')} isPadded>
        {unnamedSides.map((side) =>
          renderNameInput(`${side}Name`, t(`matchForm.teamNames.${side}`)),
        )}
        {renderNameInput('competition', t('report.fields.competition'))}
        {renderNameInput('venue', t('report.fields.venue'))}
        {match.abandonment && (
          <FormTextInput
            control={form.control}
            name="reason"
            label={t('matchForm.reason')}
            multiline
          />
        )}
      </Section>
      <Section title={t('report.form.officials')} isPadded>
        {renderNameInput('refereeName', t('report.fields.referee'))}
        {renderNameInput('firstAssistantName', t('report.form.firstAssistant'))}
        {renderNameInput('secondAssistantName', t('report.form.secondAssistant'))}
      </Section>
      <Section isPadded>
        <FormTextInput
          control={form.control}
          name="notes"
          label={t('report.fields.notes')}
          multiline
          contentStyle={styles.notes}
        />
      </Section>
    </>
  )
}

const styles = StyleSheet.create({ notes: { minHeight: 112 } })
