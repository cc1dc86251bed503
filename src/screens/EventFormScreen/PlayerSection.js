import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { Button, FormTextInput, OptionDialog, parsePlayerNumber, Section } from '../../components'
import { useI18n } from '../../i18n'

/**
 * The number and name fields `${prefix}Number` and `${prefix}Name`, which can be filled from
 * `players`. `children` come before the fields.
 */
export function PlayerSection({ form, title, prefix, players, children }) {
  const { t } = useI18n()
  const [isSquadOpen, setIsSquadOpen] = useState(false)
  const { control, setValue, formState } = form
  const numberText = useWatch({ control, name: `${prefix}Number` })
  const options = players.map(({ number, name }) => ({ value: number, label: `${number} ${name}` }))

  function selectPlayer(number) {
    const setOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted }
    setValue(`${prefix}Number`, String(number), setOptions)
    setValue(`${prefix}Name`, players.find((player) => player.number === number).name, setOptions)
  }

  return (
    <Section title={title} isPadded>
      {children}
      <View style={styles.fields}>
        <FormTextInput
          control={control}
          name={`${prefix}Number`}
          label={t('eventForm.number')}
          aria-label={`${title}, ${t('eventForm.number')}`}
          inputMode="numeric"
          style={styles.numberField}
        />
        <FormTextInput
          control={control}
          name={`${prefix}Name`}
          label={t('eventForm.name')}
          aria-label={`${title}, ${t('eventForm.name')}`}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.nameField}
        />
      </View>
      {players.length > 0 && (
        <Button
          mode="tonal"
          icon="account-group-outline"
          label={t('eventForm.chooseFromSquad')}
          onPress={() => setIsSquadOpen(true)}
        />
      )}
      <OptionDialog
        visible={isSquadOpen}
        title={title}
        options={options}
        value={parsePlayerNumber(numberText)}
        onChange={selectPlayer}
        onDismiss={() => setIsSquadOpen(false)}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 8 },
  numberField: { flex: 2 },
  nameField: { flex: 3 },
})
